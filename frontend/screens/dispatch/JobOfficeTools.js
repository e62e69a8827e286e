import { canTakeJobs } from "@towing/core/company/roles";
import { openShiftOf } from "@towing/core/inspections/shiftRule";
import { allOf, ascendingBy } from "@towing/core/records/collections";
import { countOf } from "@towing/core/values/words";
import { isToDo } from "@towing/core/workflows/steps";
import { useState } from "react";
import { Dialog, ReasonDialog } from "../../components/Dialog";
import { Pill } from "../../components/Pill";
import { Row, RowGroup } from "../../components/Row";
import { useRecords, useSave } from "../../store/hooks";

const INVOICE_STAYS =
	"This job's invoice stays live. To bill the next try, void it and issue one for both.";

export function DriverChooser({ job, onClose }) {
	const records = useRecords();
	const save = useSave();
	const openJobs = allOf(records.jobs).filter(isToDo);
	const drivers = allOf(records.members)
		.filter(canTakeJobs)
		.map(member => ({ ...member, offShift: !openShiftOf(records, member.userId) }))
		.sort(ascendingBy("offShift", "role", "displayName"));
	return (
		<Dialog
			title="Assign a driver"
			message={job.ending && job.invoiceId && INVOICE_STAYS}
			closeLabel="Not now"
			onClose={onClose}
		>
			<RowGroup>
				{drivers.map(({ userId, displayName, offShift }) => (
					<Row
						key={userId}
						title={displayName}
						detail={countOf(
							openJobs.filter(each => each.assignedDriverId === userId).length,
							"open job",
						)}
						aside={
							offShift ? (
								<Pill label="Off shift" icon="moon-outline" />
							) : (
								<Pill label="On shift" icon="checkmark-circle" tone="good" />
							)
						}
						onPress={() => save("assignJob", { jobId: job.id, driverId: userId }).then(onClose)}
					/>
				))}
			</RowGroup>
		</Dialog>
	);
}

export function JobOfficeTools({ job, onChooseDriver }) {
	const driver = useRecords().members[job.assignedDriverId];
	const save = useSave();
	const [cancelling, setCancelling] = useState(false);
	// An ended job offers both of these beside its ending.
	const open = isToDo(job);
	return (
		<>
			<RowGroup label="Dispatch">
				{driver && (
					<Row
						icon="person-outline"
						title={driver.displayName}
						detail={open ? "Give the job to another driver" : "Driver"}
						onPress={open ? onChooseDriver : undefined}
					/>
				)}
				{open && (
					<Row
						icon="close-circle-outline"
						tone="bad"
						title="Cancel job"
						onPress={() => setCancelling(true)}
					/>
				)}
			</RowGroup>
			{cancelling && (
				<ReasonDialog
					title="Cancel this job?"
					message="The driver is told, and the job cannot be reopened."
					label="Cancel job"
					closeLabel="Keep the job"
					onConfirm={reason => save("moveJob", { jobId: job.id, status: "cancelled", reason })}
					onClose={() => setCancelling(false)}
				/>
			)}
		</>
	);
}
