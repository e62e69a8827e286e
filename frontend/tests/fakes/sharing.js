import { phone } from "./phone";

export async function shareAsync(uri, options) {
	if (!phone.files.has(uri)) throw new Error(`Only a local file can be shared: ${uri}`);
	phone.shared.push({ uri, ...options, content: phone.files.get(uri).toString() });
}
