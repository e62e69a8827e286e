import { voidRefusal } from "@towing/core/invoices/permissions";
import { DOCUMENT_COLLECTIONS, lookUp } from "@towing/core/records/collections";
import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { ReasonDialog } from "../../components/Dialog";
import { LoadFailure, Skeleton } from "../../components/EmptyState";
import { SyncPill } from "../../components/records/SyncStatus";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { fetchDocument, supplyMissingPdf } from "../../store/documents";
import { useCompany, useLoaded, useMe, useRecords, useSave } from "../../store/hooks";
import { selectRecords } from "../../store/selectors";
import { DocumentInspection } from "./DocumentInspection";
import { DocumentView } from "./DocumentView";
import { GoneScreen } from "./WaitingScreens";

function VoidButton({ invoiceId, jobId }) {
	const save = useSave();
	const [asking, setAsking] = useState(false);
	if (voidRefusal(useMe(), useCompany().features, useRecords().jobs[jobId])) {
		return (
			<Text kind="caption" centred>
				Is this invoice wrong? Ask the office to void it.
			</Text>
		);
	}
	return (
		<>
			<Button tone="bad" label="Void invoice" onPress={() => setAsking(true)} />
			{asking && (
				<ReasonDialog
					title="Void this invoice?"
					message="It stays on record, marked void. You can then issue a new one."
					label="Void invoice"
					onConfirm={reason => save("voidInvoice", { invoiceId, reason })}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}

function Document({ kind, id, onBack }) {
	const dispatch = useDispatch();
	const onDevice = useSelector(state => selectRecords(state)[DOCUMENT_COLLECTIONS[kind]][id]);
	const missing = !onDevice;
	const fetched = useLoaded(useMemo(() => missing && fetchDocument(kind, id), [missing, kind, id]));
	const record = onDevice ?? fetched.value;
	const document = useMemo(() => record && { kind, record }, [kind, record]);

	useEffect(() => {
		if (document) dispatch(supplyMissingPdf(document));
	}, [dispatch, document]);

	if (!document) {
		return (
			<Screen title="Document" onBack={onBack}>
				{fetched.error ? <LoadFailure {...fetched} /> : <Skeleton />}
			</Screen>
		);
	}
	const eyebrow = record.status === "void" ? "Void" : "Locked";
	const header = { eyebrow, onBack, aside: <SyncPill /> };
	if (kind === "inspection") return <DocumentInspection inspection={record} {...header} />;
	return (
		<DocumentView document={document} {...header}>
			{record.status === "issued" && <VoidButton invoiceId={id} jobId={record.jobId} />}
		</DocumentView>
	);
}

export function DocumentScreen({ navigation, route: { params } }) {
	if (!lookUp(DOCUMENT_COLLECTIONS, params.kind))
		return <GoneScreen title="Document" onBack={navigation.goBack} />;
	return <Document key={params.id} {...params} onBack={navigation.goBack} />;
}
