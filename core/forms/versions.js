import { allOf, ascendingBy, lookUp } from "../records/collections.js";

export const versionKey = ({ templateId, templateVersion }) => `${templateId}:${templateVersion}`;

export const findVersion = (records, named) => lookUp(records.templateVersions, versionKey(named));

/** Each template's newest published version, the most recently published first. */
export function latestVersions(records, kind) {
	const oldestFirst = allOf(records.templateVersions).sort(ascendingBy("version"));
	const newest = new Map(oldestFirst.map(version => [version.templateId, version]));
	return [...newest.values()]
		.filter(version => !kind || version.kind === kind)
		.sort(ascendingBy("publishedAt", "id"))
		.reverse();
}
