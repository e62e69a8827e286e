import { placeOf } from "@towing/core/forms/damage/marks";
import { DAMAGE_LABELS, problemOfNote } from "@towing/core/forms/types/damage";
import { LIMITS } from "@towing/core/limits";
import { capitalised } from "@towing/core/values/words";
import { useState } from "react";
import { Button } from "../../Button";
import { Choices, optionsFrom } from "../../Choices";
import { Dialog } from "../../Dialog";
import { Input } from "../../Input";
import { Inline } from "../../Layout";
import { Photos } from "../Photos";

const KINDS = optionsFrom(DAMAGE_LABELS);

/** One mark, saved at every change. A spot that was just tapped is no mark until it has a kind. */
export function MarkDialog({ mark, onChange, onRemove, onAddPhoto, onClose }) {
	const [asking, setAsking] = useState(false);
	const { kind, note, photos = [] } = mark;
	if (asking) {
		return (
			<Dialog
				title="Remove this mark?"
				message={(note || photos.length > 0) && "Its note and photos go with it."}
				confirm={{ label: "Remove", tone: "bad", onPress: onRemove }}
				onClose={() => setAsking(false)}
			/>
		);
	}
	return (
		<Dialog
			title={capitalised(placeOf(mark))}
			closeLabel={kind ? "Done" : "Back"}
			onClose={onClose}
		>
			<Choices
				label="Kind of damage"
				options={KINDS}
				value={kind}
				onChange={chosen => onChange({ kind: chosen })}
			/>
			{kind && (
				<>
					<Input
						label="Note"
						value={note}
						problem={problemOfNote(note)}
						onChange={typed => onChange({ note: typed })}
					/>
					<Photos
						urls={photos}
						onChange={kept => onChange({ photos: kept })}
						onRetake={index => onAddPhoto({ index })}
					/>
					<Inline wrap gap="s">
						{photos.length < LIMITS.photosPerField && (
							<Button grow label="Add a photo" icon="camera-outline" onPress={onAddPhoto} />
						)}
						<Button grow label="Remove mark" tone="bad" onPress={() => setAsking(true)} />
					</Inline>
				</>
			)}
		</Dialog>
	);
}
