import { useNavigation } from "@react-navigation/native";
import { otherOpenDefects } from "@towing/core/inspections/signOff";
import { useSelector } from "react-redux";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { Pill } from "../../../components/Pill";
import { DefectSummary } from "../../../components/records/DefectSummary";
import { SEVERITY_PILLS } from "../../../components/records/statusLooks";
import { SyncNotices } from "../../../components/records/SyncStatus";
import { Row, RowGroup } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useRecords } from "../../../store/hooks";
import { selectIsUnsent } from "../../../store/signOff";
import { Overtaken } from "./Overtaken";
import { ServiceNotice } from "./ServiceNotice";

function Signatures({ defect: { inspectionId, reporterName, repair, review, reviewId } }) {
	const navigation = useNavigation();
	const open = (kind, id) => () => navigation.navigate("Document", { kind, id });
	const third = review
		? {
				tone: "good",
				detail: `Signed by ${review.driverName}`,
				onPress: open("inspection", reviewId),
			}
		: { tone: "waiting", detail: "The next driver signs for it before their shift" };
	return (
		<RowGroup label="Signatures">
			<Row
				icon="reader-outline"
				tone="good"
				title="Inspection"
				detail={`Signed by ${reporterName}`}
				onPress={open("inspection", inspectionId)}
			/>
			<Row
				icon="ribbon-outline"
				tone="good"
				title="Repair certificate"
				detail={`Signed by ${repair.signerName}`}
				onPress={open("repair", repair.id)}
			/>
			<Row icon="eye-outline" title="Driver's review" {...third} />
		</RowGroup>
	);
}

/** A defect that has its certificate. Until a driver reviews it, it says where the truck stands. */
export function SignedOff({ defect, header, onOpen }) {
	const others = otherOpenDefects(useRecords(), defect);
	const held = useSelector(state => !state.link.reachable && selectIsUnsent(state, defect.id));
	return (
		<Screen {...header} action={{ label: "Done", onPress: header.onBack }}>
			<SyncNotices />
			<Overtaken {...{ defect, others, onOpen }} />
			{!defect.reviewId && <ServiceNotice defects={[defect]} />}
			{held && (
				<Notice title="Drivers cannot see this yet">
					The certificate is saved on this device, and is sent when you have a signal.
				</Notice>
			)}
			<Card>
				<DefectSummary defect={defect} />
			</Card>
			<RowGroup label="Still open on this truck">
				{others.map(({ id, label, description, severity }) => (
					<Row
						key={id}
						title={label}
						detail={description}
						aside={<Pill {...SEVERITY_PILLS[severity]} />}
						onPress={() => onOpen(id)}
					/>
				))}
			</RowGroup>
			<Signatures defect={defect} />
		</Screen>
	);
}
