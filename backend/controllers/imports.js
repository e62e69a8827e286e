import { importFile } from "../services/imports.js";

export async function previewImport(request, response) {
	response.json(await importFile(request.file.buffer));
}
