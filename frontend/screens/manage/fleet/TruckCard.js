import { useNavigation } from "@react-navigation/native";
import { TRUCK_TYPE_LABELS } from "@towing/core/inspections/checklist";
import { describeResult } from "@towing/core/inspections/results";
import { countOf, listLabels } from "@towing/core/values/words";
import { Fragment } from "react";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Divider, Inline, Spread } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { SEVERITY_PILLS, standingPill } from "../../../components/records/statusLooks";
import { SPACE, TARGET } from "../../../components/scales";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { ShiftLine } from "./ShiftLine";

const TIER = {
	flexDirection: "row",
	alignItems: "center",
	gap: SPACE.s,
	minHeight: TARGET.least,
	paddingHorizontal: SPACE.l,
	paddingVertical: SPACE.m,
};

function Tier({ onPress, children }) {
	return (
		<Touchable style={TIER} onPress={onPress}>
			{children}
			<Icon name="chevron-forward" size={18} />
		</Touchable>
	);
}

function describePreTrip(last, when) {
	if (!last) return "No pre-trip yet";
	return `Pre-trip ${describeResult(last).toLowerCase()}, ${when(last.at)} · ${last.driverName}`;
}

/** One entry of `fleetOf`. `when` puts a time into words. */
export function TruckCard({ truck, standing, openDefects, shifts, when, onEndShift }) {
	const navigation = useNavigation();
	const open = screen => () => navigation.navigate(screen, { truckId: truck.id });
	const [gravest] = openDefects;
	return (
		<Card flush role="group" aria-label={truck.plate}>
			<Tier onPress={open("TruckHistory")}>
				<Inline wrap gap="xs" style={{ flex: 1 }}>
					<Spread least={90}>
						<Text kind="heading">{truck.plate}</Text>
					</Spread>
					<Pill {...standingPill(standing)} />
					<Spread least="100%">
						<Text kind="caption">
							{`${TRUCK_TYPE_LABELS[truck.type]} · ${describePreTrip(truck.lastPreTrip, when)}`}
						</Text>
					</Spread>
				</Inline>
			</Tier>
			{gravest && (
				<>
					<Divider />
					<Tier onPress={open("Defects")}>
						<Icon name="construct-outline" tone={SEVERITY_PILLS[gravest.severity].tone} size={18} />
						<Text grow numberOfLines={2}>
							{`${countOf(openDefects.length, "open defect")}: ${listLabels(openDefects)}`}
						</Text>
					</Tier>
				</>
			)}
			{shifts.map(shift => (
				<Fragment key={shift.id}>
					<Divider />
					<ShiftLine {...{ shift, when, onEndShift }} />
				</Fragment>
			))}
		</Card>
	);
}
