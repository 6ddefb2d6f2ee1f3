import { randomUUID } from "node:crypto";

import { formatShotTime, getTimeLabel, type ShotFields, shotFieldsSchema } from "@/contract/shot";
import { buildShotFields } from "@/test/support/recordFields";

function parseShot(overrides: Partial<ShotFields>) {
	return shotFieldsSchema.safeParse(buildShotFields(randomUUID(), overrides));
}

it.each([
	[{ dose_g: 4.9 }, "Dose must be between 5 and 30 g"],
	[{ dose_g: 45 }, "Dose must be between 5 and 30 g"],
	[{ yield_g: 150.1 }, "Yield must be between 5 and 150 g"],
	[{ time_s: 0 }, "Time must be between 1 and 120 s"],
	[{ temp_c: 101 }, "Temperature must be between 80 and 100 °C"],
	[{ grind: " " }, "Grind is required"],
	[{ grind: "x".repeat(21) }, "Grind can be at most 20 characters"],
	[{ descriptors: Array(13).fill("sweet") }, "A shot can have up to 12 descriptors"],
	[{ descriptors: ["x".repeat(25)] }, "A descriptor can be at most 24 characters"],
	[{ notes: "x".repeat(2001) }, "Notes can be at most 2,000 characters"],
	[{ strength: 1.5 }, "Strength must be a whole number"],
	[{ pulled_at: "0000-01-01T00:00:00.000Z" }, "Not a valid date and time"],
])("rejects invalid shot %#", (overrides, expectedMessage) => {
	expect(parseShot(overrides).error?.issues[0]?.message).toBe(expectedMessage);
});

it.each([
	{ dose_g: 5, yield_g: 5, time_s: 1, temp_c: 80 },
	{ dose_g: 30, yield_g: 150, time_s: 120, temp_c: 100 },
])("accepts the range boundaries %j", (overrides) => {
	expect(parseShot(overrides).success).toBe(true);
});

it.each(["4.6@500rpm", "3E", "0/26", "1.00", "0"])("keeps the grind %j as typed", (grind) => {
	expect(parseShot({ grind }).data?.grind).toBe(grind);
});

it("counts an emoji as one character", () => {
	expect(parseShot({ descriptors: ["🍓".repeat(24)] }).success).toBe(true);
});

it("removes NUL and replaces a lone surrogate", () => {
	expect(parseShot({ notes: "a\0b \ud83c 🍓" }).data?.notes).toBe("ab \ufffd 🍓");
});

it("normalizes a timestamp with an offset to UTC", () => {
	expect(parseShot({ pulled_at: "2026-03-10T19:30:00-05:00" }).data?.pulled_at).toBe(
		"2026-03-11T00:30:00.000Z",
	);
});

describe.each([
	["timer", "Time", "21 s"],
	[null, "Time", "21 s"],
	["first_drip", "From drip", "21 s from drip"],
	["carried_over", "Carried over", "21 s carried over"],
])("time_source %s", (time_source, expectedLabel, expectedText) => {
	it(`is labelled "${expectedLabel}"`, () => {
		expect(getTimeLabel({ time_source })).toBe(expectedLabel);
	});

	it(`is formatted as "${expectedText}"`, () => {
		expect(formatShotTime({ time_s: 21, time_source })).toBe(expectedText);
	});
});
