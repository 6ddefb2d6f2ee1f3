import { computeCoffeeCost } from "@/contract/bagFigures";

describe("computeCoffeeCost", () => {
	it("prices 18 g of a 250 g bag that cost €20 at €1.44", () => {
		const bag = { price: 20, currency: "EUR", weight_g: 250 };
		expect(computeCoffeeCost(bag, 18)).toEqual({ amount: 1.44, currency: "EUR" });
	});

	it("prices a free bag's coffee at 0", () => {
		const bag = { price: 0, currency: "EUR", weight_g: 250 };
		expect(computeCoffeeCost(bag, 18)).toEqual({ amount: 0, currency: "EUR" });
	});

	it.each([
		{ price: null, currency: "EUR" },
		{ price: 20, currency: null },
	])("returns null for %j", (fields) => {
		expect(computeCoffeeCost({ ...fields, weight_g: 250 }, 18)).toBeNull();
	});
});
