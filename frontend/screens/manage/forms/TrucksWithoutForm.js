import { describeTruckTypes } from "@towing/core/inspections/checklist";
import { trucksWithoutChecklist } from "@towing/core/inspections/coverage";
import { countOf } from "@towing/core/values/words";
import { Notice } from "../../../components/Notice";
import { useRecords } from "../../../store/hooks";

const MOST_NAMED = 3;

/** Warns of trucks that nobody can inspect, as things stand or once `publishing` is published. */
export function TrucksWithoutForm({ publishing, action }) {
	const trucks = trucksWithoutChecklist(useRecords(), publishing);
	if (trucks.length === 0) return null;
	const types = describeTruckTypes(trucks.map(({ type }) => type));
	const plates = trucks.map(({ plate }) => plate).sort();
	const others = plates.splice(MOST_NAMED).length;
	const named = plates.join(", ") + (others > 0 ? ` and ${countOf(others, "other")}` : "");
	return (
		<Notice
			title={`${publishing ? "This leaves no" : "No"} inspection form for ${types}`}
			action={action}
		>
			{`Nobody can start a shift in ${named} until one is published.`}
		</Notice>
	);
}
