import { formatPriceInput, parsePrice } from "@/app/core/money/priceInput";

describe("parsePrice", () => {
	it.each([
		["12,50", 12.5],
		[" 12.5 ", 12.5],
		["12.", 12],
		["12,-", 12],
		[".50", 0.5],
		["0", 0],
		["1.250,00", 1250],
		["1,250.00", 1250],
		["1\u202f250,50", 1250.5],
		["1’250", 1250],
		["1,250", 1250],
		["1,25,000", 125_000],
	])("reads %j as %d in the selected currency", (text, amount) => {
		expect(parsePrice(text, "GBP")).toEqual({ price: { amount, currency: "GBP" } });
	});

	it.each([
		["€12", 12, "EUR"],
		["12,50 €", 12.5, "EUR"],
		["€.50", 0.5, "EUR"],
		["1,800 yen", 1800, "JPY"],
		["１８００円", 1800, "JPY"],
		["chf 19.90", 19.9, "CHF"],
		["Fr.19.–", 19, "CHF"],
		["$18 CAD", 18, "CAD"],
		["A$22", 22, "AUD"],
		["59 zł", 59, "PLN"],
	])("reads %j as %d %s", (text, amount, currency) => {
		expect(parsePrice(text, "GBP")).toEqual({ price: { amount, currency } });
	});

	it("reads a shared symbol as the selected currency", () => {
		expect(parsePrice("$22", "NZD")).toEqual({ price: { amount: 22, currency: "NZD" } });
	});

	it("reads three digits after the point as a fraction of a dinar", () => {
		expect(parsePrice("4.750", "KWD")).toEqual({ price: { amount: 4.75, currency: "KWD" } });
	});

	it.each(["cheap", "-12", "12-15", "12,50,00", "1.250.00", "12 50", "2 x 12", "1e3", "9".repeat(41)])(
		"rejects %j as no number",
		(text) => {
			expect(parsePrice(text, "EUR")).toEqual({ error: "Price must be a number, such as 12.50" });
		},
	);

	it.each([
		["$18", "Choose which currency “$” is"],
		["€12 USD", "“€” doesn’t match USD"],
		["12 beans", "“beans” isn’t a currency that Pucknote knows"],
		["12.3456", "Price has too many decimals for EUR"],
		["18,5 yen", "Price has too many decimals for JPY"],
	])("rejects %j with its cause", (text, error) => {
		expect(parsePrice(text, "EUR")).toEqual({ error });
	});
});

describe("formatPriceInput", () => {
	it.each([
		[12.5, "EUR", "12.50"],
		[12, "EUR", "12"],
		[1.234, "EUR", "1.23"],
		[4.75, "KWD", "4.750"],
	])("formats %d %s as %s", (amount, currency, expected) => {
		expect(formatPriceInput({ amount, currency })).toBe(expected);
	});
});
