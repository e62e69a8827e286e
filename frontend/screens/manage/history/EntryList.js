import { useNavigation } from "@react-navigation/native";
import { documentOf } from "@towing/core/inspections/history";
import { useCallback, useDeferredValue, useState } from "react";
import { Button } from "../../../components/Button";
import { EmptyState, LoadFailure, Skeleton } from "../../../components/EmptyState";
import { Notice } from "../../../components/Notice";
import { useHistoryList } from "../../../store/history";
import { EntryCard } from "./EntryCard";

const AT_A_TIME = 20;
const ONE_SCREENFUL = 4;

function NotLoaded({ list }) {
	if (!list.error) return <Skeleton />;
	if (!list.offline) return <LoadFailure {...list} />;
	return (
		<EmptyState
			icon="cloud-offline-outline"
			tone="waiting"
			title="History needs a signal"
			action={{ label: "Try again", onPress: list.retry }}
		>
			It is kept on the server, and will load when you are back online.
		</EmptyState>
	);
}

function NotCurrent({ list: { offline, error, retry } }) {
	return (
		<Notice
			title={offline ? "You are offline" : "This could not be refreshed"}
			action={{ label: "Try again", onPress: retry }}
		>
			{offline ? "This is the list as it was last loaded." : error.message}
		</Notice>
	);
}

/** The first few are drawn at once, and the rest after them. */
function Cards({ entries, most, showsTruck }) {
	const { navigate } = useNavigation();
	const open = useCallback(entry => navigate("Document", documentOf(entry)), [navigate]);
	return entries
		.slice(0, useDeferredValue(most, ONE_SCREENFUL))
		.map(entry => <EntryCard key={entry.id} entry={entry} showsTruck={showsTruck} onOpen={open} />);
}

/** The entries at `path`, newest first, or `children` if there are none. Its `key` is its query. */
export function EntryList({ path, params, truckId, children }) {
	const list = useHistoryList(path, params, truckId);
	const [most, setMost] = useState(AT_A_TIME);
	const { items, loadOlder } = list;
	if (!items) return <NotLoaded list={list} />;

	async function showOlder() {
		if (items.length <= most) await loadOlder();
		setMost(most + AT_A_TIME);
	}

	return (
		<>
			{list.error && <NotCurrent list={list} />}
			{items.length === 0 && children}
			<Cards entries={items} most={most} showsTruck={!truckId} />
			{(items.length > most || loadOlder) && <Button label="Show older" onPress={showOlder} />}
		</>
	);
}
