import { allOf, ascendingBy } from "@towing/core/records/collections";
import { TRUCK_TYPE_LABELS } from "@towing/core/inspections/checklist";
import { useSelector } from "react-redux";
import { EmptyState } from "../../components/EmptyState";
import { Pill } from "../../components/Pill";
import { IN_PROGRESS_PILL, OUT_OF_SERVICE_PILL } from "../../components/records/statusLooks";
import { Row, RowGroup } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { findDraft } from "../../store/forms";
import { useRecords } from "../../store/hooks";
import { useBeginInspection } from "./useBeginInspection";

// Says that it is no post-trip, or it would take up the draft of one.
const preTripOf = ({ id }) => ({ truckId: id, purpose: "pre_trip" });

function TruckRow({ truck, onPress }) {
	const begun = useSelector(state => Boolean(findDraft(state, preTripOf(truck))));
	const pill = (truck.outOfService && OUT_OF_SERVICE_PILL) || (begun && IN_PROGRESS_PILL);
	return (
		<Row
			icon="bus-outline"
			title={truck.plate}
			detail={TRUCK_TYPE_LABELS[truck.type]}
			aside={pill && <Pill {...pill} />}
			onPress={onPress}
		/>
	);
}

export function InspectionScreen({ navigation }) {
	const records = useRecords();
	const { forms, begin, chooser } = useBeginInspection();
	const trucks = allOf(records.trucks)
		.filter(({ active }) => active)
		.sort(ascendingBy("outOfService", "plate"));
	const lacking =
		(trucks.length === 0 && "a truck") || (forms.length === 0 && "an inspection form");

	return (
		<Screen eyebrow="Before your shift" title="Pre-trip inspection" onBack={navigation.goBack}>
			{lacking ? (
				<EmptyState icon="shield-outline" tone="waiting" title="There is nothing to inspect yet">
					{`Ask your manager to add ${lacking}.`}
				</EmptyState>
			) : (
				<RowGroup label="Which truck?">
					{trucks.map(truck => (
						<TruckRow key={truck.id} truck={truck} onPress={() => begin(preTripOf(truck))} />
					))}
				</RowGroup>
			)}
			{chooser}
		</Screen>
	);
}
