import { consequenceOf } from "@towing/core/inspections/draft";
import { describeFaults, describeResult } from "@towing/core/inspections/results";
import { Card } from "../../../components/Card";
import { Inline, Spread } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { SEVERITY_PILLS } from "../../../components/records/statusLooks";
import { IconLine } from "../../../components/Row";
import { Text } from "../../../components/Text";

const ICONS = { good: "shield-checkmark", waiting: "alert-circle", bad: "warning" };

export const Findings = ({ findings }) =>
	findings.map(({ label, severity, ...found }, index) => (
		<Inline key={index} wrap gap="s">
			<Spread>
				<Text kind="strong">{label}</Text>
				<Text>{describeFaults(found)}</Text>
			</Spread>
			<Pill {...SEVERITY_PILLS[severity]} />
		</Inline>
	));

export function OutcomeLines({ outcome, plate, kind = "strong" }) {
	const { tone, words } = consequenceOf(outcome, plate);
	return (
		<>
			<IconLine kind={kind} icon={ICONS[tone]} tone={tone}>
				{`${plate}: ${describeResult(outcome).toLowerCase()}`}
			</IconLine>
			<Text>{words}</Text>
		</>
	);
}

/** What signing will record, and what it means for the truck. */
export const OutcomeCard = ({ outcome, plate }) => (
	<Card role="status" tone={consequenceOf(outcome, plate).tone}>
		<OutcomeLines kind="heading" {...{ outcome, plate }} />
		<Findings findings={outcome.findings} />
	</Card>
);
