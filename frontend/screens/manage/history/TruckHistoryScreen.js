import { lookUp } from "@towing/core/records/collections";
import { useState } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { Inline, Stack } from "../../../components/Layout";
import { SyncPill } from "../../../components/records/SyncStatus";
import { Section } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useIsDesk } from "../../../context/Look";
import { useRecords } from "../../../store/hooks";
import { GoneScreen } from "../../common/WaitingScreens";
import { EntryList } from "./EntryList";
import { ExportDialog } from "./ExportDialog";
import { FrequentFailures } from "./FrequentFailures";
import { TruckNow } from "./TruckNow";

export function TruckHistoryScreen({ navigation, route }) {
	const truck = lookUp(useRecords().trucks, route.params.truckId);
	const desk = useIsDesk();
	const [exporting, setExporting] = useState(false);
	if (!truck) return <GoneScreen title="Truck history" onBack={navigation.goBack} />;

	const { id: truckId, plate } = truck;
	const Columns = desk ? Inline : Stack;
	return (
		<Screen
			eyebrow="Truck history"
			title={plate}
			onBack={navigation.goBack}
			aside={<SyncPill />}
			wide={desk}
			action={{ label: "Export CSV", icon: "download-outline", onPress: () => setExporting(true) }}
		>
			<Columns key={truckId} {...(desk && { top: true, gap: "xl" })}>
				<Stack style={desk && { flex: 2 }}>
					<Section label="Now">
						<TruckNow truck={truck} />
					</Section>
					<FrequentFailures truckId={truckId} />
				</Stack>
				<Stack style={desk && { flex: 3 }}>
					<Section label="History">
						<EntryList path={`/trucks/${truckId}/history`} truckId={truckId}>
							<EmptyState icon="time-outline" title="No history yet">
								Its inspections, defects and repairs appear here, from a driver's first pre-trip.
							</EmptyState>
						</EntryList>
					</Section>
				</Stack>
			</Columns>
			{exporting && (
				<ExportDialog
					what={`Every report on ${plate}`}
					filters={{ truckId }}
					plate={plate}
					onClose={() => setExporting(false)}
				/>
			)}
		</Screen>
	);
}
