import { data as ISO_CURRENCIES } from "currency-codes";

import { findTermIndex, normalizeSearchText, splitSearchTerms } from "@/app/core/journal/searchText";

// ISO 4217 lists metals and test codes under countries whose names start with "ZZ".
const CURRENCIES = ISO_CURRENCIES.filter(({ countries }) => !countries[0]?.startsWith("Zz"));
/** Funds and units of account, in which nothing is sold. */
const ACCOUNTING_CODES = "BOV CHE CHW CLF COU MXV USN UYI UYW XDR XSU XUA".split(" ");
const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

const DOLLARS = ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "TWD"];
const PESOS = ["MXN", "COP", "CLP", "ARS", "UYU"];

/** Symbols and words as `normalizeSearchText` leaves them, with the currencies that they can mean. */
const CURRENCY_MARKERS: [RegExp, string[]][] = [
	[/^(€|euros?)$/, ["EUR"]],
	[/^(£|pounds?)$/, ["GBP"]],
	[/^\$$/, [...DOLLARS, ...PESOS]],
	[/^dollars?$/, DOLLARS],
	[/^pesos?$/, [...PESOS, "PHP"]],
	[/^us\$$/, ["USD"]],
	[/^ca?\$$/, ["CAD"]],
	[/^au?\$$/, ["AUD"]],
	[/^nz\$$/, ["NZD"]],
	[/^r\$$/, ["BRL"]],
	[/^¥$/, ["JPY", "CNY"]],
	[/^(円|yen)$/, ["JPY"]],
	[/^(yuan|rmb)$/, ["CNY"]],
	[/^(₩|won)$/, ["KRW"]],
	[/^₹$/, ["INR"]],
	[/^kr$/, ["SEK", "NOK", "DKK", "ISK"]],
	[/^fr$/, ["CHF"]],
	[/^zl$/, ["PLN"]],
	[/^kc$/, ["CZK"]],
];

export function getFractionDigits(code: string): number {
	return CURRENCIES_BY_CODE.get(code)?.digits ?? 2;
}

/** Returns the codes that a symbol, word or code such as "$", "yen" or "chf" can mean. */
export function matchCurrencyMarker(marker: string): string[] {
	if (CURRENCIES_BY_CODE.has(marker.toUpperCase())) return [marker.toUpperCase()];
	const normalizedMarker = normalizeSearchText(marker).replace(/\.$/, "");
	return CURRENCY_MARKERS.find(([pattern]) => pattern.test(normalizedMarker))?.[1] ?? [];
}

/** Matches `query` against codes, names and countries. The matches among `preferredCodes` come first. */
export function searchCurrencies(query: string, preferredCodes: string[]): { code: string; name: string }[] {
	const terms = splitSearchTerms(query);
	const matches = CURRENCIES.filter(({ code, currency, countries }) => {
		const text = normalizeSearchText([code, currency, ...countries].join(" "));
		return !ACCOUNTING_CODES.includes(code) && terms.every((term) => findTermIndex(text, term) !== -1);
	}).map(({ code, currency }) => ({ code, name: currency }));
	return [
		...matches.filter(({ code }) => preferredCodes.includes(code)),
		...matches.filter(({ code }) => !preferredCodes.includes(code)),
	];
}
