import { z } from "zod";

/** An ISO 4217 code. Any three letters pass, because the standard gains codes. */
export const currencySchema = z
	.string()
	.regex(/^[A-Z]{3}$/, { error: "Currency must be a three-letter code, such as EUR" });

/** `amount` is in major units, such as euros. Amounts in different currencies must not be added. */
export interface Money {
	amount: number;
	currency: string;
}

// Creating a formatter loads locale data, which is too slow for list rows.
const formatters = new Map<string, Intl.NumberFormat>();

/** Returns "€1.15" or "¥1,800". `fractionDigits` defaults to that of the currency. */
export function formatMoney({ amount, currency }: Money, fractionDigits?: number): string {
	const key = `${currency}:${fractionDigits}`;
	const formatter =
		formatters.get(key) ??
		new Intl.NumberFormat("en-US", {
			style: "currency",
			currency,
			minimumFractionDigits: fractionDigits,
			maximumFractionDigits: fractionDigits,
		});
	formatters.set(key, formatter);
	return formatter.format(amount);
}
