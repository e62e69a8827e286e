import { typedLineFrom } from "@towing/core/invoices/lines";
import { amountOfLine } from "@towing/core/invoices/totals";
import { useState } from "react";
import { Button, IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Input, Labelled, Problem } from "../../components/Input";
import { Inline, Spread, Stack } from "../../components/Layout";
import { SPACE } from "../../components/scales";
import { Text } from "../../components/Text";

const Fixed = props => <Text kind="heading" style={{ paddingVertical: SPACE.m }} {...props} />;

/** An input's problem shows once the driver has left it, or has tried to issue. */
export function InvoiceLine({
	ref,
	typed,
	line,
	problems,
	offCard,
	setsPrices,
	checked,
	number,
	money,
	onChange,
	onRemove,
}) {
	const [left, setLeft] = useState({});
	const shownProblem = key => (checked || left[key]) && problems[key];
	const input = (key, label, props) => (
		<Input
			bare
			label={label}
			value={typed[key]}
			problem={shownProblem(key)}
			onChange={value => onChange({ [key]: value })}
			onBlur={() => setLeft({ ...left, [key]: true })}
			{...props}
		/>
	);
	const numeric = { inputMode: "decimal", selectTextOnFocus: true };
	return (
		<Card ref={ref} role="group" aria-label={`Line ${number}`}>
			<Inline top gap="s">
				<Stack grow>
					{setsPrices ? (
						input("description", "Charge", { placeholder: "What it is for" })
					) : (
						<Fixed>{typed.description}</Fixed>
					)}
				</Stack>
				<IconButton label={`Remove line ${number}`} icon="trash-outline" onPress={onRemove} />
			</Inline>
			<Inline wrap top gap="s">
				<Spread least={78}>
					<Labelled label="Quantity">{input("qty", "Quantity", numeric)}</Labelled>
				</Spread>
				<Spread least={80}>
					<Labelled label="Price">
						{setsPrices ? (
							input("unitPrice", "Price", numeric)
						) : (
							<Fixed kind="body">{line ? money(line.unitPrice) : typed.unitPrice}</Fixed>
						)}
					</Labelled>
				</Spread>
				<Labelled
					label="Amount"
					style={{ alignItems: "flex-end", marginLeft: "auto", minWidth: 76 }}
				>
					<Fixed>{line ? money(amountOfLine(line)) : "–"}</Fixed>
				</Labelled>
			</Inline>
			{Object.keys(problems).map(key => (
				<Problem key={key}>{shownProblem(key)}</Problem>
			))}
			<Problem>{offCard?.problem}</Problem>
			{offCard?.rate && (
				<Button
					label={`Use ${money(offCard.rate.unitPrice)}`}
					onPress={() => onChange({ unitPrice: typedLineFrom(offCard.rate).unitPrice })}
				/>
			)}
		</Card>
	);
}
