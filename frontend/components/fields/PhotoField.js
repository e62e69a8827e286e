import { LIMITS } from "@towing/core/limits";
import { Button } from "../Button";
import { FieldCard } from "./FieldCard";
import { Photos } from "./Photos";

export function PhotoField({ field, answer = [], problem, onChange, onAddPhoto }) {
	return (
		<FieldCard field={field} problem={problem}>
			<Photos urls={answer} onChange={onChange} />
			{answer.length < (field.max ?? LIMITS.photosPerField) && (
				<Button label="Add a photo" icon="camera-outline" onPress={onAddPhoto} />
			)}
		</FieldCard>
	);
}
