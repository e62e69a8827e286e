import { useState } from "react";
import { Input } from "../../../components/Input";

/** `[text, type]`. A key redraws only its input, and the form takes the text at the next pause. */
export function useTyped(value, onChange, session) {
	const [typed, setTyped] = useState();
	function type(text) {
		setTyped(text);
		session.atNextPause(setTyped, () => {
			onChange(text);
			setTyped(undefined);
		});
	}
	return [typed ?? value ?? "", type];
}

export function TypedInput({ value, onChange, session, ...input }) {
	const [text, type] = useTyped(value, onChange, session);
	return <Input {...input} value={text} onChange={type} onBlur={session.catchUp} />;
}
