import { findDocument } from "@towing/core/records/collections";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { useRecords } from "../../store/hooks";
import { GoneScreen } from "../common/WaitingScreens";

/** A browser's Back button can return to a draft that has since become a record. */
export function FinishedDraftScreen({ title, navigation, route }) {
	const id = route.params.draftId;
	const document = findDocument(useRecords(), id);
	if (!document) return <GoneScreen title={title} onBack={navigation.goBack} />;
	const read = () => navigation.replace("Document", { kind: document.kind, id });
	return (
		<Screen title={title} onBack={navigation.goBack}>
			<EmptyState
				icon="lock-closed"
				tone="good"
				title="This is finished and saved"
				action={{ label: "Read it", onPress: read }}
			/>
		</Screen>
	);
}
