import { z } from "zod";

import { parsePrice } from "@/app/core/money/priceInput";
import { bagFieldsSchema } from "@/contract/bag";
import { TEXT_LIMITS } from "@/contract/limits";

import type { ImportBatch } from "../ImportBatch";
import { parseBooleanCell } from "./bagDetailCells";
import { type DateOrder, readCalendarDate } from "./dateCells";
import { standardizeDate } from "./dateSpellings";
import type { LogField } from "./logColumns";
import { parseBagWeight, parseRating } from "./numberCells";
import { OptionalValues } from "./OptionalValues";

export const BAG_CELL_FIELDS = [
	"coffee",
	"roaster",
	"bagWeight",
	"origin",
	"process",
	"variety",
	"decaf",
	"bagTastingNotes",
	"roastLevel",
	"roastDate",
	"bagPrice",
	"currency",
	"bagRating",
	"wouldBuyAgain",
] as const satisfies LogField[];

export type BagCells = Partial<Record<(typeof BAG_CELL_FIELDS)[number] | "notes", string>>;

export interface BagConventions {
	roastDateOrder: DateOrder;
	/** As `Log.isVerbatim`. */
	isVerbatim?: boolean;
}

const { shape } = bagFieldsSchema;
const priceSchema = z.object({ amount: shape.price, currency: shape.currency });

/** Returns the fields that `cells` describe, and the `values` to report once the bag is imported. */
export function readBagFields(cells: BagCells, conventions: BagConventions, batch: ImportBatch) {
	const values = new OptionalValues();
	const readValue = <Value>(
		label: string,
		field: keyof BagCells,
		schema: z.ZodType<Value>,
		parseCell?: (cell: string) => unknown,
	) => values.readValue(label, cells[field] ?? "", schema, parseCell);
	const readName = (label: string, field: "coffee" | "roaster") =>
		readValue(label, field, shape.name) ??
		batch.applyFallback(field, cells[field]?.slice(0, TEXT_LIMITS.name) ?? "");
	// An app writes no thousands separator, so its "1.234" is a fraction.
	const parseWeight = (cell: string) =>
		conventions.isVerbatim && String(Number(cell)) === cell ? Number(cell) : parseBagWeight(cell);

	const priceCell = cells.bagPrice ? `${cells.bagPrice} ${cells.currency ?? ""}`.trim() : "";
	const price = values.readValue("Price", priceCell, priceSchema, (cell) => parsePrice(cell, null).price);
	const fields = {
		name: readName("Coffee", "coffee"),
		roaster: readName("Roaster", "roaster"),
		weight_g:
			readValue("Bag weight", "bagWeight", shape.weight_g, parseWeight) ??
			parseBagWeight(batch.applyFallback("bagWeight", "")),
		origin: readValue("Origin", "origin", shape.origin),
		process: readValue("Process", "process", shape.process),
		variety: readValue("Variety", "variety", shape.variety),
		is_decaf: readValue("Decaf", "decaf", shape.is_decaf, parseBooleanCell),
		tasting_notes: readValue("Tasting notes", "bagTastingNotes", shape.tasting_notes),
		roast_level: readValue("Roast level", "roastLevel", shape.roast_level, (cell) =>
			cell.toLowerCase().replace(/ roast$/, ""),
		),
		roast_date: readValue("Roast date", "roastDate", shape.roast_date, (cell) =>
			readCalendarDate(standardizeDate(cell), conventions.roastDateOrder),
		),
		price: price?.amount,
		currency: price?.currency,
		rating: readValue("Rating", "bagRating", shape.rating, (cell) => parseRating(cell)),
		would_buy_again: readValue("Would buy again", "wouldBuyAgain", shape.would_buy_again, parseBooleanCell),
		notes: values.buildNotes(cells.notes ?? ""),
	};
	return { fields, values };
}
