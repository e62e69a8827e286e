import { TRUCK_TYPE_LABELS } from "@towing/core/inspections/checklist";
import { countOf, listLabels } from "@towing/core/values/words";
import { useSelector } from "react-redux";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Inline, Spread, Stack } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { IN_PROGRESS_PILL, OUT_OF_SERVICE_PILL } from "../../../components/records/statusLooks";
import { IconLine } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { findDraft, isInspectionUnderWay } from "../../../store/forms";

/** A truck as a driver chooses it. `entry` is from `trucksOnOffer`. */
export function TruckChoice({
	entry: { truck, openDefects, repairs, shifts },
	userId,
	now,
	onPress,
}) {
	const begun = useSelector(state => {
		const draft = findDraft(state, { truckId: truck.id, purpose: "pre_trip" });
		return Boolean(draft) && isInspectionUnderWay(draft, now);
	});
	const pill = (truck.outOfService && OUT_OF_SERVICE_PILL) || (begun && IN_PROGRESS_PILL);
	const holders = shifts.map(shift => (shift.driverId === userId ? "you" : shift.driverName));
	const holder = holders.length > 0 ? `With ${holders.join(" and ")}` : "Not taken";
	return (
		<Card onPress={onPress}>
			<Inline gap="s">
				<Stack grow gap="xs">
					<Inline wrap gap="s">
						<Spread least={90}>
							<Text kind="heading">{truck.plate}</Text>
						</Spread>
						{pill && <Pill {...pill} />}
					</Inline>
					<Text kind="caption">{`${TRUCK_TYPE_LABELS[truck.type]} · ${holder}`}</Text>
					{openDefects.length > 0 && (
						<IconLine icon="alert-circle-outline" tone={truck.outOfService ? "bad" : "waiting"}>
							{`${countOf(openDefects.length, "defect")}: ${listLabels(openDefects)}`}
						</IconLine>
					)}
					{repairs.length > 0 && (
						<IconLine icon="construct-outline" tone="good">
							{`${countOf(repairs.length, "repair")} to review`}
						</IconLine>
					)}
				</Stack>
				<Icon name="chevron-forward" size={18} />
			</Inline>
		</Card>
	);
}
