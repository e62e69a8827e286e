import { definitionOf } from "@towing/core/forms/templateChecks";
import { useEffect, useMemo, useReducer, useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import { beginTyping, editForm, selectDefinition, selectEdit } from "../../../store/formEdits";
import { linkChanged } from "../../../store/link";

const MOST_UNDOS = 200;
const TYPING_PAUSE = 300;

/** What a builder remembers between renders. Its functions never change, so rows need not redraw. */
function createSession(store, formId, redraw) {
	const current = () => ({
		definition: selectDefinition(store.getState(), formId),
		openKey: session.openKey,
	});
	const newsNow = () => selectEdit(store.getState(), formId)?.news?.stamp;
	let [past, future, typingIn, news] = [[], [], undefined, newsNow()];

	let held;

	/** Takes in the typing that is being held. Everything else that reads or changes the form does this first. */
	function catchUp() {
		const waiting = held;
		held = undefined;
		clearTimeout(waiting?.timer);
		waiting?.commit();
	}

	// An earlier copy lacks another manager's changes, and going back to it would wipe them out.
	function forgetIfOvertaken() {
		if (news !== newsNow()) [past, future, typingIn, news] = [[], [], undefined, newsNow()];
	}

	function show({ definition, openKey }) {
		session.openKey = openKey;
		store.dispatch(editForm(formId, definition));
		redraw();
	}

	const travel = direction => () => {
		catchUp();
		forgetIfOvertaken();
		const [from, to] = direction === "back" ? [past, future] : [future, past];
		if (from.length === 0) return;
		to.push(current());
		typingIn = undefined;
		show(from.pop());
	};

	const session = {
		openKey: undefined,
		fields() {
			catchUp();
			return current().definition.fields;
		},
		catchUp,
		atNextPause(input, commit) {
			if (held?.input !== input) {
				catchUp();
				store.dispatch(beginTyping(formId));
			}
			clearTimeout(held?.timer);
			held = { input, commit, timer: setTimeout(catchUp, TYPING_PAUSE) };
		},
		open(key) {
			catchUp();
			session.openKey = key;
			redraw();
		},
		/** Changes in a row with the same `typing` name are undone as one. */
		change(part, { typing, open = session.openKey } = {}) {
			catchUp();
			forgetIfOvertaken();
			const before = current();
			if (!typing || typing !== typingIn) past = [...past.slice(1 - MOST_UNDOS), before];
			[future, typingIn] = [[], typing];
			show({ definition: { ...before.definition, ...part }, openKey: open });
		},
		changeFields(edit, options) {
			const fields = edit(session.fields());
			if (fields !== session.fields()) session.change({ fields }, options);
		},
		undo: travel("back"),
		redo: travel("forward"),
		canUndo: () => past.length > 0 && news === newsNow(),
		canRedo: () => future.length > 0 && news === newsNow(),
	};
	return session;
}

/** One template's draft as the manager has it, and the `session` that changes it. */
export function useBuilder(template) {
	const dispatch = useDispatch();
	const store = useStore();
	const [, redraw] = useReducer(count => count + 1, 0);
	const [session] = useState(() => createSession(store, template.id, redraw));
	const mine = useSelector(state => selectEdit(state, template.id)?.mine);
	const unedited = useMemo(() => definitionOf(template), [template]);

	useEffect(() => {
		dispatch(linkChanged({ openFormId: template.id }));
		return () => {
			session.catchUp();
			dispatch(linkChanged({ openFormId: null }));
		};
	}, [dispatch, session, template.id]);

	return { session, definition: mine ?? unedited };
}
