import {
	counterpartOf,
	typesByField,
	typesServedBy,
	typesToCompare,
} from "@towing/core/inspections/coverage";
import { memo, useCallback, useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { Divider, Stack } from "../../../components/Layout";
import { SPACE } from "../../../components/scales";
import { Rehearsal } from "../../../navigation/Rehearsal";
import { rehearseForm, reviseRehearsedForm } from "../../../store/formRehearsal";
import { showField } from "../../../store/forms";
import { TruckTypeSwitch } from "../forms/TruckTypeSwitch";

/** Inside the rehearsal: keeps its form the same as the builder's, turned to the open field. */
function Follower({ definition, truckType, openKey, onFinished }) {
	const dispatch = useDispatch();
	useEffect(() => {
		const draft = dispatch(reviseRehearsedForm(definition, truckType));
		if (!draft) return void onFinished();
		const wanted = openKey ?? draft.position?.key;
		const key = counterpartOf(definition, truckType, wanted) ?? openKey;
		if (key) dispatch(showField(draft.id, key));
	}, [dispatch, definition, truckType, openKey, onFinished]);
	return null;
}

/** The manager's choice of truck, until they open a field that it is never asked. */
function useTruckType(definition, openKey, first) {
	const asking = typesByField(definition).get(openKey) ?? [];
	const cue = [openKey, ...asking].join();
	const [{ type, followed }, setShown] = useState({ type: first });
	if (followed !== cue) {
		setShown({ type: asking.includes(type) ? type : (asking[0] ?? type), followed: cue });
	}
	const served = typesServedBy(definition);
	return [served.includes(type) ? type : served[0], chosen => setShown({ type: chosen, followed })];
}

/** The real filling screen, on the form as it stands. */
export const LivePreview = memo(function LivePreview({ definition, openKey, firstTruckType }) {
	const [run, setRun] = useState(0);
	const restart = useCallback(() => setRun(count => count + 1), []);
	const [truckType, setTruckType] = useTruckType(definition, openKey, firstTruckType);
	const types = typesToCompare(definition);
	return (
		<Stack grow gap="none">
			{types.length > 0 && (
				<>
					<Stack style={{ padding: SPACE.s }}>
						<TruckTypeSwitch types={types} value={truckType} onChange={setTruckType} />
					</Stack>
					<Divider />
				</>
			)}
			<Rehearsal
				key={`${definition.kind} ${run}`}
				begin={rehearseForm(definition, truckType)}
				onRestart={restart}
			>
				<Follower {...{ definition, truckType, openKey }} onFinished={restart} />
			</Rehearsal>
		</Stack>
	);
});
