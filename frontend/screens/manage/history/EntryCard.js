import { REPAIR_OUTCOME_LABELS } from "@towing/core/inspections/defects";
import { FLAG_LABELS } from "@towing/core/inspections/flags";
import { formatDistance } from "@towing/core/inspections/odometer";
import { SEVERITY_LABELS, describeResult } from "@towing/core/inspections/results";
import { formatSeconds } from "@towing/core/values/spans";
import { formatMoment } from "@towing/core/values/time";
import { memo } from "react";
import { Card } from "../../../components/Card";
import { Tile } from "../../../components/Icon";
import { Divider, Inline, Spread, Stack } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { SEVERITY_PILLS } from "../../../components/records/statusLooks";
import { IconLine } from "../../../components/Row";
import { Text } from "../../../components/Text";

const TILES = {
	inspection: { icon: "clipboard-outline" },
	repair: { icon: "construct-outline", tone: "good" },
	shift: { icon: "time-outline", tone: "waiting" },
	job: { icon: "car-outline", tone: "waiting" },
};

function resultLook({ result, failedCount }) {
	if (result === "fail") return { icon: "close-circle", tone: "bad" };
	return failedCount > 0 ? SEVERITY_PILLS.minor : { icon: "checkmark-circle", tone: "good" };
}

function Detail({ icon, tone, title, children }) {
	return (
		<IconLine icon={icon} tone={tone}>
			<Text kind="strong">{title}</Text>
			{Boolean(children) && `\n${children}`}
		</IconLine>
	);
}

function FoundDefect({ defect, entryId }) {
	const { label, description, severity, inspectionId, repair } = defect;
	const title = [label, SEVERITY_LABELS[severity], inspectionId !== entryId && "Still there"];
	const since = repair && `Since signed off: ${REPAIR_OUTCOME_LABELS[repair.outcome]}`;
	return (
		<Detail {...SEVERITY_PILLS[severity]} title={title.filter(Boolean).join(" · ")}>
			{[description, since].filter(Boolean).join("\n")}
		</Detail>
	);
}

function RepairedDefect({ defect: { label, repair } }) {
	const mechanic = repair.mechanicName && `Mechanic: ${repair.mechanicName}`;
	return (
		<Detail icon="checkmark-circle" tone="good" title={label}>
			{[repair.note, mechanic].filter(Boolean).join("\n")}
		</Detail>
	);
}

const unbroken = words => words.replace(" ", "\u00A0");

function Byline({ entry: { kind, by, odometer, distanceUnit, durationSeconds } }) {
	const parts = [
		kind === "repair" ? `Certified by ${by}` : by,
		Number.isInteger(odometer) && unbroken(formatDistance(odometer, distanceUnit)),
		Number.isInteger(durationSeconds) && unbroken(formatSeconds(durationSeconds)),
	].filter(Boolean);
	return parts.length > 0 && <IconLine icon="person-outline">{parts.join(" · ")}</IconLine>;
}

/** One entry of history, in two tiers: what and when, then who and what they found. */
export const EntryCard = memo(function EntryCard({ entry, showsTruck, onOpen }) {
	const Defect = entry.kind === "repair" ? RepairedDefect : FoundDefect;
	return (
		<Card onPress={() => onOpen(entry)}>
			<Inline top>
				<Tile {...TILES[entry.kind]} size={40} />
				<Inline wrap gap="s" style={{ flex: 1 }}>
					<Spread least={150}>
						{showsTruck && <Text kind="heading">{entry.truckPlate}</Text>}
						<Text kind={showsTruck ? "caption" : "strong"}>{entry.title}</Text>
						<Text kind="caption">{formatMoment(entry.at, entry.utcOffset)}</Text>
					</Spread>
					{entry.result && <Pill {...resultLook(entry)} label={describeResult(entry)} />}
				</Inline>
			</Inline>
			<Divider />
			<Stack gap="s">
				<Byline entry={entry} />
				{entry.defects.map(defect => (
					<Defect key={defect.id} defect={defect} entryId={entry.id} />
				))}
				{entry.flags.map(({ kind, fact }) => (
					<Detail key={kind} icon="flag" tone="waiting" title={FLAG_LABELS[kind]}>
						{fact}
					</Detail>
				))}
			</Stack>
		</Card>
	);
});
