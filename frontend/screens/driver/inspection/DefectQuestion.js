import { VERDICT_LABELS } from "@towing/core/inspections/verdicts";
import { useDispatch } from "react-redux";
import { Card } from "../../../components/Card";
import { Choices, Tick } from "../../../components/Choices";
import { Problem } from "../../../components/Input";
import { DefectSummary } from "../../../components/records/DefectSummary";
import { Text } from "../../../components/Text";
import { giveVerdict } from "../../../store/inspections";

const OPTIONS = [
	{ value: "there", label: VERDICT_LABELS.there, icon: "alert-circle-outline", tone: "waiting" },
	{ value: "gone", label: VERDICT_LABELS.gone, icon: "eye-off-outline", tone: "quiet" },
];

/** A defect from an earlier report: to confirm while it is open, or to review once it is repaired. */
export function DefectQuestion({ draft, field: { label, earlier }, problem }) {
	const dispatch = useDispatch();
	const { defect, verdict } = earlier;
	const say = said => void dispatch(giveVerdict(draft.id, earlier, said));
	return (
		<Card role="group" aria-label={label} outline={problem && "bad"}>
			<DefectSummary defect={defect} />
			{defect.repair ? (
				<Tick
					kind="strong"
					label="I have reviewed this repair"
					value={verdict === "read"}
					onChange={ticked => say(ticked ? "read" : null)}
				/>
			) : (
				<Choices label={label} options={OPTIONS} value={verdict} onChange={say} />
			)}
			{verdict === "gone" && (
				<Text kind="caption">It stays open until a manager signs it off.</Text>
			)}
			<Problem>{problem}</Problem>
		</Card>
	);
}
