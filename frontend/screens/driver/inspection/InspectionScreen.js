import { groundsTruck } from "@towing/core/inspections/defects";
import { trucksOnOffer } from "@towing/core/inspections/driverDay";
import { searchFleet } from "@towing/core/inspections/fleet";
import { useDeferredValue, useState } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { EmptyState } from "../../../components/EmptyState";
import { Input } from "../../../components/Input";
import { Section } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { clearToasts } from "../../../services/toasts";
import { useMe, useMoment, useRecords } from "../../../store/hooks";
import { Findings } from "./Outcome";
import { TruckChoice } from "./TruckChoice";
import { useBeginInspection } from "./useBeginInspection";

const GROUP_LABELS = { last: "Your last truck", others: "Trucks", grounded: "Not to be driven" };
const SEARCHED_FROM = 10;
const MOST_LISTED = 25;

function GroundedDialog({ entry: { truck, openDefects }, onInspect, onClose }) {
	return (
		<Dialog
			title={`${truck.plate} is out of service`}
			message="No shift can start in it until a manager signs off the repair. A new inspection does not clear it."
			closeLabel="Choose another truck"
			onClose={onClose}
		>
			<Findings findings={openDefects.filter(groundsTruck)} />
			<Button kind="link" label="Inspect it anyway" onPress={onInspect} />
		</Dialog>
	);
}

export function InspectionScreen({ navigation }) {
	const { userId } = useMe();
	const { at: now, today } = useMoment();
	const groups = trucksOnOffer(useRecords(), userId, today);
	const { forms, begin, chooser } = useBeginInspection();
	const [sought, setSought] = useState("");
	const [groundedId, setGroundedId] = useState();

	const all = Object.values(groups).flat();
	const found = searchFleet(all, sought);
	// What fits on the screen is drawn first, and the rest straight after.
	const listed = new Set(found.slice(0, useDeferredValue(MOST_LISTED, 7)));
	const grounded = all.find(({ truck }) => truck.id === groundedId && truck.outOfService);
	const lacking = (all.length === 0 && "a truck") || (forms.length === 0 && "an inspection form");
	const header = {
		eyebrow: "Which truck?",
		title: "Pre-trip inspection",
		onBack: navigation.goBack,
	};

	function inspect({ truck }) {
		setGroundedId(undefined);
		begin(truck, "pre_trip");
	}

	function choose(entry) {
		// What sent the driver here has been acted on, and would cover the answers.
		clearToasts();
		if (entry.truck.outOfService) setGroundedId(entry.truck.id);
		else inspect(entry);
	}

	const row = entry => (
		<TruckChoice key={entry.truck.id} onPress={() => choose(entry)} {...{ entry, userId, now }} />
	);

	if (lacking) {
		return (
			<Screen {...header}>
				<EmptyState icon="shield-outline" tone="waiting" title="There is nothing to inspect yet">
					{`Ask your manager to add ${lacking}.`}
				</EmptyState>
			</Screen>
		);
	}
	return (
		<Screen {...header}>
			{all.length >= SEARCHED_FROM && (
				<Input
					label="Find a plate"
					autoCapitalize="characters"
					autoCorrect={false}
					value={sought}
					onChange={setSought}
				/>
			)}
			{Object.entries(groups).map(([name, entries]) => {
				const rows = entries.filter(entry => listed.has(entry)).map(row);
				return (
					rows.length > 0 && (
						<Section key={name} label={GROUP_LABELS[name]}>
							{rows}
						</Section>
					)
				);
			})}
			{found.length === 0 && <EmptyState icon="search-outline" title="No truck has that plate" />}
			{found.length > MOST_LISTED && (
				<Text kind="caption" centred>
					{`Type part of a plate to find the other ${found.length - MOST_LISTED}.`}
				</Text>
			)}
			{grounded && (
				<GroundedDialog
					entry={grounded}
					onInspect={() => inspect(grounded)}
					onClose={() => setGroundedId(undefined)}
				/>
			)}
			{chooser}
		</Screen>
	);
}
