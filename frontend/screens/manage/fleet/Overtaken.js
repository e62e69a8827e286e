import { useDispatch, useSelector } from "react-redux";
import { Notice } from "../../../components/Notice";
import { useMe, useRecords } from "../../../store/hooks";
import { changeSignOff, dropSignOff, selectSignOffDraft } from "../../../store/signOff";

/** For a manager who was filling in a defect's sign-off when another's arrived. */
export function Overtaken({ defect: { id, repair }, others, onOpen }) {
	const dispatch = useDispatch();
	const draft = useSelector(state => selectSignOffDraft(state, id));
	const isOwn = useRecords().repairs[repair.id]?.authorId === useMe().userId;
	if (!draft || isOwn) return null;

	const { outcome, note, mechanicName, alongWith = [] } = draft;
	const next = others.find(other => alongWith.includes(other.id));
	function goOn() {
		if (next) dispatch(changeSignOff(next.id, { outcome, note, mechanicName, alongWith }));
		dispatch(dropSignOff(id));
		if (next) onOpen(next.id);
	}
	return (
		<Notice
			title={`${repair.signerName} signed this off first`}
			action={{ label: next ? `Go on with ${next.label}` : "Dismiss", onPress: goOn }}
		>
			{`Your sign-off was not saved.${note ? ` You wrote: ${note}` : ""}`}
		</Notice>
	);
}
