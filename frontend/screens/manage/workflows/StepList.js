import { LIMITS } from "@towing/core/limits";
import { formTitle } from "@towing/core/workflows/changes";
import { stepsToAddAfter, withStepAdded } from "@towing/core/workflows/editing";
import {
	NO_CONSENT_PUBLISHED,
	consentNamedBy,
	gateBetween,
	versionForNeed,
} from "@towing/core/workflows/gates";
import { STATUS_LABELS } from "@towing/core/workflows/steps";
import { TOO_MANY_STEPS, buttonWords, stepName } from "@towing/core/workflows/workflowChecks";
import { Fragment, useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Problem } from "../../../components/Input";
import { Inline, Stack } from "../../../components/Layout";
import { Menu } from "../../../components/Menu";
import { TARGET } from "../../../components/scales";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { newId } from "../../../services/ids";
import { warn } from "../../../services/toasts";
import { useRecords } from "../../../store/hooks";
import { StepEditor } from "./StepEditor";
import { FormLine, Gate, Stop } from "./StepLine";

function summaryOf(step) {
	if (step.status === "new") return "Dispatch creates the job";
	const status = STATUS_LABELS[step.status];
	const countsAs = status === stepName(step) ? "" : ` · counts as ${status}`;
	return `Button: “${buttonWords(step)}”${countsAs}`;
}

function StepHeading({ step, open, onPress }) {
	const records = useRecords();
	return (
		<Touchable aria-expanded={open} style={{ minHeight: TARGET.least }} onPress={onPress}>
			<Inline top gap="s">
				<Stack grow gap="xs">
					<Text kind="heading">{stepName(step)}</Text>
					<Text kind="caption">{summaryOf(step)}</Text>
					{!open &&
						step.requiredTemplateIds.map(id => (
							<FormLine key={id} title={formTitle(records, id)} />
						))}
				</Stack>
				<Icon name={open ? "chevron-up" : "chevron-down"} size={18} />
			</Inline>
		</Touchable>
	);
}

function ConsentAtGate({ steps }) {
	const records = useRecords();
	const named = consentNamedBy(steps, records);
	const newest = versionForNeed(records, { type: "consent" });
	if (named) return <Text kind="caption">“{named.title}”, above, opens it.</Text>;
	if (newest) return <FormLine title={`${newest.title} (your newest consent)`} />;
	return <Text tone="waiting">{NO_CONSENT_PUBLISHED}</Text>;
}

const BEFORE_CONSENT =
	"Before the consent is signed. A step that moves the vehicle should count as Towing.";

function AddStep({ steps, onAdd }) {
	const placeAfter = step => ({
		step,
		label: `After ${stepName(step)}`,
		detail: gateBetween(step, steps[steps.indexOf(step) + 1]) === "consent" && BEFORE_CONSENT,
	});
	const [placing, setPlacing] = useState(false);
	const begin = () =>
		steps.length < LIMITS.workflowSteps ? setPlacing(true) : warn(TOO_MANY_STEPS);
	return (
		<>
			<Button label="Add a step" icon="add" onPress={begin} />
			{placing && (
				<Menu
					title="Where does it go?"
					options={stepsToAddAfter(steps).map(placeAfter)}
					onChoose={({ step }) => onAdd(step.key)}
					onClose={() => setPlacing(false)}
				/>
			)}
		</>
	);
}

/** The steps in order, with the gates between them. One step at a time is open for editing. */
export function StepList({ steps, problems, openKey, refusedKey, anchor, show, onOpen, onChange }) {
	function add(afterKey) {
		const key = newId();
		onChange(withStepAdded(steps, afterKey, key));
		onOpen(key);
		show(key);
	}

	const stop = (step, index) => {
		const open = step.key === openKey;
		// A step is not scolded for having no name while the name is about to be typed.
		const beingNamed = open && !step.label && step.key !== refusedKey;
		const problem = beingNamed ? undefined : problems.get(step.key);
		const gate = gateBetween(step, steps[index + 1]);
		return (
			<Fragment key={step.key}>
				<View ref={anchor(step.key)} collapsable={false} role="group" aria-label={stepName(step)}>
					<Stop number={index + 1} tone={problem && "bad"} isLast={index === steps.length - 1}>
						<StepHeading
							step={step}
							open={open}
							onPress={() => onOpen(open ? undefined : step.key)}
						/>
						<Problem>{problem}</Problem>
						{open && (
							<StepEditor
								steps={steps}
								step={step}
								onChange={onChange}
								onMoved={() => show(step.key)}
							/>
						)}
					</Stop>
				</View>
				{gate && <Gate type={gate}>{gate === "consent" && <ConsentAtGate steps={steps} />}</Gate>}
			</Fragment>
		);
	};
	return (
		<Card>
			<View>{steps.map(stop)}</View>
			<AddStep steps={steps} onAdd={add} />
		</Card>
	);
}
