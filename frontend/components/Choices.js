import { useLook } from "../context/Look";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { RADIUS, SPACE, TARGET } from "./scales";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const optionsFrom = labels =>
	Object.entries(labels).map(([value, label]) => ({ value, label }));

const OPTION = {
	flexGrow: 1,
	flexDirection: "row",
	alignItems: "center",
	justifyContent: "center",
	gap: SPACE.xs,
	minHeight: TARGET.main,
	minWidth: 72,
	maxWidth: "100%",
	paddingHorizontal: SPACE.m,
	borderRadius: RADIUS.button,
	borderWidth: 1,
};

/** One of a few, each a single big tap. `options` are `{ value, label, icon?, tone? }`. */
export function Choices({ label, options, value, onChange }) {
	const { colours, tones } = useLook();
	return (
		<Inline wrap gap="s" role="radiogroup" aria-label={label}>
			{options.map((option, index) => {
				const chosen = option.value === value;
				const { solid, onSolid } = tones[option.tone ?? "brand"];
				const colour = chosen ? onSolid : colours.text;
				const surface = chosen
					? { backgroundColor: solid, borderColor: solid }
					: { backgroundColor: colours.inset, borderColor: tones.quiet.edge };
				return (
					<Touchable
						key={index}
						role="radio"
						aria-checked={chosen}
						style={[OPTION, surface]}
						onPress={() => onChange(option.value)}
					>
						{option.icon && <Icon name={option.icon} colour={colour} size={18} />}
						<Text kind="strong" colour={colour}>
							{option.label}
						</Text>
					</Touchable>
				);
			})}
		</Inline>
	);
}

const MARKS = {
	checkbox: { on: "checkbox", off: "square-outline" },
	radio: { on: "radio-button-on", off: "radio-button-off" },
};

const TICK = { flexDirection: "row", alignItems: "center", gap: SPACE.m, minHeight: TARGET.least };

/** A row to tick or, with the `role` "radio", one row of a list to choose from. */
export function Tick({
	label,
	kind,
	role = "checkbox",
	tone = "brand",
	value = false,
	aside,
	onChange,
}) {
	return (
		<Touchable role={role} aria-checked={value} style={TICK} onPress={() => onChange(!value)}>
			<Icon name={MARKS[role][value ? "on" : "off"]} tone={value ? tone : "quiet"} size={28} />
			<Text grow kind={kind}>
				{label}
			</Text>
			{aside}
		</Touchable>
	);
}
