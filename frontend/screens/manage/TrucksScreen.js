import { allOf } from "@towing/core/records/collections";
import { TRUCK_TYPE_LABELS } from "@towing/core/inspections/checklist";
import { byPlate } from "@towing/core/inspections/fleet";
import { Button } from "../../components/Button";
import { optionsFrom } from "../../components/Choices";
import { Pill } from "../../components/Pill";
import { OUT_OF_SERVICE_PILL, RETIRED_PILL } from "../../components/records/statusLooks";
import { useRecords } from "../../store/hooks";
import { ListEditor } from "./ListEditor";

const TRUCKS = {
	title: "Trucks",
	noun: "truck",
	icon: "bus-outline",
	purpose: "Add each truck, so that drivers can inspect it and start a shift.",
	add: "addTruck",
	edit: "editTruck",
	idName: "truckId",
	inputs: [
		{ key: "plate", label: "Plate", props: { autoCapitalize: "characters", autoCorrect: false } },
		{ key: "type", label: "Type", kind: "choice", options: optionsFrom(TRUCK_TYPE_LABELS) },
	],
	activeInput: {
		key: "active",
		label: "In use",
		kind: "tick",
		help: "Drivers can choose only trucks that are in use.",
	},
};

function rowFor({ plate, type, active, outOfService }) {
	const pill = (!active && RETIRED_PILL) || (outOfService && OUT_OF_SERVICE_PILL);
	return { title: plate, detail: TRUCK_TYPE_LABELS[type], aside: pill && <Pill {...pill} /> };
}

export function TrucksScreen({ navigation }) {
	const trucks = allOf(useRecords().trucks).sort(byPlate);
	// Fleet lists only trucks in use, so this is the way to a retired one's records.
	const extrasFor = ({ id: truckId }) => (
		<Button
			icon="time-outline"
			label="Its history"
			onPress={() => navigation.navigate("TruckHistory", { truckId })}
		/>
	);
	return <ListEditor kind={TRUCKS} records={trucks} {...{ rowFor, extrasFor }} />;
}
