import { describeShotChanges } from "@/app/adapters/primary/react/features/dialIn/shotChanges";
import { BAG_ID } from "@/test/support/dialInShots";
import { buildShotFields } from "@/test/support/recordFields";

const PREVIOUS_SHOT = buildShotFields(BAG_ID, { temp_c: 93 });

describe("a row's caption", () => {
	it.each([
		[{ grind: "11.5", yield_g: 34, time_s: 33 }, "grind 12 → 11.5 · −2\u00a0g yield · +5\u00a0s"],
		[{ dose_g: 18.1 }, "+0.1\u00a0g dose"],
		[{ setup_id: "travel-kit" }, "other setup"],
		[{ grind: "12.0" }, "no change · grind 12.0"],
		[{ temp_c: null }, "no change · grind 12"],
	])("describes %j as %j", (changes, expected) => {
		expect(describeShotChanges(PREVIOUS_SHOT, { ...PREVIOUS_SHOT, ...changes }, [], "°C")).toBe(expected);
	});

	it("gives a temperature change in the display unit", () => {
		expect(describeShotChanges(PREVIOUS_SHOT, { ...PREVIOUS_SHOT, temp_c: 94 }, [], "°F")).toBe(
			"+1.8\u00a0°F",
		);
	});

	it("gives the grind of a first shot", () => {
		expect(describeShotChanges(undefined, PREVIOUS_SHOT, [], "°C")).toBe("grind 12");
	});
});
