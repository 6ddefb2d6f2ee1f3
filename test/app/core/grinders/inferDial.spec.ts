import { inferDial } from "@/app/core/grinders/inferDial";

describe("notation", () => {
	it.each([
		[["12.5", "9.", "4,5"], "number"],
		[["12 clicks", "14 clicks"], "number"],
		[["1.4.2", "1.5.0"], "dotted"],
		[["7C", "7-D"], "lettered"],
		[["fine", "a bit finer", "0/26"], "text"],
		[[], "number"],
	])("of %j is %s", (settings, expected) => {
		expect(inferDial(settings).notation).toBe(expected);
	});

	it("ignores a remark and a typo", () => {
		expect(inferDial(["forgot", "3E", "3F", "34", "3G"]).notation).toBe("lettered");
	});

	it("ignores a placeholder, however often it is repeated", () => {
		expect(inferDial(["?", "?", "?", "12"]).notation).toBe("number");
	});
});

describe("step", () => {
	it.each([
		[["12"], 1],
		[["2.9"], 0.1],
		[["12", "13.5"], 0.5],
		[["1.5", "1", "2", "1.4", "1.2", "1.3"], 0.1],
		[["1.5", "1.75", "1.0", "0.5"], 0.25],
		[["15", "20", "25", "30"], 1],
		[["250", "270", "240"], 10],
	])("of %j is %d", (settings, expected) => {
		expect(inferDial(settings).step).toBe(expected);
	});

	it.each(["12.6", "12.55", "125"])("ignores the typo %s among halves", (typo) => {
		expect(inferDial([typo, "12", "12.5", "13", "11.5"]).step).toBe(0.5);
	});
});

describe("ring sizes", () => {
	it.each([
		[["3A", "2I"], [9]],
		[["2Q", "2M"], [23]],
		[["1.4.2"], [10, 4]],
		[["1.4.7"], [10, 10]],
	])("of %j are %j", (settings, expected) => {
		expect(inferDial(settings).ringSizes).toEqual(expected);
	});

	it("ignore one mistyped letter", () => {
		expect(inferDial(["3O", "3I", "3H", "3F", "3A", "2I"]).ringSizes).toEqual([9]);
	});

	it("grow for a click that directly follows the others", () => {
		expect(inferDial(["1.4.4", "1.4.3", "1.4.3", "1.4.2", "1.4.1", "1.4.0"]).ringSizes).toEqual([10, 10]);
	});
});

describe("range", () => {
	it("starts at 1 while no lower setting has been used", () => {
		expect(inferDial(["1.0", "1.4", "3.0"])).toMatchObject({ min: 1, max: null });
	});

	it("starts at 0 once a setting below 1 has been used", () => {
		expect(inferDial(["1.0", "0.8"]).min).toBe(0);
	});

	it("starts at the lowest negative setting", () => {
		expect(inferDial(["1", "-0.5", "-1.5"]).min).toBe(-1.5);
	});

	it.each([
		[["1.0", "1.4", "3.0"], 3],
		[["1.3", "2", "1"], null],
		[["8", "9", "10"], null],
	])("of %j likely ends at %s", (settings, expected) => {
		expect(inferDial(settings).likelyMax).toBe(expected);
	});
});

describe("corrections", () => {
	it("override the inferred range, step and direction", () => {
		const dial = inferDial(["12", "13"], {
			dial_min: "0",
			dial_max: "50",
			dial_step: 0.5,
			dial_finer: "higher",
		});
		expect(dial).toMatchObject({ min: 0, max: 50, step: 0.5, finer: "higher" });
	});

	it("override the inferred notation", () => {
		expect(inferDial(["12", "13"], { dial_notation: "text" }).notation).toBe("text");
	});

	it("override the inferred ring sizes", () => {
		const corrections = { dial_numbers_per_turn: 9, dial_clicks_per_number: 10 };
		expect(inferDial(["1.4.2"], corrections).ringSizes).toEqual([9, 10]);
	});

	it("override the inferred last letter", () => {
		expect(inferDial(["7C"], { dial_last_letter: "F" }).ringSizes).toEqual([6]);
	});

	it("are ignored for a notation that a newer version added", () => {
		expect(inferDial(["7C"], { dial_notation: "clock_face" }).notation).toBe("lettered");
	});
});
