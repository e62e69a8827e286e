import { useState } from "react";
import { Button } from "../Button";
import { Choices, Tick } from "../Choices";
import { Input } from "../Input";
import { Stack } from "../Layout";
import { Text } from "../Text";
import { FieldCard } from "./FieldCard";

const LONG_LIST = 12;
const SHOWN_AT_FIRST = 6;

const fitsAsButtons = options => options.length <= 4 && options.every(({ length }) => length <= 16);

/** A long list starts short and can be searched. What is chosen always stays in sight. */
function OptionList({ field: { label, options = [] }, role, chosen, onChange }) {
	const [search, setSearch] = useState("");
	const [whole, setWhole] = useState(false);
	const long = options.length > LONG_LIST;
	const sought = long ? search.trim().toLowerCase() : "";
	const found = options.filter(option => option.toLowerCase().includes(sought));
	const offered = whole || found.length <= LONG_LIST ? found : found.slice(0, SHOWN_AT_FIRST);
	const row = (option, index) =>
		(offered.includes(option) || chosen.includes(option)) && (
			<Tick
				key={index}
				role={role}
				label={option}
				value={chosen.includes(option)}
				onChange={ticked => onChange(option, ticked)}
			/>
		);
	return (
		<>
			{long && (
				<Input
					bare
					label={`Search ${label}`}
					placeholder="Search"
					inputMode="search"
					autoCorrect={false}
					value={search}
					onChange={setSearch}
				/>
			)}
			<Stack gap="xs" {...(role === "radio" && { role: "radiogroup", "aria-label": label })}>
				{options.map(row)}
			</Stack>
			{long && found.length === 0 && <Text tone="quiet">Nothing matches. Try fewer letters.</Text>}
			{offered.length < found.length && (
				<Button label={`Show all ${found.length}`} onPress={() => setWhole(true)} />
			)}
		</>
	);
}

export function ChoiceField({ field, answer, problem, onChange }) {
	const { label, required, options = [] } = field;
	return (
		<FieldCard field={field} problem={problem}>
			{fitsAsButtons(options) ? (
				<Choices
					label={label}
					options={options.map(value => ({ value, label: value }))}
					value={answer}
					onChange={onChange}
				/>
			) : (
				<OptionList
					field={field}
					role="radio"
					chosen={[answer]}
					onChange={option => onChange(option)}
				/>
			)}
			{Boolean(answer) && !required && (
				<Button
					kind="link"
					label="Clear"
					aria-label={`Clear ${label}`}
					onPress={() => onChange(undefined)}
				/>
			)}
		</FieldCard>
	);
}

export function MultiChoiceField({ field, answer = [], problem, onChange }) {
	function change(option, ticked) {
		const chosen = field.options.filter(each => (each === option ? ticked : answer.includes(each)));
		onChange(chosen.length > 0 ? chosen : undefined);
	}

	return (
		<FieldCard field={field} problem={problem}>
			<OptionList field={field} role="checkbox" chosen={answer} onChange={change} />
		</FieldCard>
	);
}
