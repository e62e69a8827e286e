import { LIMITS } from "@towing/core/limits";
import { formTitle } from "@towing/core/workflows/changes";
import {
	isFixed,
	whyStepCannotMove,
	whyStepStays,
	withStepChanged,
	withStepMoved,
	withoutStep,
} from "@towing/core/workflows/editing";
import { STATUS_LABELS } from "@towing/core/workflows/steps";
import {
	END_STATUSES,
	STEP_STATUSES,
	STEP_WORDS_LENGTH,
	TOO_MANY_FORMS,
	jobForms,
	stepName,
} from "@towing/core/workflows/workflowChecks";
import { useEffect, useRef, useState } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Input, Labelled } from "../../../components/Input";
import { Inline, Spread, Stack } from "../../../components/Layout";
import { Chip, Select } from "../../../components/Menu";
import { FormChooser } from "../../../components/records/FormChooser";
import { warn } from "../../../services/toasts";
import { useRecords } from "../../../store/hooks";

const STATUS_OPTIONS = STEP_STATUSES.filter(status => !END_STATUSES.includes(status)).map(
	value => ({ value, label: STATUS_LABELS[value] }),
);

function StepForms({ ids, onChange }) {
	const records = useRecords();
	const [choosing, setChoosing] = useState(false);
	const others = jobForms(records).filter(({ templateId }) => !ids.includes(templateId));
	function choose() {
		if (ids.length >= LIMITS.formsPerStep) return warn(TOO_MANY_FORMS);
		if (others.length === 0) return warn("No other form is published. Add one under Forms.");
		setChoosing(true);
	}
	return (
		<Labelled label="Forms" help="The driver has each one signed before the next step.">
			<Inline wrap gap="s">
				{ids.map(id => (
					<Chip
						key={id}
						label={formTitle(records, id)}
						aria-label={`Remove ${formTitle(records, id)}`}
						endIcon="close"
						onPress={() => onChange(ids.filter(other => other !== id))}
					/>
				))}
				<Button label="Add a form" icon="add" onPress={choose} />
			</Inline>
			{choosing && (
				<FormChooser
					title="Add a form"
					versions={others}
					onChoose={({ templateId }) => onChange([...ids, templateId])}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Labelled>
	);
}

/** A button that cannot do its work says why. */
function StepTools({ steps, step, onChange, onMoved }) {
	const [deleting, setDeleting] = useState(false);
	const unless = (obstacle, work) => (obstacle ? warn(obstacle) : work());
	const move = by =>
		unless(whyStepCannotMove(steps, step.key, by), () => {
			onChange(withStepMoved(steps, step.key, by));
			onMoved();
		});
	const remove = () => onChange(withoutStep(steps, step.key));
	return (
		<Inline wrap gap="s">
			<Button label="Move up" icon="arrow-up" onPress={() => move(-1)} />
			<Button label="Move down" icon="arrow-down" onPress={() => move(1)} />
			<Button
				label="Delete step"
				icon="trash-outline"
				tone="bad"
				onPress={() => unless(whyStepStays(steps, step.key), () => setDeleting(true))}
			/>
			{deleting && (
				<Dialog
					title={`Delete “${stepName(step)}”?`}
					message="Its forms stay under Forms. Nothing changes for drivers until you publish."
					confirm={{ label: "Delete", tone: "bad", onPress: remove }}
					closeLabel="Keep it"
					onClose={() => setDeleting(false)}
				/>
			)}
		</Inline>
	);
}

export function StepEditor({ steps, step, onChange, onMoved }) {
	const nameInput = useRef();
	const [openedUnnamed] = useState(!step.label);
	// Not `autoFocus`, which loses to a closing menu as it hands the focus back to its button.
	useEffect(() => void (openedUnnamed && nameInput.current.focus()), [openedUnnamed]);
	const change = changes => onChange(withStepChanged(steps, step.key, changes));
	const fixed = isFixed(steps, step.key);
	return (
		<Stack>
			<Inline wrap top>
				<Spread least={200}>
					<Input
						label="Step name"
						value={step.label}
						maxLength={STEP_WORDS_LENGTH}
						ref={nameInput}
						onChange={label => change({ label })}
					/>
				</Spread>
				{step !== steps[0] && (
					<Spread least={200}>
						<Input
							label="Button's words"
							help="Tapped to reach this step."
							value={step.button}
							placeholder={step.label}
							maxLength={STEP_WORDS_LENGTH}
							onChange={button => change({ button })}
						/>
					</Spread>
				)}
			</Inline>
			{!END_STATUSES.includes(step.status) && (
				<StepForms
					ids={step.requiredTemplateIds}
					onChange={requiredTemplateIds => change({ requiredTemplateIds })}
				/>
			)}
			{fixed ? (
				<Labelled help="Every job has this step, in this place." />
			) : (
				<>
					<Labelled label="In reports it counts as">
						<Inline>
							<Select
								label="Counts as"
								options={STATUS_OPTIONS}
								value={step.status}
								onChange={status => change({ status })}
							/>
						</Inline>
					</Labelled>
					<StepTools steps={steps} step={step} onChange={onChange} onMoved={onMoved} />
				</>
			)}
		</Stack>
	);
}
