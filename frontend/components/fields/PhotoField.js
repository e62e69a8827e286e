import { describeRange } from "@towing/core/forms/ranges";
import { photosInSlots, placeForExtra, withoutPhotoAt } from "@towing/core/forms/types/photo";
import { Button } from "../Button";
import { Text } from "../Text";
import { FieldCard } from "./FieldCard";
import { PhotoTiles } from "./Photos";

export function PhotoField({ field, answer = [], problem, onChange, onAddPhoto }) {
	const { slots = [], min, max } = field;
	const extra = placeForExtra(answer, field);
	const range = describeRange({ min: min || undefined, max });
	return (
		<FieldCard field={field} problem={problem}>
			<PhotoTiles
				photos={photosInSlots(answer, slots)}
				onTake={index => onAddPhoto({ index })}
				onRemove={index => onChange(withoutPhotoAt(answer, index, slots))}
			/>
			{extra && (
				<Button
					label={slots.length > 0 ? "Add another photo" : "Add a photo"}
					icon="camera-outline"
					onPress={() => onAddPhoto(extra)}
				/>
			)}
			{Boolean(range) && (
				<Text kind="caption">{`${range} ${(max ?? min) === 1 ? "photo" : "photos"} · ${answer.filter(Boolean).length} so far`}</Text>
			)}
		</FieldCard>
	);
}
