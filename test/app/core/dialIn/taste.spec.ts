import { inferTaste } from "@/app/core/dialIn/taste";
import { BAG_ID, TASTES } from "@/test/support/dialInShots";
import { buildShotFields } from "@/test/support/recordFields";

describe("a shot's taste", () => {
	it.each([
		[["sour"], TASTES.under],
		[["Too Bitter"], TASTES.over],
		[["berry", "sour", "watery"], TASTES.underAndWeak],
		[["balanced"], TASTES.balanced],
	])("is inferred from the descriptors %j", (descriptors, expected) => {
		expect(inferTaste(buildShotFields(BAG_ID, { descriptors }))).toEqual(expected);
	});

	it.each(["sour cherry", "bittersweet", "not bitter", "chocolate"])("has no fault in %j", (descriptor) => {
		expect(inferTaste(buildShotFields(BAG_ID, { descriptors: [descriptor] }))).toBeNull();
	});

	it("is the compass reading when the descriptors disagree with it", () => {
		expect(inferTaste(buildShotFields(BAG_ID, { ...TASTES.over, descriptors: ["sour"] }))).toEqual(
			TASTES.over,
		);
	});
});
