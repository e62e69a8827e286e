import { findingsOf } from "@towing/core/inspections/report";
import { allOf, lookUp } from "@towing/core/records/collections";
import { isToDo, isUnderWay } from "@towing/core/workflows/steps";
import { useSelector } from "react-redux";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { SyncPill } from "../../../components/records/SyncStatus";
import { IconLine, Section } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useJustOpened } from "../../../components/useSettling";
import { dial } from "../../../services/handOff";
import { useCompany, useMe, useRecords } from "../../../store/hooks";
import { holdsRecord } from "../../../store/queue";
import { GoneScreen } from "../../common/WaitingScreens";
import { Findings } from "./Outcome";

/** After a fail: what was found, what happens now, and the way to another truck. */
export function GroundedScreen({ navigation, route }) {
	const { inspectionId } = route.params;
	const records = useRecords();
	const { userId } = useMe();
	const { phone } = useCompany();
	const justOpened = useJustOpened();
	const unsent = useSelector(state => holdsRecord(state.queue, inspectionId));
	const inspection = lookUp(records.inspections, inspectionId);
	if (!inspection) return <GoneScreen title="Inspection" onBack={navigation.goBack} />;

	const { truckId, facts } = inspection;
	const grounded = records.trucks[truckId].outOfService;
	const inHand = allOf(records.jobs).find(
		job => job.assignedDriverId === userId && !job.withdrawn && isToDo(job) && isUnderWay(job),
	);
	const toTrucks = () => navigation.replace("Inspection");

	return (
		<Screen
			eyebrow={facts.truckPlate}
			title={grounded ? "Out of service" : "Back in service"}
			aside={<SyncPill />}
			onBack={navigation.goBack}
			action={{
				label: grounded ? "Choose another truck" : "Inspect a truck",
				onPress: toTrucks,
				disabled: justOpened,
			}}
		>
			<Card tone={grounded ? "bad" : undefined}>
				<Findings findings={findingsOf(inspection)} />
			</Card>
			{grounded && (
				<Section label="What happens now">
					<Card>
						<IconLine icon="ban" tone="bad" kind="strong">
							{`Do not drive ${facts.truckPlate}.`}
						</IconLine>
						<IconLine
							icon={unsent ? "cloud-offline-outline" : "notifications-outline"}
							tone={unsent ? "waiting" : "good"}
						>
							{unsent
								? "Your managers have not been told yet. The report goes as soon as there is a signal."
								: "Your managers have been told."}
						</IconLine>
						<IconLine icon="construct-outline">
							It returns when a manager signs off the repair. A new inspection does not clear it.
						</IconLine>
						{inHand && (
							<IconLine icon="clipboard-outline">
								{`Job ${inHand.number} stays with you, and its paperwork still works. Tell dispatch if it needs another truck.`}
							</IconLine>
						)}
					</Card>
				</Section>
			)}
			{inHand && (
				<Button
					label={`Open job ${inHand.number}`}
					onPress={() => navigation.replace("Job", { jobId: inHand.id })}
				/>
			)}
			{Boolean(phone) && <Button icon="call" label="Call the office" onPress={() => dial(phone)} />}
			<Button
				kind="link"
				label="Read the report"
				onPress={() => navigation.navigate("Document", { kind: "inspection", id: inspectionId })}
			/>
		</Screen>
	);
}
