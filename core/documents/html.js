import escapeHtml from "escape-html";

class Markup {
	constructor(source) {
		this.source = source;
	}

	toString() {
		return this.source;
	}
}

function toSource(value) {
	if (value instanceof Markup) return value.source;
	if (Array.isArray(value)) return value.map(toSource).join("");
	return value || value === 0 ? escapeHtml(value) : "";
}

/** A template tag that escapes every value but its own results, so users' text stays text. */
export const markup = (strings, ...values) =>
	new Markup(strings.reduce((source, text, index) => source + toSource(values[index - 1]) + text));

export const withLineBreaks = text =>
	text.split(/\r?\n/).map((line, index) => (index === 0 ? line : markup`<br>${line}`));
