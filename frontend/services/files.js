import { fileUrlOf, hashInFileUrl } from "@towing/core/records/files";
import { Directory, File, Paths } from "expo-file-system";
import { newId, sha256Of } from "./ids";

/**
 * One account's photos and PDFs, each named by its hash. Paths are worked out at every use,
 * because iOS moves the documents folder when the app is updated.
 */
export function openFiles(scope) {
	const folder = () => new Directory(Paths.document, scope);
	const fileFor = url => new File(folder(), hashInFileUrl(url));

	async function keepBytes(bytes) {
		const url = fileUrlOf(await sha256Of(bytes));
		if (fileFor(url).exists) return url;
		folder().create({ idempotent: true });
		// Under another name first, so that a half-written file never passes for a whole one.
		const partial = new File(folder(), newId());
		partial.write(bytes);
		await partial.move(fileFor(url), { overwrite: true });
		return url;
	}

	return {
		keepBytes,
		/** The camera and the printer write to the cache, which the system may empty. */
		keep: async uri => keepBytes(await new File(uri).bytes()),
		has: async url => fileFor(url).exists,
		uri: async url => fileFor(url).uri,
		base64: url => fileFor(url).base64(),
		// Android fails an upload that has no type. The server judges a file by its bytes.
		formPart: async url => ({
			uri: fileFor(url).uri,
			name: "file",
			type: "application/octet-stream",
		}),
		async keepOnly(isNeeded) {
			if (!folder().exists) return;
			for (const file of folder().list()) if (!isNeeded(fileUrlOf(file.name))) file.delete();
		},
	};
}
