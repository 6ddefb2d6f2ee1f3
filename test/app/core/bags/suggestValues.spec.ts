import { suggestValues } from "@/app/core/bags/suggestValues";

const RECENT_VALUES = ["North Kiln", "Café Nómada", "north kiln"];

describe("suggestValues", () => {
	it("offers each value once, in its latest spelling, for blank text", () => {
		expect(suggestValues(RECENT_VALUES, "")).toEqual(["North Kiln", "Café Nómada"]);
	});

	it("matches the start of any word, without case or accents", () => {
		expect(suggestValues(RECENT_VALUES, "NOM")).toEqual(["Café Nómada"]);
	});

	it("offers nothing once the text is a recent value", () => {
		expect(suggestValues(RECENT_VALUES, "North Kiln ")).toEqual([]);
	});
});
