import { formatMoney } from "@/contract/money";

describe("formatMoney", () => {
	it.each([
		[1.152, "EUR", "€1.15"],
		[1250, "USD", "$1,250.00"],
		[129.6, "JPY", "¥130"],
		[18, "AUD", "A$18.00"],
	])("formats %d %s as %s", (amount, currency, expected) => {
		expect(formatMoney({ amount, currency })).toBe(expected);
	});

	it("rounds to fractionDigits", () => {
		expect(formatMoney({ amount: 431.2, currency: "EUR" }, 0)).toBe("€431");
	});
});
