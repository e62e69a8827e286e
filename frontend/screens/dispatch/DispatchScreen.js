import { awaitsDispatch } from "@towing/core/jobs/endings";
import { inRunOrder } from "@towing/core/jobs/runSheet";
import { allOf } from "@towing/core/records/collections";
import { formatWeekday } from "@towing/core/values/time";
import { isClosed, isUnderWay } from "@towing/core/workflows/steps";
import { useCallback, useState } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Stack } from "../../components/Layout";
import { JobTicket } from "../../components/records/JobTicket";
import { SyncNotices } from "../../components/records/SyncStatus";
import { Section } from "../../components/Row";
import { Panes, Screen } from "../../components/Screen";
import { useSettling } from "../../components/useSettling";
import { useIsDesk } from "../../context/Look";
import { useTopLevelHeader } from "../../navigation/useTopLevelHeader";
import { useMoment, useRecords } from "../../store/hooks";
import { JobDetail } from "../driver/JobScreen";
import { useCancelEnded } from "./useCancelEnded";

const GROUPS = {
	Unassigned: job => job.status === "new",
	"Under way": isUnderWay,
	Assigned: job => job.status === "assigned",
	"Closed today": isClosed,
};

const AT_A_TIME = 20;

function JobGroup({ label, jobs, ticket }) {
	const [shown, setShown] = useState(AT_A_TIME);
	if (jobs.length === 0) return null;
	return (
		<Section label={`${label} · ${jobs.length}`}>
			{jobs.slice(0, shown).map(ticket)}
			{jobs.length > shown && (
				<Button label="Show more" onPress={() => setShown(shown + AT_A_TIME)} />
			)}
		</Section>
	);
}

function EndedJobs({ jobs, ticket }) {
	const cancel = useCancelEnded();
	const settling = useSettling(jobs.map(({ id }) => id).join());
	const withCancel = job => (
		<Stack key={job.id} gap="xs">
			{ticket(job)}
			<Button
				tone="bad"
				icon="close-circle-outline"
				label={`Cancel job ${job.number}`}
				disabled={settling}
				onPress={() => cancel(job)}
			/>
		</Stack>
	);
	return <JobGroup label="Could not be finished" jobs={jobs} ticket={withCancel} />;
}

export function DispatchScreen({ navigation, route }) {
	const records = useRecords();
	const { today } = useMoment();
	const desk = useIsDesk();
	const chosenId = desk ? route.params?.jobId : undefined;
	const jobs = allOf(records.jobs)
		.filter(job => !job.withdrawn)
		.sort(inRunOrder);

	const open = useCallback(
		jobId => (desk ? navigation.setParams({ jobId }) : navigation.navigate("Job", { jobId })),
		[desk, navigation],
	);

	const ticket = job => (
		<JobTicket
			key={job.id}
			job={job}
			chosen={job.id === chosenId}
			note={[
				records.members[job.assignedDriverId]?.displayName,
				job.runDate !== today && formatWeekday(job.runDate),
			]
				.filter(Boolean)
				.join(" · ")}
			onOpen={open}
		/>
	);

	return (
		<Panes>
			<Screen
				title="Dispatch"
				{...useTopLevelHeader()}
				action={{ label: "New job", onPress: () => navigation.navigate("NewJob") }}
			>
				{!chosenId && <SyncNotices />}
				{jobs.length === 0 && (
					<EmptyState icon="map-outline" title="No jobs yet">
						Create a job and assign it. It appears on the driver's run sheet at once.
					</EmptyState>
				)}
				<EndedJobs jobs={jobs.filter(awaitsDispatch)} ticket={ticket} />
				{Object.entries(GROUPS).map(([label, belongs]) => (
					<JobGroup key={label} label={label} jobs={jobs.filter(belongs)} ticket={ticket} />
				))}
			</Screen>
			{chosenId && (
				<JobDetail jobId={chosenId} onBack={() => navigation.setParams({ jobId: undefined })} />
			)}
		</Panes>
	);
}
