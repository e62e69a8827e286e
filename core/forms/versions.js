import { allOf, ascendingBy, lookUp } from "../records/collections.js";

export const versionKey = ({ templateId, templateVersion }) => `${templateId}:${templateVersion}`;

export const findVersion = (records, named) => lookUp(records.templateVersions, versionKey(named));

/** The version that a template was last published as, if it has been. */
export const publishedVersionOf = (records, { id, version }) =>
	findVersion(records, { templateId: id, templateVersion: version });

/** The company keeps the list, because drivers hold no templates and a version never changes. */
export const isArchived = (records, templateId) =>
	allOf(records.companies).some(company => company.archivedTemplateIds.includes(templateId));

function newestVersions(records) {
	const oldestFirst = allOf(records.templateVersions).sort(ascendingBy("version"));
	return new Map(oldestFirst.map(version => [version.templateId, version]));
}

/** Archived or not, since a job keeps the steps that it began with. */
export const latestVersionOf = (records, templateId) => newestVersions(records).get(templateId);

/** The newest published version of each template on offer, the most recently published first. */
export const latestVersions = (records, kind) =>
	[...newestVersions(records).values()]
		.filter(version => (!kind || version.kind === kind) && !isArchived(records, version.templateId))
		.sort(ascendingBy("publishedAt", "id"))
		.reverse();

/** The title, or else "Title (2)" and so on, so that a second copy can be told from the first. */
export function unusedTitle(records, title) {
	const taken = new Set(allOf(records.templates).map(template => template.title));
	let unused = title;
	for (let copy = 2; taken.has(unused); copy++) unused = `${title} (${copy})`;
	return unused;
}
