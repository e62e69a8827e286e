import { copiesOf, newField, spanOf, withAdded } from "@towing/core/forms/editing";
import { newId } from "../../../services/ids";

// Random, so that two managers who add a field at once do not give it the same key.
const newKey = () => newId().slice(-12);

function add(session, added, belowKey, open) {
	session.changeFields(fields => withAdded(fields, added, belowKey), { open });
}

export function addField(session, type, belowKey) {
	const field = newField(type, newKey());
	add(session, [field], belowKey, field.key);
}

export const addImported = (session, fields) =>
	add(session, copiesOf(fields, newKey), undefined, null);

export function duplicate(session, key) {
	const originals = session.fields().slice(...spanOf(session.fields(), key));
	const copies = copiesOf(originals, newKey);
	add(session, copies, key, copies[0].key);
}
