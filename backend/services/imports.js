import { importSheets, importText } from "@towing/core/forms/import/importChecklist";
import { invalidFields } from "@towing/core/refusals";
import { fileTypeFromBuffer } from "file-type";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { sheetsIn } from "./workbooks.js";

const ENCODINGS = ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "windows-1252"];
const WORKBOOKS = ["xlsx", "xlsm", "xltx", "xltm", "zip"];

const PASTE = "Copy its list and paste it here instead.";
const RESAVE = "Save it as .xlsx or CSV, and import that.";

// Only types with a long signature: UTF-16 text, for one, has the first bytes of an MP3.
const ADVICE = [
	[["pdf"], `A PDF cannot be imported. ${PASTE}`],
	[["docx", "docm", "dotx", "odt", "rtf", "pages"], `A Word file cannot be imported. ${PASTE}`],
	[
		["jpg", "png", "heic", "webp", "avif", "tif"],
		"A photo cannot be imported. Type or paste its items, one on each line.",
	],
	[["ods", "numbers"], `This kind of spreadsheet cannot be imported. ${RESAVE}`],
	[
		["cfb"],
		`This is an old Excel or Word file (.xls or .doc), or one with a password. For a spreadsheet: ${RESAVE} For a document: ${PASTE}`,
	],
];

/** The checklist in a file, which is judged by its bytes and never by its name. */
export async function importFile(bytes) {
	const extension = (await fileTypeFromBuffer(bytes))?.ext;
	if (WORKBOOKS.includes(extension)) return importSheets(await sheetsIn(bytes));
	const [, advice] = ADVICE.find(([extensions]) => extensions.includes(extension)) ?? [];
	if (advice) throw invalidFields({ file: advice });

	const { encoding } = chardet.detect(bytes, {
		includeEncodings: ENCODINGS,
		maxBytes: bytes.length + 1,
	});
	if (!encoding) {
		throw invalidFields({
			file: "This file could not be read as text or as an Excel workbook. Save it as .xlsx, or paste its list here.",
		});
	}
	return importText(iconv.decode(bytes, encoding));
}
