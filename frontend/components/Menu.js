import { useState } from "react";
import { useLook } from "../context/Look";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Icon, tinted } from "./Icon";
import { Input } from "./Input";
import { Row, RowGroup } from "./Row";
import { RADIUS, SPACE, TARGET } from "./scales";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const AT_A_TIME = 30;

/**
 * A dialog of `{ label, detail?, icon?, group? }` options, which gives the chosen one to `onChoose`.
 * A long one can be searched.
 */
export function Menu({ title, options, empty, onChoose, onClose }) {
	const [search, setSearch] = useState("");
	const [most, setMost] = useState(AT_A_TIME);
	const found = options.filter(({ label }) =>
		label.toLowerCase().includes(search.trim().toLowerCase()),
	);
	const shown = found.slice(0, most);
	const row = (option, index) => (
		<Row
			key={index}
			icon={option.icon}
			title={option.label}
			detail={option.detail}
			onPress={() => {
				onClose();
				return onChoose(option);
			}}
		/>
	);
	return (
		<Dialog title={title} onClose={onClose}>
			{options.length > AT_A_TIME && <Input label="Search" value={search} onChange={setSearch} />}
			{[...new Set(shown.map(({ group }) => group))].map(group => (
				<RowGroup key={group ?? ""} label={group}>
					{shown.filter(option => option.group === group).map(row)}
				</RowGroup>
			))}
			{found.length === 0 && <Text tone="quiet">{search ? "Nothing matches." : empty}</Text>}
			{found.length > most && (
				<Button label="Show more" onPress={() => setMost(most + AT_A_TIME)} />
			)}
		</Dialog>
	);
}

const CHIP = {
	flexDirection: "row",
	alignItems: "center",
	gap: SPACE.xs,
	minHeight: TARGET.least,
	maxWidth: "100%",
	paddingHorizontal: SPACE.m,
	borderRadius: RADIUS.tile,
};

/** A small tinted button, for a word in a sentence or an item in a list. */
export function Chip({ label, icon, endIcon, tone = "brand", ...rest }) {
	return (
		<Touchable style={[CHIP, tinted(useLook().tones[tone])]} {...rest}>
			{icon && <Icon name={icon} tone={tone} size={16} />}
			<Text kind="strong" tone={tone} numberOfLines={2}>
				{label}
			</Text>
			{endIcon && <Icon name={endIcon} tone={tone} size={16} />}
		</Touchable>
	);
}

/** A chip that shows the chosen one of `{ value, label }` options, and opens their menu. */
export function Select({ label, options, value, placeholder = "Choose", onChange }) {
	const [open, setOpen] = useState(false);
	const chosen = options.find(option => option.value === value);
	const shown = chosen?.label ?? placeholder;
	return (
		<>
			<Chip
				label={shown}
				aria-label={`${label}: ${shown}`}
				endIcon="chevron-down"
				tone={chosen ? "brand" : "waiting"}
				onPress={() => setOpen(true)}
			/>
			{open && (
				<Menu
					title={label}
					options={options}
					onChoose={option => onChange(option.value)}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
}
