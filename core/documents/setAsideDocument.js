import { findVersion } from "../forms/versions.js";
import { Refusal, mustExist } from "../refusals.js";
import { contentHashOf } from "../signatures/contentHash.js";
import { parseOrRefuse } from "../values/schemas.js";
import { isoTime } from "../values/time.js";
import { WRITES } from "../writes/catalogue.js";

/** What a record would have been part of, had it been accepted. */
export const homeOf = kind =>
	kind === "inspection" || kind === "repair" ? "the truck's record" : "the job";

/**
 * A refused write's body as a document. Nobody has checked that body, so this gives nothing
 * where it cannot be laid out; the caller then shows it as it is.
 */
export function setAsideDocument({ kind, reason, payload }, records) {
	const write = Object.values(WRITES).find(({ evidence }) => evidence?.kind === kind);
	if (!write) return undefined;
	try {
		const input = parseOrRefuse(write.schema, payload);
		mustExist(input.facts && input.at, "record");
		const version = input.templateId && mustExist(findVersion(records, input), "form");
		const record = write.evidence.content(input, { version, at: isoTime(input.at) });
		if (kind === "submission") record.contentHash = contentHashOf(record);
		const notice = `Set aside, and not part of ${homeOf(kind)}. ${reason ?? ""}`.trim();
		return { kind, record: { ...record, setAside: true }, notice };
	} catch (error) {
		if (error instanceof Refusal) return undefined;
		throw error;
	}
}
