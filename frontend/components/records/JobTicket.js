import { describeWindow, serviceName } from "@towing/core/jobs/runSheet";
import { vehicleName } from "@towing/core/jobs/vehicle";
import { isToDo, isUnderWay } from "@towing/core/workflows/steps";
import { memo } from "react";
import { useSelector } from "react-redux";
import { selectPendingWrites } from "../../store/selectors";
import { Card } from "../Card";
import { Tile } from "../Icon";
import { Divider, Inline, Spread, Stack } from "../Layout";
import { Pill } from "../Pill";
import { IconLine } from "../Row";
import { Text } from "../Text";
import { UNSENT_PILL, URGENT_PILL, jobPill } from "./statusLooks";

export function Addresses({ job }) {
	return (
		<Stack gap="xs">
			<IconLine icon="radio-button-on">{job.pickup.address}</IconLine>
			{job.dropoff && <IconLine icon="flag">{job.dropoff.address}</IconLine>}
		</Stack>
	);
}

/** `position` is the job's place on a run sheet; `note` adds to the line under its name. */
export const JobTicket = memo(function JobTicket({ job, position, note, chosen, onOpen }) {
	const unsent = useSelector(state =>
		selectPendingWrites(state).some(({ lane }) => lane === job.id),
	);
	const urgent = job.priority === "urgent" && isToDo(job);
	const tone = isUnderWay(job) ? "brand" : "quiet";
	return (
		<Card onPress={() => onOpen(job.id)} outline={chosen && "brand"}>
			<Inline>
				{position && (
					<Tile tone={tone}>
						<Text kind="strong" tone={tone}>
							{position}
						</Text>
					</Tile>
				)}
				<Inline wrap gap="xs" style={{ flex: 1 }}>
					<Spread least={130}>
						<Text kind="heading">{vehicleName(job.vehicle)}</Text>
						<Text kind="caption">
							{[
								vehicleName(job.vehicle) !== job.vehicle.plate && job.vehicle.plate,
								serviceName(job),
								describeWindow(job),
								note,
							]
								.filter(Boolean)
								.join(" · ")}
						</Text>
					</Spread>
					<Pill {...jobPill(job)} />
				</Inline>
			</Inline>
			<Divider />
			{job.ending && (
				<IconLine icon="chatbox-outline" kind="strong">
					{job.ending.reason}
				</IconLine>
			)}
			<Inline wrap top gap="s">
				<Spread least={170}>
					<Addresses job={job} />
				</Spread>
				{urgent && <Pill {...URGENT_PILL} />}
				{unsent && <Pill {...UNSENT_PILL} />}
			</Inline>
		</Card>
	);
});
