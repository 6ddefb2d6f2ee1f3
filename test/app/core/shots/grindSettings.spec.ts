import { listRecentGrinds, parseGrindNumber, stepGrind } from "@/app/core/shots/grindSettings";

it.each(["4.6@500rpm", "3E", "0/26", "1.2.3", ""])("finds no number in the grind %j", (grind) => {
	expect(parseGrindNumber(grind)).toBeNull();
});

it.each([
	["12", "13"],
	["2.9", "3.0"],
	["1.00", "1.01"],
	["4,5", "4,6"],
])("steps the last digit of %s without a history", (grind, expected) => {
	expect(stepGrind(grind, 1, [])).toBe(expected);
});

it("steps by halves when the recent settings are halves", () => {
	expect(stepGrind("12", -1, ["12", "13.5"])).toBe("11.5");
});

it("spells a setting as it was spelled before", () => {
	expect(stepGrind("12.5", 1, ["12.5", "13"])).toBe("13");
});

it("does not step below zero", () => {
	expect(stepGrind("0", -1, [])).toBe("0");
});

it("lists each recent setting once, newest first", () => {
	expect(listRecentGrinds([{ grind: "12" }, { grind: "13" }, { grind: "12" }])).toEqual(["12", "13"]);
});
