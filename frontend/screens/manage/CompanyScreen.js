import { optionsFrom } from "../../components/Choices";
import { DraftedForm } from "../../components/records/DraftedForm";
import { useTopLevelHeader } from "../../navigation/useTopLevelHeader";
import { tell } from "../../services/toasts";
import { useCompany, useSave } from "../../store/hooks";
import { BILLING_INPUTS, COMPANY_NAME, TIME_ZONE } from "./companyInputs";

const GROUPS = [
	{
		label: "On your forms and invoices",
		inputs: [
			COMPANY_NAME,
			{ key: "address", label: "Address" },
			{ key: "phone", label: "Phone", props: { inputMode: "tel" } },
			{ key: "licenceNumber", label: "Licence number", half: true },
			{ key: "taxNumber", label: "Tax number", half: true },
			{
				key: "primaryColor",
				label: "Brand colour",
				help: "As a hex code.",
				props: { autoCapitalize: "none" },
			},
		],
	},
	{ label: "Billing", inputs: BILLING_INPUTS },
	{
		label: "Region",
		inputs: [
			TIME_ZONE,
			{
				key: "distanceUnit",
				label: "Distances",
				kind: "choice",
				options: optionsFrom({ km: "Kilometres", mi: "Miles" }),
			},
			{
				key: "paperSize",
				label: "Paper",
				kind: "choice",
				options: optionsFrom({ letter: "Letter", a4: "A4" }),
			},
		],
	},
];

export function CompanyScreen() {
	const company = useCompany();
	const save = useSave();
	return (
		<DraftedForm
			draftId="company"
			title="Company"
			{...useTopLevelHeader()}
			groups={GROUPS}
			initial={{ ...company, taxRatePct: String(company.taxRatePct) }}
			submitLabel="Save changes"
			onSubmit={details => save("editCompany", details)}
			onDone={() => tell("Company details saved.")}
		/>
	);
}
