import { importTooLarge } from "@towing/core/forms/import/importChecklist";
import { LIMITS } from "@towing/core/limits";
import { Refusal, invalidFields } from "@towing/core/refusals";
import express from "express";
import multer, { MulterError } from "multer";
import { tooLarge } from "./failures.js";

// Far beyond any record, and far short of what overflows the stack here or in the database.
const DEEPEST = 100;

const isDeeperThan = (levels, value) =>
	typeof value === "object" &&
	value !== null &&
	(levels === 0 || Object.values(value).some(part => isDeeperThan(levels - 1, part)));

function checkShape({ body }, _response, next) {
	if (Array.isArray(body)) throw new Refusal("invalid", "The body must be a JSON object.");
	if (isDeeperThan(DEEPEST, body)) {
		throw new Refusal("too_large", `A request can be nested up to ${DEEPEST} levels deep.`);
	}
	next();
}

// Whatever its Content-Type says, so that a mislabelled body is read or refused, never ignored.
export const jsonBody = [express.json({ limit: LIMITS.jsonBytes, type: () => true }), checkShape];

function oneFile(fileSize, refusal) {
	const readUpload = multer({ limits: { fileSize, files: 1, fields: 10 } }).single("file");
	return (request, response, next) =>
		readUpload(request, response, error => {
			if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") return next(refusal());
			if (!error && request.file) return next();
			next(invalidFields({ file: "Send one file, as the multipart field “file”." }));
		});
}

export const fileBody = oneFile(LIMITS.fileBytes, () => tooLarge("A file", LIMITS.fileBytes));

export const importBody = oneFile(LIMITS.importBytes, importTooLarge);
