import { z } from "zod";

const PREFIX = "/media/";

export const FILE_TYPES = { jpeg: "image/jpeg", png: "image/png", pdf: "application/pdf" };

/** A file's URL is its SHA-256, so a phone knows it before the upload. */
export const fileUrlOf = sha256 => PREFIX + sha256;
export const hashInFileUrl = url => url.slice(PREFIX.length);

export const fileUrl = z
	.string()
	.regex(/^\/media\/[\da-f]{64}$/, "Give the url that the file's upload returned.");
