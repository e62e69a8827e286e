import {
	byStanding,
	fleetOf,
	searchFleet,
	shiftsOutsideFleet,
} from "@towing/core/inspections/fleet";
import { dayOf, formatMoment } from "@towing/core/values/time";
import { useMemo, useState } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { EmptyState } from "../../../components/EmptyState";
import { Input } from "../../../components/Input";
import { Inline } from "../../../components/Layout";
import { standingPill } from "../../../components/records/statusLooks";
import { SyncNotices } from "../../../components/records/SyncStatus";
import { RowGroup } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useIsDesk } from "../../../context/Look";
import { useTopLevelHeader } from "../../../navigation/useTopLevelHeader";
import { tell } from "../../../services/toasts";
import { useMoment, useRecords, useSave } from "../../../store/hooks";
import { CardList } from "./CardList";
import { CountTiles } from "./CountTiles";
import { OfflineNotice } from "./OfflineNotice";
import { ShiftLine } from "./ShiftLine";
import { TruckCard } from "./TruckCard";

const SEARCH_FROM = 9;
const SEARCH_LABEL = "Search by plate or driver";

function EndShiftDialog({ shift, when, onClose }) {
	const save = useSave();
	const { plate } = useRecords().trucks[shift.truckId];
	async function end() {
		await save("endShift", { shiftId: shift.id });
		onClose();
		tell(`${shift.driverName}'s shift has ended.`);
	}
	return (
		<Dialog
			title={`End ${shift.driverName}'s shift?`}
			message={`They have been on shift in ${plate} since ${when(shift.startedAt)}. They can finish a job that is under way, but need a new shift to begin another.`}
			confirm={{ label: "End the shift", tone: "bad", onPress: end }}
			onClose={onClose}
		/>
	);
}

function StandingTiles({ groups, chosen, onChoose }) {
	// A truck seldom needs a second inspection, so that tile appears only with something to say.
	const tiles = Object.entries(groups)
		.map(([value, { length: count }]) => ({ value, count, ...standingPill(value) }))
		.filter(({ value, count }) => value !== "inspect_again" || count > 0 || value === chosen);
	return <CountTiles {...{ tiles, chosen, onChoose }} least={tiles.length > 4 ? 88 : 130} />;
}

export function FleetScreen({ navigation }) {
	const records = useRecords();
	const { today, offsetAt, clock } = useMoment();
	const header = useTopLevelHeader();
	const desk = useIsDesk();
	const [standing, setStanding] = useState();
	const [search, setSearch] = useState("");
	const [endingId, setEndingId] = useState();
	const fleet = useMemo(() => fleetOf(records, today), [records, today]);

	const groups = byStanding(searchFleet(fleet, search));
	// A search covers the whole fleet, and takes the tiles' place so that it shows above the keyboard.
	const searching = search !== "";
	const shown = standing && !searching ? groups[standing] : Object.values(groups).flat();
	const ending = records.shifts[endingId];
	const when = time =>
		dayOf(time, offsetAt(time)) === today ? clock(time) : formatMoment(time, offsetAt(time));
	const forShifts = { when, onEndShift: setEndingId };
	const open = screen => () => navigation.navigate(screen);

	function showAll() {
		setStanding(undefined);
		setSearch("");
	}

	const searchBox = (fleet.length >= SEARCH_FROM || searching) && (
		<Input
			bare
			label={SEARCH_LABEL}
			placeholder={SEARCH_LABEL}
			autoCorrect={false}
			inputMode="search"
			value={search}
			onChange={setSearch}
		/>
	);

	return (
		<Screen title="Fleet" {...header} tools={searchBox} scrollsItself wide={desk}>
			<CardList
				items={shown}
				columns={desk ? 2 : 1}
				keyOf={({ truck }) => truck.id}
				cardFor={entry => <TruckCard {...entry} {...forShifts} />}
			>
				<SyncNotices />
				<OfflineNotice />
				{fleet.length > 0 && !searching && (
					<StandingTiles groups={groups} chosen={standing} onChoose={setStanding} />
				)}
				{!desk && !searching && (
					<Inline wrap gap="s">
						<Button grow icon="construct-outline" label="Defects" onPress={open("Defects")} />
						<Button grow icon="reader-outline" label="Inspections" onPress={open("Inspections")} />
					</Inline>
				)}
				<RowGroup label="On shift in a truck that is not in use">
					{shiftsOutsideFleet(records).map(shift => (
						<ShiftLine key={shift.id} shift={shift} {...forShifts} />
					))}
				</RowGroup>
				{fleet.length === 0 && (
					<EmptyState
						icon="bus-outline"
						title="No trucks in use"
						action={{ label: "Add your trucks", onPress: open("Trucks") }}
					>
						Each truck appears here with its inspection, its defects and who is driving it.
					</EmptyState>
				)}
				{fleet.length > 0 && shown.length === 0 && (
					<EmptyState
						icon="search-outline"
						tone="quiet"
						title="No truck matches"
						action={{ label: "Show all trucks", onPress: showAll }}
					/>
				)}
			</CardList>
			{ending && !ending.endedAt && (
				<EndShiftDialog shift={ending} when={when} onClose={() => setEndingId(undefined)} />
			)}
		</Screen>
	);
}
