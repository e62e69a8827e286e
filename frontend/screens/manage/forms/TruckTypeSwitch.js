import { TRUCK_TYPE_LABELS } from "@towing/core/inspections/checklist";
import { Choices } from "../../../components/Choices";

/** Which type of truck a preview shows, among `types`. */
export const TruckTypeSwitch = ({ types, value, onChange }) => (
	<Choices
		label="Type of truck to preview"
		options={types.map(type => ({ value: type, label: TRUCK_TYPE_LABELS[type] }))}
		{...{ value, onChange }}
	/>
);
