import { blanksInWording, mergeFieldMenu } from "@towing/core/forms/mergeFields";
import { IconLine } from "../../../components/Row";
import { useCompany, useMoment } from "../../../store/hooks";

/** Names the company's details that a form's wording asks for and that have not been entered. */
export function MissingDetails({ form: { kind, fields } }) {
	const blanks = blanksInWording(fields, { company: useCompany(), date: useMoment().today });
	const missing = mergeFieldMenu(kind)
		.filter(({ group, label }) => group === "Company" && blanks.includes(label))
		.map(({ label }) => label);
	if (missing.length === 0) return null;
	return (
		<IconLine icon="alert-circle" tone="waiting" kind="strong">
			Add these under Company details, or they print as “(not given)”: {missing.join(", ")}.
		</IconLine>
	);
}
