import { rangeProblems, usualRanges } from "@towing/core/inspections/historyQuery";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { Choices } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { exportHistory } from "../../../store/history";
import { useMoment } from "../../../store/hooks";
import { DayRange } from "./DayRange";

/** Asks for the days, starting from `shownRange` if it has an end. `what` reads like "Every report". */
export function ExportDialog({ what, filters, plate, shownRange, onClose }) {
	const dispatch = useDispatch();
	const usual = usualRanges(useMoment().today);
	const [{ from, to }, setRange] = useState(
		shownRange?.from || shownRange?.to ? shownRange : usual[0],
	);

	async function save() {
		const [problem] = Object.values(rangeProblems({ from, to }));
		if (problem) throw new Error(problem);
		await dispatch(exportHistory({ ...filters, from, to }, plate));
		onClose();
	}

	return (
		<Dialog
			title="Export CSV"
			message={`${what} in these days, with defects and repairs, as a spreadsheet.`}
			confirm={{ label: "Export", icon: "download-outline", onPress: save }}
			onClose={onClose}
		>
			<Choices
				label="Days"
				options={usual.map(range => ({ value: range, label: range.label }))}
				value={usual.find(range => range.from === from && range.to === to)}
				onChange={setRange}
			/>
			<DayRange range={{ from, to }} onChange={setRange} />
		</Dialog>
	);
}
