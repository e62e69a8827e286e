import { useState } from "react";
import { EntryForm } from "../../components/EntryForm";
import { Notice } from "../../components/Notice";
import { leaveSetup, setUpCompany } from "../../store/device";
import { useDeviceDispatch } from "../../store/hooks";
import { BILLING_INPUTS, COMPANY_NAME, TIME_ZONE } from "../manage/companyInputs";

const GROUPS = [
	{
		label: "Your company",
		inputs: [COMPANY_NAME, TIME_ZONE, ...BILLING_INPUTS].map(input => ({
			...input,
			key: `company.${input.key}`,
		})),
	},
	{
		label: "You, its first manager",
		inputs: [
			{ key: "manager.displayName", label: "Your name", props: { autoComplete: "name" } },
			{
				key: "manager.email",
				label: "Your e-mail",
				help: "You sign in with a code sent to this address, so check the spelling.",
				props: { inputMode: "email", autoComplete: "email", autoCapitalize: "none" },
			},
		],
	},
];

export function SetupScreen() {
	const dispatch = useDeviceDispatch();
	const [failure, setFailure] = useState();
	const [values, setValues] = useState(() => ({
		"company.timeZone": Intl.DateTimeFormat().resolvedOptions().timeZone,
		"company.currency": "USD",
		"company.invoicePrefix": "INV-",
	}));

	const submit = details =>
		dispatch(setUpCompany(details)).catch(error => {
			if (error.code?.startsWith("setup_link")) setFailure(error.message);
			throw error;
		});

	return (
		<EntryForm
			eyebrow="Towing Driver Workflow"
			title="Set up your company"
			groups={GROUPS}
			values={values}
			onChange={change => setValues({ ...values, ...change })}
			submitLabel="Create company"
			onSubmit={submit}
		>
			{failure && (
				<Notice
					tone="bad"
					title={failure}
					action={{ label: "Go to sign-in", onPress: () => dispatch(leaveSetup()) }}
				/>
			)}
		</EntryForm>
	);
}
