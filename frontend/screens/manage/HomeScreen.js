import { readinessOf } from "@towing/core/company/readiness";
import { latestVersions } from "@towing/core/forms/versions";
import { Pill } from "../../components/Pill";
import { Alerts } from "../../components/records/Alerts";
import { NotificationOffer } from "../../components/records/NotificationControls";
import { SyncNotices } from "../../components/records/SyncStatus";
import { Row, RowGroup } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { menuFor } from "../../navigation/menu";
import { useTopLevelHeader } from "../../navigation/useTopLevelHeader";
import { useMe, useRecords } from "../../store/hooks";
import { FleetSummary } from "./FleetSummary";
import { TrucksWithoutForm } from "./forms/TrucksWithoutForm";

const FIRST_STEPS = {
	trucks: {
		screen: "Trucks",
		icon: "bus-outline",
		title: "Add your trucks",
		detail: "Drivers inspect one before each shift",
	},
	rates: {
		screen: "Rates",
		icon: "pricetag-outline",
		title: "Fill in your rate card",
		detail: "Invoices start from these prices",
	},
	people: {
		screen: "People",
		icon: "people-outline",
		title: "Add your people",
		detail: "Drivers and dispatchers sign in by e-mail",
	},
	inspection: {
		screen: "Forms",
		icon: "shield-checkmark-outline",
		title: "Copy in an inspection",
		detail: "No shift starts without one",
	},
	consent: {
		screen: "Forms",
		icon: "create-outline",
		title: "Copy in a consent",
		detail: "No tow starts without one",
	},
};

function Checklist({ navigation }) {
	const done = readinessOf(useRecords());
	const steps = Object.entries(FIRST_STEPS);
	const count = steps.filter(([name]) => done[name]).length;
	if (count === steps.length) return null;
	return (
		<RowGroup label={`Get ready for your first job · ${count} of ${steps.length}`}>
			{steps.map(([name, { screen, ...look }]) => (
				<Row
					key={name}
					{...look}
					tone={done[name] ? "good" : "brand"}
					aside={done[name] && <Pill label="Done" icon="checkmark" tone="good" />}
					onPress={() => navigation.navigate(screen)}
				/>
			))}
		</RowGroup>
	);
}

export function HomeScreen({ navigation }) {
	const menu = menuFor(useMe());
	const hasInspection = latestVersions(useRecords(), "inspection").length > 0;
	const toForms = { label: "Open Forms", onPress: () => navigation.navigate("Forms") };
	return (
		<Screen title="Home" {...useTopLevelHeader()}>
			<SyncNotices />
			<Alerts />
			{hasInspection && <TrucksWithoutForm action={toForms} />}
			<Checklist navigation={navigation} />
			<FleetSummary />
			<NotificationOffer />
			{menu.map(({ label, items }) => (
				<RowGroup key={label} label={label}>
					{items
						.filter(({ screen }) => screen !== "Home")
						.map(({ screen, title, icon, detail }) => (
							<Row
								key={screen}
								{...{ title, icon, detail }}
								onPress={() => navigation.navigate(screen)}
							/>
						))}
				</RowGroup>
			))}
		</Screen>
	);
}
