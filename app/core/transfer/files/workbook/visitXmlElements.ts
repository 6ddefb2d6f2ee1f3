import { range } from "d3-array";
import { Parser } from "htmlparser2";

import { assertWithinLimit } from "../../importLimits";
import type { ProgressTracker } from "../../ProgressTracker";
import { DamagedFileError, readText, type SourceFile } from "../sourceFile";

const RANGE_LENGTH = 8 * 1024;

export interface XmlElement {
	/** Without its namespace prefix. */
	name: string;
	attributes: Record<string, string | undefined>;
	/** Without the text of its children. */
	text: string;
	parent: XmlElement | undefined;
}

/** Calls `visitElement` at the end of each element of `file`, and keeps no tree. */
export async function visitXmlElements(
	file: SourceFile,
	progress: ProgressTracker,
	visitElement: (element: XmlElement) => void,
): Promise<void> {
	let element: XmlElement | undefined;
	let depth = 0;
	const parser = new Parser(
		{
			onopentag(name, attributes) {
				depth += 1;
				assertWithinLimit("markupDepth", depth);
				element = { name: name.slice(name.indexOf(":") + 1), attributes, text: "", parent: element };
			},
			ontext(text) {
				if (element) element.text += text;
			},
			onclosetag() {
				depth -= 1;
				if (element) visitElement(element);
				element = element?.parent;
			},
		},
		{ xmlMode: true },
	);
	const xml = await readText(file, progress);
	await progress.processItems("Reading the file", range(0, xml.length, RANGE_LENGTH), (offset) =>
		parser.write(xml.slice(offset, offset + RANGE_LENGTH)),
	);
	// The parser would close the open elements of a truncated file, and so shorten its last value.
	if (depth > 0) throw new DamagedFileError(file.name);
	parser.end();
}
