import { formatPriceInput, parsePrice } from "@/app/core/money/priceInput";
import { type BagFields, bagFieldsSchema } from "@/contract/bag";
import { getBagPrice } from "@/contract/bagFigures";
import { ratingSchema } from "@/contract/rating";

import type { CsvCell } from "../files/csvText";
import type { LogField } from "./logColumns";
import { parseSmallNumber } from "./numberCells";

const { shape } = bagFieldsSchema;

function formatBooleanCell(value: boolean | null): string | null {
	if (value === null) return null;
	return value ? "yes" : "no";
}

export function parseBooleanCell(cell: string): boolean | undefined {
	if (/^(yes|y|true|1|x|decaf)$/i.test(cell)) return true;
	return /^(no|n|false|0)$/i.test(cell) ? false : undefined;
}

export function buildBagDetailCells(bag: BagFields): Partial<Record<LogField, CsvCell>> {
	const price = getBagPrice(bag);
	return {
		variety: bag.variety,
		decaf: formatBooleanCell(bag.is_decaf),
		bagTastingNotes: bag.tasting_notes,
		bagPrice: price && Number(formatPriceInput(price)),
		currency: price?.currency,
		bagRating: bag.rating,
		wouldBuyAgain: formatBooleanCell(bag.would_buy_again),
	};
}

/** The inverse of `buildBagDetailCells`. A cell that cannot be read is returned in `unreadValues`, with its label. */
export function readBagDetailCells(readCell: (field: LogField) => string) {
	const unreadValues: string[] = [];

	function parseCell<Value>(label: string, cell: string, parseValue: (cell: string) => Value | undefined) {
		if (cell === "") return undefined;
		const value = parseValue(cell);
		if (value === undefined) unreadValues.push(`${label}: ${cell}`);
		return value;
	}

	const priceCell = readCell("bagPrice") && `${readCell("bagPrice")} ${readCell("currency")}`.trim();
	const price = parseCell("Price", priceCell, (cell) => parsePrice(cell, null).price);
	const fields = {
		variety: parseCell("Variety", readCell("variety"), (cell) => shape.variety.safeParse(cell).data),
		is_decaf: parseCell("Decaf", readCell("decaf"), parseBooleanCell),
		tasting_notes: parseCell(
			"Tasting notes",
			readCell("bagTastingNotes"),
			(cell) => shape.tasting_notes.safeParse(cell).data,
		),
		price: price?.amount,
		currency: price?.currency,
		rating: parseCell(
			"Rating",
			readCell("bagRating"),
			(cell) => ratingSchema.safeParse(parseSmallNumber(cell)).data,
		),
		would_buy_again: parseCell("Would buy again", readCell("wouldBuyAgain"), parseBooleanCell),
	};
	return { fields, unreadValues };
}
