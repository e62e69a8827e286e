import { definitionAsJson } from "@towing/core/forms/import/definitionFile";
import { mustFitImport } from "@towing/core/forms/import/importChecklist";
import { fileNameOf } from "@towing/core/values/words";
import { pickFile } from "../services/filePicker";
import { Unreachable } from "../services/http";
import { shareJson } from "../services/printer";

const NO_SIGNAL =
	"A file is read by the server, which can't be reached. Try again with a signal, or paste the list.";

export const exportForm = definition => () =>
	shareJson(definitionAsJson(definition), fileNameOf([definition.title.slice(0, 60)], "json"));

/** What the server read in a file that the user picks, or nothing if they back out. */
export const importPickedFile =
	() =>
	async (_dispatch, _getState, { http }) => {
		const file = await pickFile();
		if (!file) return undefined;
		mustFitImport(file.size);
		return http.upload(file.part, "/templates/import").catch(error => {
			throw error instanceof Unreachable ? new Error(NO_SIGNAL) : error;
		});
	};
