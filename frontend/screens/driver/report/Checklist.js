import { checkAnswers, sectionsOf } from "@towing/core/forms/answers";
import { memo } from "react";
import { Card } from "../../../components/Card";
import { ShownField } from "../../../components/fields/ShownField";
import { Wording } from "../../../components/fields/Wording";
import { Section } from "../../../components/Row";
import { Text } from "../../../components/Text";

export const Checklist = memo(function Checklist({ inspection }) {
	const { purpose, fields, answers, facts, formTitle } = inspection;
	if (purpose === "defect_report") return null;
	const reading = checkAnswers(fields, answers);
	return (
		<Section label="Full checklist">
			{sectionsOf(reading.visible).map(({ heading, fields: shown }) => (
				<Card key={heading?.key ?? ""}>
					<Text kind="heading" role="heading" aria-level={3}>
						{heading?.label || formTitle}
					</Text>
					<Wording text={heading?.text} facts={facts} />
					{shown.map(field => (
						<ShownField key={field.key} {...{ field, reading, facts }} />
					))}
				</Card>
			))}
		</Section>
	);
});
