import { roundDecimal } from "@/contract/decimal";
import type { Money } from "@/contract/money";

import { getFractionDigits, matchCurrencyMarker } from "./currencies";

/** `error` is a message for the user. */
export type PriceResult = { price: Money; error?: never } | { price?: never; error: string };

const MAX_TEXT_LENGTH = 40;
const INVALID_NUMBER = { error: "Price must be a number, such as 12.50" };

// The text before the number, the number and the text after it. "12,-" is 12, and "Fr.12" is not 0.12.
const PRICE_PARTS = /^([a-z]+\.|[^\d.,−-]*)\s*([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–]?)?(\D*)$/i;
// "1,800", "1.250,00", "1 250.00", "1’250" and the Indian "1,25,000".
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const PLAIN_NUMBER = /^\d*[.,]?\d+$/;

/** "1,800" is 1800, unless the currency has three fraction digits. */
function parseAmount(text: string, fractionDigits: number): number | null {
	const plainAmount = PLAIN_NUMBER.test(text) ? Number(text.replace(",", ".")) : null;
	const [, integerText, , fractionText = "0"] = GROUPED_NUMBER.exec(text) ?? [];
	const groupedAmount = integerText ? Number(`${integerText.replace(/\D/g, "")}.${fractionText}`) : null;
	return fractionDigits >= 3 ? (plainAmount ?? groupedAmount) : (groupedAmount ?? plainAmount);
}

/** Reads a price as people type it. A currency that `text` names takes precedence over `selectedCurrency`. */
export function parsePrice(text: string, selectedCurrency: string | null): PriceResult {
	if (text.length > MAX_TEXT_LENGTH) return INVALID_NUMBER;
	const [, prefix = "", amountText, suffix = ""] = PRICE_PARTS.exec(text.normalize("NFKC").trim()) ?? [];
	if (amountText === undefined) return INVALID_NUMBER;

	// In "$18 CAD", the suffix is the more specific.
	const marker = suffix.trim() || prefix.trim();
	const candidates = marker === "" ? [selectedCurrency] : matchCurrencyMarker(marker);
	if (candidates.length === 0) return { error: `“${marker}” isn’t a currency that Pucknote knows` };
	const isSelected = candidates.some((code) => code === selectedCurrency);
	if (candidates.length > 1 && !isSelected) return { error: `Choose which currency “${marker}” is` };
	const currency = isSelected ? selectedCurrency : candidates[0];
	if (!currency) return { error: "Price needs a currency" };
	if (prefix.trim() !== "" && !matchCurrencyMarker(prefix.trim()).includes(currency)) {
		return { error: `“${prefix.trim()}” doesn’t match ${currency}` };
	}

	const fractionDigits = getFractionDigits(currency);
	const amount = parseAmount(amountText, fractionDigits);
	if (amount === null) return INVALID_NUMBER;
	if (roundDecimal(amount, fractionDigits) !== amount)
		return { error: `Price has too many decimals for ${currency}` };
	return { price: { amount, currency } };
}

/** Returns "12.50" or "12", which `parsePrice` reads back. */
export function formatPriceInput({ amount, currency }: Money): string {
	return amount.toFixed(Number.isInteger(amount) ? 0 : getFractionDigits(currency));
}
