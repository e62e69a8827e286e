import { lookUp } from "@towing/core/records/collections";
import { changesToWorkflow } from "@towing/core/workflows/changes";
import { NO_CONSENT_PUBLISHED, lacksConsentForm } from "@towing/core/workflows/gates";
import { useDispatch } from "react-redux";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Notice } from "../../../components/Notice";
import { IconLine, Section } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { tell } from "../../../services/toasts";
import { useRecords } from "../../../store/hooks";
import {
	discardWorkflowEdits,
	editWorkflow,
	publishWorkflowEdits,
	retireWorkflow,
} from "../../../store/workflows";

const JOBS_KEEP_STEPS = "Jobs already created keep their steps.";

function Changes({ label, before, after }) {
	const changes = changesToWorkflow(before, after, useRecords());
	return (
		<Section label={label}>
			{changes.map((change, index) => (
				<IconLine key={index} icon="create-outline" tone="brand">
					{change}
				</IconLine>
			))}
			{changes.length === 0 && <Text tone="quiet">Nothing that a driver would notice.</Text>}
		</Section>
	);
}

export function PublishDialog({ editing: { workflow, published }, onClose }) {
	const dispatch = useDispatch();
	const records = useRecords();
	async function publish() {
		const { version } = await dispatch(publishWorkflowEdits(workflow.serviceType));
		onClose();
		tell(`Published version ${version}.`);
	}
	return (
		<Dialog
			title={`Publish version ${(published?.version ?? 0) + 1}`}
			message={`New jobs will follow it. ${JOBS_KEEP_STEPS}`}
			confirm={{ label: "Publish now", onPress: publish }}
			onClose={onClose}
		>
			<Changes
				label={published ? "What changes" : "What differs from the standard steps"}
				before={published}
				after={workflow}
			/>
			{lacksConsentForm(workflow.steps, records) && <Notice title={NO_CONSENT_PUBLISHED} />}
		</Dialog>
	);
}

export const whoPublished = ({ publishedBy, version }, { members }) =>
	`${lookUp(members, publishedBy)?.displayName ?? "Another manager"} published version ${version} while you were editing`;

/** Shows both sets of changes, so that whichever is given up is given up knowingly. */
export function OvertakenDialog({ editing: { workflow, published, basedOnId }, onClose }) {
	const dispatch = useDispatch();
	const records = useRecords();
	const { serviceType } = workflow;
	const base = lookUp(records.workflows, basedOnId);
	const choose = action => () => {
		onClose();
		dispatch(action);
	};
	return (
		<Dialog
			title={whoPublished(published, records)}
			message="If you keep yours and publish, it replaces theirs, which stays in History."
			onClose={onClose}
		>
			<Changes label="Their changes" before={base} after={published} />
			<Changes label="Your changes" before={base} after={workflow} />
			<Button
				kind="solid"
				label="Keep my edits"
				onPress={choose(editWorkflow(serviceType, { basedOnId: published.id }))}
			/>
			<Button
				label="Discard mine and use theirs"
				tone="bad"
				onPress={choose(discardWorkflowEdits(serviceType))}
			/>
		</Dialog>
	);
}

export function DiscardDialog({ editing: { workflow, published }, onGone, onClose }) {
	const dispatch = useDispatch();
	function discard() {
		onClose();
		dispatch(discardWorkflowEdits(workflow.serviceType));
		if (!published) onGone();
	}
	return (
		<Dialog
			title="Discard your edits?"
			confirm={{ label: "Discard", tone: "bad", onPress: discard }}
			closeLabel="Keep them"
			onClose={onClose}
		>
			<Changes label="What you would lose" before={published} after={workflow} />
		</Dialog>
	);
}

export function RetireDialog({ editing: { published }, onClose }) {
	const dispatch = useDispatch();
	return (
		<Dialog
			title="Retire this service?"
			message={`New jobs will no longer follow this workflow. ${JOBS_KEEP_STEPS} You can bring it back.`}
			confirm={{
				label: "Retire",
				tone: "bad",
				onPress: () => dispatch(retireWorkflow(published)).then(onClose),
			}}
			onClose={onClose}
		/>
	);
}
