import { REPAIR_OUTCOME_LABELS } from "@towing/core/inspections/defects";
import { formatMoment } from "@towing/core/values/time";
import { useSelector } from "react-redux";
import { selectOffsetAt } from "../../store/selectors";
import { Photos } from "../fields/Photos";
import { Inline, Spread, Stack } from "../Layout";
import { Pill } from "../Pill";
import { IconLine } from "../Row";
import { Text } from "../Text";
import { SEVERITY_PILLS } from "./statusLooks";

function Byline({ what, who, at }) {
	const offsetAt = useSelector(selectOffsetAt);
	return <Text kind="caption">{`${what} by ${who}, ${formatMoment(at, offsetAt(at))}`}</Text>;
}

function Repair({ outcome, note, mechanicName, signerName, signedAt }) {
	return (
		<Stack gap="xs">
			<IconLine icon="construct" tone="good" kind="strong">
				{[REPAIR_OUTCOME_LABELS[outcome], mechanicName].filter(Boolean).join(" · ")}
			</IconLine>
			{Boolean(note) && <Text>{note}</Text>}
			<Byline what="Certified" who={signerName} at={signedAt} />
		</Stack>
	);
}

/** A defect as it was reported, and its repair if it has one. It goes inside a Card. */
export function DefectSummary({ defect, title = defect.label }) {
	const { severity, faults, note, photos, reporterName, reportedAt, repair } = defect;
	return (
		<>
			<Stack gap="xs">
				<Inline wrap gap="s">
					<Spread>
						<Text kind="heading">{title}</Text>
					</Spread>
					<Pill {...SEVERITY_PILLS[severity]} />
				</Inline>
				<Text>{[...faults, note].filter(Boolean).join("\n")}</Text>
				<Byline what="Reported" who={reporterName} at={reportedAt} />
			</Stack>
			<Photos urls={photos} />
			{repair && <Repair {...repair} />}
		</>
	);
}
