import { plainContent } from "@towing/core/records/plainContent";
import { formatMoment } from "@towing/core/values/time";
import { useMemo } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState, LoadFailure, Skeleton } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { Row, RowGroup } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useTopLevelHeader } from "../../navigation/useTopLevelHeader";
import { readFromServer } from "../../store/documents";
import { useLoaded, useMoment, useRecords } from "../../store/hooks";
import { DocumentView } from "../common/DocumentView";

const KIND_LABELS = {
	submission: "Signed form",
	inspection: "Inspection",
	repair: "Repair certificate",
	invoice: "Invoice",
};

export function SetAsideListScreen({ navigation, route }) {
	const cursor = route.params?.cursor;
	const { members } = useRecords();
	const { offsetAt } = useMoment();
	const page = useLoaded(
		useMemo(() => readFromServer("/documents", { setAside: true, cursor }), [cursor]),
	);
	const { items, next } = page.value ?? {};
	return (
		<Screen title="Set aside" {...useTopLevelHeader()}>
			{page.error ? <LoadFailure {...page} /> : !items && <Skeleton />}
			{items?.length === 0 && (
				<EmptyState icon="archive-outline" title="Nothing has been set aside">
					If a job is cancelled or reassigned while its driver has no signal, what was signed or
					invoiced is kept here. So is an inspection or a repair certificate that was refused.
				</EmptyState>
			)}
			<RowGroup>
				{items?.map(({ id, kind, title, authorId, at }) => (
					<Row
						key={id}
						icon="archive-outline"
						tone="waiting"
						title={`${KIND_LABELS[kind]} from ${members[authorId]?.displayName}`}
						detail={`${formatMoment(at, offsetAt(at))}\n${title}`}
						onPress={() => navigation.navigate("SetAsideRecord", { id })}
					/>
				))}
			</RowGroup>
			{next && (
				<Button label="Older" onPress={() => navigation.push("SetAside", { cursor: next })} />
			)}
		</Screen>
	);
}

export function SetAsideRecordScreen({ navigation, route }) {
	const { id } = route.params;
	const loaded = useLoaded(
		useMemo(() => readFromServer(`/set-aside/${encodeURIComponent(id)}`), [id]),
	);
	const entry = loaded.value;
	if (entry?.document)
		return (
			<DocumentView document={entry.document} eyebrow="Set aside" onBack={navigation.goBack} />
		);
	return (
		<Screen title="Set aside" onBack={navigation.goBack}>
			{loaded.error ? <LoadFailure {...loaded} /> : !entry && <Skeleton />}
			{entry && <Notice title={KIND_LABELS[entry.kind]}>{entry.reason}</Notice>}
			{entry && (
				<Card>
					<Text>{plainContent(entry.payload).join("\n")}</Text>
				</Card>
			)}
		</Screen>
	);
}
