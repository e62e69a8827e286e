import { useIsFocused, useNavigation } from "@react-navigation/native";
import { describeResult } from "@towing/core/inspections/results";
import { Refusal } from "@towing/core/refusals";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Divider, Inline, Spread } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { IconLine } from "../../components/Row";
import { Text } from "../../components/Text";
import { useSettling } from "../../components/useSettling";
import { warn } from "../../services/toasts";
import { useMoment, useSave } from "../../store/hooks";
import { EndShiftDialog } from "./EndShiftDialog";
import { UnsignedReport } from "./inspection/UnsignedReport";
import { useBeginInspection } from "./inspection/useBeginInspection";
import { SHIFT_NEEDS, useShift } from "./useShift";

const BADGES = {
	pass: { icon: "shield-checkmark", tone: "good" },
	fail: { icon: "warning", tone: "bad" },
	none: { icon: "shield-outline", tone: "waiting" },
};

/** A pass that is `overtaken` no longer lets the truck take a job, and must not look as if it did. */
function Badge({ name, inspection, overtaken, link }) {
	const { clock } = useMoment();
	return (
		<Inline wrap gap="s" style={{ marginVertical: -4 }}>
			<Spread least={150}>
				<IconLine kind="strong" {...BADGES[(!overtaken && inspection?.result) || "none"]}>
					{inspection
						? `${name} ${describeResult(inspection).toLowerCase()} ${clock(inspection.submittedAt)}`
						: "No inspection today"}
				</IconLine>
			</Spread>
			<Button kind="link" {...link} />
		</Inline>
	);
}

/** Why today's latest inspection cannot start a shift. */
function obstacleNotice({ obstacle, latest }) {
	const plate = latest?.facts.truckPlate;
	if (obstacle === "truck") {
		const failed = latest.result === "fail" && latest.purpose !== "defect_report";
		return {
			tone: "bad",
			title: `${plate} ${failed ? "failed its inspection" : "is out of service"}`,
			children: "Do not drive it until a manager signs off the repair. You can take another truck.",
		};
	}
	return (
		obstacle === "review" && {
			tone: "brand",
			title: `${plate} is back in service`,
			children: "Inspect it again and review the repair before you drive it.",
		}
	);
}

export function ShiftCard() {
	const navigation = useNavigation();
	const save = useSave();
	const day = useShift();
	const { shift, truck, ready, report, postTrip, owesPostTrip, need } = day;
	const { begin, chooser } = useBeginInspection();
	const { clock } = useMoment();
	// Why the driver is leaving the truck: to "end" the shift or to "change" trucks.
	const [leaving, setLeaving] = useState();
	const [endsAfterPostTrip, setEndsAfterPostTrip] = useState(false);
	const focused = useIsFocused();
	const asking = leaving || (endsAfterPostTrip && postTrip && focused);
	const settling = useSettling(shift?.id);
	const inspect = () => navigation.navigate("Inspection");
	const readyPlate = ready?.facts.truckPlate;
	const notice = shift
		? need && !ready && { tone: need === "truck" ? "bad" : "waiting", title: SHIFT_NEEDS[need] }
		: obstacleNotice(day);

	function start() {
		if (ready && owesPostTrip && ready.truckId !== shift.truckId) return setLeaving("change");
		if (ready) return save("startShift", { inspectionId: ready.id });
		warn(notice ? `${notice.title}.` : new Refusal("inspection_needed").message);
		inspect();
	}

	function beginPostTrip() {
		setEndsAfterPostTrip(leaving === "end");
		setLeaving(undefined);
		begin(truck, "post_trip");
	}

	function stopAsking() {
		setLeaving(undefined);
		setEndsAfterPostTrip(false);
	}

	const show = (label, { id }) => ({
		label,
		onPress: () => navigation.navigate("Report", { inspectionId: id }),
	});

	return (
		<>
			<Card tone={shift && !need ? "good" : undefined}>
				<Inline wrap gap="s">
					<Spread least={140}>
						<Text kind="heading">
							{shift ? `On shift since ${clock(shift.startedAt)}` : "Off shift"}
						</Text>
						<Text kind="caption">
							{truck?.plate ??
								(ready ? `Ready to go in ${readyPlate}` : "Inspect your truck first")}
						</Text>
					</Spread>
					{shift ? (
						<Button
							kind={postTrip && !ready ? "solid" : "plain"}
							label="End shift"
							disabled={settling}
							onPress={() => setLeaving("end")}
						/>
					) : (
						<Button kind="solid" label="Start shift" onPress={start} />
					)}
				</Inline>
				<Divider />
				<Badge
					name="Inspection"
					inspection={report}
					overtaken={report?.result === "pass" && Boolean(shift ? need : !ready)}
					link={report ? show("Show report", report) : { label: "Inspect", onPress: inspect }}
				/>
				{postTrip && (
					<Badge name="Post-trip" inspection={postTrip} link={show("Show post-trip", postTrip)} />
				)}
				{shift && ready && (
					<Button kind="solid" label={`Start a new shift in ${readyPlate}`} onPress={start} />
				)}
				{shift && (
					<Inline wrap gap="s">
						<Button
							grow
							label="Report a defect"
							onPress={() => navigation.navigate("ReportDefect")}
						/>
						<Button
							grow
							label="Change truck"
							onPress={owesPostTrip ? () => setLeaving("change") : inspect}
						/>
					</Inline>
				)}
				{!shift && ready && <Button label="Inspect a different truck" onPress={inspect} />}
			</Card>
			{notice && <Notice action={{ label: "Inspect a truck", onPress: inspect }} {...notice} />}
			<UnsignedReport />
			{asking && <EndShiftDialog onPostTrip={beginPostTrip} onClose={stopAsking} />}
			{chooser}
		</>
	);
}
