import { latestVersions } from "@towing/core/forms/versions";
import { PAYMENT_LABELS, rateCard } from "@towing/core/invoices/lines";
import { Notice } from "../../components/Notice";
import { RowGroup } from "../../components/Row";
import { SPACE } from "../../components/scales";
import { Screen } from "../../components/Screen";
import { Switch } from "../../components/Switch";
import { Text } from "../../components/Text";
import { useTopLevelHeader } from "../../navigation/useTopLevelHeader";
import { useCompany, useRecords, useSave } from "../../store/hooks";

const SWITCHES = {
	driversEditPrices: {
		label: "Drivers may edit prices",
		on: "On: they can change a price and add a charge of their own.",
		off: "Off: they bill from the rate card, and can change only quantities.",
	},
	driversVoid: {
		label: "Drivers may void invoices",
		on: "On: they can void an invoice on their own job, and issue a new one.",
		off: "Off: they are told to ask the office.",
	},
	postTripRequired: {
		label: "Post-trip inspection required",
		on: "On: a driver inspects the truck again before ending a shift.",
		off: "Off: a driver can end a shift at any time.",
	},
	trackingLinks: {
		label: "Customer tracking links",
		on: "On: each new job gets a private tracking code. There is no page for customers to open yet.",
		off: "Off: new jobs get no tracking code.",
	},
};

const PAYMENT_HELP = {
	cash: "The customer pays the driver.",
	card_on_file: "Recorded on the invoice. The app charges no card.",
	account: "Billed to the customer's account, to be paid later.",
};

const ROW = { padding: SPACE.m };

export function FeaturesScreen({ navigation }) {
	const { features } = useCompany();
	const records = useRecords();
	const save = useSave();
	const change = changes => save("editCompany", { features: changes });
	const opens = (label, screen) => ({ label, onPress: () => navigation.navigate(screen) });

	const feature = name => (
		<Switch
			label={SWITCHES[name].label}
			help={SWITCHES[name][features[name] ? "on" : "off"]}
			value={features[name]}
			style={ROW}
			onChange={on => change({ [name]: on })}
		/>
	);
	const payment = ([way, label]) => {
		const others = features.paymentMethods.filter(offered => offered !== way);
		return (
			<Switch
				key={way}
				label={label}
				help={PAYMENT_HELP[way]}
				value={features.paymentMethods.includes(way)}
				style={ROW}
				onChange={on => change({ paymentMethods: on ? [...others, way] : others })}
			/>
		);
	};

	return (
		<Screen title="Features" {...useTopLevelHeader()}>
			<Text tone="quiet">
				A switch is saved as you tap it, and counts from then on. Work already done stands.
			</Text>
			<RowGroup label="Invoices">
				{feature("driversEditPrices")}
				{feature("driversVoid")}
			</RowGroup>
			{!features.driversEditPrices && rateCard(records).length === 0 && (
				<Notice title="Your rate card is empty" action={opens("Open the rate card", "Rates")}>
					Until it has a charge, only the office can issue an invoice.
				</Notice>
			)}
			<RowGroup label="Ways to pay">{Object.entries(PAYMENT_LABELS).map(payment)}</RowGroup>
			<RowGroup label="Shifts">{feature("postTripRequired")}</RowGroup>
			{features.postTripRequired && latestVersions(records, "inspection").length === 0 && (
				<Notice title="You have no inspection form" action={opens("Open Forms", "Forms")}>
					Until you publish one, shifts end without a post-trip.
				</Notice>
			)}
			<RowGroup label="Customers">{feature("trackingLinks")}</RowGroup>
		</Screen>
	);
}
