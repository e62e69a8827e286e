import { useNavigation } from "@react-navigation/native";
import { REPAIR_OUTCOME_LABELS } from "@towing/core/inspections/defects";
import {
	describeTimeOpen,
	effectOfSignOff,
	otherOpenDefects,
} from "@towing/core/inspections/signOff";
import { countOf, listLabels } from "@towing/core/values/words";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Tick, optionsFrom } from "../../../components/Choices";
import { EntryForm } from "../../../components/EntryForm";
import { Stack } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { DefectSummary } from "../../../components/records/DefectSummary";
import { SEVERITY_PILLS } from "../../../components/records/statusLooks";
import { SyncNotices } from "../../../components/records/SyncStatus";
import { IconLine } from "../../../components/Row";
import { Signing } from "../../../components/Signing";
import { Text } from "../../../components/Text";
import { useMe, useMoment, useRecords } from "../../../store/hooks";
import {
	changeSignOff,
	checkRepairDetails,
	selectSignOffDraft,
	signOff,
} from "../../../store/signOff";
import { ServiceNotice } from "./ServiceNotice";

const INPUTS = [
	{
		key: "outcome",
		label: "What was done",
		kind: "choice",
		options: optionsFrom(REPAIR_OUTCOME_LABELS),
	},
	{ key: "note", label: "Note", props: { multiline: true } },
	{
		key: "mechanicName",
		label: "Mechanic's name",
		props: { autoCapitalize: "words", autoCorrect: false },
	},
];

function AlongWith({ others, ids, onChange }) {
	if (others.length === 0) return null;
	return (
		<Card>
			<Stack gap="xs">
				<Text kind="heading" role="heading" aria-level={2}>
					Sign off with it
				</Text>
				<Text kind="caption">Each gets its own certificate, with the same outcome and note.</Text>
			</Stack>
			{others.map(({ id, label, description, severity }) => (
				<Tick
					key={id}
					label={`${label}: ${description}`}
					aside={<Pill {...SEVERITY_PILLS[severity]} />}
					value={ids.includes(id)}
					onChange={ticked => onChange(ticked ? [...ids, id] : ids.filter(each => each !== id))}
				/>
			))}
		</Card>
	);
}

function Declaration({ defects, outcome }) {
	const { service, headline } = effectOfSignOff(useRecords(), defects);
	return (
		<>
			<IconLine icon="construct" tone="brand" kind="strong">
				{`${REPAIR_OUTCOME_LABELS[outcome]}: ${listLabels(defects, Infinity)}`}
			</IconLine>
			<IconLine icon="bus" tone={service === "grounded" ? "bad" : "good"} kind="strong">
				{headline}
			</IconLine>
			<Text kind="caption">By signing you certify this. It cannot be changed afterwards.</Text>
		</>
	);
}

/** An open defect: what was done about it, then the manager's signature. */
export function SignOff({ defect, header }) {
	const dispatch = useDispatch();
	const navigation = useNavigation();
	const { at } = useMoment();
	const { displayName } = useMe();
	const others = otherOpenDefects(useRecords(), defect);
	const draft = useSelector(state => selectSignOffDraft(state, defect.id));
	const [signing, setSigning] = useState(false);
	const { alongWith = [], signature = { signerName: displayName } } = draft ?? {};
	const defects = [defect, ...others.filter(({ id }) => alongWith.includes(id))];
	const change = changes => dispatch(changeSignOff(defect.id, changes));

	function toSignature(details) {
		checkRepairDetails(details);
		setSigning(true);
	}

	if (signing && draft) {
		return (
			<Signing
				eyebrow={header.eyebrow}
				ownName
				title="Certify the work"
				label={`Sign off ${defects.length > 1 ? countOf(defects.length, "defect") : "the defect"}`}
				signature={signature}
				onChange={signed => change({ signature: signed })}
				onSigned={() => dispatch(signOff(defects, draft))}
				onBack={() => setSigning(false)}
			>
				<Declaration defects={defects} outcome={draft.outcome} />
			</Signing>
		);
	}
	return (
		<EntryForm
			{...header}
			before={
				<>
					<SyncNotices />
					<Card>
						<DefectSummary defect={defect} age={describeTimeOpen(defect, at)} />
						<Button
							icon="reader-outline"
							label="Read the inspection"
							onPress={() =>
								navigation.navigate("Document", { kind: "inspection", id: defect.inspectionId })
							}
						/>
					</Card>
				</>
			}
			groups={[{ inputs: INPUTS }]}
			values={draft ?? {}}
			onChange={change}
			submitLabel="Next: Signature"
			onSubmit={toSignature}
		>
			<AlongWith others={others} ids={alongWith} onChange={ids => change({ alongWith: ids })} />
			<ServiceNotice defects={defects} />
		</EntryForm>
	);
}
