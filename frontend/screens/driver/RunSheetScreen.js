import { awaitsDispatch } from "@towing/core/jobs/endings";
import { inRunOrder, isOnSheet } from "@towing/core/jobs/runSheet";
import { allOf } from "@towing/core/records/collections";
import { formatWeekday } from "@towing/core/values/time";
import { countOf } from "@towing/core/values/words";
import { isToDo } from "@towing/core/workflows/steps";
import { useCallback, useDeferredValue } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Alerts } from "../../components/records/Alerts";
import { JobTicket } from "../../components/records/JobTicket";
import { NotificationOffer } from "../../components/records/NotificationControls";
import { SyncNotices } from "../../components/records/SyncStatus";
import { Section } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { useTopLevelHeader } from "../../navigation/useTopLevelHeader";
import { useMe, useMoment, useRecords } from "../../store/hooks";
import { ShiftCard } from "./ShiftCard";

export function RunSheetScreen({ navigation }) {
	const records = useRecords();
	const me = useMe();
	const { today } = useMoment();
	const mine = allOf(records.jobs)
		.filter(job => job.assignedDriverId === me.userId && !job.withdrawn)
		.sort(inRunOrder);
	const sheet = mine.filter(job => isOnSheet(job, today, today));
	const toDo = sheet.filter(isToDo);
	const finished = mine.filter(job => (sheet.includes(job) ? !isToDo(job) : awaitsDispatch(job)));
	const later = mine.filter(job => job.runDate > today && isToDo(job));

	const open = useCallback(jobId => navigation.navigate("Job", { jobId }), [navigation]);
	// What fits on the screen is drawn first, and the rest straight after.
	const drawn = useDeferredValue(Infinity, 4);

	const tickets = jobs =>
		jobs
			.slice(0, drawn)
			.map(job => (
				<JobTicket
					key={job.id}
					job={job}
					position={sheet.includes(job) ? sheet.indexOf(job) + 1 : undefined}
					note={job.runDate !== today && formatWeekday(job.runDate)}
					onOpen={open}
				/>
			));

	return (
		<Screen title="Run sheet" {...useTopLevelHeader()}>
			<SyncNotices />
			<Alerts />
			<ShiftCard />
			<Section label={`${formatWeekday(today)} · ${countOf(sheet.length, "job")}`}>
				{tickets(toDo)}
				{toDo.length === 0 && (
					<EmptyState
						icon="clipboard-outline"
						title={finished.length > 0 ? "All done for now" : "No jobs yet"}
					>
						A job appears here as soon as dispatch assigns it to you.
					</EmptyState>
				)}
			</Section>
			<NotificationOffer />
			{finished.length > 0 && <Section label="Finished">{tickets(finished)}</Section>}
			{later.length > 0 && <Section label="Coming up">{tickets(later)}</Section>}
		</Screen>
	);
}
