import { useNavigation } from "@react-navigation/native";
import { subjectOf, unreadAlerts } from "@towing/core/alerts/alerts";
import { addDays, dayOf, formatMoment } from "@towing/core/values/time";
import { useState } from "react";
import { View } from "react-native";
import { openSubject } from "../../navigation/openSubject";
import { useMe, useMoment, useRecords, useSave } from "../../store/hooks";
import { Button, IconButton } from "../Button";
import { Card } from "../Card";
import { Divider, Inline, Stack } from "../Layout";
import { IconLine, Section } from "../Row";
import { SPACE } from "../scales";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

const SHOWN_AT_FIRST = 2;

const OPENERS = { inspection: "Open report", job: "Open job", truck: "Open truck history" };

function whenItHappened(at, { today, offsetAt, clock }) {
	const near = { [today]: "Today", [addDays(today, -1)]: "Yesterday" }[dayOf(at, offsetAt(at))];
	return near ? `${near}, ${clock(at)}` : formatMoment(at, offsetAt(at));
}

function Alert({ alert: { title, body }, when, subject, onRead }) {
	const navigation = useNavigation();
	const Box = subject ? Touchable : View;

	function open() {
		openSubject(navigation, subject);
		return onRead();
	}

	return (
		<Inline top gap="s" style={{ padding: SPACE.m }}>
			<Box style={{ flex: 1, gap: SPACE.xs }} onPress={subject && open}>
				<IconLine icon="warning" tone="bad" kind="strong">
					{title}
				</IconLine>
				<Text>{body}</Text>
				<Inline wrap gap="s" style={{ rowGap: 0 }}>
					<Text kind="caption">{when}</Text>
					{subject && (
						<Text kind="strong" tone="brand">
							{OPENERS[subject.kind]}
						</Text>
					)}
				</Inline>
			</Box>
			<IconButton label={`Dismiss: ${title}`} icon="close" onPress={onRead} />
		</Inline>
	);
}

/** The user's stored alerts, each shown until it is opened or dismissed. */
export function Alerts() {
	const records = useRecords();
	const me = useMe();
	const moment = useMoment();
	const save = useSave();
	const [expanded, setExpanded] = useState(false);
	// Each is a write of its own, and the list should not be seen to empty one at a time.
	const [leavingIds, setLeavingIds] = useState([]);
	const alerts = unreadAlerts(records, me.userId).filter(({ id }) => !leavingIds.includes(id));
	if (alerts.length === 0) return null;

	const beyondFirst = alerts.length - SHOWN_AT_FIRST;
	const markRead = ({ id }) => save("readAlert", { alertId: id });

	function dismissAll() {
		setLeavingIds(alerts.map(({ id }) => id));
		setExpanded(false);
		return Promise.all(alerts.map(markRead)).finally(() => setLeavingIds([]));
	}

	return (
		<Section label={alerts.length > 1 && `${alerts.length} alerts`}>
			<Card flush tone="bad" role="status">
				{alerts.slice(0, expanded ? undefined : SHOWN_AT_FIRST).map((alert, index) => (
					<Stack key={alert.id} gap="none">
						{index > 0 && <Divider />}
						<Alert
							alert={alert}
							when={whenItHappened(alert.raisedAt, moment)}
							subject={subjectOf(alert, records, me)}
							onRead={() => markRead(alert)}
						/>
					</Stack>
				))}
				{beyondFirst > 0 && <Divider />}
				{beyondFirst > 0 && (
					<Inline wrap style={{ justifyContent: "space-between", paddingHorizontal: SPACE.m }}>
						<Button
							kind="link"
							label={expanded ? "Show fewer" : `Show ${beyondFirst} more`}
							onPress={() => setExpanded(!expanded)}
						/>
						<Button kind="link" label="Dismiss all" onPress={dismissAll} />
					</Inline>
				)}
			</Card>
		</Section>
	);
}
