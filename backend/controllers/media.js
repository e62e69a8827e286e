import { findFile, storeFile } from "../services/media.js";

export async function upload(request, response) {
	response.status(201).json(await storeFile(response.locals.caller, request.file.buffer));
}

export async function download(_request, response) {
	const { input, caller } = response.locals;
	const { type, path } = await findFile(caller, input.sha256);
	response.type(type).sendFile(path, { dotfiles: "allow", cacheControl: false });
}
