const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = "\\".charCodeAt(0);
const OPEN_ARRAY = "[".charCodeAt(0);
const CLOSE_ARRAY = "]".charCodeAt(0);
const OPEN_OBJECT = "{".charCodeAt(0);
const CLOSE_OBJECT = "}".charCodeAt(0);

export interface JsonLimits {
	depth: number;
	/** Arrays and objects together. */
	containerCount: number;
}

/**
 * Returns a function that takes the consecutive parts of a JSON text, and returns the first of `limits` that it exceeds.
 * Use it before `JSON.parse`, which takes about 30 times the text's memory for a text of brackets.
 */
export function createJsonScanner(limits: JsonLimits): (text: string) => keyof JsonLimits | null {
	let depth = 0;
	let containerCount = 0;
	let isInString = false;
	let isEscaped = false;
	return (text) => {
		for (let index = 0; index < text.length; index++) {
			const code = text.charCodeAt(index);
			if (isEscaped) isEscaped = false;
			else if (code === QUOTE) isInString = !isInString;
			else if (isInString) isEscaped = code === BACKSLASH;
			else if (code === OPEN_ARRAY || code === OPEN_OBJECT) {
				if (++depth > limits.depth) return "depth";
				if (++containerCount > limits.containerCount) return "containerCount";
			} else if (code === CLOSE_ARRAY || code === CLOSE_OBJECT) depth--;
		}
		return null;
	};
}

export function findExceededJsonLimit(text: string, limits: JsonLimits): keyof JsonLimits | null {
	return createJsonScanner(limits)(text);
}
