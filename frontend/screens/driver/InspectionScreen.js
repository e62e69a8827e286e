import { latestVersions } from "@towing/core/forms/versions";
import { allOf, ascendingBy } from "@towing/core/records/collections";
import { TRUCK_TYPE_LABELS } from "@towing/core/writes/trucks";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { EmptyState } from "../../components/EmptyState";
import { Pill } from "../../components/Pill";
import { FormChooser } from "../../components/records/FormChooser";
import { IN_PROGRESS_PILL, OUT_OF_SERVICE_PILL } from "../../components/records/statusLooks";
import { Row, RowGroup } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { beginForm, findDraft } from "../../store/forms";
import { useRecords } from "../../store/hooks";

function TruckRow({ truck, onPress }) {
	const begun = useSelector(state => Boolean(findDraft(state, { truckId: truck.id })));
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
	const dispatch = useDispatch();
	const records = useRecords();
	const [chosenTruckId, setChosenTruckId] = useState();
	const forms = latestVersions(records, "inspection");
	const trucks = allOf(records.trucks)
		.filter(({ active }) => active)
		.sort(ascendingBy("outOfService", "plate"));
	const lacking =
		(trucks.length === 0 && "a truck") || (forms.length === 0 && "an inspection form");

	const begin = (truckId, version) =>
		navigation.navigate("Form", { draftId: dispatch(beginForm({ truckId }, version)) });
	const choose = ({ id }) => (forms.length === 1 ? begin(id, forms[0]) : setChosenTruckId(id));

	return (
		<Screen eyebrow="Before your shift" title="Pre-trip inspection" onBack={navigation.goBack}>
			{lacking ? (
				<EmptyState icon="shield-outline" tone="waiting" title="There is nothing to inspect yet">
					{`Ask your manager to add ${lacking}.`}
				</EmptyState>
			) : (
				<RowGroup label="Which truck?">
					{trucks.map(truck => (
						<TruckRow key={truck.id} truck={truck} onPress={() => choose(truck)} />
					))}
				</RowGroup>
			)}
			{chosenTruckId && (
				<FormChooser
					title="Which inspection?"
					versions={forms}
					onChoose={version => begin(chosenTruckId, version)}
					onClose={() => setChosenTruckId(undefined)}
				/>
			)}
		</Screen>
	);
}
