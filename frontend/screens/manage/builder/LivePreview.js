import { memo, useCallback, useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { Rehearsal } from "../../../navigation/Rehearsal";
import { rehearseForm, reviseRehearsedForm } from "../../../store/formRehearsal";
import { showField } from "../../../store/forms";

/** Inside the rehearsal: keeps its form the same as the builder's, turned to the open field. */
function Follower({ definition, openKey, onFinished }) {
	const dispatch = useDispatch();
	useEffect(() => {
		const draft = dispatch(reviseRehearsedForm(definition));
		if (!draft) onFinished();
		else if (openKey) dispatch(showField(draft.id, openKey));
	}, [dispatch, definition, openKey, onFinished]);
	return null;
}

/** The real filling screen, on the form as it stands. */
export const LivePreview = memo(function LivePreview({ definition, openKey }) {
	const [run, setRun] = useState(0);
	const restart = useCallback(() => setRun(count => count + 1), []);
	return (
		<Rehearsal
			key={`${definition.kind} ${run}`}
			begin={rehearseForm(definition)}
			onRestart={restart}
		>
			<Follower definition={definition} openKey={openKey} onFinished={restart} />
		</Rehearsal>
	);
});
