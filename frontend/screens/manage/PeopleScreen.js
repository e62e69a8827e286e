import { ROLE_LABELS } from "@towing/core/company/roles";
import { allOf, ascendingBy } from "@towing/core/records/collections";
import { optionsFrom } from "../../components/Choices";
import { Pill } from "../../components/Pill";
import { useRecords } from "../../store/hooks";
import { ListEditor } from "./ListEditor";

const PEOPLE = {
	title: "People",
	noun: "person",
	icon: "person-outline",
	add: "addMember",
	edit: "editMember",
	idName: "userId",
	blank: { role: "driver" },
	inputs: [
		{ key: "displayName", label: "Name", props: { autoCapitalize: "words", autoComplete: "off" } },
		{
			key: "email",
			label: "E-mail",
			help: "Tell them to open the app and sign in with this address.",
			props: { inputMode: "email", autoCapitalize: "none", autoComplete: "off" },
		},
		{ key: "phone", label: "Phone (optional)", props: { inputMode: "tel", autoComplete: "off" } },
		{
			key: "certificateNumber",
			label: "Certificate number (optional)",
			help: "A tow driver's certificate. It prints on the consents that they take.",
			props: { autoCapitalize: "characters", autoComplete: "off" },
		},
		{ key: "role", label: "Role", kind: "choice", options: optionsFrom(ROLE_LABELS) },
	],
	activeInput: {
		key: "active",
		label: "Can sign in",
		kind: "tick",
		help: "Untick this when someone leaves. Their records stay.",
	},
};

const rowFor = ({ displayName, role, email, active }) => ({
	title: displayName,
	detail: `${ROLE_LABELS[role]} · ${email}`,
	aside: !active && <Pill label="Deactivated" icon="ban" />,
});

export function PeopleScreen() {
	return (
		<ListEditor
			kind={PEOPLE}
			records={allOf(useRecords().members).sort(ascendingBy("displayName"))}
			rowFor={rowFor}
		/>
	);
}
