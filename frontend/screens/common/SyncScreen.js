import { useDispatch, useSelector } from "react-redux";
import { EmptyState } from "../../components/EmptyState";
import { SignInNotice } from "../../components/records/SyncStatus";
import { Row, RowGroup, Section } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { syncNow } from "../../store/account";
import { useMoment } from "../../store/hooks";
import { blockersOf } from "../../store/lanes";
import { selectPendingWrites } from "../../store/selectors";
import { DiscardedCard } from "./DiscardedCard";

function whyWaiting({ blocker, setback, link }) {
	if (link.standing === "expired") return "Waiting for you to sign in.";
	if (!link.reachable) return "Waiting for a signal.";
	if (blocker) return `Waiting for “${blocker.label}” to go first.`;
	return setback ? `${setback.reason} It will be tried again.` : "Sending…";
}

export function SyncScreen({ navigation }) {
	const dispatch = useDispatch();
	const writes = useSelector(selectPendingWrites);
	const discarded = useSelector(state => state.queue.discarded);
	const link = useSelector(state => state.link);
	const { clock } = useMoment();
	const blockers = blockersOf(writes);

	return (
		<Screen
			title="Sync"
			eyebrow={link.reachable ? "Connected" : "No connection"}
			onBack={navigation.goBack}
			action={{ label: "Sync now", onPress: () => dispatch(syncNow()) }}
		>
			<SignInNotice />
			{discarded.length > 0 && (
				<Section label="Discarded">
					{discarded.map(entry => (
						<DiscardedCard key={entry.id} entry={entry} />
					))}
				</Section>
			)}
			{writes.length === 0 && (
				<EmptyState icon="cloud-done-outline" tone="good" title="Nothing is waiting">
					What you do with no signal is kept on this device, and sent as soon as there is one.
				</EmptyState>
			)}
			<RowGroup label="Saved on this device, not sent yet">
				{writes.map(({ id, label, about, input }) => (
					<Row
						key={id}
						icon="cloud-upload-outline"
						tone="waiting"
						title={label}
						detail={`${[clock(input.at), about].filter(Boolean).join(" · ")}\n${whyWaiting({ blocker: blockers.get(id), setback: link.setbacks[id], link })}`}
					/>
				))}
			</RowGroup>
		</Screen>
	);
}
