import { useNavigation } from "@react-navigation/native";
import { DRIVERS, hasRole } from "@towing/core/company/roles";
import { formatMoney } from "@towing/core/invoices/money";
import { allOf, ascendingBy } from "@towing/core/records/collections";
import { invoicingStep, outstandingAt, versionForNeed } from "@towing/core/workflows/gates";
import { isClosed } from "@towing/core/workflows/steps";
import { jobForms } from "@towing/core/workflows/workflowChecks";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Inline, Spread, Stack } from "../../components/Layout";
import { FormChooser } from "../../components/records/FormChooser";
import { Paperwork } from "../../components/records/Paperwork";
import { IconLine } from "../../components/Row";
import { Text } from "../../components/Text";
import { beginForm, findDraft } from "../../store/forms";
import { useMe, useMoment, useRecords } from "../../store/hooks";
import { findInvoiceDraft } from "../../store/invoices";

function LockedPaper({ kind, id, ...look }) {
	const navigation = useNavigation();
	return (
		<Paperwork
			state="locked"
			{...look}
			onPress={() => navigation.navigate("Document", { kind, id })}
		/>
	);
}

function Invoices({ job }) {
	const invoices = allOf(useRecords().invoices).filter(({ jobId }) => jobId === job.id);
	return invoices
		.sort(ascendingBy("issuedAt"))
		.map(({ id, number, total, currency, status }) => (
			<LockedPaper
				key={id}
				kind="invoice"
				id={id}
				state={status}
				title={`Invoice ${number ?? "number pending"}`}
				detail={formatMoney(total, currency)}
			/>
		));
}

const PLAIN_TITLES = { invoice: "Invoice", consent: "Consent to tow", form: "Form" };

function NeededPaper({ job, need, due, onOpen }) {
	const version = versionForNeed(useRecords(), need);
	const isInvoice = need.type === "invoice";
	const begun = useSelector(state =>
		Boolean(
			isInvoice
				? findInvoiceDraft(state, job.id)
				: version && findDraft(state, { jobId: job.id, templateId: version.templateId }),
		),
	);
	const waiting = due ? "needed" : "later";
	return (
		<Paperwork
			title={version?.title ?? PLAIN_TITLES[need.type]}
			state={begun && need.ready ? "begun" : waiting}
			onPress={need.ready ? onOpen : undefined}
		/>
	);
}

function Step({ job, step, onOpenNeed }) {
	const { clock } = useMoment();
	const time = job.stepTimes[step.key];
	const current = step.key === job.step && !isClosed(job);
	const records = useRecords();
	const outstanding = job.withdrawn ? [] : outstandingAt(job, step, records);
	const [icon, tone] = (current && ["radio-button-on", "brand"]) ||
		(time && ["checkmark-circle", "good"]) || ["ellipse-outline", "quiet"];
	return (
		<Stack gap="s">
			<Inline>
				<Spread>
					<IconLine icon={icon} tone={tone} kind={current ? "strong" : "body"}>
						{step.label}
					</IconLine>
				</Spread>
				{time && <Text kind="caption">{clock(time)}</Text>}
			</Inline>
			{job.lockedForms
				.filter(form => form.step === step.key)
				.map(({ id, title }) => (
					<LockedPaper key={id} kind="submission" id={id} title={title} />
				))}
			{step === invoicingStep(job) && <Invoices job={job} />}
			{outstanding.map(need => (
				<NeededPaper
					key={need.templateId ?? need.type}
					job={job}
					need={need}
					due={current}
					onOpen={() => onOpenNeed(need)}
				/>
			))}
		</Stack>
	);
}

function AddForm({ job }) {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const [choosing, setChoosing] = useState(false);
	const versions = jobForms(useRecords());
	if (versions.length === 0) return null;
	const open = version =>
		navigation.navigate("Form", { draftId: dispatch(beginForm({ jobId: job.id }, version)) });
	return (
		<>
			<Button label="Add a form" icon="add" onPress={() => setChoosing(true)} />
			{choosing && (
				<FormChooser
					title="Add a form"
					versions={versions}
					onChoose={open}
					onClose={() => setChoosing(false)}
				/>
			)}
		</>
	);
}

/** Every step with its time, and under each the paperwork that it has or needs. */
export function JobSteps({ job, onOpenNeed }) {
	const canAddForm = hasRole(useMe(), DRIVERS) && !isClosed(job) && !job.withdrawn;
	return (
		<Card>
			{job.steps.map(step => (
				<Step key={step.key} job={job} step={step} onOpenNeed={onOpenNeed} />
			))}
			{canAddForm && <AddForm job={job} />}
		</Card>
	);
}
