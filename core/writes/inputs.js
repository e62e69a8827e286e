import { z } from "zod";
import { factsSchema } from "../documents/facts.js";
import { acceptAnswers, filesInAnswers } from "../forms/answers.js";
import { findVersion } from "../forms/versions.js";
import { fileUrl } from "../records/files.js";
import { mustExist } from "../refusals.js";
import { signatureSchema } from "../signatures/ink.js";
import { copyToken, newId, reference, timestamp } from "../values/schemas.js";

/** A write's input is its body together with its path's parameters. */
export const act = shape => z.object({ ...shape, at: timestamp.optional() });

export const creation = shape => act({ ...shape, id: newId.optional() });

export const documentShape = { facts: factsSchema.optional(), copyToken: copyToken.optional() };

export const filledFormShape = {
	signature: signatureSchema,
	templateId: reference("form"),
	templateVersion: z.int().min(1).max(1_000_000),
	answers: z.record(z.string(), z.unknown()).default({}),
	libraryPhotos: z.array(fileUrl).default([]),
	...documentShape,
};

/** What a filled form keeps, on a job or on a truck, so that it can be shown again. */
export function filledContent(input, { title, fields }) {
	const { templateId, templateVersion, signature, facts } = input;
	const answers = acceptAnswers(fields, input.answers);
	const fromLibrary = new Set(input.libraryPhotos);
	const libraryPhotos = [...new Set(filesInAnswers(fields, answers))].filter(url =>
		fromLibrary.has(url),
	);
	return { templateId, templateVersion, title, fields, answers, libraryPhotos, signature, facts };
}

export const versionNamedBy = (input, records) =>
	mustExist(findVersion(records, input), "published form");

/** What every locked record that can be printed begins with. */
export const lockedRecord = (input, { actor, now, server }) => ({
	id: input.id,
	authorId: actor.userId,
	copyToken: input.copyToken ?? server?.randomToken ?? null,
	pdfUrl: null,
	receivedAt: now,
});

/** The settings that an edit carries, without the ids and time that come with them. */
export const editedValues = (input, shape) =>
	Object.fromEntries(
		Object.entries(input).filter(([key, value]) => key in shape && value !== undefined),
	);

export const optionalEach = shape => z.object(shape).partial().shape;
