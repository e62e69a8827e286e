import { importText } from "@towing/core/forms/import/importChecklist";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Input, Problem } from "../../../components/Input";
import { importPickedFile } from "../../../store/formFiles";
import { ImportPreview } from "./ImportPreview";

const EXAMPLE = "Lights:\n- Headlamps\n- Beacons";

/** Reads a pasted list or a file, and shows the result before `onImport` is given it. */
export function ImportDialog({ confirmLabel, onImport, onClose }) {
	const dispatch = useDispatch();
	const [text, setText] = useState("");
	const [imported, setImported] = useState();
	const [problems, setProblems] = useState({});

	const attempt = (place, work) => async () => {
		setProblems({});
		try {
			await work();
		} catch (error) {
			setProblems({ [place]: error.message });
		}
	};
	const readFile = attempt("file", async () => setImported(await dispatch(importPickedFile())));
	const readText = attempt("text", () => setImported(importText(text)));
	const save = attempt("save", async () => {
		await onImport(imported);
		onClose();
	});

	if (imported) {
		return (
			// Its own key, so that it opens at its top.
			<Dialog
				key="preview"
				title="Check the import"
				confirm={{ label: confirmLabel, onPress: save }}
				onClose={() => setImported(undefined)}
			>
				{/* In place of the list, which may be scrolled far from either end. */}
				{problems.save ? <Problem>{problems.save}</Problem> : <ImportPreview {...imported} />}
			</Dialog>
		);
	}
	return (
		<Dialog
			title="Import a checklist"
			message="Choose an Excel or CSV file, or a form exported from this app. You see the result before anything is saved."
			confirm={{ label: "Preview", onPress: readText }}
			closeLabel="Cancel"
			onClose={onClose}
		>
			<Button label="Choose a file" icon="document-attach-outline" onPress={readFile} />
			<Problem>{problems.file}</Problem>
			<Input
				label="Or paste a list"
				help="One item a line. A line that ends in a colon starts a section. Cells copied from a spreadsheet work too."
				placeholder={EXAMPLE}
				multiline
				numberOfLines={6}
				autoCorrect={false}
				value={text}
				onChange={setText}
				problem={problems.text}
			/>
		</Dialog>
	);
}
