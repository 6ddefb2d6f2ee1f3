import { formatDecimal, formatInteger, parseDecimal } from "@/contract/decimal";

describe("parseDecimal", () => {
	it.each([
		["18,5", 18.5],
		[" 18.5 ", 18.5],
		["18.", 18],
		["18 g", 18],
		["18G", 18],
		[".5", 0.5],
	])("reads %j as %d", (text, expected) => {
		expect(parseDecimal(text, "g")).toBe(expected);
	});

	it.each(["1,2,3", "1e1", "", "g", "-18", "18 oz", "1 8", "1,000", "0x12"])("rejects %j", (text) => {
		expect(parseDecimal(text, "g")).toBeNull();
	});
});

describe("formatDecimal", () => {
	it("drops floating-point noise", () => {
		expect(formatDecimal(250 - 3 * 18.1)).toBe("195.7");
	});

	it("never shows a negative zero", () => {
		expect(formatDecimal(-0.001)).toBe("0");
	});
});

describe("formatInteger", () => {
	it.each([
		[0, "0"],
		[999, "999"],
		[1000, "1,000"],
		[1_234_567, "1,234,567"],
	])("formats %d as %j", (value, expected) => {
		expect(formatInteger(value)).toBe(expected);
	});
});
