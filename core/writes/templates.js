import canonicalize from "canonicalize";
import { MANAGERS } from "../company/roles.js";
import { draftShape, mustBeFillable } from "../forms/templateChecks.js";
import { findVersion, versionKey } from "../forms/versions.js";
import { lookUp } from "../records/collections.js";
import { mustExist } from "../refusals.js";
import { reference } from "../values/schemas.js";
import { act, creation, editedValues } from "./inputs.js";
import { alreadyDone, changeTo } from "./perform.js";

const definitionOf = source => editedValues(source, draftShape);

const templateNamedBy = ({ templateId }, records) =>
	mustExist(lookUp(records.templates, templateId), "form");

export const createTemplate = {
	route: "POST /templates",
	roles: MANAGERS,
	creates: "templates",
	schema: creation(draftShape),
	describe: ({ title }) => `Add form: ${title}`,
	decide: input =>
		changeTo("templates", { id: input.id, version: 0, published: false, ...definitionOf(input) }),
};

export const saveTemplateDraft = {
	route: "PUT /templates/:templateId/draft",
	roles: MANAGERS,
	schema: act({ templateId: reference("form"), ...draftShape }),
	describe: ({ title }) => `Save form: ${title}`,
	decide: (input, { records }) =>
		changeTo("templates", { ...templateNamedBy(input, records), ...definitionOf(input) }),
};

export const publishTemplate = {
	route: "POST /templates/:templateId/publish",
	roles: MANAGERS,
	schema: act({ templateId: reference("form") }),
	describe: (input, records) => `Publish form: ${templateNamedBy(input, records).title}`,
	decide(input, { records, actor, at }) {
		const template = templateNamedBy(input, records);
		const { id: templateId } = template;
		const definition = definitionOf(template);
		const current = findVersion(records, { templateId, templateVersion: template.version });
		if (current && canonicalize(definitionOf(current)) === canonicalize(definition)) {
			return alreadyDone("templates", template);
		}
		mustBeFillable(template);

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
