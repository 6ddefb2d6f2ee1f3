import { randomUUID } from "node:crypto";

import { formatRecipe } from "@/app/adapters/primary/react/features/transfer/transferText";
import { buildShotFields } from "@/test/support/recordFields";

describe("formatRecipe", () => {
	it.each([
		["timer", "28 s"],
		["first_drip", "28 s from drip"],
		["carried_over", "28 s carried over"],
	] as const)("formats a time with time_source %s as %s", (time_source, expectedTime) => {
		const shot = buildShotFields(randomUUID(), { time_s: 28, time_source });

		expect(formatRecipe(shot)).toBe(`18 → 36 g · ${expectedTime} · grind 12`);
	});
});
