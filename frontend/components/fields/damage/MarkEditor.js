import { DAMAGE_LABELS } from "@towing/core/forms/types/damage";
import { LIMITS } from "@towing/core/limits";
import { useState } from "react";
import { Button } from "../../Button";
import { Choices, optionsFrom } from "../../Choices";
import { Dialog } from "../../Dialog";
import { Icon } from "../../Icon";
import { Input } from "../../Input";
import { Divider, Inline } from "../../Layout";
import { TARGET } from "../../scales";
import { Touchable } from "../../Touchable";
import { Photos } from "../Photos";
import { MarkLine } from "./MarkList";

export const KINDS = optionsFrom(DAMAGE_LABELS);

/** A mark's line in the list, which opens to change it. */
export function MarkEditor({ mark, open, onToggle, onChange, onRemove, onAddPhoto }) {
	const [asking, setAsking] = useState(false);
	const { tag, words, kind, note, photos = [] } = mark;
	const remove = () => {
		setAsking(false);
		onRemove();
	};
	return (
		<>
			<Touchable
				aria-label={`Mark ${tag}: ${words}`}
				aria-expanded={open}
				style={{ minHeight: TARGET.least, justifyContent: "center" }}
				onPress={onToggle}
			>
				<MarkLine mark={open ? { ...mark, note: "" } : mark}>
					<Icon name={open ? "chevron-up" : "chevron-down"} />
				</MarkLine>
			</Touchable>
			{open && (
				<>
					<Choices
						label="Kind of damage"
						options={KINDS}
						value={kind}
						onChange={chosen => onChange({ kind: chosen })}
					/>
					<Input label="Note" value={note} onChange={typed => onChange({ note: typed })} />
				</>
			)}
			<Photos
				urls={photos}
				onChange={kept => onChange({ photos: kept })}
				onRetake={index => onAddPhoto({ index })}
			/>
			{open && (
				<Inline wrap gap="s">
					{photos.length < LIMITS.photosPerField && (
						<Button grow label="Add a photo" icon="camera-outline" onPress={() => onAddPhoto({})} />
					)}
					<Button
						grow
						label="Remove mark"
						tone="bad"
						onPress={note || photos.length > 0 ? () => setAsking(true) : remove}
					/>
				</Inline>
			)}
			<Divider />
			{asking && (
				<Dialog
					title={`Remove mark ${tag}?`}
					message="Its note and photos go with it."
					confirm={{ label: "Remove", tone: "bad", onPress: remove }}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}
