import { useNavigation } from "@react-navigation/native";
import { TRUCK_TYPE_LABELS } from "@towing/core/inspections/checklist";
import { isOpen, outstandingDefects } from "@towing/core/inspections/defects";
import { fleetOf } from "@towing/core/inspections/fleet";
import { formatDistance } from "@towing/core/inspections/odometer";
import { formatMoment } from "@towing/core/values/time";
import { Card } from "../../../components/Card";
import { Inline, Spread, Stack } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import {
	RETIRED_PILL,
	SEVERITY_PILLS,
	standingPill,
} from "../../../components/records/statusLooks";
import { IconLine, Row, RowGroup } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useCompany, useMoment, useRecords } from "../../../store/hooks";

/** How a truck stands, and its open defects. These are on the device, so they need no signal. */
export function TruckNow({ truck }) {
	const navigation = useNavigation();
	const records = useRecords();
	const { distanceUnit } = useCompany();
	const { today, offsetAt } = useMoment();
	const [inUse] = fleetOf({ ...records, trucks: { [truck.id]: truck } }, today);
	const openDefects = outstandingDefects(records, truck.id).filter(isOpen);
	const { lastOdometer } = truck;
	const when = time => formatMoment(time, offsetAt(time));
	return (
		<>
			<Card>
				<Inline wrap gap="s">
					<Spread least={80}>
						<Text kind="heading">{TRUCK_TYPE_LABELS[truck.type]}</Text>
					</Spread>
					<Pill {...(inUse ? standingPill(inUse.standing) : RETIRED_PILL)} />
				</Inline>
				<Stack gap="s">
					<IconLine icon="speedometer-outline">
						{lastOdometer
							? `${formatDistance(lastOdometer.reading, distanceUnit)} on ${when(lastOdometer.at)}`
							: "No odometer reading yet"}
					</IconLine>
					{inUse?.shifts.map(({ id, driverName, startedAt }) => (
						<IconLine key={id} icon="person-outline">
							{`${driverName}, on shift since ${when(startedAt)}`}
						</IconLine>
					))}
				</Stack>
			</Card>
			<RowGroup label={`Open defects · ${openDefects.length}`}>
				{openDefects.map(({ id, label, description, severity }) => (
					<Row
						key={id}
						title={label}
						detail={description}
						aside={<Pill {...SEVERITY_PILLS[severity]} />}
						onPress={() => navigation.navigate("Defect", { defectId: id })}
					/>
				))}
			</RowGroup>
		</>
	);
}
