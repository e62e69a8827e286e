import { damageReport } from "@towing/core/forms/damage/marks";
import { OUTLINES, areaAt, areasOf } from "@towing/core/forms/damage/outlines";
import { marksInDraft } from "@towing/core/forms/types/damage";
import { LIMITS } from "@towing/core/limits";
import { capitalised } from "@towing/core/values/schemas";
import { useState } from "react";
import { Button } from "../../Button";
import { Tick } from "../../Choices";
import { Dialog } from "../../Dialog";
import { Menu, Select } from "../../Menu";
import { Notice } from "../../Notice";
import { Text } from "../../Text";
import { FieldCard } from "../FieldCard";
import { Diagram } from "./Diagram";
import { KINDS, MarkEditor } from "./MarkEditor";
import { MarkList } from "./MarkList";

const VIEWS = Object.entries(OUTLINES).map(([value, { name }]) => ({ value, label: name }));

function AreaMenu({ view, onChoose }) {
	const [open, setOpen] = useState(false);
	return (
		<>
			<Button label="Mark from a list" icon="list-outline" onPress={() => setOpen(true)} />
			{open && (
				<Menu
					title="Where is the damage?"
					options={areasOf(view).map(({ name, group, spot }) => ({
						label: capitalised(name),
						group: capitalised(group),
						spot,
					}))}
					onChoose={({ spot }) => onChoose(spot)}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
}

export function DamageField({ field, answer, problem, facts, onChange, onAddPhoto }) {
	const marks = marksInDraft(answer);
	const report = damageReport(marks, facts);
	const [view, setView] = useState(report.views.at(-1) ?? VIEWS[0].value);
	const [spot, setSpot] = useState();
	const [opened, setOpened] = useState();
	const full = marks.length >= LIMITS.damageMarks;
	const elsewhere = report.views.filter(other => other !== view);

	function add(kind) {
		onChange([...marks, { ...spot, kind }]);
		setOpened(marks.length);
		setSpot(undefined);
	}

	function remove(at) {
		const kept = marks.filter((_, index) => index !== at);
		// Only the driver says that there is no damage: taking the last mark away does not.
		onChange(kept.length > 0 ? kept : undefined);
		setOpened(undefined);
	}

	return (
		<FieldCard
			field={field}
			problem={problem}
			aside={<Select label="Outline" options={VIEWS} value={view} onChange={setView} />}
		>
			{marks.length === 0 && (
				<Tick
					kind="strong"
					tone="good"
					label={report.none}
					value={answer === marks}
					onChange={ticked => onChange(ticked ? [] : undefined)}
				/>
			)}
			{elsewhere.map(other => (
				<Notice
					key={other}
					title={`The ${OUTLINES[other].name.toLowerCase()} outline has marks`}
					action={{ label: "Show them", onPress: () => setView(other) }}
				>
					They stay on that outline, and in the list below.
				</Notice>
			))}
			<Text kind="caption">
				{full ? `A diagram holds ${LIMITS.damageMarks} marks at most.` : "Tap where the damage is."}
			</Text>
			<Diagram view={view} report={report} onTap={full ? undefined : setSpot} />
			<MarkList title={report.addedTitle} marks={report.added}>
				{(mark, at) => (
					<MarkEditor
						mark={mark}
						open={opened === at}
						onToggle={() => setOpened(opened === at ? undefined : at)}
						onChange={part =>
							onChange(marks.map((each, index) => (index === at ? { ...each, ...part } : each)))
						}
						onRemove={() => remove(at)}
						onAddPhoto={place => onAddPhoto({ mark: at, ...place })}
					/>
				)}
			</MarkList>
			{!full && <AreaMenu view={view} onChoose={setSpot} />}
			<MarkList title={report.earlierTitle} marks={report.earlier} />
			{spot && (
				<Dialog
					title={capitalised(areaAt(spot))}
					message="What is the damage?"
					onClose={() => setSpot(undefined)}
				>
					{KINDS.map(({ value, label }) => (
						<Button key={value} kind="solid" label={label} onPress={() => add(value)} />
					))}
				</Dialog>
			)}
		</FieldCard>
	);
}
