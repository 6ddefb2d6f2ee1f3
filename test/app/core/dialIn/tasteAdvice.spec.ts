import { buildCalibrationShots, type ShotOverrides, suggestAfter, TASTES } from "@/test/support/dialInShots";

describe("a shot that ran on target", () => {
	it.each<[keyof typeof TASTES, string]>([
		["under", "Pull longer: 36 → 39 g"],
		["underAndStrong", "Pull longer: 36 → 40 g"],
		["underAndWeak", "Grind finer: 12 → 11"],
		["over", "Pull shorter: 36 → 33 g"],
		["overAndWeak", "Pull shorter: 36 → 32 g"],
		["overAndStrong", "Grind coarser: 12 → 13"],
		["strong", "Pull longer: 36 → 39 g"],
		["weak", "Pull shorter: 36 → 33 g"],
	])("and tasted %s gets %j", (tasteName, expected) => {
		expect(suggestAfter([TASTES[tasteName]]).headline).toBe(expected);
	});

	it("gets advice from a descriptor alone", () => {
		expect(suggestAfter([{ descriptors: ["sour"] }]).changes).toEqual({ yield_g: 39 });
	});

	it("needs puck preparation if it was both sour and bitter", () => {
		expect(suggestAfter([{ descriptors: ["sour", "bitter"] }]).kind).toBe("puckPreparation");
	});

	it("is brewed hotter if it was sour and weak at the dial's end", () => {
		expect(suggestAfter([{ grind: "1", temp_c: 93, ...TASTES.underAndWeak }]).changes).toEqual({
			temp_c: 95,
		});
	});
});

it("corrects the taste of a four-star turbo shot, and not its time", () => {
	expect(suggestAfter([{ yield_g: 50, time_s: 15, rating: 4, ...TASTES.under }]).headline).toMatch(
		/^Pull longer/,
	);
});

it.each([["under"], ["over"], ["underAndWeak"], ["strong"], ["weak"]] as const)(
	"stops changing the yield of a coffee that stays %s",
	(tasteName) => {
		const shots: ShotOverrides[] = [TASTES[tasteName]];
		for (let index = 0; index < 20; index++)
			shots.push({ ...suggestAfter(shots).recipe, ...TASTES[tasteName] });
		expect(shots.at(-1)?.yield_g).toBeGreaterThanOrEqual(20);
		expect(shots.at(-1)?.yield_g).toBeLessThanOrEqual(54);
	},
);

describe("after an overshoot", () => {
	it("the yield goes between the last two", () => {
		expect(suggestAfter([TASTES.under, { yield_g: 40, ...TASTES.over }])).toMatchObject({
			headline: "Pull shorter: 40 → 38 g",
			reason: "It tasted bitter, and the one before sour, so go between them.",
		});
	});

	it("the grind goes between the last two", () => {
		const shots = [
			{ grind: "14", time_s: 25, ...TASTES.underAndWeak },
			{ time_s: 32, ...TASTES.overAndStrong },
		];
		expect(suggestAfter([...buildCalibrationShots(), ...shots]).headline).toBe("Grind coarser: 12 → 13");
	});

	it("the yield changes if the dial has no setting between them", () => {
		const shots = [
			{ grind: "13", time_s: 26, ...TASTES.underAndWeak },
			{ time_s: 31, ...TASTES.overAndStrong },
		];
		expect(suggestAfter(shots).headline).toMatch(/^Pull shorter/);
	});

	it("the grind changes if more yield only traded sour for weak", () => {
		expect(suggestAfter([TASTES.under, { yield_g: 40, ...TASTES.weak }]).grindDirection).toBe("finer");
	});
});
