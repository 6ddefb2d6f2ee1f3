import { Parser } from "htmlparser2";

import { assertWithinLimit } from "../../importLimits";

const LINE_ENDING_TAG = /^(?:br|p|div|li|tr|h\d|blockquote)$/;

/** Keeps the text and the line breaks of a rich-text note. */
export function convertHtmlToText(html: string): string {
	let text = "";
	let depth = 0;
	new Parser({
		onopentagname() {
			depth += 1;
			assertWithinLimit("markupDepth", depth);
		},
		onclosetag(name) {
			depth -= 1;
			if (LINE_ENDING_TAG.test(name)) text += "\n";
		},
		ontext(content) {
			text += content;
		},
	}).end(html);
	return text
		.replaceAll("\u00A0", " ")
		.replace(/\n{3,}/g, "\n\n")
		.trim();
}
