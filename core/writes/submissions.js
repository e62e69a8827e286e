import { z } from "zod";
import { DRIVERS } from "../company/roles.js";
import { factsOf } from "../documents/facts.js";
import { filesInAnswers } from "../forms/answers.js";
import { marksIn } from "../forms/types/damage.js";
import { jobToChange, mustBeOpen } from "../jobs/access.js";
import { Refusal, invalidFields } from "../refusals.js";
import { AUTHORITY_LABELS, authoritySchema } from "../signatures/authority.js";
import { contentHashOf } from "../signatures/contentHash.js";
import { filesInSignature } from "../signatures/ink.js";
import { reference, timestamp } from "../values/schemas.js";
import {
	creation,
	filledContent,
	filledFormShape,
	lockedRecord,
	versionNamedBy,
} from "./inputs.js";

const submissionContent = (input, { version, at }) => ({
	...filledContent(input, version),
	jobId: input.jobId,
	kind: version.kind,
	authority: input.authority ?? null,
	signedAt: input.signedAt ?? at,
});

function checkedHash(content, claimed) {
	const hash = contentHashOf(content);
	if (claimed !== undefined && claimed !== hash) throw new Refusal("hash_mismatch");
	return hash;
}

export const submitForm = {
	route: "POST /form-submissions",
	roles: DRIVERS,
	creates: "submissions",
	evidence: { kind: "submission", content: submissionContent },
	schema: creation({
		...filledFormShape,
		jobId: reference("job"),
		authority: authoritySchema.optional(),
		signedAt: timestamp.optional(),
		contentHash: z.string().max(64).optional(),
	}),
	describe: (input, records) => versionNamedBy(input, records).title,
	decide(input, context) {
		const { records, at, server } = context;
		const job = jobToChange(input.jobId, context);
		mustBeOpen(job);
		const version = versionNamedBy(input, records);
		if (input.authority && !version.authorities.includes(input.authority.kind)) {
			const label = AUTHORITY_LABELS[input.authority.kind];
			throw invalidFields({ authority: `${version.title} does not allow “${label}”.` });
		}

		const facts = input.facts ?? factsOf({ job, fields: version.fields }, context);
		const content = submissionContent({ ...input, facts }, { version, at });
		const files = filesInAnswers(content.fields, content.answers);
		const record = {
			...lockedRecord(input, context),
			...content,
			// A phone hashes once, at signing, and not each time that it replays its queue.
			contentHash: server ? checkedHash(content, input.contentHash) : input.contentHash,
			signerName: content.signature.signerName,
			signatureUrl: content.signature.imageUrl ?? null,
			photoUrls: files,
			locked: true,
			submittedAt: at,
		};
		const { id, templateId, kind, title } = record;
		const entry = { id, templateId, kind, title, step: job.step, marks: marksIn(record) };
		const lockedForms = [...job.lockedForms, entry];
		return {
			record,
			changes: { submissions: [record], jobs: [{ ...job, lockedForms }] },
			files: [...files, ...filesInSignature(content.signature)],
		};
	},
};
