import type { BagCoffee } from "@/app/core/dialIn/dialIn.gateway";
import { suggestStartingRecipe } from "@/app/core/dialIn/startingRecipe";
import {
	buildCalibrationShots,
	buildGrinderHistory,
	getDayTimestamp,
	GRINDER_ID,
	type ShotOverrides,
	TASTES,
} from "@/test/support/dialInShots";

const COFFEES: BagCoffee[] = [
	{ id: "new", roaster: "Harbour Lane", name: "Tarrazú", roast_level: "light" },
	{ id: "same", roaster: "harbour lane", name: "TARRAZU", roast_level: null },
	{ id: "light", roaster: "Harbour Lane", name: "Nyeri", roast_level: "light" },
	{ id: "dark", roaster: "Harbour Lane", name: "House", roast_level: "dark" },
	{ id: "unknown", roaster: "Harbour Lane", name: "Gift", roast_level: null },
];

function suggestFor(shots: ShotOverrides[], bag_id = "new") {
	const plannedShot = {
		bag_id,
		setup_id: null,
		author_id: null,
		equipment_ids: [GRINDER_ID],
		pulled_at: getDayTimestamp(shots.length),
	};
	return suggestStartingRecipe(plannedShot, COFFEES, buildGrinderHistory(shots));
}

describe("a new bag's starting recipe", () => {
	it("is where the same coffee ended up well, ignoring case and accents", () => {
		const shots = [
			{ bag_id: "same", grind: "15", rating: 5 },
			{ bag_id: "same", grind: "14", time_s: 30, ...TASTES.balanced },
			{ bag_id: "same", grind: "9", time_s: 81 },
			{ bag_id: "light", grind: "14", time_s: 29, rating: 5 },
		];
		expect(suggestFor(shots)).toMatchObject({
			headline: "Start with 18 → 36 g, grind 14",
			reason: "What worked for this coffee last time.",
		});
	});

	it("falls back to the same roast level", () => {
		expect(suggestFor([{ bag_id: "light" }, { bag_id: "dark" }])?.reason).toBe(
			"What worked for Nyeri, another light roast.",
		);
	});

	it("falls back to the latest coffee, and does not match two unknown roast levels", () => {
		expect(suggestFor([{ bag_id: "same" }, { bag_id: "dark" }], "unknown")?.reason).toBe(
			"What worked for House.",
		);
	});

	it("passes over the same coffee if it never went well", () => {
		expect(suggestFor([{ bag_id: "dark" }, { bag_id: "same", rating: 1 }])?.shotId).toBe("shot-0");
	});

	it.each<ShotOverrides>([{ time_s: 81 }, { yield_g: 90 }, { rating: 2 }, TASTES.under])(
		"is never the failure %j",
		(failure) => {
			expect(suggestFor([{ bag_id: "same", ...failure }])).toBeNull();
		},
	);

	it("is finer when the grinder has drifted faster since", () => {
		const driftingShots = Array.from({ length: 60 }, (_, index) => ({
			bag_id: "dark",
			grind: "13",
			time_s: 30 - index / 5,
		}));
		const shots = [...buildCalibrationShots(), { bag_id: "same", grind: "14", rating: 5 }, ...driftingShots];
		expect(suggestFor(shots)).toMatchObject({
			changes: { grind: "12" },
			reason: "What worked for this coffee last time, but finer than its 14 because the grinder has drifted.",
		});
	});
});
