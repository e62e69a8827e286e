import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@towing/core/inspections/defects";
import { STANDING_LABELS, fleetOf } from "@towing/core/inspections/fleet";
import { isMajor } from "@towing/core/inspections/results";
import { allOf } from "@towing/core/records/collections";
import { countOf } from "@towing/core/values/words";
import { Icon } from "../../components/Icon";
import { Inline, Stack } from "../../components/Layout";
import { Pill } from "../../components/Pill";
import { standingPill } from "../../components/records/statusLooks";
import { Row, RowGroup } from "../../components/Row";
import { SPACE } from "../../components/scales";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useMoment, useRecords } from "../../store/hooks";

const MOST_PLATES = 3;

const COUNTS_ROW = { flexDirection: "row", alignItems: "center", gap: SPACE.m, padding: SPACE.m };

function describeGrounded(grounded) {
	const plates = grounded.slice(0, MOST_PLATES).map(({ truck }) => truck.plate);
	const others = grounded.length > MOST_PLATES && countOf(grounded.length - MOST_PLATES, "other");
	return `Out of service: ${[...plates, others].filter(Boolean).join(", ")}`;
}

/** How the trucks stand today, and the way to the fleet and its defects. */
export function FleetSummary() {
	const navigation = useNavigation();
	const records = useRecords();
	const fleet = fleetOf(records, useMoment().today);
	if (fleet.length === 0) return null;

	const withStanding = wanted => fleet.filter(({ standing }) => standing === wanted);
	const pills = Object.keys(STANDING_LABELS).flatMap(standing => {
		const { label, ...look } = standingPill(standing);
		const count = withStanding(standing).length;
		return count > 0 ? { ...look, label: `${label} · ${count}` } : [];
	});
	const grounded = withStanding("out_of_service");
	const defects = allOf(records.defects).filter(isOpen);
	const onShift = fleet.filter(({ shifts }) => shifts.length > 0);

	return (
		<RowGroup label="Fleet today">
			<Touchable style={COUNTS_ROW} onPress={() => navigation.navigate("Fleet")}>
				<Stack grow gap="s">
					<Text kind="strong">{`${onShift.length} of ${countOf(fleet.length, "truck")} on shift`}</Text>
					<Inline wrap gap="s">
						{pills.map(pill => (
							<Pill key={pill.label} {...pill} />
						))}
					</Inline>
				</Stack>
				<Icon name="chevron-forward" size={18} />
			</Touchable>
			{defects.length > 0 && (
				<Row
					icon="construct-outline"
					tone={defects.some(isMajor) ? "bad" : "waiting"}
					title={countOf(defects.length, "open defect")}
					detail={grounded.length > 0 && describeGrounded(grounded)}
					onPress={() => navigation.navigate("Defects")}
				/>
			)}
		</RowGroup>
	);
}
