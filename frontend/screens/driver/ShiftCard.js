import { useNavigation } from "@react-navigation/native";
import { describeResult } from "@towing/core/inspections/results";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Dialog } from "../../components/Dialog";
import { Divider, Inline, Spread } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { IconLine } from "../../components/Row";
import { Text } from "../../components/Text";
import { useMoment } from "../../store/hooks";
import { useBeginInspection } from "./useBeginInspection";
import { SHIFT_NEEDS, useShift } from "./useShift";

function InspectionBadge({ name = "Inspection", inspection }) {
	const navigation = useNavigation();
	const { clock } = useMoment();
	const [icon, tone] = { pass: ["shield-checkmark", "good"], fail: ["warning", "bad"] }[
		inspection?.result
	] ?? ["shield-outline", "waiting"];
	return (
		<Inline wrap gap="s" style={{ marginVertical: -8 }}>
			<Spread least={150}>
				<IconLine icon={icon} tone={tone} kind="strong">
					{inspection
						? `${name} ${describeResult(inspection).toLowerCase()} ${clock(inspection.submittedAt)}`
						: "No inspection today"}
				</IconLine>
			</Spread>
			{inspection ? (
				<Button
					kind="link"
					label="Show report"
					onPress={() => navigation.navigate("Document", { kind: "inspection", id: inspection.id })}
				/>
			) : (
				<Button kind="link" label="Inspect" onPress={() => navigation.navigate("Inspection")} />
			)}
		</Inline>
	);
}

export function ShiftCard() {
	const navigation = useNavigation();
	const { shift, inspection, postTrip, owesPostTrip, truck, need, canSwitch, start, end } =
		useShift();
	const { begin, chooser } = useBeginInspection();
	const { clock } = useMoment();
	const [ending, setEnding] = useState(false);
	const inspect = { label: "Inspect a truck", onPress: () => navigation.navigate("Inspection") };
	const passed = inspection?.result === "pass";
	const plate = inspection?.facts.truckPlate;
	const leavesTruckUnchecked = owesPostTrip && inspection?.truckId !== shift.truckId;

	function beginPostTrip() {
		setEnding(false);
		begin({ truckId: shift.truckId, purpose: "post_trip" });
	}

	return (
		<>
			<Card tone={shift && "good"}>
				<Inline wrap gap="s">
					<Spread least={140}>
						<Text kind="heading">
							{shift ? `On shift since ${clock(shift.startedAt)}` : "Off shift"}
						</Text>
						<Text kind="caption">
							{truck?.plate ?? (passed ? `Ready to go in ${plate}` : "Inspect your truck first")}
						</Text>
					</Spread>
					{shift ? (
						<Button
							kind={postTrip ? "solid" : "plain"}
							label="End shift"
							onPress={() => setEnding(true)}
						/>
					) : (
						<Button kind="solid" label="Start shift" onPress={start} />
					)}
				</Inline>
				<Divider />
				<InspectionBadge inspection={inspection} />
				{postTrip && <Divider />}
				{postTrip && <InspectionBadge name="Post-trip" inspection={postTrip} />}
				{canSwitch && (
					<Button
						kind="solid"
						label={`Start a new shift in ${plate}`}
						onPress={leavesTruckUnchecked ? () => setEnding(true) : start}
					/>
				)}
				{!shift && passed && <Button label="Inspect a different truck" onPress={inspect.onPress} />}
			</Card>
			{!shift && inspection?.result === "fail" && (
				<Notice tone="bad" title={`${plate} failed its inspection`} action={inspect}>
					Do not drive it until a manager signs off the repair. You can take another truck.
				</Notice>
			)}
			{shift && need && !canSwitch && <Notice title={SHIFT_NEEDS[need]} action={inspect} />}
			{ending && owesPostTrip && (
				<Dialog
					title="Do your post-trip first"
					message="Your company requires a post-trip inspection before a shift ends."
					confirm={{ label: `Inspect ${truck.plate}`, onPress: beginPostTrip }}
					closeLabel="Stay on shift"
					onClose={() => setEnding(false)}
				/>
			)}
			{chooser}
			{ending && !owesPostTrip && (
				<Dialog
					title="End your shift?"
					message="You can still finish a job that is under way."
					confirm={{ label: "End shift", onPress: () => end().then(() => setEnding(false)) }}
					closeLabel="Stay on shift"
					onClose={() => setEnding(false)}
				/>
			)}
		</>
	);
}
