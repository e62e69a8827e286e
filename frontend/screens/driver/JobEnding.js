import { OFFICE, hasRole } from "@towing/core/company/roles";
import { ENDING_LABELS, awaitsDispatch } from "@towing/core/jobs/endings";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Stack } from "../../components/Layout";
import { endingLook } from "../../components/records/statusLooks";
import { IconLine } from "../../components/Row";
import { Text } from "../../components/Text";
import { useMe, useMoment, useRecords, useSave } from "../../store/hooks";

function whatFollows(job, me) {
	if (!awaitsDispatch(job)) return "Dispatch has closed the job.";
	if (!hasRole(me, OFFICE)) return "Dispatch will close it. You are free for your next job.";
	return `Cancel it, or give it to another driver.${job.invoiceId ? " Its invoice stays live." : ""}`;
}

/** How a job ended short, and what can still be done about it. */
export function JobEnding({ job, onInvoice, onChooseDriver }) {
	const me = useMe();
	const save = useSave();
	const { clock } = useMoment();
	const { outcome, reason, at, reportedBy } = job.ending;
	const { members } = useRecords();
	const reporter =
		reportedBy === me.userId ? "you" : (members[reportedBy]?.displayName ?? "dispatch");
	const { icon, tone } = endingLook(job);
	const waiting = awaitsDispatch(job) && !job.withdrawn;
	return (
		<Card tone={tone} role="group" aria-label="Ending">
			<Stack gap="xs" role="status">
				<IconLine icon={icon} tone={tone} kind="heading">
					{ENDING_LABELS[outcome]}
				</IconLine>
				<Text>{reason}</Text>
				<Text kind="caption">{`Reported by ${reporter} at ${clock(at)}. ${whatFollows(job, me)}`}</Text>
			</Stack>
			{!job.invoiceId && !job.withdrawn && (
				<Button label="Add a call-out invoice" icon="receipt-outline" onPress={onInvoice} />
			)}
			{waiting && hasRole(me, OFFICE) && (
				<Button label="Send another driver" icon="person-outline" onPress={onChooseDriver} />
			)}
			{waiting && (
				<Button
					label="Carry on with the job"
					icon="arrow-undo-outline"
					onPress={() => save("resumeJob", { jobId: job.id })}
				/>
			)}
		</Card>
	);
}
