import { useNavigation } from "@react-navigation/native";
import { findVersion } from "@towing/core/forms/versions";
import { plainContent } from "@towing/core/records/plainContent";
import { formatMoment } from "@towing/core/values/time";
import { isClosed } from "@towing/core/workflows/steps";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Inline, Stack } from "../../components/Layout";
import { IconLine } from "../../components/Row";
import { Text } from "../../components/Text";
import { warn } from "../../services/toasts";
import { beginFormFrom, findDraft, subjectOf } from "../../store/forms";
import { useMoment, useRecords } from "../../store/hooks";
import { discardedDismissed, isHandedOver } from "../../store/queue";

export function DiscardedCard({ entry }) {
	const dispatch = useDispatch();
	const navigation = useNavigation();
	const records = useRecords();
	const { offsetAt } = useMoment();
	const handedOver = useSelector(state => isHandedOver(state.queue, entry));
	const { id, label, about, reason, input, handoverId } = entry;
	const { jobId, truckId, defectId } = input;
	const job = records.jobs[jobId];
	// Starting again would replace a draft that the driver has already begun.
	const begun = useSelector(state => Boolean(findDraft(state, subjectOf(input))));
	const canRedo =
		!begun && findVersion(records, input) && (truckId || (job && !job.withdrawn && !isClosed(job)));

	const dismiss = () =>
		handedOver
			? void dispatch(discardedDismissed([id]))
			: warn("This stays here until the office has it.");

	return (
		<Card role="group" aria-label={label}>
			<Stack gap="none">
				<Text kind="heading">{label}</Text>
				<Text kind="caption">
					{[formatMoment(input.at, offsetAt(input.at)), about].filter(Boolean).join(" · ")}
				</Text>
			</Stack>
			<IconLine icon="close-circle" tone="bad">
				{reason}
			</IconLine>
			{handoverId ? (
				<IconLine
					icon={handedOver ? "shield-checkmark" : "cloud-upload-outline"}
					tone={handedOver ? "good" : "waiting"}
				>
					{handedOver
						? "Your managers have it, set aside."
						: "It is on its way to your managers, to be set aside."}
				</IconLine>
			) : (
				plainContent(input).map(line => <Text key={line}>{line}</Text>)
			)}
			<Inline wrap gap="s">
				{handoverId && (
					<Button grow label="Read it" onPress={() => navigation.navigate("Discarded", { id })} />
				)}
				{canRedo && (
					<Button
						grow
						label="Start again from its answers"
						onPress={() => navigation.navigate("Form", { draftId: dispatch(beginFormFrom(input)) })}
					/>
				)}
				{records.defects[defectId] && (
					<Button
						grow
						label="Open the defect"
						onPress={() => navigation.navigate("Defect", { defectId })}
					/>
				)}
				<Button grow label="Dismiss" onPress={dismiss} />
			</Inline>
		</Card>
	);
}
