import { LIMITS } from "@towing/core/limits";
import { invalidFields } from "@towing/core/refusals";
import express from "express";
import multer, { MulterError } from "multer";

// Whatever its Content-Type says, so that a mislabelled body is read or refused, never ignored.
export const jsonBody = express.json({ limit: LIMITS.jsonBytes, type: () => true });

const readUpload = multer({ limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10 } }).single(
	"file",
);

export const fileBody = (request, response, next) =>
	readUpload(request, response, error => {
		if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") return next(error);
		if (!error && request.file) return next();
		next(invalidFields({ file: "Send one file, as the multipart field “file”." }));
	});
