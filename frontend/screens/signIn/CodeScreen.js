import { CODE_DIGITS } from "@towing/core/company/signIn";
import { useRef, useState } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { CodeInput } from "../../components/CodeInput";
import { Row, RowGroup } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { tell } from "../../services/toasts";
import { askForCode, enterCode } from "../../store/device";
import { useDeviceDispatch } from "../../store/hooks";

export function CodeScreen({ server, email, onBack }) {
	const dispatch = useDeviceDispatch();
	const input = useRef(null);
	const checking = useRef(false);
	const [code, setCode] = useState("");
	const [problem, setProblem] = useState();
	const [companies, setCompanies] = useState([]);

	// The last digit submits by itself, and a tap on the button may follow it.
	async function verify(entry) {
		if (checking.current) return;
		checking.current = true;
		setProblem(undefined);
		try {
			await dispatch(enterCode(server, { email, code, ...entry }));
		} catch (error) {
			if (error.code === "choose_company") setCompanies(error.details.companies);
			else setProblem(error.message);
			if (error.code === "wrong_code") input.current?.clear();
		}
		checking.current = false;
	}

	async function resend() {
		await askForCode(server, { email });
		input.current?.clear();
		setProblem(undefined);
		tell("A new code is on its way.");
	}

	return (
		<Screen
			eyebrow="Sign in"
			title="Enter your code"
			onBack={onBack}
			action={{ label: "Sign in", onPress: () => verify() }}
		>
			<Text tone="quiet">
				A {CODE_DIGITS}-digit code is on its way to {email.trim()}.
			</Text>
			<Card>
				<CodeInput
					ref={input}
					label="Code"
					problem={problem}
					onChange={setCode}
					onFilled={filled => verify({ code: filled })}
				/>
			</Card>
			<RowGroup label="Choose your company">
				{companies.map(({ id, name }) => (
					<Row
						key={id}
						icon="business-outline"
						title={name}
						onPress={() => verify({ companyId: id })}
					/>
				))}
			</RowGroup>
			<Button kind="link" label="Send a new code" onPress={resend} />
		</Screen>
	);
}
