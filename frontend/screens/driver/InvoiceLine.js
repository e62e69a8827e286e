import { amountOfLine } from "@towing/core/invoices/totals";
import { useState } from "react";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Input } from "../../components/Input";
import { Inline, Spread, Stack } from "../../components/Layout";
import { Text } from "../../components/Text";

/** An input's problem shows once the driver has left it, or has tried to issue. */
export function InvoiceLine({
	ref,
	typed,
	line,
	problems,
	checked,
	number,
	money,
	onChange,
	onRemove,
}) {
	const [left, setLeft] = useState({});
	const input = (key, label, props) => (
		<Input
			label={label}
			value={typed[key]}
			problem={(checked || left[key]) && problems[key]}
			onChange={value => onChange({ [key]: value })}
			onBlur={() => setLeft({ ...left, [key]: true })}
			{...props}
		/>
	);
	const numeric = { inputMode: "decimal", selectTextOnFocus: true };
	return (
		<Card ref={ref} role="group" aria-label={`Line ${number}`}>
			{input("description", "Charge")}
			<Inline wrap top gap="s">
				<Spread least={72}>{input("qty", "Quantity", numeric)}</Spread>
				<Spread least={96}>{input("unitPrice", "Price", numeric)}</Spread>
			</Inline>
			<Inline>
				<Stack grow>
					<Text kind="heading">{line ? money(amountOfLine(line)) : "–"}</Text>
				</Stack>
				<IconButton label={`Remove line ${number}`} icon="trash-outline" onPress={onRemove} />
			</Inline>
		</Card>
	);
}
