import { OFFICE, hasRole } from "@towing/core/company/roles";
import { awaitsDispatch } from "@towing/core/jobs/endings";
import { describeWindow, serviceName } from "@towing/core/jobs/runSheet";
import { vehicleName } from "@towing/core/jobs/vehicle";
import { lookUp } from "@towing/core/records/collections";
import { hasReached, isUnderWay } from "@towing/core/workflows/steps";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Divider, Inline, Spread } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import { Addresses } from "../../components/records/JobTicket";
import { URGENT_PILL, jobPill } from "../../components/records/statusLooks";
import { SyncNotices, SyncPill } from "../../components/records/SyncStatus";
import { IconLine } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useSettling } from "../../components/useSettling";
import { CAN_NAVIGATE, dial, navigateTo } from "../../services/handOff";
import { useMe, useRecords } from "../../store/hooks";
import { DriverChooser, JobOfficeTools } from "../dispatch/JobOfficeTools";
import { useCancelEnded } from "../dispatch/useCancelEnded";
import { GoneScreen } from "../common/WaitingScreens";
import { CantFinish } from "./CantFinish";
import { JobEnding } from "./JobEnding";
import { JobSteps } from "./JobSteps";
import { useJobActions } from "./useJobActions";

function CustomerCard({ job }) {
	const { customerName, customerPhone, vehicle } = job;
	const destination = (hasReached(job, "towing") && job.dropoff) || job.pickup;
	const window = describeWindow(job);
	return (
		<Card>
			<Inline wrap gap="s">
				<Spread>
					<Text kind="heading">{customerName}</Text>
					{Boolean(customerPhone) && <Text kind="caption">{customerPhone}</Text>}
				</Spread>
				{Boolean(customerPhone) && (
					<IconButton
						label="Call the customer"
						icon="call"
						tone="good"
						onPress={() => dial(customerPhone)}
					/>
				)}
				{CAN_NAVIGATE && (
					<IconButton
						label="Navigate"
						icon="navigate"
						tone="brand"
						onPress={() => navigateTo(destination)}
					/>
				)}
			</Inline>
			<Divider />
			<IconLine icon="car">
				{[vehicle.plate, vehicle.colour, vehicleName({ ...vehicle, plate: "" }), vehicle.vin]
					.filter(Boolean)
					.join(" · ")}
			</IconLine>
			<Addresses job={job} />
			{Boolean(window) && <IconLine icon="time-outline">{window}</IconLine>}
			<Inline wrap gap="s">
				<Pill {...jobPill(job)} />
				{job.priority === "urgent" && <Pill {...URGENT_PILL} />}
			</Inline>
		</Card>
	);
}

/** The main button of a job that was reported as ended, and so has no next step. */
function useEndedAction(job, onBack) {
	const me = useMe();
	const cancel = useCancelEnded();
	const disabled = useSettling(job.ending?.at);
	if (!job.ending || job.withdrawn) return undefined;
	if (!hasRole(me, OFFICE)) return { label: "Go to your run sheet", disabled, onPress: onBack };
	if (!awaitsDispatch(job)) return undefined;
	return { label: "Cancel job", tone: "bad", disabled, onPress: () => cancel(job) };
}

function Job({ job, onBack }) {
	const me = useMe();
	const { action, openNeed, choosingDriver, setChoosingDriver } = useJobActions(job);
	const endedAction = useEndedAction(job, onBack);
	const chooseDriver = () => setChoosingDriver(true);
	return (
		<Screen
			// An ending shows at the top, so the screen starts from there again.
			key={job.ending?.outcome}
			eyebrow={`${job.number ? `Job ${job.number}` : "New job"} · ${serviceName(job)}`}
			title={vehicleName(job.vehicle)}
			aside={<SyncPill />}
			onBack={onBack}
			action={endedAction ?? action}
		>
			<SyncNotices />
			{job.withdrawn && <Notice title="This job is no longer on your run sheet" />}
			{job.ending && (
				<JobEnding
					job={job}
					onInvoice={() => openNeed({ type: "invoice" })}
					onChooseDriver={chooseDriver}
				/>
			)}
			{job.status === "cancelled" && !job.ending && (
				<Notice tone="bad" title="This job was cancelled">
					{job.cancelReason}
				</Notice>
			)}
			<CustomerCard job={job} />
			{isUnderWay(job) && !job.withdrawn && <CantFinish job={job} />}
			<JobSteps job={job} onOpenNeed={openNeed} />
			{hasRole(me, OFFICE) && <JobOfficeTools job={job} onChooseDriver={chooseDriver} />}
			{choosingDriver && <DriverChooser job={job} onClose={() => setChoosingDriver(false)} />}
		</Screen>
	);
}

/** A job, as a screen of its own or as the dispatch board's second pane. */
export function JobDetail({ jobId, onBack }) {
	const job = lookUp(useRecords().jobs, jobId);
	if (job) return <Job key={job.id} job={job} onBack={onBack} />;
	return (
		<GoneScreen title="Job" onBack={onBack}>
			It was given to another driver, or it closed on an earlier day.
		</GoneScreen>
	);
}

export const JobScreen = ({ navigation, route }) => (
	<JobDetail jobId={route.params.jobId} onBack={navigation.goBack} />
);
