import { useDispatch } from "react-redux";
import { draftChanged, draftDropped } from "../../store/drafts";
import { useDraft } from "../../store/hooks";
import { Button } from "../Button";
import { EntryForm } from "../EntryForm";

/** An EntryForm whose typing is kept, through Back or a restart, until it is saved or cleared. */
export function DraftedForm({ draftId, initial, onSubmit, onDone, children, ...form }) {
	const dispatch = useDispatch();
	const typed = useDraft(draftId)?.values;
	const clear = () => dispatch(draftDropped(draftId));

	async function submit(body) {
		const saved = await onSubmit(body);
		onDone(saved);
		clear();
	}

	return (
		<EntryForm
			key={draftId}
			values={{ ...initial, ...typed }}
			onChange={change => dispatch(draftChanged({ id: draftId, values: { ...typed, ...change } }))}
			onSubmit={submit}
			{...form}
		>
			{typed && <Button kind="link" label="Clear what I typed" onPress={clear} />}
			{children}
		</EntryForm>
	);
}
