import { CAPACITY_LABELS, signatureSchema } from "@towing/core/signatures/ink";
import { useEffect, useState } from "react";
import { ScrollView, View, useWindowDimensions } from "react-native";
import { clearToasts } from "../services/toasts";
import { Choices, optionsFrom } from "./Choices";
import { Input } from "./Input";
import { SPACE } from "./scales";
import { Screen } from "./Screen";
import { SignaturePad } from "./SignaturePad";
import { Text } from "./Text";

function problemsWith(signature) {
	const issue = signatureSchema.safeParse(signature).error?.issues[0];
	return issue && { [issue.path[0] === "signerName" ? "name" : "ink"]: issue.message };
}

/**
 * A screen that takes a name and a signature. `children` say what is being signed.
 * With `ownName`, the signed-in person is signing, and their name cannot be changed.
 */
export function Signing({
	signature,
	asksCapacity,
	ownName,
	label,
	onChange,
	onSigned,
	children,
	...header
}) {
	const [problems, setProblems] = useState();
	const { width, height } = useWindowDimensions();
	const sideways = width > height && height < 600;

	// What was said to the driver would cover the pad, and is not for the customer.
	useEffect(clearToasts, []);

	function change(part) {
		setProblems(undefined);
		onChange({ ...signature, ...part });
	}

	function sign() {
		const found = problemsWith(signature);
		setProblems(found);
		return found ? undefined : onSigned();
	}

	return (
		<Screen fixed action={{ label, onPress: sign }} {...header}>
			<View style={{ flex: 1, gap: SPACE.m, flexDirection: sideways ? "row" : "column" }}>
				<ScrollView
					style={{ flexGrow: 0, flexShrink: 1, ...(sideways && { flexBasis: "38%" }) }}
					contentContainerStyle={{ gap: SPACE.m }}
					keyboardShouldPersistTaps="handled"
				>
					{ownName ? (
						<Text kind="label">{`Signing as ${signature.signerName}`}</Text>
					) : (
						<Input
							label="Your full name"
							autoCapitalize="words"
							autoComplete="off"
							autoCorrect={false}
							value={signature?.signerName}
							problem={problems?.name}
							onChange={signerName => change({ signerName })}
						/>
					)}
					{asksCapacity && (
						<Choices
							label="You are signing as"
							options={optionsFrom(CAPACITY_LABELS)}
							value={signature?.capacity}
							onChange={capacity => change({ capacity })}
						/>
					)}
					{children}
				</ScrollView>
				<SignaturePad
					sideways={sideways}
					drawing={signature}
					problem={problems?.ink}
					onChange={change}
				/>
			</View>
		</Screen>
	);
}
