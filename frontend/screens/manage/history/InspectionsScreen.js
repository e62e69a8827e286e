import { useState } from "react";
import { Choices } from "../../../components/Choices";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useTopLevelHeader } from "../../../navigation/useTopLevelHeader";
import { DayRange, isUsable } from "./DayRange";
import { EntryList } from "./EntryList";
import { ExportDialog } from "./ExportDialog";

const VIEWS = [
	{
		label: "All",
		path: "/inspections",
		what: "Every report",
		empty: { icon: "clipboard-outline", title: "No inspections" },
		whenEmpty: "Each report appears here as soon as its driver's phone has sent it.",
	},
	{
		label: "Failed",
		path: "/inspections",
		filters: { result: "fail" },
		what: "Every failed report",
		empty: { icon: "shield-checkmark-outline", tone: "good", title: "No failed inspections" },
		whenEmpty: "A report that takes a truck out of service appears here.",
	},
	{
		label: "Flagged",
		path: "/flags",
		filters: { flagged: true },
		what: "Everything flagged",
		note: "A flag says what was recorded, not why. There may be a good reason, so ask.",
		empty: { icon: "flag-outline", tone: "good", title: "Nothing flagged" },
		whenEmpty:
			"A very quick inspection, an odometer out of line, a library photo, or work begun in a grounded truck appears here.",
	},
];

const OPTIONS = VIEWS.map(view => ({ value: view, label: view.label }));

const ALL_DAYS = { from: "", to: "" };

/** The whole fleet's reports, newest first. */
export function InspectionsScreen() {
	const [view, setView] = useState(VIEWS[0]);
	const [range, setRange] = useState(ALL_DAYS);
	const [exporting, setExporting] = useState(false);
	const { label, path, filters, what, note, empty, whenEmpty } = view;
	const narrowed = Boolean(range.from || range.to);
	const widen = { label: "Show all days", onPress: () => setRange(ALL_DAYS) };
	return (
		<Screen
			title="Inspections"
			{...useTopLevelHeader()}
			action={{ label: "Export CSV", icon: "download-outline", onPress: () => setExporting(true) }}
		>
			<Choices label="Reports" options={OPTIONS} value={view} onChange={setView} />
			<DayRange range={range} onChange={setRange} />
			{note && <Text kind="caption">{note}</Text>}
			{isUsable(range) && (
				<EntryList
					key={[label, range.from, range.to].join()}
					path={path}
					params={{ ...filters, ...range }}
				>
					<EmptyState {...empty} action={narrowed && widen}>
						{narrowed ? "There are none in these days." : whenEmpty}
					</EmptyState>
				</EntryList>
			)}
			{exporting && (
				<ExportDialog
					{...{ what, filters }}
					shownRange={range}
					onClose={() => setExporting(false)}
				/>
			)}
		</Screen>
	);
}
