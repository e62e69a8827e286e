import { useNavigation } from "@react-navigation/native";
import { unreadAlerts } from "@towing/core/alerts/alerts";
import { MANAGERS, hasRole } from "@towing/core/company/roles";
import { gravestFirst, isOpen } from "@towing/core/inspections/defects";
import { FLAG_LABELS } from "@towing/core/inspections/flags";
import { SEVERITY_LABELS } from "@towing/core/inspections/results";
import { useEffect, useMemo } from "react";
import { ScrollView } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Inline, Stack } from "../../components/Layout";
import { Pill } from "../../components/Pill";
import { SEVERITY_PILLS } from "../../components/records/statusLooks";
import { IconLine, Row, RowGroup } from "../../components/Row";
import { SHARE_LABEL } from "../../services/printer";
import { warn } from "../../services/toasts";
import { fetchFollowUps, shareDocument } from "../../store/documents";
import { useLoaded, useMe, useRecords } from "../../store/hooks";
import { holdsRecord } from "../../store/queue";
import { saveWrite } from "../../store/saveWrite";
import { DocumentView } from "./DocumentView";

/** The server's follow-ups, read again when a defect changes there or the signal comes or goes. */
function useFollowUps({ id, defectIds }) {
	const unsent = useSelector(state => holdsRecord(state.queue, id));
	const news = useSelector(({ cache, link }) =>
		[link.reachable, ...defectIds.map(each => cache.records.defects[each]?.revision)].join(),
	);
	const occasion = defectIds.length > 0 && !unsent && news;
	const thunk = useMemo(() => occasion && fetchFollowUps(id), [occasion, id]);
	const { value, error } = useLoaded(thunk);
	return { followUps: value, error, awaited: !value && !error && thunk };
}

function useAlertRead({ id }) {
	const dispatch = useDispatch();
	const unread = unreadAlerts(useRecords(), useMe().userId);
	const alertId = unread.find(({ subjectId }) => subjectId === id)?.id;
	useEffect(() => {
		if (alertId) dispatch(saveWrite("readAlert", { alertId })).catch(error => warn(error.message));
	}, [dispatch, alertId]);
}

// However many defects there are, the paper keeps most of the screen.
const BELOW_PAPER = { flexGrow: 0, maxHeight: "35%" };

/** What only managers see, and no PDF shows. */
function ManagerNotes({ inspection: { flags, defectIds } }) {
	const navigation = useNavigation();
	const { defects } = useRecords();
	const open = defectIds.flatMap(id => defects[id] ?? []).filter(isOpen);
	if (flags.length + open.length === 0) return null;
	return (
		<ScrollView style={BELOW_PAPER} tabIndex={0}>
			<Stack gap="s">
				{flags.length > 0 && (
					<Inline wrap gap="s" role="group" aria-label="Flags">
						{flags.map(flag => (
							<Pill key={flag} icon="flag" tone="waiting" label={FLAG_LABELS[flag]} />
						))}
					</Inline>
				)}
				<RowGroup>
					{open.sort(gravestFirst).map(({ id, label, severity }) => (
						<Row
							key={id}
							icon={SEVERITY_PILLS[severity].icon}
							tone={SEVERITY_PILLS[severity].tone}
							title={label}
							detail={`${SEVERITY_LABELS[severity]} defect, still open`}
							onPress={() => navigation.navigate("Defect", { defectId: id })}
						/>
					))}
				</RowGroup>
			</Stack>
		</ScrollView>
	);
}

/** An inspection's report, with the repairs and reviews that have been added to it. */
export function DocumentInspection({ inspection: record, ...header }) {
	const dispatch = useDispatch();
	const isManager = hasRole(useMe(), MANAGERS);
	const { followUps, error, awaited } = useFollowUps(record);
	const document = useMemo(() => ({ kind: "inspection", record, followUps }), [record, followUps]);
	useAlertRead(record);

	async function share() {
		const known = awaited ? await dispatch(awaited).catch(() => undefined) : followUps;
		await dispatch(shareDocument({ ...document, followUps: known }));
	}

	return (
		<DocumentView document={document} action={{ label: SHARE_LABEL, onPress: share }} {...header}>
			{error && (
				<IconLine icon="cloud-offline-outline" tone="waiting">
					This is the report as it was signed. Later repairs and reviews could not be loaded.
				</IconLine>
			)}
			{followUps?.some(({ certificate }) => certificate) && (
				<IconLine icon="construct" tone="good">
					Later signatures are at the end of the report.
				</IconLine>
			)}
			{isManager && <ManagerNotes inspection={record} />}
		</DocumentView>
	);
}
