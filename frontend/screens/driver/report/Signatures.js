import { momentIn } from "@towing/core/documents/moments";
import { REPAIR_OUTCOME_LABELS } from "@towing/core/inspections/defects";
import { ROLE_LABELS, declarationOf, earlierDefectsOf } from "@towing/core/inspections/report";
import { defectsSince } from "@towing/core/inspections/validity";
import { allOf } from "@towing/core/records/collections";
import { Card } from "../../../components/Card";
import { Stack } from "../../../components/Layout";
import { InkPreview } from "../../../components/Paper";
import { Section } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useRecords } from "../../../store/hooks";

const Signed = ({ role, name, moment, ink, children }) => (
	<Card role="group" aria-label={`${role}: ${name}`}>
		<Text>{children}</Text>
		{ink && <InkPreview signature={ink} />}
		<Stack gap="none">
			<Text kind="heading">{name}</Text>
			<Text>{role}</Text>
			<Text>{moment}</Text>
		</Stack>
	</Card>
);

/** The driver's, and each certifier's. A certifier's ink is there once the phone has synced it. */
export function Signatures({ inspection }) {
	const records = useRecords();
	const { signature, facts, submittedAt } = inspection;
	const defects = [...earlierDefectsOf(inspection), ...defectsSince(inspection, records)];
	const repaired = new Map(defects.filter(({ repair }) => repair).map(each => [each.id, each]));
	const inkFor = id => allOf(records.repairs).find(({ defectId }) => defectId === id)?.signature;
	return (
		<Section label="Signatures">
			<Signed
				role="Driver"
				name={signature.signerName}
				moment={momentIn(facts, submittedAt)}
				ink={signature}
			>
				{declarationOf(inspection)}
			</Signed>
			{[...repaired.values()].map(({ id, label, repair }) => (
				<Signed
					key={id}
					role={ROLE_LABELS.certifier}
					name={repair.signerName}
					moment={momentIn(facts, repair.signedAt)}
					ink={inkFor(id)}
				>
					{`${label}: ${REPAIR_OUTCOME_LABELS[repair.outcome].toLowerCase()}.`}
				</Signed>
			))}
		</Section>
	);
}
