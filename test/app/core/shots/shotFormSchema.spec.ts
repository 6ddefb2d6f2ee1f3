import { randomUUID } from "node:crypto";

import { createShotFormSchema } from "@/app/core/shots/shotFormSchema";
import { BLANK_SHOT_VALUES, type ShotFormValues } from "@/app/core/shots/shotFormValues";
import type { TemperatureUnit } from "@/contract/temperature";
import { VALID_RECIPE_VALUES } from "@/test/support/app/shotFormActions";

const CURRENT_TIME = "2026-03-11T09:25:00.000Z";

function parseForm(
	changes: Partial<ShotFormValues>,
	temperatureUnit: TemperatureUnit = "°C",
	initialValues = BLANK_SHOT_VALUES,
) {
	const values = { ...BLANK_SHOT_VALUES, ...VALID_RECIPE_VALUES, bag_id: randomUUID(), ...changes };
	const schema = createShotFormSchema({ temperatureUnit, initialValues }, () => Date.parse(CURRENT_TIME));
	const { data, error } = schema.safeParse(values);
	return { fields: data, messages: error?.issues.map((issue) => issue.message) };
}

it.each([
	["18,5", 18.5],
	[" 18.5 ", 18.5],
	["18.", 18],
	["18 g", 18],
])("reads a dose of %j as %d", (dose_g, expected) => {
	expect(parseForm({ dose_g }).fields?.dose_g).toBe(expected);
});

it.each(["1,2,3", "1e1"])("refuses a dose of %j instead of guessing", (dose_g) => {
	expect(parseForm({ dose_g }).messages).toEqual([expect.stringContaining("Dose must be a plain number")]);
});

it.each(["4.6@500rpm", "3E", "0/26", "1.00", "0"])("keeps the grind %j as typed", (grind) => {
	expect(parseForm({ grind }).fields?.grind).toBe(grind);
});

it.each([
	[{ bag_id: null }, "Choose a bag"],
	[{ dose_g: "" }, "Dose is required"],
	[{ yield_g: "151" }, "Yield must be between 5 and 150 g"],
	[{ time_s: "0" }, "Time must be between 1 and 120 s"],
	[{ temperature: "79" }, "Temperature must be between 80 and 100 °C"],
	[{ grind: " " }, "Grind is required"],
	[{ descriptorText: "x".repeat(25) }, "A descriptor can be at most 24 characters"],
	[{ descriptors: [..."abcdefghijkl"], descriptorText: "m" }, "A shot can have up to 12 descriptors"],
])("refuses %j", (changes, expected) => {
	expect(parseForm(changes).messages).toEqual([expected]);
});

it("stores a blank temperature and blank notes as null", () => {
	expect(parseForm({ temperature: "", notes: " " }).fields).toMatchObject({ temp_c: null, notes: null });
});

it("includes descriptors that were typed but not added", () => {
	const { fields } = parseForm({ descriptors: ["sour"], descriptorText: "Sour, black tea," });
	expect(fields?.descriptors).toEqual(["sour", "black tea"]);
});

it("stores a Fahrenheit temperature as Celsius", () => {
	expect(parseForm({ temperature: "200" }, "°F").fields?.temp_c).toBe(93.33);
});

it("states the temperature range in the user's unit", () => {
	expect(parseForm({ temperature: "93" }, "°F").messages).toEqual([
		"Temperature must be between 176 and 212 °F",
	]);
});

describe("the date", () => {
	const pulled_at = "2026-03-11T16:30:00.000Z";

	it("is refused when it is later today", () => {
		expect(parseForm({ pulled_at }).messages).toEqual(["A shot can’t be dated in the future"]);
	});

	it("may be the current time", () => {
		expect(parseForm({ pulled_at: CURRENT_TIME }).fields?.pulled_at).toBe(CURRENT_TIME);
	});

	it("may stay in the future when an edit leaves it unchanged", () => {
		expect(parseForm({ pulled_at }, "°C", { ...BLANK_SHOT_VALUES, pulled_at }).fields?.pulled_at).toBe(
			pulled_at,
		);
	});
});
