import { isOpen } from "@towing/core/inspections/defects";
import { lookUp } from "@towing/core/records/collections";
import { useMemo } from "react";
import { LoadFailure, Skeleton } from "../../../components/EmptyState";
import { SyncPill } from "../../../components/records/SyncStatus";
import { Screen } from "../../../components/Screen";
import { readFromServer } from "../../../store/documents";
import { useLoaded, useRecords } from "../../../store/hooks";
import { SignedOff } from "./SignedOff";
import { SignOff } from "./SignOff";

/** A defect leaves the synced records once a driver has reviewed its repair, and is then fetched. */
export function DefectDetail({ defectId, onOpen, onBack }) {
	const { defects, trucks } = useRecords();
	const synced = lookUp(defects, defectId);
	const path = !synced && `/defects/${encodeURIComponent(defectId)}`;
	const fetched = useLoaded(useMemo(() => path && readFromServer(path), [path]));
	const defect = synced ?? fetched.value;
	const truck = trucks[defect?.truckId];
	// A link can outrun the sync, and only a defect that the device holds can be signed off.
	if (!truck || (!synced && isOpen(defect))) {
		return (
			<Screen title="Defect" onBack={onBack}>
				{fetched.error ? <LoadFailure {...fetched} /> : <Skeleton />}
			</Screen>
		);
	}
	const header = { eyebrow: truck.plate, title: "Defect", aside: <SyncPill />, onBack };
	if (isOpen(defect)) return <SignOff {...{ defect, header }} />;
	return <SignedOff {...{ defect, header, onOpen }} />;
}

export function DefectScreen({ navigation, route: { params } }) {
	return (
		<DefectDetail
			key={params.defectId}
			defectId={params.defectId}
			onOpen={defectId => navigation.setParams({ defectId })}
			onBack={navigation.goBack}
		/>
	);
}
