import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Inline } from "../../../components/Layout";
import { IconLine } from "../../../components/Row";
import { draftDropped } from "../../../store/drafts";
import { useMoment } from "../../../store/hooks";
import { selectUnsignedReport } from "../../../store/inspections";

/** A driver who left a defect report half made must not think that the office has it. */
export function UnsignedReport() {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const { at } = useMoment();
	const draft = useSelector(state => selectUnsignedReport(state, at));
	if (!draft) return null;
	return (
		<Card tone="waiting" role="status">
			<IconLine icon="create-outline" tone="waiting" kind="strong">
				{`Your defect report on ${draft.facts.truckPlate} is not signed, so nobody has been told.`}
			</IconLine>
			<Inline wrap gap="s">
				<Button grow label="Throw it away" onPress={() => void dispatch(draftDropped(draft.id))} />
				<Button
					grow
					kind="solid"
					label="Finish it"
					onPress={() => navigation.navigate("Form", { draftId: draft.id })}
				/>
			</Inline>
		</Card>
	);
}
