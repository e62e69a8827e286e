import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import canonicalize from "canonicalize";

const SIGNED_CONTENT = [
	"jobId",
	"templateId",
	"templateVersion",
	"kind",
	"title",
	"fields",
	"facts",
	"answers",
	"libraryPhotos",
	"signature",
	"authority",
	"signedAt",
];

/** SHA-256 of the RFC 8785 JSON of what the signer saw and drew. File URLs carry files' hashes. */
export function contentHashOf(submission) {
	const content = Object.fromEntries(SIGNED_CONTENT.map(key => [key, submission[key]]));
	return bytesToHex(sha256(utf8ToBytes(canonicalize(content))));
}
