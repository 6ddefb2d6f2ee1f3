import fc from "fast-check";

import type { Suggestion } from "@/app/core/dialIn/dialIn.model";
import { shotFieldsSchema } from "@/contract/shot";
import {
	BAG_ID,
	buildHistory,
	OTHER_BAG_ID,
	type ShotOverrides,
	suggestAfter,
} from "@/test/support/dialInShots";

const DIAL = {
	dial_notation: "number",
	dial_min: "8",
	dial_max: "16",
	dial_step: 0.5,
	dial_finer: "lower",
} as const;
const SETTINGS = Array.from({ length: 17 }, (_, index) => String(8 + index / 2));

function createWeightedArbitrary<Value>(usual: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>) {
	return fc.oneof({ arbitrary: usual, weight: 5 }, { arbitrary: rare, weight: 1 });
}

function createTenthsArbitrary(min: number, max: number) {
	return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

const axisArbitrary = fc.integer({ min: -5, max: 5 });

const shotArbitrary = fc.record({
	bag_id: createWeightedArbitrary(fc.constant(BAG_ID), fc.constant(OTHER_BAG_ID)),
	grind: createWeightedArbitrary(fc.constantFrom(...SETTINGS), fc.constantFrom("3E", "0/26", "1.25", "125")),
	dose_g: createWeightedArbitrary(fc.constant(18), createTenthsArbitrary(5, 30)),
	yield_g: createWeightedArbitrary(createTenthsArbitrary(34, 40), createTenthsArbitrary(5, 150)),
	time_s: createWeightedArbitrary(createTenthsArbitrary(20, 40), createTenthsArbitrary(1, 120)),
	temp_c: fc.option(createTenthsArbitrary(80, 100)),
	extraction: fc.option(axisArbitrary),
	strength: axisArbitrary,
	rating: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 }),
});

function assertForAllHistories(assertSuggestion: (suggestion: Suggestion, shot: ShotOverrides) => void) {
	const shotsArbitrary = fc.array(shotArbitrary, { minLength: 1, maxLength: 16 });
	fc.assert(
		fc.property(shotsArbitrary, (shots) => assertSuggestion(suggestAfter(shots, DIAL), shots.at(-1)!)),
		{ numRuns: 500 },
	);
}

describe("for any history, the suggestion", () => {
	it("is a valid recipe", () => {
		assertForAllHistories(({ recipe }) => {
			expect(shotFieldsSchema.safeParse(buildHistory([recipe])[0]).error).toBeUndefined();
		});
	});

	it("names only settings that the dial has", () => {
		assertForAllHistories(({ changes }) => expect([undefined, ...SETTINGS]).toContain(changes.grind));
	});

	it("moves the setting in the direction that it names", () => {
		assertForAllHistories(({ changes, grindDirection }, shot) => {
			if (!changes.grind || !grindDirection) return;
			expect(Math.sign(Number(changes.grind) - Number(shot.grind))).toBe(grindDirection === "finer" ? -1 : 1);
		});
	});

	it("expects a time inside its own range", () => {
		assertForAllHistories(({ expectedTime }) => {
			if (!expectedTime) return;
			expect(expectedTime.time_s).toBeGreaterThanOrEqual(expectedTime.low_s);
			expect(expectedTime.time_s).toBeLessThanOrEqual(expectedTime.high_s);
		});
	});
});
