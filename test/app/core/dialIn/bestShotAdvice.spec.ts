import { findBestShot } from "@/app/core/dialIn/verdict";
import {
	ACCESSORY_ID,
	buildHistory,
	GRINDER_ID,
	type ShotOverrides,
	suggestAfter,
	TASTES,
} from "@/test/support/dialInShots";

const BEST_SHOT = { rating: 5 };

describe("a miss after a good shot", () => {
	it.each<[ShotOverrides, string]>([
		[{ grind: "15", time_s: 17 }, "Grind finer: 15 → 12"],
		[{ grind: "11", time_s: 31, rating: 2 }, "Grind coarser: 11 → 12"],
		[{ yield_g: 44, ...TASTES.over }, "Pull shorter: 44 → 36 g"],
		[{ grind: "13", dose_g: 19, yield_g: 42, rating: 3 }, "Grind finer: 13 → 12, dose 18 g, stop at 36 g"],
		[{ yield_g: 44, ...TASTES.over, equipment_ids: [GRINDER_ID, ACCESSORY_ID] }, "Pull shorter: 44 → 36 g"],
	])("of %j points back with %j", (miss, headline) => {
		expect(suggestAfter([BEST_SHOT, miss])).toMatchObject({
			headline,
			reason: expect.stringContaining("go back to your best shot"),
		});
	});

	it("points back to a free-text setting", () => {
		const shots = [
			{ ...BEST_SHOT, grind: "red dot" },
			{ grind: "blue dot", rating: 1 },
		];
		expect(suggestAfter(shots).headline).toBe("Change the grind: blue dot → red dot");
	});

	it("is pulled once more if it had the same recipe", () => {
		expect(suggestAfter([BEST_SHOT, TASTES.under]).kind).toBe("puckPreparation");
	});

	it("changes the recipe when it misses twice", () => {
		expect(suggestAfter([BEST_SHOT, TASTES.under, TASTES.under]).changes).toEqual({ yield_g: 39 });
	});

	it("does not return to a recipe that has missed since", () => {
		expect(suggestAfter([BEST_SHOT, TASTES.under, { yield_g: 39, ...TASTES.under }]).changes).toEqual({
			yield_g: 43,
		});
	});

	it("does not return to a coarser setting when the bag has begun to run fast", () => {
		expect(suggestAfter([BEST_SHOT, { time_s: 21 }, { grind: "11", time_s: 20 }]).grindDirection).toBe(
			"finer",
		);
	});
});

it("does not undo an experiment that has not been tasted", () => {
	expect(suggestAfter([BEST_SHOT, { yield_g: 42 }]).kind).toBe("recordTaste");
});

describe("a bag's best shot", () => {
	it.each<[string, ShotOverrides, ShotOverrides]>([
		["balanced, not a one-star gusher", TASTES.balanced, { rating: 1, time_s: 12 }],
		["the highest rated", { rating: 5 }, { rating: 4, ...TASTES.balanced }],
		["the one without a fault, of two with four stars", { rating: 4 }, { rating: 4, ...TASTES.under }],
	])("is %s", (_name, expected, laterShot) => {
		expect(findBestShot(buildHistory([expected, laterShot]))?.id).toBe("shot-0");
	});

	it("is the newer of two equals", () => {
		expect(findBestShot(buildHistory([BEST_SHOT, BEST_SHOT]))?.id).toBe("shot-1");
	});

	it("does not exist until one was good", () => {
		expect(findBestShot(buildHistory([{}, { rating: 3 }, { rating: 2, ...TASTES.balanced }]))).toBeNull();
	});
});
