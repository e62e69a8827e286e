import { lapseNotice } from "@towing/core/inspections/validity";
import { lookUp } from "@towing/core/records/collections";
import { useDispatch } from "react-redux";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { SHARE_LABEL } from "../../../services/printer";
import { shareDocument } from "../../../store/documents";
import { useMoment, useRecords } from "../../../store/hooks";
import { Checklist } from "./Checklist";
import { ReportDefects } from "./ReportDefects";
import { Signatures } from "./Signatures";
import { Particulars, Standing } from "./Standing";

/** An inspection as an officer is shown it. It reads only what is on the phone, and no job. */
export function ReportScreen({ navigation, route }) {
	const { inspectionId: id } = route.params;
	const dispatch = useDispatch();
	const records = useRecords();
	const { at } = useMoment();
	const inspection = lookUp(records.inspections, id);
	const header = { title: "Inspection report", onBack: navigation.goBack };

	if (!inspection) {
		const lookItUp = () => navigation.replace("Document", { kind: "inspection", id });
		return (
			<Screen {...header}>
				<EmptyState
					icon="document-text-outline"
					title="This report is not on this phone"
					action={{ label: "Fetch it from the office", onPress: lookItUp }}
				>
					{"The phone keeps your reports from today and yesterday, and your shift's."}
				</EmptyState>
			</Screen>
		);
	}

	const notice = lapseNotice(inspection, records, at);
	const share = () => dispatch(shareDocument({ kind: "inspection", record: inspection, notice }));
	return (
		<Screen {...header} action={{ label: SHARE_LABEL, onPress: share }}>
			<Standing inspection={inspection} />
			<Particulars inspection={inspection} />
			<ReportDefects inspection={inspection} />
			<Signatures inspection={inspection} />
			<Checklist inspection={inspection} />
		</Screen>
	);
}
