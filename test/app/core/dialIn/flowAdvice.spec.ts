import {
	BASKET_ID,
	buildCalibrationShots,
	GRINDER_ID,
	OTHER_BAG_ID,
	type ShotOverrides,
	suggestAfter,
	TASTES,
} from "@/test/support/dialInShots";

const KNOWN_GRINDER = buildCalibrationShots();

function buildTimes(times: number[], overrides: ShotOverrides = {}): ShotOverrides[] {
	return times.map((time_s) => ({ time_s, ...overrides }));
}

describe.each([
	["a new grinder", []],
	["a known grinder", KNOWN_GRINDER],
])("18 g at grind 12 on %s", (_name, earlierShots) => {
	it.each<[string, ShotOverrides, RegExp]>([
		[
			"36 g, 55 s, under-extracted and weak",
			{ time_s: 55, ...TASTES.underAndWeak },
			/^Grind coarser: 12 → 1[3-7]$/,
		],
		[
			"20 g, 55 s, sour and strong",
			{ yield_g: 20, time_s: 55, ...TASTES.underAndStrong },
			/^Grind coarser: 12 → 1[3-9], stop at 36 g$/,
		],
		["20 g, 55 s, bitter", { yield_g: 20, time_s: 55, descriptors: ["bitter"] }, /^Grind coarser/],
		[
			"36 g, 14 s, sour and slightly strong",
			{ time_s: 14, extraction: -3, strength: 1 },
			/^Grind finer: 12 → [6-9]$/,
		],
		["36 g, 14 s, sour and astringent", { time_s: 14, descriptors: ["sour", "astringent"] }, /^Grind finer/],
		["60 g, 12 s, no taste", { yield_g: 60, time_s: 12 }, /^Grind finer: 12 → [5-9], stop at 36 g$/],
		["36 g, 28 s, five stars", { rating: 5 }, /^Keep it$/],
		["45 g, 15 s, five stars", { yield_g: 45, time_s: 15, rating: 5 }, /^Keep it$/],
		["36 g, 60 s, balanced", { time_s: 60, ...TASTES.balanced }, /^Keep it$/],
		["36 g, 14 s, one star", { time_s: 14, rating: 1 }, /^Grind finer/],
		["36 g, 14 s, bitter", { time_s: 14, ...TASTES.over }, /^Grind finer/],
		["36 g, 21 s, bitter", { time_s: 21, ...TASTES.over }, /^Pull shorter/],
		["36 g, 24 s, sour", { time_s: 24, ...TASTES.under }, /^Grind finer: 12 → 11$/],
		["36 g, 24 s, no taste", { time_s: 24 }, /^How did it taste\?$/],
		["36 g, 28 s, two stars", { rating: 2 }, /^How did it taste\?$/],
		["64 g, 37 s, no taste", { yield_g: 64, time_s: 37 }, /^Pull shorter: 64 → 36 g$/],
	])("gets the right advice for %s", (_shotName, shot, expected) => {
		expect(suggestAfter([...earlierShots, shot]).headline).toMatch(expected);
	});

	it("goes one step finer when the bag drifts from 25 s to 18 s", () => {
		expect(suggestAfter([...earlierShots, ...buildTimes([25, 24, 22, 21, 19, 18])])).toMatchObject({
			headline: "Grind finer: 12 → 11",
			reason: "This bag has drifted from 25 s to 18 s at this setting.",
		});
	});

	it("blames the puck for one gusher among steady shots", () => {
		expect(suggestAfter([...earlierShots, ...buildTimes([28, 29, 13])]).kind).toBe("puckPreparation");
	});

	it("grinds finer when the gusher repeats", () => {
		expect(suggestAfter([...earlierShots, ...buildTimes([28, 29, 13, 14])]).grindDirection).toBe("finer");
	});
});

describe("the advice for a fast shot", () => {
	it("gives the setting, the reason and the range", () => {
		expect(suggestAfter([...KNOWN_GRINDER, { grind: "14", time_s: 21, ...TASTES.under }])).toMatchObject({
			headline: "Grind finer: 14 → 12",
			reason: "It ran fast and tasted sour.",
			expectation: expect.stringMatching(/^Expect 2\d–3\d s, from 9 shots on this grinder\.$/),
		});
	});

	it("changes nothing but the grind", () => {
		expect(Object.keys(suggestAfter([{ time_s: 18, temp_c: 93 }]).changes)).toEqual(["grind"]);
	});

	it("says that the direction is assumed on a new grinder", () => {
		expect(suggestAfter([{ time_s: 18 }]).expectation).toContain("if lower is finer on your grinder");
	});

	it("reports the assumed dial direction when it predicts no time", () => {
		expect(suggestAfter([{ time_s: 10, time_source: "first_drip" }])).toMatchObject({
			expectedTime: null,
			dialAssumption: "if lower is finer on your grinder",
			expectation: "Aim for 25–32 s. Use that setting if lower is finer on your grinder.",
		});
	});

	it.each([
		[["5", "6", "7", "8"], "7"],
		[["1,6", "1,5", "1,4", "1,3"], "1,4"],
		[["1.4.0", "1.3.2", "1.3.0", "1.2.2"], "1.3.0"],
		[["4-B", "4-A", "3-I", "3-H"], "3-I"],
	])("follows the dial %j, from coarse to fine", (settings, expected) => {
		const shots = [...buildCalibrationShots(settings), { grind: settings[0], time_s: 22 }];
		expect(suggestAfter(shots).changes).toEqual({ grind: expected });
	});

	it("follows a stated direction from the first shot", () => {
		expect(suggestAfter([{ time_s: 20 }], { dial_finer: "higher" }).headline).toBe("Grind finer: 12 → 14");
	});

	it("turns the other way when a clear turn did not help", () => {
		expect(suggestAfter([{ time_s: 16 }, { grind: "9", time_s: 14 }]).headline).toBe("Grind finer: 9 → 15");
	});

	it.each([
		["free text", [{ grind: "a bit past the dot", time_s: 16 }]],
		["a typo", [...KNOWN_GRINDER, { grind: "135", time_s: 16 }]],
	])("gives a direction and the target, but no setting, after %s", (_name, shots) => {
		expect(suggestAfter(shots)).toMatchObject({ headline: "Grind finer", expectation: "Aim for 25–32 s." });
	});
});

describe("at 1.0 on a dial of 1.0 to 3.0", () => {
	const earlierShots = buildCalibrationShots(["1.6", "1.4", "1.2", "1.0"]);
	const fastShot = { grind: "1.0", time_s: 18, ...TASTES.underAndWeak };

	it.each([
		["stated", { dial_min: "1.0", dial_max: "3.0" }],
		["inferred", {}],
	])("a fast shot gets more coffee when the range is %s", (_name, corrections) => {
		expect(suggestAfter([...earlierShots, fastShot], corrections)).toMatchObject({
			headline: "Use more coffee: 18 → 19 g",
			reason: "It ran fast and tasted sour and weak, but the dial is at its finest known setting.",
		});
	});

	it("the dose does not rise again", () => {
		expect(
			suggestAfter([...earlierShots, fastShot, { ...fastShot, dose_g: 19 }]).changes.dose_g,
		).toBeUndefined();
	});
});

describe("on a dial that has been used from 1.0 to 3.0", () => {
	const earlierShots = buildCalibrationShots(["3.0", "2.3", "1.7", "1.0"]);

	it("a choked shot goes no further than 3.0", () => {
		expect(suggestAfter([...earlierShots, { grind: "2.8", time_s: 55 }]).changes).toEqual({ grind: "3.0" });
	});

	it("a choked shot at 3.0 gets a direction without a setting", () => {
		expect(suggestAfter([...earlierShots, { grind: "3.0", time_s: 55 }]).headline).toBe("Grind coarser");
	});

	it("a choked shot at a stated maximum gets less coffee", () => {
		const shots = [...earlierShots, { grind: "3.0", time_s: 55 }];
		expect(suggestAfter(shots, { dial_max: "3.0" }).changes).toEqual({ dose_g: 17 });
	});
});

it("corrects a time just off target after another miss", () => {
	const shots = [...KNOWN_GRINDER, { grind: "16", time_s: 15 }, { grind: "13", time_s: 24 }];
	expect(suggestAfter(shots).headline).toBe("Grind finer: 13 → 12");
});

it("changes the dose when the target lies between two clicks", () => {
	const clicks = [
		{ grind: "4", time_s: 48 },
		{ grind: "5", time_s: 22 },
	];
	expect(suggestAfter([...clicks, ...clicks, ...clicks]).headline).toBe("Use more coffee: 18 → 19 g");
});

describe("a carried-over time", () => {
	const untimedShot = { time_s: 14, time_source: "carried_over" } as const;

	it("is not read as a fast shot", () => {
		expect(suggestAfter([{ time_s: 14 }, { ...untimedShot, grind: "8" }]).kind).toBe("recordTaste");
	});

	it("teaches the model nothing", () => {
		expect(suggestAfter([{}, untimedShot]).expectedTime?.time_s).toBe(28);
	});

	it("does not become the target of a loved shot", () => {
		expect(suggestAfter([{ ...untimedShot, rating: 5 }]).target).toMatchObject({ low_s: 25, high_s: 32 });
	});

	it("does not hide that a sour shot's setting runs fast", () => {
		expect(suggestAfter([{ time_s: 14 }, { ...untimedShot, ...TASTES.under }]).grindDirection).toBe("finer");
	});
});

describe("the target", () => {
	const slowGoodShots = buildTimes([44, 46, 48], { bag_id: OTHER_BAG_ID, rating: 5 });

	it("comes from the user's good shots on the setup", () => {
		expect(suggestAfter([...slowGoodShots, {}])).toMatchObject({
			target: { low_s: 41, high_s: 52 },
			grindDirection: "finer",
		});
	});

	it.each<[string, ShotOverrides]>([
		["with another basket", { equipment_ids: [GRINDER_ID, BASKET_ID] }],
		["of a teammate", { author_id: "teammate" }],
	])("ignores good shots %s", (_name, overrides) => {
		const shots = [...slowGoodShots.map((shot) => ({ ...shot, ...overrides })), { author_id: "user" }];
		expect(suggestAfter(shots).target).toMatchObject({ low_s: 25, high_s: 32 });
	});

	it("follows a loved turbo shot in its own bag", () => {
		const turboShot = { yield_g: 48, time_s: 15 };
		expect(suggestAfter([{ ...turboShot, rating: 5 }, turboShot]).changes).toEqual({});
	});

	it("does not follow one loved turbo shot in another bag", () => {
		expect(suggestAfter([{ bag_id: OTHER_BAG_ID, time_s: 15, rating: 5 }, {}]).changes).toEqual({});
	});

	it.each([
		[20, 19],
		[40, 29],
	])("accepts %i g in %i s from a user who pulls two drinks at one setting", (yield_g, time_s) => {
		const drinks = [
			...buildTimes([19, 20, 21, 20], { yield_g: 20 }),
			...buildTimes([28, 30, 29], { yield_g: 40 }),
		];
		expect(suggestAfter([...drinks, { yield_g, time_s }]).changes).toEqual({});
	});

	it("does not take a run of choked shots for a ristretto habit", () => {
		expect(suggestAfter(buildTimes([55, 56, 54, 55], { yield_g: 20 })).changes.yield_g).toBe(36);
	});

	describe.each([
		["ristretto", 20],
		["lungo", 60],
	])("of a %s habit", (_name, yield_g) => {
		const otherBagShots = buildTimes([27, 29, 28], { bag_id: OTHER_BAG_ID, yield_g });

		it("accepts that ratio", () => {
			expect(suggestAfter([...otherBagShots, { yield_g }]).changes).toEqual({});
		});

		it("is where an overflowing gusher returns to", () => {
			expect(suggestAfter([...otherBagShots, { yield_g: 90, time_s: 12 }]).changes.yield_g).toBe(yield_g);
		});
	});
});

describe("a time from the first drip", () => {
	const dripTimedShot = { time_s: 14, time_source: "first_drip" } as const;

	it("is not judged against a target that starts with the pump", () => {
		expect(suggestAfter([dripTimedShot]).reason).toContain("It wasn’t timed from the pump’s start");
	});

	it.each<[ShotOverrides, RegExp]>([
		[{ time_s: 8 }, /^Grind finer: 12 → [\d.]+$/],
		[{ time_s: 45 }, /^Grind coarser: 12 → [\d.]+$/],
		[{ time_s: 8, yield_g: 60 }, /^Grind finer: .*, stop at 36 g$/],
		[{ time_s: 45, yield_g: 15 }, /^Grind coarser: .*, stop at 36 g$/],
	])("corrects a gusher or a choked shot: %j", (overrides, expectedHeadline) => {
		expect(suggestAfter([{ ...dripTimedShot, ...overrides }]).headline).toMatch(expectedHeadline);
	});

	it("is judged against the good shots that were timed the same way", () => {
		const lovedShot = { ...dripTimedShot, time_s: 38, rating: 5 };
		expect(suggestAfter([lovedShot, { ...dripTimedShot, time_s: 22 }]).grindDirection).toBe("finer");
	});

	it("is not compared with the times from the pump at its setting", () => {
		expect(suggestAfter([{}, {}, { ...dripTimedShot, time_s: 8 }]).reason).toBe("It ran fast.");
	});

	it("does not change the expected time", () => {
		expect(suggestAfter([{}, dripTimedShot]).expectedTime?.time_s).toBe(28);
	});
});

describe("a coarser setting", () => {
	const buildShots = (grind: string, time_s: number) => [...buildCalibrationShots(), { grind, time_s }];

	it("is conditional on the dial's range when it is above every used one", () => {
		expect(suggestAfter(buildShots("16", 45)).expectation).toContain("if the dial goes that far");
	});

	it("is unconditional when a shot has used one as high", () => {
		expect(suggestAfter(buildShots("13", 38)).expectation).toContain("from 9 shots");
	});

	it("is unconditional when the user has stated the dial's top", () => {
		expect(suggestAfter(buildShots("16", 45), { dial_max: "40" }).expectation).toContain("from 9 shots");
	});
});
