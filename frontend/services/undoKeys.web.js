/** Ctrl or ⌘ with Z, Shift+Z or Y. Gives a function that stops listening. */
export function watchUndoKeys({ undo, redo }) {
	function onKeyDown(event) {
		const step = { z: event.shiftKey ? redo : undo, y: redo }[event.key?.toLowerCase()];
		// An input in a dialog or in the preview keeps the browser's own undo.
		const elsewhere = event.target.closest?.("[aria-modal], [role=region]");
		if (!step || elsewhere || !(event.ctrlKey || event.metaKey)) return;
		event.preventDefault();
		step();
	}
	// In the capture phase, because a text input stops its keys from bubbling.
	addEventListener("keydown", onKeyDown, true);
	return () => removeEventListener("keydown", onKeyDown, true);
}
