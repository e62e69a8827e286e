import { setAsideDocument } from "@towing/core/documents/setAsideDocument";
import { WRITES } from "@towing/core/writes/catalogue";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { useRecords } from "../../store/hooks";
import { DocumentView } from "./DocumentView";
import { GoneScreen } from "./WaitingScreens";

/** The full content of a signed record or invoice that the server refused. */
export function DiscardedScreen({ navigation, route }) {
	const entry = useSelector(state =>
		state.queue.discarded.find(({ id }) => id === route.params.id),
	);
	const records = useRecords();
	const document = useMemo(() => {
		const kind = entry && WRITES[entry.name].evidence?.kind;
		return kind && setAsideDocument({ kind, reason: entry.reason, payload: entry.input }, records);
	}, [entry, records]);

	if (!document) return <GoneScreen title="Discarded" onBack={navigation.goBack} />;
	return <DocumentView document={document} eyebrow="Discarded" onBack={navigation.goBack} />;
}
