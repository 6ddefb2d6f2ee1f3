import { formatSetting, parsePosition, snapPosition, stepSetting } from "@/app/core/grinders/dialPositions";
import { inferDial } from "@/app/core/grinders/inferDial";

const boundedDial = inferDial(["1.4", "2.0"], { dial_min: "1.0", dial_max: "3.0", dial_step: 0.2 });

describe("parsePosition", () => {
	it.each([
		["9.", 9],
		[" 4,5 ", 4.5],
		[".5", 0.5],
		["1.00", 1],
		["12 (purged 2 g)", 12],
		["12, too fine", 12],
		["4.6@500rpm", 4.6],
		["#12", 12],
		["Niche 12.5", 12.5],
		["-1.5", -1.5],
	])("reads %j on a number dial as %d", (setting, expected) => {
		expect(parsePosition(inferDial(["12"]), setting)).toBe(expected);
	});

	it.each(["", ".", "fine", "0/26", "12-13", "2½", "1 turn 5 clicks", "3E", "1.2.3", "B 4", "just past 3"])(
		"finds no position for %j on a number dial",
		(setting) => {
			expect(parsePosition(inferDial(["12"]), setting)).toBeNull();
		},
	);

	it.each(["7C", "7-C", "7 c"])("reads %j as the third letter of 7", (setting) => {
		expect(parsePosition(inferDial(["7A"]), setting)).toBe(7 * 9 + 2);
	});

	it("finds no position for a letter that the ring lacks", () => {
		expect(parsePosition(inferDial(["7A"]), "7Q")).toBeNull();
	});

	it("finds no position on a free-text dial", () => {
		expect(parsePosition(inferDial([], { dial_notation: "text" }), "12")).toBeNull();
	});
});

describe("snapPosition", () => {
	it.each([
		[1.49, 1.4],
		[0.6, 1],
		[3.4, 3],
	])("moves %d to %d", (position, expected) => {
		expect(snapPosition(boundedDial, position)).toBe(expected);
	});
});

describe("formatSetting", () => {
	it.each([
		[["9.", "10"], 9, "9"],
		[["4,5", "5"], 3.5, "3,5"],
		[["2.0", "2.9"], 3, "3.0"],
		[["12", "12.5"], 11.37, "11.5"],
		[["12 clicks", "14 clicks"], 13, "13 clicks"],
		[["12 (purged)", "14"], 13, "13"],
		[["#12", "#14"], 13, "#13"],
		[["0.5", "-1.5"], -0.6, "-0.5"],
	])("follows %j to write %d as %s", (settings, position, expected) => {
		expect(formatSetting(inferDial(settings), position)).toBe(expected);
	});
});

describe("stepSetting", () => {
	it.each([
		["2I", "3A"],
		["7-c", "7-d"],
		["1.4.2", "1.4.3"],
		["1.9.3", "2.0.0"],
		["4,6", "4,7"],
	])("steps up from %s to %s", (setting, expected) => {
		expect(stepSetting(inferDial([setting]), setting, 1)).toBe(expected);
	});

	it("steps by the dial's step when the latest settings are round", () => {
		expect(stepSetting(inferDial(["1.5", "1", "2", "1.4", "1.2", "1.3"]), "1.5", -1)).toBe("1.4");
	});

	it("steps from between two positions to the adjacent one", () => {
		expect(stepSetting(boundedDial, "1.5", -1)).toBe("1.4");
	});

	it("steps from outside the range to its nearest end", () => {
		expect(stepSetting(boundedDial, "22", -1)).toBe("3.0");
	});

	it.each([
		["1.0", -1],
		["3.0", 1],
	] as const)("stops at the end %s", (setting, direction) => {
		expect(stepSetting(boundedDial, setting, direction)).toBeNull();
	});
});
