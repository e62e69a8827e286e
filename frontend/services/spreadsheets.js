import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export async function shareCsv(bytes, fileName) {
	const file = new File(Paths.cache, fileName);
	file.write(bytes);
	await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
