import { ROLE_LABELS } from "@towing/core/company/roles";
import { useEffect, useState } from "react";
import { Button } from "../../components/Button";
import { EntryForm } from "../../components/EntryForm";
import { Notice } from "../../components/Notice";
import { Row, RowGroup } from "../../components/Row";
import { Text } from "../../components/Text";
import { ASKS_FOR_SERVER } from "../../services/address";
import { askForCode, enterDemo, isDemo, setRenewing } from "../../store/device";
import { useDevice, useDeviceDispatch } from "../../store/hooks";
import { CodeScreen } from "./CodeScreen";

const PLAIN_TYPING = { autoCapitalize: "none", autoCorrect: false };

const INPUTS = [
	{
		key: "email",
		label: "E-mail",
		props: { ...PLAIN_TYPING, inputMode: "email", autoComplete: "email" },
	},
	ASKS_FOR_SERVER && {
		key: "server",
		label: "Server",
		help: "Your company's address for this app, such as tow.example.com.",
		props: { ...PLAIN_TYPING, inputMode: "url" },
	},
].filter(Boolean);

const DEMO_ROLES = {
	driver: { icon: "car-outline", detail: "Work the run sheet" },
	dispatcher: { icon: "map-outline", detail: "Create and assign jobs" },
	manager: { icon: "briefcase-outline", detail: "Trucks, rates, people and forms" },
};

function DemoRoles({ server }) {
	const dispatch = useDeviceDispatch();
	const [demo, setDemo] = useState(false);
	useEffect(() => void isDemo(server).then(setDemo, () => setDemo(false)), [server]);
	if (!demo) return null;
	return (
		<RowGroup label="Try the sample company">
			{Object.entries(DEMO_ROLES).map(([role, look]) => (
				<Row
					key={role}
					{...look}
					title={ROLE_LABELS[role]}
					onPress={() => dispatch(enterDemo(server, role))}
				/>
			))}
		</RowGroup>
	);
}

export function SignInScreen() {
	const dispatch = useDeviceDispatch();
	const { signIn, farewell, preferences } = useDevice(state => state);
	const [values, setValues] = useState({ email: signIn?.email, server: preferences.server });
	const [codeSent, setCodeSent] = useState(false);
	const [failure, setFailure] = useState();

	async function ask() {
		setFailure(undefined);
		try {
			await askForCode(values.server, values);
			setCodeSent(true);
		} catch (error) {
			if (error.details?.fields) throw error;
			setFailure(error.message);
		}
	}

	if (codeSent) return <CodeScreen {...values} onBack={() => setCodeSent(false)} />;
	return (
		<EntryForm
			eyebrow="Towing Driver Workflow"
			title="Sign in"
			groups={[{ inputs: INPUTS }]}
			values={values}
			onChange={change => setValues({ ...values, ...change })}
			submitLabel="E-mail me a code"
			onSubmit={ask}
			before={
				<>
					{farewell && <Notice title={farewell} />}
					<Text tone="quiet">There is no password. We e-mail you a code that works once.</Text>
				</>
			}
		>
			{Boolean(values.email) && (
				<Button kind="link" label="I already have a code" onPress={() => setCodeSent(true)} />
			)}
			{failure && <Notice tone="bad" title={failure} />}
			{signIn && (
				<Button label="Keep working without syncing" onPress={() => dispatch(setRenewing(false))} />
			)}
			<DemoRoles server={preferences.server} />
		</EntryForm>
	);
}
