import { z } from "zod";
import { MANAGERS } from "../company/roles.js";
import { changesBetween } from "../forms/changes.js";
import { definitionOf, draftShape, mustBePublishable } from "../forms/templateChecks.js";
import { isArchived, publishedVersionOf, versionKey } from "../forms/versions.js";
import { lookUp } from "../records/collections.js";
import { Refusal, mustExist } from "../refusals.js";
import { newId, reference } from "../values/schemas.js";
import { whyFormIsNeeded } from "../workflows/versions.js";
import { act, creation } from "./inputs.js";
import { alreadyDone, changeTo } from "./perform.js";

// Each saved draft has a stamp. A writer who names the one it read cannot overwrite a later one.
const aboutDraft = { templateId: reference("form"), basedOn: reference("stamp").optional() };

function templateNamedBy({ templateId, basedOn }, records) {
	const template = mustExist(lookUp(records.templates, templateId), "form");
	if (basedOn !== undefined && basedOn !== template.stamp) throw new Refusal("draft_changed");
	return template;
}

const titleOf = ({ templateId }, records) => records.templates[templateId].title;

const draftFrom = (input, { actor, at }) => ({
	...definitionOf(input),
	editedBy: actor.userId,
	editedAt: at,
});

export const createTemplate = {
	route: "POST /templates",
	roles: MANAGERS,
	creates: "templates",
	schema: creation(draftShape),
	describe: ({ title }) => `Add form: ${title}`,
	decide: (input, context) =>
		changeTo("templates", {
			...{ id: input.id, version: 0, published: false, stamp: input.id },
			...draftFrom(input, context),
		}),
};

export const saveTemplateDraft = {
	route: "PUT /templates/:templateId/draft",
	roles: MANAGERS,
	schema: act({ ...aboutDraft, stamp: newId.optional(), ...draftShape }),
	describe: ({ title }) => `Save form: ${title}`,
	decide: (input, context) =>
		changeTo("templates", {
			...templateNamedBy(input, context.records),
			...draftFrom(input, context),
			stamp: input.stamp ?? context.server?.randomToken ?? null,
		}),
};

export const publishTemplate = {
	route: "POST /templates/:templateId/publish",
	roles: MANAGERS,
	schema: act(aboutDraft),
	describe: (input, records) => `Publish form: ${titleOf(input, records)}`,
	decide(input, { records, actor, at }) {
		const template = templateNamedBy(input, records);
		const { id: templateId } = template;
		const definition = definitionOf(template);
		const current = publishedVersionOf(records, template);
		if (changesBetween(current, definition).length === 0) return alreadyDone("templates", template);
		mustBePublishable(definition, current);

		const version = template.version + 1;
		const record = { ...template, version, published: true };
		const published = {
			id: versionKey({ templateId, templateVersion: version }),
			templateId,
			version,
			...definition,
			publishedAt: at,
			publishedBy: actor.userId,
		};
		return { record, changes: { templates: [record], templateVersions: [published] } };
	},
};

export const archiveTemplate = {
	route: "PATCH /templates/:templateId",
	roles: MANAGERS,
	schema: act({ templateId: reference("form"), archived: z.boolean("Say whether to archive it.") }),
	describe: (input, records) =>
		`${input.archived ? "Archive" : "Bring back"} form: ${titleOf(input, records)}`,
	decide({ templateId, archived }, { records, company }) {
		const template = templateNamedBy({ templateId }, records);
		const need = archived && !isArchived(records, templateId) && whyFormIsNeeded(records, template);
		if (need) throw new Refusal("form_in_use", need);
		const others = company.archivedTemplateIds.filter(id => id !== templateId);
		const archivedTemplateIds = archived ? [...others, templateId] : others;
		return {
			record: { ...template, archived },
			changes: { companies: [{ ...company, archivedTemplateIds }] },
		};
	},
};
