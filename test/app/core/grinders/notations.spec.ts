import { MAX_CACHED_SETTING_COUNT, parseSetting } from "@/app/core/grinders/notations";

describe("parseSetting", () => {
	it("returns the cached result for a repeated setting", () => {
		expect(parseSetting("12.5")).toBe(parseSetting("12.5"));
	});

	it("evicts a result once its cache is full", () => {
		const firstResult = parseSetting("7C");

		for (let index = 0; index < MAX_CACHED_SETTING_COUNT; index++) parseSetting(String(index));

		expect(parseSetting("7C")).not.toBe(firstResult);
	});
});
