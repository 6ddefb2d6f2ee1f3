import { lightFormat } from "date-fns/lightFormat";

import type { BagFields } from "@/contract/bag";
import { USE_PURPOSE } from "@/contract/coffeeUse";
import { roundDecimal } from "@/contract/decimal";
import type { FieldsByTable } from "@/contract/records";
import { listFrozenPeriods } from "@/contract/roastAge";

import type { CsvCell } from "../files/csvText";
import { LOG_COLUMNS, type LogField } from "../log/logColumns";
import type { CsvFormat, RowBuilder } from "../usecases/exportCsv";
import { buildBagCells } from "./shotsCsv";

/** The columns that this format shares with the shots CSV. */
const SHARED_FIELDS: LogField[] = [
	"roaster",
	"coffee",
	"notes",
	"origin",
	"process",
	"roastLevel",
	"roastDate",
	"bagWeight",
	"bagId",
	"variety",
	"decaf",
	"bagTastingNotes",
	"bagPrice",
	"currency",
	"bagRating",
	"wouldBuyAgain",
];

const COLUMNS = [
	{ field: "date", header: "Date" },
	{ field: "event", header: "What" },
	{ field: "usedGrams", header: "Used (g)" },
	{ field: "frozenGrams", header: "Frozen (g)" },
	{ field: "portionCount", header: "Portions" },
	...LOG_COLUMNS.filter(({ field }) => SHARED_FIELDS.includes(field)),
	{ field: "thawDate", header: "Thawed on" },
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number]["field"], CsvCell>>;

function buildBagRow(bag: BagFields): Row {
	const date = lightFormat(bag.created_at, "yyyy-MM-dd");
	return { date, event: "Added", notes: bag.notes, ...buildBagCells(bag) };
}

function buildFreezeRows(bag: BagFields): Row[] {
	return listFrozenPeriods(bag)
		.filter(({ freeze_date }) => freeze_date !== null)
		.map(({ freeze_date, thaw_date }) => ({ date: freeze_date, event: "Froze bag", thawDate: thaw_date }));
}

function buildBatchRow(batch: FieldsByTable["portion_batches"]): Row {
	return {
		date: batch.freeze_date,
		event: "Froze portions",
		frozenGrams: roundDecimal(batch.portion_count * batch.portion_g),
		portionCount: batch.portion_count,
		notes: batch.notes,
	};
}

function buildUseRow(use: FieldsByTable["coffee_uses"]): Row {
	return {
		date: use.use_date,
		event: USE_PURPOSE.formatValue(use.purpose),
		usedGrams: use.amount_g,
		portionCount: use.portion_count,
		notes: use.notes,
	};
}

function createRowBuilder(): RowBuilder {
	const bagsById = new Map<string, BagFields>();
	const shotIds = new Set<string | null>();

	function buildCells(bagId: string, eventRow: Row): CsvCell[] {
		const bag = bagsById.get(bagId);
		const row: Row = { bagId, roaster: bag?.roaster, coffee: bag?.name, ...eventRow };
		return COLUMNS.map(({ field }) => row[field] ?? "");
	}

	return ({ table, id, fields }) => {
		if (table === "bags") {
			bagsById.set(id, fields);
			return [buildBagRow(fields), ...buildFreezeRows(fields)].map((row) => buildCells(id, row));
		}
		if (table === "portion_batches") return [buildCells(fields.bag_id, buildBatchRow(fields))];
		// A snapshot has the shots before the uses.
		if (table === "shots") shotIds.add(id);
		if (table === "coffee_uses" && fields.amount_g > 0 && !shotIds.has(fields.shot_id)) {
			return [buildCells(fields.bag_id, buildUseRow(fields))];
		}
		return [];
	};
}

/** A row for each bag, frozen period, frozen batch and use that deducts coffee. Only a bag's own row has its price. */
export const BAGS_CSV: CsvFormat = {
	contentName: "bags",
	headers: COLUMNS.map(({ header }) => header),
	createRowBuilder,
};
