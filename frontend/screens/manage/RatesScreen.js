import { formatMoney, priceAsTyped } from "@towing/core/invoices/money";
import { allOf, ascendingBy } from "@towing/core/records/collections";
import { Pill } from "../../components/Pill";
import { RETIRED_PILL } from "../../components/records/statusLooks";
import { useCompany, useRecords } from "../../store/hooks";
import { ListEditor } from "./ListEditor";

const RATES = {
	title: "Rate card",
	noun: "rate",
	icon: "pricetag-outline",
	purpose:
		"Add what you charge for, such as the hook-up and the distance. Invoices start from these.",
	add: "addRate",
	edit: "editRate",
	idName: "rateId",
	blank: { prefill: true },
	typedFrom: ({ unitPrice }) => ({ unitPrice: priceAsTyped(unitPrice) }),
	inputs: [
		{ key: "description", label: "Charge" },
		{ key: "unitPrice", label: "Price", half: true, kind: "number", reading: { money: true } },
		{ key: "code", label: "Code (optional)", half: true, props: { autoCapitalize: "characters" } },
		{
			key: "prefill",
			label: "Put on every new invoice",
			kind: "tick",
			help: "Otherwise the driver adds it when it applies. A workflow can choose its own charges instead.",
		},
	],
	activeInput: { key: "active", label: "In use", kind: "tick" },
};

export function RatesScreen() {
	const { currency } = useCompany();
	const rowFor = ({ description, unitPrice, prefill, active }) => ({
		title: description,
		detail: `${formatMoney(unitPrice, currency)}${prefill ? " · on every new invoice" : ""}`,
		aside: !active && <Pill {...RETIRED_PILL} />,
	});
	return (
		<ListEditor
			kind={RATES}
			records={allOf(useRecords().rates).sort(ascendingBy("createdAt", "id"))}
			rowFor={rowFor}
		/>
	);
}
