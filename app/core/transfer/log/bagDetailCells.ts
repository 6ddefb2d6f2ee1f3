import { formatPriceInput } from "@/app/core/money/priceInput";
import type { BagFields } from "@/contract/bag";
import { getBagPrice } from "@/contract/bagFigures";

import type { CsvCell } from "../files/csvText";
import type { LogField } from "./logColumns";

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
