import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { Bag } from "@/app/core/bags/bags.gateway";
import type { FieldsByTable, RecordFields } from "@/contract/records";

interface StockForm<Table extends "coffee_uses" | "portion_batches"> {
	table: Table;
	id: string;
	/** The record as the form loaded it, or null for a new one. */
	originalFields: RecordFields | null;
	fields: Partial<FieldsByTable[Table]>;
}

/** Saves a use or a frozen batch of `bag`. A new one opens an unopened bag. */
export function saveStockRecord<Table extends "coffee_uses" | "portion_batches">(
	bag: Bag,
	{ table, id, originalFields, fields }: StockForm<Table>,
) {
	return writeJournal(async (writer) => {
		await writer.saveForm(table, id, { ...fields, bag_id: bag.id }, originalFields && { originalFields });
		if (originalFields === null && bag.status === "unopened") {
			await writer.updateRecord("bags", bag.id, { status: "open", opened_at: writer.currentTimestamp });
		}
	});
}
