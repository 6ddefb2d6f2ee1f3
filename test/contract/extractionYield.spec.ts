import { computeExtractionYield } from "@/contract/extractionYield";

describe("computeExtractionYield", () => {
	it("gives 20% for 18 → 36 g at 10% TDS", () => {
		expect(computeExtractionYield({ dose_g: 18, yield_g: 36 }, 10)).toBe(20);
	});
});
