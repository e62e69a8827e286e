import { defectsToWork, describeTimeOpen } from "@towing/core/inspections/signOff";
import { lookUp } from "@towing/core/records/collections";
import { useState } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { DefectSummary } from "../../../components/records/DefectSummary";
import { SEVERITY_PILLS } from "../../../components/records/statusLooks";
import { SyncNotices } from "../../../components/records/SyncStatus";
import { Section } from "../../../components/Row";
import { Panes, Screen } from "../../../components/Screen";
import { useIsDesk } from "../../../context/Look";
import { useTopLevelHeader } from "../../../navigation/useTopLevelHeader";
import { useMoment, useRecords } from "../../../store/hooks";
import { DefectDetail } from "./DefectScreen";
import { CardList } from "./CardList";
import { CountTiles } from "./CountTiles";
import { OfflineNotice } from "./OfflineNotice";

const PARTS = {
	major: { ...SEVERITY_PILLS.major, heading: "Keeping a truck out of service" },
	minor: { ...SEVERITY_PILLS.minor, heading: "To repair" },
	resolved: {
		label: "Signed off",
		icon: "checkmark-circle",
		tone: "good",
		heading: "Waiting for a driver's review",
	},
};

/** The first defect of each part carries the part's heading. */
const rowsOf = (parts, chosen) =>
	(chosen ? [chosen] : Object.keys(parts)).flatMap(name =>
		parts[name].map((defect, index) => ({ defect, heading: index === 0 && PARTS[name].heading })),
	);

export function DefectsScreen({ navigation, route: { params = {} } }) {
	const records = useRecords();
	const { at } = useMoment();
	const header = useTopLevelHeader();
	const desk = useIsDesk();
	const [part, setPart] = useState();
	const truck = lookUp(records.trucks, params.truckId);
	const chosenId = desk ? params.defectId : undefined;
	const parts = defectsToWork(records, truck?.id);
	const rows = rowsOf(parts, part);
	const tiles = Object.entries(parts).map(([value, { length: count }]) => ({
		...{ value, count },
		...PARTS[value],
	}));

	const showBeside = defectId => navigation.setParams({ defectId });
	const open = desk ? showBeside : defectId => navigation.push("Defect", { defectId });

	const cardFor = ({ defect, heading }) => (
		<Section label={heading}>
			<Card outline={defect.id === chosenId && "brand"}>
				<DefectSummary
					defect={defect}
					title={`${records.trucks[defect.truckId].plate}: ${defect.label}`}
					age={!defect.repair && describeTimeOpen(defect, at)}
					onPress={() => open(defect.id)}
				/>
			</Card>
		</Section>
	);

	return (
		<Panes>
			<Screen
				title="Defects"
				{...header}
				{...(truck && { eyebrow: truck.plate, onBack: navigation.goBack })}
				scrollsItself
			>
				<CardList items={rows} keyOf={({ defect }) => defect.id} cardFor={cardFor}>
					{!chosenId && <SyncNotices />}
					<OfflineNotice />
					{truck && (
						<Button
							label="Show every truck's defects"
							onPress={() => navigation.setParams({ truckId: undefined })}
						/>
					)}
					<CountTiles tiles={tiles} least={80} chosen={part} onChoose={setPart} />
					{rows.length === 0 && part && (
						<EmptyState
							icon="search-outline"
							tone="quiet"
							title="No defect matches"
							action={{ label: "Show all defects", onPress: () => setPart(undefined) }}
						/>
					)}
					{rows.length === 0 && !part && (
						<EmptyState icon="shield-checkmark-outline" tone="good" title="No open defects">
							An item that a driver fails appears here, for you to sign off once it is repaired.
						</EmptyState>
					)}
				</CardList>
			</Screen>
			{chosenId && (
				<DefectDetail
					key={chosenId}
					defectId={chosenId}
					onOpen={showBeside}
					onBack={() => showBeside(undefined)}
				/>
			)}
		</Panes>
	);
}
