import { searchCurrencies } from "@/app/core/money/currencies";

it("finds a country's currency without its units of account", () => {
	expect(searchCurrencies("switzerland", [])).toEqual([{ code: "CHF", name: "Swiss Franc" }]);
});
