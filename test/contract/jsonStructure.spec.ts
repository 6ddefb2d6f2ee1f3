import { createJsonScanner, findExceededJsonLimit } from "@/contract/jsonStructure";

const LIMITS = { depth: 3, containerCount: 5 };

describe("findExceededJsonLimit", () => {
	it.each([
		["nesting at the limit", '{"a":[[1]]}', null],
		["nesting past the limit", '{"a":[[{}]]}', "depth"],
		["siblings at the limit", "[[],{},[],{}]", null],
		["siblings past the limit", "[[],{},[],{},[]]", "containerCount"],
		["brackets in a string", JSON.stringify(["[[[[{{{{"]), null],
		["brackets after an escaped quote", JSON.stringify(['"[[[[']), null],
		["nesting after an escaped backslash", JSON.stringify(["\\", [[[]]]]), "depth"],
	])("reads %s", (_description, text, expectedLimit) => {
		expect(findExceededJsonLimit(text, LIMITS)).toBe(expectedLimit);
	});
});

it("scans an escaped quote that is split between two parts", () => {
	expect(['["\\', '"[[[["]'].map(createJsonScanner(LIMITS))).toEqual([null, null]);
});
