import { hasInk } from "@towing/core/signatures/ink";
import { Button } from "../Button";
import { Inline } from "../Layout";
import { InkPreview } from "../Paper";
import { Text } from "../Text";
import { FieldCard } from "./FieldCard";

export function SignatureField({ field, answer, problem, onChange, onSign }) {
	const signed = Boolean(answer?.strokes) && hasInk(answer);
	return (
		<FieldCard field={field} problem={problem}>
			{signed && <InkPreview signature={answer} />}
			{signed && <Text kind="strong">{answer.signerName}</Text>}
			<Inline wrap gap="s">
				<Button grow label={signed ? "Change" : "Sign"} icon="create-outline" onPress={onSign} />
				{answer && <Button label="Remove" onPress={() => onChange(undefined)} />}
			</Inline>
		</FieldCard>
	);
}
