import { ROLE_LABELS } from "@towing/core/company/roles";
import { countOf } from "@towing/core/values/words";
import { useState } from "react";
import { useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { Choices, optionsFrom } from "../../components/Choices";
import { Dialog } from "../../components/Dialog";
import { NotificationSetting } from "../../components/records/NotificationControls";
import { Row, RowGroup, Section } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { prefer, signOut } from "../../store/device";
import { useCompany, useDevice, useDeviceDispatch, useMe } from "../../store/hooks";
import { selectPendingWrites } from "../../store/selectors";

const APPEARANCES = optionsFrom({ light: "Light", dark: "Dark", system: "Automatic" });

export function SettingsScreen({ navigation }) {
	const toDevice = useDeviceDispatch();
	const me = useMe();
	const company = useCompany();
	const appearance = useDevice(state => state.preferences.appearance);
	const waiting = useSelector(selectPendingWrites).length;
	const [leaving, setLeaving] = useState(false);
	const unsent = `${countOf(waiting, "change")} waiting`;

	return (
		<Screen eyebrow={company.name} title="Settings" onBack={navigation.goBack}>
			<RowGroup label="Signed in">
				<Row
					icon="person-outline"
					title={me.displayName}
					detail={`${ROLE_LABELS[me.role]} · ${me.email}`}
				/>
				<Row
					icon="cloud-outline"
					title="Sync"
					detail={waiting > 0 ? unsent : "Nothing is waiting"}
					onPress={() => navigation.navigate("Sync")}
				/>
				<Row icon="log-out-outline" tone="bad" title="Sign out" onPress={() => setLeaving(true)} />
			</RowGroup>
			<NotificationSetting />
			<Section label="Appearance">
				<Card>
					<Choices
						label="Appearance"
						options={APPEARANCES}
						value={appearance}
						onChange={choice => toDevice(prefer({ appearance: choice }))}
					/>
				</Card>
			</Section>
			{leaving && (
				<Dialog
					title="Sign out?"
					message={
						waiting > 0
							? `You have ${unsent} that the office does not have. They stay on this device, and are sent only when you sign in on it again.`
							: "You will need a signal to sign in again."
					}
					confirm={{ label: "Sign out", tone: "bad", onPress: () => toDevice(signOut()) }}
					closeLabel="Stay signed in"
					onClose={() => setLeaving(false)}
				/>
			)}
		</Screen>
	);
}
