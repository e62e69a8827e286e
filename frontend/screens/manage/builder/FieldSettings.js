import { withOptionRenamed } from "@towing/core/forms/editing";
import { FIELD_TYPES, takesAnswer } from "@towing/core/forms/fieldTypes";
import { unnamedOrRepeated } from "@towing/core/forms/types/settingChecks";
import { Inline, Spread } from "../../../components/Layout";
import { Switch } from "../../../components/Switch";
import { NameList } from "./NameList";
import { NumberInput } from "./NumberInput";
import { TruckTypeTicks } from "./TruckTypeTicks";
import { TypedInput } from "./TypedInput";
import { WordingInput } from "./WordingInput";

const LISTS = {
	options: { label: "Options", noun: "option" },
	slots: {
		label: "Named photos",
		noun: "name",
		help: "Such as each corner. The driver gets a tile for each.",
	},
	defects: { label: "Listed defects", noun: "defect", graded: true },
};

function ListSetting({ name, field, session, set }) {
	const { graded, noun } = LISTS[name];
	const labelsOf = items => items.map(({ label }) => label);
	const stored = items => (graded ? items : labelsOf(items));
	const check = items =>
		unnamedOrRepeated(labelsOf(items), noun) ||
		FIELD_TYPES[field.type].settings[name].safeParse(stored(items)).error?.issues[0].message;

	function change(items, renamed) {
		if (name !== "options" || !renamed) return set({ [name]: stored(items) });
		session.changeFields(fields => withOptionRenamed(fields, field.key, ...renamed));
	}

	const items = (field[name] ?? []).map(item => (graded ? item : { label: item }));
	return <NameList {...LISTS[name]} items={items} check={check} onChange={change} />;
}

/** The controls for whichever settings the field's type has. */
export function FieldSettings({ field, kind, session, set }) {
	const has = name => name in (FIELD_TYPES[field.type].settings ?? {});
	// On another kind of form, such a setting came with a paste, and must be there to be taken off.
	const offersForInspections = name => has(name) && (kind === "inspection" || Boolean(field[name]));
	const isSection = field.type === "section";
	const bound = name => ({
		value: field[name],
		onChange: value => set({ [name]: value === "" ? undefined : value }, name),
	});
	const toggle = (name, label, byDefault = false) => (
		<Switch
			label={label}
			value={field[name] ?? byDefault}
			onChange={on => set({ [name]: on === byDefault ? undefined : on })}
		/>
	);
	const countsPhotos = has("slots");
	return (
		<>
			{offersForInspections("truckTypes") && (
				<TruckTypeTicks
					label="Trucks that get this section"
					value={field.truckTypes}
					onChange={types => set({ truckTypes: types.length > 0 ? types : undefined })}
				/>
			)}
			{has("text") && (
				<WordingInput
					label={isSection ? "Words under the heading (optional)" : "Wording"}
					lines={isSection ? 2 : 8}
					kind={kind}
					session={session}
					{...bound("text")}
				/>
			)}
			{takesAnswer(field) && (
				<Inline wrap gap="xl" style={{ rowGap: 0 }}>
					{toggle("required", "Required")}
					{offersForInspections("critical") && toggle("critical", "Critical")}
					{has("allowNa") && toggle("allowNa", "Allow N/A", true)}
					{offersForInspections("photoOnFail") && toggle("photoOnFail", "Photo needed on a fail")}
				</Inline>
			)}
			{Object.keys(LISTS)
				.filter(has)
				.map(name => (
					<ListSetting key={name} {...{ name, field, session, set }} />
				))}
			{has("min") && (
				<Inline wrap top gap="s">
					<Spread least={90}>
						<NumberInput
							label={countsPhotos ? "Fewest" : "Lowest"}
							whole={countsPhotos}
							{...bound("min")}
						/>
					</Spread>
					<Spread least={90}>
						<NumberInput
							label={countsPhotos ? "Most" : "Highest"}
							whole={countsPhotos}
							{...bound("max")}
						/>
					</Spread>
					{has("unit") && (
						<Spread least={90}>
							<TypedInput session={session} label="Unit" autoCapitalize="none" {...bound("unit")} />
						</Spread>
					)}
				</Inline>
			)}
			{has("signer") && (
				<TypedInput
					session={session}
					label="Who signs"
					placeholder="Receiver"
					{...bound("signer")}
				/>
			)}
			{takesAnswer(field) && (
				<TypedInput session={session} label="Help text (optional)" {...bound("help")} />
			)}
		</>
	);
}
