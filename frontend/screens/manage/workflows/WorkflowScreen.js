import { serviceName } from "@towing/core/jobs/runSheet";
import { changesToWorkflow } from "@towing/core/workflows/changes";
import { PRETEND } from "@towing/core/workflows/pretend";
import { problemsOfSteps, stepName, stepsSchema } from "@towing/core/workflows/workflowChecks";
import { useReducer, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../../components/Button";
import { DriverView } from "../../../components/DriverView";
import { Inline, Spread } from "../../../components/Layout";
import { Notice } from "../../../components/Notice";
import { DraftPill, SyncPill } from "../../../components/records/SyncStatus";
import { Section } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useReveal } from "../../../components/useReveal";
import { Rehearsal } from "../../../navigation/Rehearsal";
import { tell, warn } from "../../../services/toasts";
import { useDraft, useRecords } from "../../../store/hooks";
import { discardedDismissed } from "../../../store/queue";
import {
	editWorkflow,
	editingOf,
	findRefusedPublish,
	workflowDraftId,
} from "../../../store/workflows";
import { VersionHistory } from "../VersionHistory";
import { InvoiceRates } from "./InvoiceRates";
import { StepList } from "./StepList";
import {
	DiscardDialog,
	OvertakenDialog,
	PublishDialog,
	RetireDialog,
	whoPublished,
} from "./WorkflowDialogs";
import { WorkflowPills } from "./WorkflowPills";

const openPretendJob = () => ({ name: "Job", params: { jobId: PRETEND.jobId } });

function TryIt({ editing: { workflow }, onClose }) {
	const [run, restart] = useReducer(count => count + 1, 0);
	return (
		<DriverView onClose={onClose}>
			<Rehearsal
				key={run}
				workflow={{ ...workflow, steps: stepsSchema.parse(workflow.steps) }}
				begin={openPretendJob}
				onRestart={restart}
			/>
		</DriverView>
	);
}

function History({ editing: { workflow, published }, onClose }) {
	const dispatch = useDispatch();
	const records = useRecords();
	const { serviceType } = workflow;
	function changesOf(version, previous) {
		const changes = changesToWorkflow(previous, version, records);
		return previous ? changes : ["Began from the standard steps.", ...changes];
	}
	return (
		<VersionHistory
			path={`/workflows/${encodeURIComponent(serviceType)}/versions`}
			onDevice={published}
			changesOf={changesOf}
			onRestore={version =>
				dispatch(editWorkflow(serviceType, { ...version, basedOnId: published.id }))
			}
			onClose={onClose}
		/>
	);
}

/** A publish that was queued and then refused can come back as edits. */
function RefusedPublish({ serviceType }) {
	const dispatch = useDispatch();
	const refused = useSelector(state => findRefusedPublish(state, serviceType));
	if (!refused) return null;
	function reopen() {
		dispatch(editWorkflow(serviceType, refused.input));
		dispatch(discardedDismissed([refused.id]));
	}
	return (
		<Notice
			tone="bad"
			title="Your edits were not published"
			action={{ label: "Reopen my edits", onPress: reopen }}
		>
			{refused.reason}
		</Notice>
	);
}

const OVERLAYS = {
	publish: PublishDialog,
	overtaken: OvertakenDialog,
	discard: DiscardDialog,
	retire: RetireDialog,
	history: History,
	tryIt: TryIt,
};

export function WorkflowScreen({ navigation, route }) {
	const { serviceType } = route.params;
	const dispatch = useDispatch();
	const records = useRecords();
	const editing = editingOf(records, useDraft(workflowDraftId(serviceType)), serviceType);
	const { workflow, published, edited, overtaken } = editing;
	const { whole, ofSteps } = problemsOfSteps(workflow.steps, records);
	const { scrollRef, anchor, show, toTop } = useReveal();
	const [openKey, setOpenKey] = useState();
	const [refusedKey, setRefusedKey] = useState();
	const [overlay, setOverlay] = useState();
	const edit = changes => dispatch(editWorkflow(serviceType, changes));
	const toList = () => navigation.popTo("Workflows");
	const inUse = published && !published.retired;

	function openIfPossible(name) {
		const bad = workflow.steps.find(({ key }) => ofSteps.has(key));
		if (bad) {
			setOpenKey(bad.key);
			setRefusedKey(bad.key);
			show(bad.key);
			warn(`${stepName(bad)}: ${ofSteps.get(bad.key)}`);
		} else if (whole) {
			toTop();
			warn(whole);
		} else setOverlay(name);
	}

	const publish = () =>
		inUse && !edited ? tell("There is nothing new to publish.") : openIfPossible("publish");

	// Checked at every redraw, since the other manager may publish while the dialog is open.
	const Overlay = OVERLAYS[overlay === "publish" && overtaken ? "overtaken" : overlay];
	return (
		<Screen
			eyebrow="Workflow"
			title={serviceName(workflow)}
			aside={edited ? <DraftPill /> : <SyncPill />}
			onBack={toList}
			scrollRef={scrollRef}
			action={{ label: published?.retired ? "Bring it back" : "Publish", onPress: publish }}
		>
			<Inline wrap gap="s">
				<Spread least={110}>
					<WorkflowPills published={published} edited={edited} />
				</Spread>
				<Inline wrap gap="s" style={{ flexGrow: 1, flexShrink: 1 }}>
					<Button grow label="History" onPress={() => setOverlay("history")} />
					<Button grow label="Try it" icon="play-outline" onPress={() => openIfPossible("tryIt")} />
				</Inline>
			</Inline>
			{!edited && <RefusedPublish serviceType={serviceType} />}
			{overtaken && (
				<Notice
					title={whoPublished(published, records)}
					action={{ label: "Compare and choose", onPress: () => setOverlay("overtaken") }}
				/>
			)}
			{whole && <Notice tone="bad" title={whole} />}
			<Section label="Steps">
				<StepList
					steps={workflow.steps}
					problems={ofSteps}
					openKey={openKey}
					refusedKey={refusedKey}
					anchor={anchor}
					show={show}
					onOpen={setOpenKey}
					onChange={steps => edit({ steps })}
				/>
			</Section>
			<Section label="Invoice">
				<InvoiceRates rateIds={workflow.rateIds} onChange={rateIds => edit({ rateIds })} />
			</Section>
			{edited && (
				<Button label="Discard my edits" tone="bad" onPress={() => setOverlay("discard")} />
			)}
			{inUse && !edited && (
				<Button label="Retire this service" onPress={() => setOverlay("retire")} />
			)}
			{Overlay && (
				<Overlay editing={editing} onGone={toList} onClose={() => setOverlay(undefined)} />
			)}
		</Screen>
	);
}
