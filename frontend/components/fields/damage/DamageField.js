import { pinAt } from "@towing/core/forms/damage/drawing";
import { damageReport } from "@towing/core/forms/damage/marks";
import { OUTLINES, areasOf } from "@towing/core/forms/damage/outlines";
import { marksInDraft } from "@towing/core/forms/types/damage";
import { LIMITS } from "@towing/core/limits";
import { capitalised } from "@towing/core/values/words";
import { useState } from "react";
import { Button } from "../../Button";
import { Tick } from "../../Choices";
import { Menu, Select } from "../../Menu";
import { Notice } from "../../Notice";
import { Text } from "../../Text";
import { FieldCard } from "../FieldCard";
import { Diagram } from "./Diagram";
import { MarkDialog } from "./MarkDialog";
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
	// `at` is the index of the mark that is open. A new one has only its `spot` at first.
	const [open, setOpen] = useState();
	const opened = open && (marks[open.at] ?? open.spot);
	const full = marks.length >= LIMITS.damageMarks;
	const elsewhere = report.views.filter(other => other !== view);

	const begin = spot => setOpen({ at: marks.length, spot });

	function tapped(spot) {
		const at = pinAt(marks, spot);
		if (at >= 0) setOpen({ at });
		else if (!full) begin(spot);
	}

	const change = part =>
		onChange([...marks.slice(0, open.at), { ...opened, ...part }, ...marks.slice(open.at + 1)]);

	function remove() {
		const kept = marks.filter((_, at) => at !== open.at);
		// Only the driver says that there is no damage: taking the last mark away does not.
		onChange(kept.length > 0 ? kept : undefined);
		setOpen(undefined);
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
			<Diagram view={view} report={report} onTap={tapped} />
			<MarkList title={report.addedTitle} marks={report.added} onOpen={at => setOpen({ at })} />
			{!full && <AreaMenu view={view} onChoose={begin} />}
			<MarkList title={report.earlierTitle} marks={report.earlier} />
			{opened && (
				<MarkDialog
					mark={opened}
					onChange={change}
					onRemove={remove}
					onAddPhoto={place => onAddPhoto({ mark: open.at, ...place })}
					onClose={() => setOpen(undefined)}
				/>
			)}
		</FieldCard>
	);
}
