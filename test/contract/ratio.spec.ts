import { formatRatio } from "@/contract/ratio";

it.each([
	[18, 36, "1:2.0"],
	[18, 38, "1:2.1"],
	[20, 41, "1:2.1"],
	[20, 43, "1:2.2"],
])("formats %d g in and %d g out as %s", (dose_g, yield_g, expectedRatio) => {
	expect(formatRatio({ dose_g, yield_g })).toBe(expectedRatio);
});
