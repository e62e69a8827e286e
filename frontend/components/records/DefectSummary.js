import { REPAIR_OUTCOME_LABELS } from "@towing/core/inspections/defects";
import { formatMoment } from "@towing/core/values/time";
import { countOf } from "@towing/core/values/words";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { selectOffsetAt } from "../../store/selectors";
import { Photos } from "../fields/Photos";
import { Icon } from "../Icon";
import { Divider, Inline, Spread, Stack } from "../Layout";
import { Pill } from "../Pill";
import { IconLine } from "../Row";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { SEVERITY_PILLS } from "./statusLooks";

function Byline({ what, who, at }) {
	const offsetAt = useSelector(selectOffsetAt);
	// On its own line, or a name in a right-to-left script would carry the day off with it.
	return <Text kind="caption">{`${what} by ${who}\n${formatMoment(at, offsetAt(at))}`}</Text>;
}

function Report({ defect, title, age, onPress }) {
	const { severity, faults, note, reporterName, reportedAt, timesConfirmed } = defect;
	const times = timesConfirmed === 1 ? "once" : `${timesConfirmed} times`;
	const confirmed = timesConfirmed > 0 && `Confirmed ${times}`;
	const Box = onPress ? Touchable : View;
	return (
		<Box onPress={onPress}>
			<Stack gap="xs">
				<Inline gap="s">
					<Inline wrap gap="s" style={{ flex: 1 }}>
						<Spread>
							<Text kind="heading">{title}</Text>
						</Spread>
						<Pill {...SEVERITY_PILLS[severity]} />
					</Inline>
					{onPress && <Icon name="chevron-forward" size={18} />}
				</Inline>
				<Text>{[...faults, note].filter(Boolean).join("\n")}</Text>
				<Byline what="Reported" who={reporterName} at={reportedAt} />
				{Boolean(age || confirmed) && (
					<IconLine icon="time-outline" kind="strong">
						{[age, confirmed].filter(Boolean).join(" · ")}
					</IconLine>
				)}
			</Stack>
		</Box>
	);
}

function Remark({ note, photos, driverName, at }) {
	return (
		<>
			<Divider />
			<Stack gap="xs">
				{Boolean(note) && <IconLine icon="chatbox-outline">{note}</IconLine>}
				<Byline what="Added" who={driverName} at={at} />
			</Stack>
			<Photos urls={photos} />
		</>
	);
}

function Repair({ outcome, note, mechanicName, signerName, signedAt }) {
	return (
		<>
			<Divider />
			<Stack gap="xs">
				<IconLine icon="construct" tone="good" kind="strong">
					{[REPAIR_OUTCOME_LABELS[outcome], mechanicName].filter(Boolean).join(" · ")}
				</IconLine>
				{Boolean(note) && <Text>{note}</Text>}
				<Byline what="Certified" who={signerName} at={signedAt} />
			</Stack>
		</>
	);
}

/**
 * A defect as it was reported, what later drivers added, and its repair. It goes inside a Card, and
 * also takes the slim copy in a record's facts. With `onPress`, it keeps to the latest remark.
 */
export function DefectSummary({ defect, title = defect.label, age, onPress }) {
	const { photos, remarks = [], repair } = defect;
	const shown = onPress ? remarks.slice(-1) : remarks;
	const earlier = remarks.length - shown.length;
	return (
		<>
			<Report {...{ defect, title, age, onPress }} />
			<Photos urls={photos} />
			{shown.map((remark, index) => (
				<Remark key={index} {...remark} />
			))}
			{earlier > 0 && <Text kind="caption">{`And ${countOf(earlier, "earlier remark")}`}</Text>}
			{repair && <Repair {...repair} />}
		</>
	);
}
