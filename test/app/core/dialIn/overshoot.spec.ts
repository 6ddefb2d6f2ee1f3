import {
	buildCalibrationShots,
	getLatestAdvice,
	OTHER_BAG_ID,
	OTHER_GRINDER_ID,
	TASTES,
} from "@/test/support/dialInShots";

const SHORT_SHOT = { ...TASTES.underAndStrong, yield_g: 36, temp_c: 93 };
const LONG_SHOT = { ...TASTES.overAndWeak, yield_g: 40, temp_c: 93 };
const FAST_SHOT = { ...TASTES.underAndWeak, time_s: 21 };
const SLOW_SHOT = { ...TASTES.overAndStrong, time_s: 38 };

describe("after an overshoot of yield", () => {
	it("goes between the two shots", () => {
		expect(getLatestAdvice(SHORT_SHOT, LONG_SHOT)).toEqual({
			change: { kind: "yield", yield_g: 38 },
			reason: "36 g was under-extracted and 40 g over-extracted, so go between.",
		});
	});

	it("goes between a strong shot and a weak one", () => {
		const advice = getLatestAdvice({ ...TASTES.strong, yield_g: 30 }, { ...TASTES.weak, yield_g: 40 });
		expect(advice.change).toEqual({ kind: "yield", yield_g: 35 });
	});

	it("stays nearer the shot that was closer to balanced", () => {
		const advice = getLatestAdvice({ ...SHORT_SHOT, extraction: -3 }, { ...LONG_SHOT, extraction: 1 });
		expect(advice.change).toEqual({ kind: "yield", yield_g: 39 });
	});

	it("grinds finer when more yield only turned under-extracted into weak", () => {
		expect(getLatestAdvice(TASTES.under, { ...TASTES.weak, yield_g: 39 }).change).toMatchObject({
			direction: "finer",
		});
	});

	it("grinds coarser when more yield only turned strong into over-extracted", () => {
		expect(getLatestAdvice(TASTES.strong, { ...TASTES.over, yield_g: 38 }).change).toMatchObject({
			direction: "coarser",
		});
	});

	it("does not grind an over-extracted shot finer, however weak it is", () => {
		const advice = getLatestAdvice(TASTES.weak, { extraction: 1, strength: -4, yield_g: 40 });
		expect(advice.change).toEqual({ kind: "yield", yield_g: 35 });
	});

	it("uses half a gram between shots that are one gram apart", () => {
		expect(getLatestAdvice(SHORT_SHOT, { ...LONG_SHOT, yield_g: 37 }).change).toEqual({
			kind: "yield",
			yield_g: 36.5,
		});
	});

	it("keeps narrowing when the midpoint is still over-extracted", () => {
		const advice = getLatestAdvice(SHORT_SHOT, LONG_SHOT, { ...LONG_SHOT, yield_g: 38 });
		expect(advice.change).toEqual({ kind: "yield", yield_g: 37 });
	});

	it("returns to a yield that was balanced", () => {
		expect(getLatestAdvice({ ...TASTES.balanced, yield_g: 37.5 }, LONG_SHOT).change).toEqual({
			kind: "yield",
			yield_g: 37.5,
		});
	});

	it("does not return to a balanced yield that differs only by weighing noise", () => {
		expect(getLatestAdvice({ ...TASTES.balanced, yield_g: 37.4 }, TASTES.under)).toEqual(
			getLatestAdvice(TASTES.under),
		);
	});

	it("grinds finer when a setting that was balanced now runs much faster", () => {
		const advice = getLatestAdvice({ ...TASTES.balanced, yield_g: 38 }, { ...FAST_SHOT, time_s: 19 });
		expect(advice.change).toMatchObject({ direction: "finer" });
	});

	it("grinds finer when both shots were weak", () => {
		expect(getLatestAdvice(LONG_SHOT, TASTES.underAndWeak).change).toMatchObject({ direction: "finer" });
	});

	it("ignores a shot whose recipe tasted different when it was repeated", () => {
		expect(getLatestAdvice(SHORT_SHOT, { ...SHORT_SHOT, ...TASTES.over }, LONG_SHOT)).toEqual(
			getLatestAdvice(LONG_SHOT),
		);
	});

	it("treats doses within weighing noise as equal", () => {
		expect(getLatestAdvice({ ...SHORT_SHOT, dose_g: 18.2 }, LONG_SHOT).change).toEqual({
			kind: "yield",
			yield_g: 38,
		});
	});

	it.each([
		["another dose", { dose_g: 17 }],
		["another grinder", { equipment_ids: [OTHER_GRINDER_ID] }],
		["another bag", { bag_id: OTHER_BAG_ID }],
		["another temperature", { temp_c: 88 }],
		["another grind as well", { grind: "14" }],
		["signs of channelling", { descriptors: ["sour", "bitter"] }],
	])("ignores a shot with %s", (_name, difference) => {
		expect(getLatestAdvice({ ...SHORT_SHOT, ...difference }, LONG_SHOT)).toEqual(getLatestAdvice(LONG_SHOT));
	});
});

describe("after an overshoot of grind", () => {
	it.each([
		["14", "10", "12"],
		["10", "14", "12"],
		["20", "10", "15"],
		["4,5", "3,5", "4"],
		["1.00", "0.60", "0.80"],
		["250", "210", "230"],
	])("goes from %s and %s to %s", (fastGrind, slowGrind, setting) => {
		const advice = getLatestAdvice({ ...FAST_SHOT, grind: fastGrind }, { ...SLOW_SHOT, grind: slowGrind });
		expect(advice.change).toMatchObject({ direction: "coarser", setting });
	});

	it("names both settings when they are not numbers", () => {
		expect(getLatestAdvice({ ...FAST_SHOT, grind: "3E" }, { ...SLOW_SHOT, grind: "3A" })).toMatchObject({
			change: { direction: "coarser", setting: null },
			reason: "Grind 3E was too coarse and 3A too fine, so go between if your grinder can.",
		});
	});

	it("quotes no setting between two adjacent ones", () => {
		expect(getLatestAdvice({ ...FAST_SHOT, grind: "13" }, SLOW_SHOT)).toMatchObject({
			change: { direction: "coarser", setting: null },
			reason: "Grind 13 was too coarse and 12 too fine, so go between if your grinder can.",
		});
	});

	it("takes yield from an over-extracted, weak shot when the settings are adjacent", () => {
		const advice = getLatestAdvice({ ...FAST_SHOT, grind: "13" }, { extraction: 3, strength: -1 });
		expect(advice.change).toEqual({ kind: "yield", yield_g: 32 });
	});

	it("goes between although the fast shot exceeded its target yield", () => {
		const advice = getLatestAdvice({ ...FAST_SHOT, grind: "16", yield_g: 41 }, SLOW_SHOT);
		expect(advice.change).toMatchObject({ setting: "14" });
	});

	it("does not return to a setting that was too coarse", () => {
		const advice = getLatestAdvice(
			...buildCalibrationShots(),
			{ ...TASTES.weak, grind: "13", time_s: 25 },
			{ ...TASTES.over, yield_g: 38 },
			TASTES.strong,
		);
		expect(advice.change).toMatchObject({ direction: "coarser", setting: null });
	});

	it("takes yield when a coarser grind would make a weak shot weaker", () => {
		expect(getLatestAdvice({ ...FAST_SHOT, grind: "14" }, TASTES.overAndWeak).change).toEqual({
			kind: "yield",
			yield_g: 32,
		});
	});

	it("moves at least one step from a shot that was nearly balanced", () => {
		const advice = getLatestAdvice(
			{ ...FAST_SHOT, extraction: -5, grind: "14" },
			{ ...SLOW_SHOT, extraction: 1 },
		);
		expect(advice.change).toMatchObject({ setting: "13" });
	});

	it("returns to a setting that was balanced", () => {
		const advice = getLatestAdvice(
			...buildCalibrationShots(),
			{ ...TASTES.balanced, grind: "15" },
			SLOW_SHOT,
		);
		expect(advice.change).toMatchObject({ direction: "coarser", setting: "15" });
	});

	it("does not quote a balanced setting before the dial's direction is known", () => {
		expect(getLatestAdvice({ ...TASTES.balanced, grind: "15" }, SLOW_SHOT)).toEqual(
			getLatestAdvice(SLOW_SHOT),
		);
	});

	it("does not return to a coarser balanced setting when the main fault is weakness", () => {
		const advice = getLatestAdvice(
			...buildCalibrationShots(),
			{ ...TASTES.balanced, grind: "13" },
			{ extraction: 1, strength: -4, time_s: 31 },
		);
		expect(advice.change).toEqual({ kind: "yield", yield_g: 31 });
	});

	it("ignores the shots before the bag was last balanced", () => {
		expect(getLatestAdvice({ ...SLOW_SHOT, grind: "9" }, TASTES.balanced, TASTES.under)).toEqual(
			getLatestAdvice(TASTES.under),
		);
	});

	it("ignores an under-extracted shot that ran slower than the over-extracted one", () => {
		expect(getLatestAdvice({ ...TASTES.under, grind: "14", time_s: 44 }, SLOW_SHOT)).toEqual(
			getLatestAdvice(SLOW_SHOT),
		);
	});
});
