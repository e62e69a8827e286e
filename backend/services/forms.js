import { versionKey } from "@towing/core/forms/versions";
import { recordsFrom } from "@towing/core/records/collections";
import { mustExist } from "@towing/core/refusals";
import { latestWorkflows, serviceKeyOf } from "@towing/core/workflows/versions";

const NEWEST_FIRST = { order: ["version"], newestFirst: true };

export const newestVersionsOf = (templates, store) =>
	store.all("templateVersions", {
		id: templates.map(({ id, version }) =>
			versionKey({ templateId: id, templateVersion: version }),
		),
	});

export const newestWorkflows = async store =>
	latestWorkflows(recordsFrom({ workflows: await store.all("workflows") }));

export async function readTemplate({ templateId }, { store, company }) {
	const [template] = await store.byKey("templates", templateId);
	const archived = company.archivedTemplateIds.includes(templateId);
	return { ...mustExist(template, "form"), archived };
}

export async function listTemplateVersions({ templateId, cursor }, caller) {
	await readTemplate({ templateId }, caller);
	return caller.store.page("templateVersions", { templateId }, { ...NEWEST_FIRST, cursor });
}

export async function listWorkflowVersions({ serviceType, cursor }, { store }) {
	const ofService = { serviceKey: serviceKeyOf(serviceType) };
	mustExist((await store.all("workflows", ofService, { limit: 1 }))[0], "workflow");
	return store.page("workflows", ofService, { ...NEWEST_FIRST, cursor });
}
