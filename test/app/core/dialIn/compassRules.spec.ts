import { getLatestAdvice, buildCalibrationShots, TASTES } from "@/test/support/dialInShots";

describe("the first change for a taste", () => {
	it("adds about 10% yield to an under-extracted, strong shot", () => {
		expect(getLatestAdvice({ ...TASTES.underAndStrong, yield_g: 34 })).toEqual({
			change: { kind: "yield", yield_g: 38 },
			reason: "More water extracts more and softens the cup.",
		});
	});

	it("takes about 10% yield from an over-extracted, weak shot", () => {
		expect(getLatestAdvice({ ...TASTES.overAndWeak, yield_g: 40 }).change).toEqual({
			kind: "yield",
			yield_g: 36,
		});
	});

	it.each([
		[1, 43],
		[3, 45],
		[5, 48],
	])("scales the change with a distance of %d on both axes", (distance, yield_g) => {
		expect(getLatestAdvice({ extraction: -distance, strength: distance, yield_g: 40 }).change).toEqual({
			kind: "yield",
			yield_g,
		});
	});

	it.each([12, 28, 55])("grinds an under-extracted, weak shot of %d s finer", (time_s) => {
		expect(getLatestAdvice({ ...TASTES.underAndWeak, time_s }).change).toMatchObject({
			direction: "finer",
			isSlight: false,
		});
	});

	it.each([12, 28, 55])("grinds an over-extracted, strong shot of %d s slightly coarser", (time_s) => {
		expect(getLatestAdvice({ ...TASTES.overAndStrong, time_s }).change).toMatchObject({
			direction: "coarser",
			isSlight: true,
		});
	});

	it("adds yield to an under-extracted shot of 25 s", () => {
		expect(getLatestAdvice({ ...TASTES.under, time_s: 25 }).change).toEqual({ kind: "yield", yield_g: 39 });
	});

	it("grinds an under-extracted shot finer when it ran under 25 s", () => {
		expect(getLatestAdvice({ ...TASTES.under, time_s: 24.9 }).change).toMatchObject({ direction: "finer" });
	});

	it("takes yield from an over-extracted shot of 35 s", () => {
		expect(getLatestAdvice({ ...TASTES.over, time_s: 35 }).change).toEqual({ kind: "yield", yield_g: 33 });
	});

	it("grinds an over-extracted shot coarser when it ran over 35 s", () => {
		expect(getLatestAdvice({ ...TASTES.over, time_s: 35.1 }).change).toMatchObject({ direction: "coarser" });
	});

	it("adds a little yield to a strong shot", () => {
		expect(getLatestAdvice(TASTES.strong).change).toEqual({ kind: "yield", yield_g: 38 });
	});

	it("takes a little yield from a weak shot", () => {
		expect(getLatestAdvice(TASTES.weak).change).toEqual({ kind: "yield", yield_g: 34 });
	});

	it("takes yield from a weak shot at 1:1", () => {
		expect(getLatestAdvice({ ...TASTES.weak, yield_g: 18 }).change).toEqual({ kind: "yield", yield_g: 17 });
	});

	it("adds yield to an under-extracted shot at 1:4", () => {
		expect(getLatestAdvice({ ...TASTES.under, yield_g: 72 }).change).toEqual({ kind: "yield", yield_g: 78 });
	});

	it("repeats a balanced shot, whatever its time", () => {
		expect(getLatestAdvice({ ...TASTES.balanced, time_s: 14 }).change).toEqual({ kind: "repeat" });
	});
});

describe("at a limit", () => {
	it("stops a longer yield at 150 g", () => {
		expect(getLatestAdvice({ ...TASTES.under, yield_g: 145 }).change).toEqual({
			kind: "yield",
			yield_g: 150,
		});
	});

	it("grinds finer when the yield cannot rise", () => {
		expect(getLatestAdvice({ ...TASTES.under, yield_g: 150 }).change).toMatchObject({ direction: "finer" });
	});

	it("grinds coarser when the yield cannot fall", () => {
		expect(getLatestAdvice({ ...TASTES.over, dose_g: 5, yield_g: 5 }).change).toMatchObject({
			direction: "coarser",
		});
	});

	it("lightens a strong shot with the grind when the yield cannot rise", () => {
		expect(getLatestAdvice({ ...TASTES.strong, yield_g: 150 }).change).toMatchObject({
			direction: "coarser",
		});
	});

	it("adds yield when the grinder is at its finest", () => {
		const advice = getLatestAdvice(...buildCalibrationShots(["4", "3", "2", "1"]), {
			...TASTES.underAndWeak,
			grind: "0",
		});
		expect(advice.change).toEqual({ kind: "yield", yield_g: 40 });
	});

	it("turns to puck preparation when neither yield nor grind can move", () => {
		const advice = getLatestAdvice(...buildCalibrationShots(["4", "3", "2", "1"]), {
			...TASTES.under,
			yield_g: 150,
			grind: "0",
		});
		expect(advice.change).toEqual({ kind: "puckPreparation" });
	});
});
