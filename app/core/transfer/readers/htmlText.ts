// The entities that an HTML serializer writes.
const ENTITY_CHARACTERS: Record<string, string> = {
	"&amp;": "&",
	"&lt;": "<",
	"&gt;": ">",
	"&quot;": '"',
	"&#39;": "'",
	"&nbsp;": " ",
};

/** Keeps the text and the line breaks of a rich-text note. */
export function convertHtmlToText(html: string): string {
	return html
		.replace(/<br\s*\/?>|<\/(?:p|div|li|h\d|blockquote)>/gi, "\n")
		.replace(/<\/?[a-z][^<>]*>/gi, "")
		.replace(/&#?\w+;/g, (entity) => ENTITY_CHARACTERS[entity] ?? entity)
		.replace(/\n{3,}/g, "\n\n")
		.trim();
}
