import { lookUp } from "@towing/core/records/collections";
import { REPAIR_OUTCOME_LABELS } from "@towing/core/inspections/defects";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { Button } from "../../components/Button";
import { optionsFrom } from "../../components/Choices";
import { EntryForm } from "../../components/EntryForm";
import { Notice } from "../../components/Notice";
import { Signing } from "../../components/Signing";
import { Text } from "../../components/Text";
import { draftChanged, draftDropped } from "../../store/drafts";
import { useDraft, useMe, useRecords, useSave } from "../../store/hooks";
import { GoneScreen } from "../common/WaitingScreens";

const INPUTS = [
	{
		key: "outcome",
		label: "What was done",
		kind: "choice",
		options: optionsFrom(REPAIR_OUTCOME_LABELS),
	},
	{ key: "note", label: "Note", props: { multiline: true } },
];

/** A manager signs a defect off, which is how a grounded truck returns to service. */
export function DefectScreen({ navigation, route }) {
	const { defectId } = route.params;
	const id = `defect-${defectId}`;
	const dispatch = useDispatch();
	const { defects, trucks } = useRecords();
	const save = useSave();
	const values = {
		outcome: "repaired",
		signature: { signerName: useMe().displayName },
		...useDraft(id),
	};
	const [signing, setSigning] = useState(false);
	const defect = lookUp(defects, defectId);
	if (defect?.state !== "open") return <GoneScreen title="Defect" onBack={navigation.goBack} />;

	const header = { eyebrow: trucks[defect.truckId].plate, title: defect.label };
	const change = changes => dispatch(draftChanged({ id, ...changes }));

	async function resolve() {
		const { outcome, note, signature } = values;
		await save("resolveDefect", { defectId, outcome, note, signature });
		navigation.goBack();
		dispatch(draftDropped(id));
	}

	if (signing) {
		return (
			<Signing
				{...header}
				label="Sign off the defect"
				signature={values.signature}
				onChange={signature => change({ signature })}
				onSigned={resolve}
				onBack={() => setSigning(false)}
			>
				<Text kind="caption">
					{REPAIR_OUTCOME_LABELS[values.outcome]}. By signing you certify this.
				</Text>
			</Signing>
		);
	}
	return (
		<EntryForm
			{...header}
			onBack={navigation.goBack}
			before={
				<Notice tone={defect.severity === "major" ? "bad" : "waiting"} title={defect.description} />
			}
			groups={[{ inputs: INPUTS }]}
			values={values}
			onChange={change}
			submitLabel="Next: Signature"
			onSubmit={() => setSigning(true)}
		>
			<Button
				label="Read the inspection"
				onPress={() =>
					navigation.navigate("Document", { kind: "inspection", id: defect.inspectionId })
				}
			/>
		</EntryForm>
	);
}
