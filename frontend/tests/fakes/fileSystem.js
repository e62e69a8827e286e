import { Buffer } from "node:buffer";
import { phone } from "./phone";

const joined = parts => parts.map(part => (part.uri ?? part).replace(/\/$/, "")).join("/");
const folderOf = uri => uri.slice(0, uri.lastIndexOf("/") + 1);

function contentOf({ uri }) {
	if (!phone.files.has(uri)) throw new Error(`No such file: ${uri}`);
	return phone.files.get(uri);
}

function place({ uri }, bytes) {
	if (!phone.folders.has(folderOf(uri))) throw new Error(`No such folder: ${folderOf(uri)}`);
	// A write is not atomic, so a full disk leaves part of the file.
	phone.files.set(uri, phone.diskFull ? bytes.subarray(0, bytes.length >> 1) : bytes);
	if (phone.diskFull) throw new Error("No space left on device");
}

function mustBeFree(destination, { overwrite } = {}) {
	if (destination.exists && !overwrite) throw new Error(`Already exists: ${destination.uri}`);
}

export class File {
	constructor(...parts) {
		this.uri = joined(parts);
	}

	get exists() {
		return phone.files.has(this.uri);
	}

	get name() {
		return this.uri.slice(folderOf(this.uri).length);
	}

	write(content) {
		place(this, Buffer.from(content));
	}

	bytes = async () => new Uint8Array(contentOf(this));
	text = async () => contentOf(this).toString();
	base64 = async () => contentOf(this).toString("base64");

	delete() {
		contentOf(this);
		phone.files.delete(this.uri);
	}

	async copy(destination, options) {
		await Promise.resolve();
		mustBeFree(destination, options);
		place(destination, contentOf(this));
	}

	async move(destination, options) {
		await Promise.resolve();
		mustBeFree(destination, options);
		phone.files.set(destination.uri, contentOf(this));
		this.delete();
		this.uri = destination.uri;
	}
}

export class Directory {
	constructor(...parts) {
		this.uri = `${joined(parts)}/`;
	}

	get exists() {
		return phone.folders.has(this.uri);
	}

	create({ idempotent } = {}) {
		mustBeFree(this, { overwrite: idempotent });
		phone.folders.add(this.uri);
	}

	list() {
		if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
		return [...phone.files.keys()]
			.filter(uri => folderOf(uri) === this.uri)
			.map(uri => new File(uri));
	}
}

export const Paths = {
	get document() {
		return new Directory(phone.documentsUri);
	},
	get cache() {
		return new Directory(phone.cacheUri);
	},
};
