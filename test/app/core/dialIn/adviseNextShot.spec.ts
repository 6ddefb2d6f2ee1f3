import fc from "fast-check";

import { adviseNextShot } from "@/app/core/dialIn/adviseNextShot";
import type { RecipeChange, ShotHistory } from "@/app/core/dialIn/dialIn.model";
import { applyChange } from "@/app/core/dialIn/suggestions";
import { inferTaste } from "@/app/core/dialIn/taste";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import { parseGrindNumber } from "@/app/core/shots/grindSettings";
import { pickRecipe } from "@/app/core/shots/recipe";
import { type ShotFields, shotFieldsSchema } from "@/contract/shot";
import { BAG_ID, buildHistory, GRINDER_ID, OTHER_BAG_ID, OTHER_GRINDER_ID } from "@/test/support/dialInShots";

const RUN_COUNT = 500;

function createWeightedArbitrary<Value>(usual: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>) {
	return fc.oneof({ arbitrary: usual, weight: 9 }, { arbitrary: rare, weight: 1 });
}

function createTenthsArbitrary(min: number, max: number) {
	return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

const axisArbitrary = fc.integer({ min: -5, max: 5 });

const shotArbitrary = fc.record({
	bag_id: createWeightedArbitrary(fc.constant(BAG_ID), fc.constant(OTHER_BAG_ID)),
	equipment_ids: createWeightedArbitrary<string[]>(
		fc.constant([GRINDER_ID]),
		fc.subarray([OTHER_GRINDER_ID]),
	),
	dose_g: createWeightedArbitrary(fc.constant(18), createTenthsArbitrary(5, 30)),
	yield_g: createWeightedArbitrary(createTenthsArbitrary(34, 40), createTenthsArbitrary(5, 150)),
	extraction: createWeightedArbitrary<number | null>(axisArbitrary, fc.constant(null)),
	strength: axisArbitrary,
	descriptors: createWeightedArbitrary<string[]>(
		fc.constant([]),
		fc.subarray(["sour", "bitter", "watery", "sweet"]),
	),
	dialIndex: fc.integer({ min: 0, max: 8 }),
	outlierTime: createWeightedArbitrary<number | null>(fc.constant(null), createTenthsArbitrary(1, 120)),
	outlierGrind: createWeightedArbitrary<string | null>(
		fc.constant(null),
		fc.constantFrom("3E", "0/26", "-1", "1.00", "125"),
	),
});

/** Most shots follow one simulated grinder, since uniformly random shots would never agree on a direction. */
const historyArbitrary = fc
	.record({
		step: fc.constantFrom(1, 0.5, 0.1, 10),
		separator: fc.constantFrom(".", ","),
		timeFactorPerStep: fc.constantFrom(0.85, 0.95, 1.05, 1.2),
		shots: fc.array(shotArbitrary, { minLength: 1, maxLength: 24, size: "max" }),
	})
	.map(({ step, separator, timeFactorPerStep, shots }): ShotHistory => {
		const [shot, ...earlierShots] = buildHistory(
			shots.map(({ dialIndex, outlierTime, outlierGrind, ...fields }) => ({
				...fields,
				grind: outlierGrind ?? (dialIndex * step).toFixed(step < 1 ? 1 : 0).replace(".", separator),
				time_s: outlierTime ?? Math.round(28 * timeFactorPerStep ** (dialIndex - 4)),
			})),
		);
		return { shot: shot!, grinderId: shot!.equipment_ids[0] ?? null, earlierShots };
	});

function assertForAllHistories(assertChange: (change: RecipeChange, history: ShotHistory) => void) {
	fc.assert(
		fc.property(historyArbitrary, (history) => assertChange(adviseNextShot(history).change, history)),
		{ numRuns: RUN_COUNT },
	);
}

function parseSetting(grind: string): number {
	return parseGrindNumber(grind) ?? NaN;
}

function hasSameBagAndGrinder(first: ShotFields, second: ShotFields): boolean {
	return first.bag_id === second.bag_id && first.equipment_ids[0] === second.equipment_ids[0];
}

function isComparable(first: ShotFields, second: ShotFields): boolean {
	return hasSameBagAndGrinder(first, second) && Math.abs(first.dose_g - second.dose_g) < 0.25;
}

/** Counts the pairs in which moving the dial by `dialSign` changed the flow by `flowSign`. */
function countAgreeingPairs({ shot, earlierShots }: ShotHistory, dialSign: number, flowSign: number): number {
	const shots = [shot, ...earlierShots].filter((other) => other.equipment_ids[0] === shot.equipment_ids[0]);
	return shots.filter((later, index) => {
		const earlier = shots.slice(index + 1).find((other) => hasSameBagAndGrinder(other, later));
		if (!earlier || !isComparable(earlier, later)) return false;
		const settingChange = parseSetting(later.grind) - parseSetting(earlier.grind);
		const flowChange = later.yield_g / later.time_s - earlier.yield_g / earlier.time_s;
		return Math.sign(settingChange * flowChange) === dialSign * flowSign;
	}).length;
}

function sumTasteAxes(shot: ShotFields): number {
	const taste = inferTaste(shot);
	return taste ? taste.extraction + taste.strength : 0;
}

/** Whether `setting` lies strictly between a shot that was too coarse and one that was too fine. */
function isBetweenOvershootSettings({ shot, earlierShots }: ShotHistory, setting: string): boolean {
	const getOffset = ({ grind }: ShotFields) => parseSetting(grind) - parseSetting(setting);
	return earlierShots.some(
		(earlier) =>
			isComparable(earlier, shot) &&
			sumTasteAxes(earlier) * sumTasteAxes(shot) < 0 &&
			getOffset(earlier) * getOffset(shot) < 0,
	);
}

describe("the advice for any history", () => {
	it("gives a recipe within the valid ranges", () => {
		assertForAllHistories((change, { shot }) => {
			expect(shotFieldsSchema.safeParse({ ...shot, ...applyChange(shot, change) }).error).toBeUndefined();
		});
	});

	it("changes exactly the one field that it names, or none", () => {
		assertForAllHistories((change, { shot }) => {
			const expectedNames = [];
			if (change.kind === "yield") expectedNames.push("yield_g");
			if (change.kind === "grind" && change.setting !== null) expectedNames.push("grind");
			expect(Object.keys(pickChangedFields(pickRecipe(shot), applyChange(shot, change)))).toEqual(
				expectedNames,
			);
		});
	});

	it("quotes a setting only with three agreeing pairs or an overshoot", () => {
		assertForAllHistories((change, history) => {
			fc.pre(change.kind === "grind");
			if (change.setting === null) return;
			const dialSign = Math.sign(parseSetting(change.setting) - parseSetting(history.shot.grind));
			const pairCount = countAgreeingPairs(history, dialSign, change.direction === "finer" ? -1 : 1);
			expect(pairCount >= 3 || isBetweenOvershootSettings(history, change.setting)).toBe(true);
		});
	});

	it("predicts a time only for a non-negative numeric setting, slower when it is finer", () => {
		assertForAllHistories((change) => {
			fc.pre(change.kind === "grind" && change.timeChangeSeconds !== null);
			expect(change.setting).toMatch(/^\d+([.,]\d{1,2})?$/);
			expect(Math.sign(change.timeChangeSeconds)).toBe(change.direction === "finer" ? 1 : -1);
		});
	});

	it("never extracts more from an over-extracted shot, or less from an under-extracted one", () => {
		assertForAllHistories((change, { shot }) => {
			fc.pre(Boolean(shot.extraction) && (change.kind === "yield" || change.kind === "grind"));
			const extractsMore =
				change.kind === "yield" ? change.yield_g > shot.yield_g : change.direction === "finer";
			expect(extractsMore).toBe(shot.extraction! < 0);
		});
	});

	it("does not depend on the shots of another grinder", () => {
		assertForAllHistories((change, history) => {
			const earlierShots = history.earlierShots.filter(
				(shot) => (shot.equipment_ids[0] ?? null) === history.grinderId,
			);
			expect(adviseNextShot({ ...history, earlierShots }).change).toEqual(change);
		});
	});
});
