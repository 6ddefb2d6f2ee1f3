import { formatRFC3339 } from "date-fns/formatRFC3339";

import { roundDecimal } from "@/contract/decimal";
import { formatEquipmentName } from "@/contract/equipment";
import { computeExtractionYield } from "@/contract/extractionYield";
import { computeRatio } from "@/contract/ratio";
import type { FieldsByTable, RecordContent } from "@/contract/records";
import { computeRoastAge } from "@/contract/roastAge";

import { type CsvCell, formatListCell } from "../files/csvText";
import { buildBagDetailCells } from "../log/bagDetailCells";
import { buildEquipmentCells, LOG_COLUMNS, LOG_HEADERS, type LogField } from "../log/logColumns";
import type { CsvFormat, RowBuilder } from "../usecases/exportCsv";

type Cells = Partial<Record<LogField, CsvCell>>;
type ParentTable = "bags" | "setups" | "equipment" | "portion_batches";
type ParentsById = { [Table in ParentTable]: Map<string, FieldsByTable[Table]> };

function isParent(record: RecordContent, parents: ParentsById): record is RecordContent<ParentTable> {
	return record.table in parents;
}

function addParent<Table extends ParentTable>(
	parents: ParentsById,
	{ table, id, fields }: RecordContent<Table>,
) {
	parents[table].set(id, fields);
}

export function buildBagCells(bag: FieldsByTable["bags"]) {
	return {
		roaster: bag.roaster,
		coffee: bag.name,
		origin: bag.origin,
		process: bag.process,
		roastLevel: bag.roast_level,
		roastDate: bag.roast_date,
		bagWeight: bag.weight_g,
		...buildBagDetailCells(bag),
	};
}

/** Local time with its UTC offset is readable, and identifies the instant in any time zone. */
function formatDateAndTime(timestamp: string): string[] {
	return formatRFC3339(timestamp, { fractionDigits: 3 })
		.replace(".000", "")
		.replace("Z", "+00:00")
		.split("T");
}

function buildShotCells({ id, fields: shot }: RecordContent<"shots">, parents: ParentsById): Cells {
	const bag = parents.bags.get(shot.bag_id);
	const batch = shot.portion_batch_id === null ? null : parents.portion_batches.get(shot.portion_batch_id);
	const portionFreezeDate = batch?.bag_id === shot.bag_id ? batch.freeze_date : null;
	const [date, timeOfDay] = formatDateAndTime(shot.pulled_at);
	return {
		date,
		timeOfDay,
		dose: shot.dose_g,
		yield: shot.yield_g,
		// A number, because a spreadsheet reads "1:2.0" as a time.
		ratio: roundDecimal(computeRatio(shot)),
		time: shot.time_s,
		grind: shot.grind,
		temperature: shot.temp_c,
		rating: shot.rating,
		strength: shot.strength,
		extraction: shot.extraction,
		descriptors: formatListCell(shot.descriptors),
		notes: shot.notes,
		setup: shot.setup_id && parents.setups.get(shot.setup_id)?.name,
		portionFreezeDate,
		unfrozenDays: bag && computeRoastAge(bag, new Date(shot.pulled_at), portionFreezeDate)?.unfrozenDays,
		timeSource: shot.time_source,
		firstDrip: shot.first_drip_s,
		tds: shot.tds_percent,
		extractionYield: shot.tds_percent && roundDecimal(computeExtractionYield(shot, shot.tds_percent)),
		bagId: shot.bag_id,
		shotId: id,
		drink: shot.drink,
	};
}

function buildParentCells({ bag_id, equipment_ids }: FieldsByTable["shots"], parents: ParentsById): Cells {
	const bag = parents.bags.get(bag_id);
	const equipment = equipment_ids
		.flatMap((equipmentId) => parents.equipment.get(equipmentId) ?? [])
		.map((item) => ({ kind: item.kind, name: formatEquipmentName(item) }));
	return { ...buildEquipmentCells(equipment), ...(bag && buildBagCells(bag)) };
}

function createRowBuilder(): RowBuilder {
	const parents: ParentsById = {
		bags: new Map(),
		setups: new Map(),
		equipment: new Map(),
		portion_batches: new Map(),
	};
	// Many shots share a bag and its equipment.
	const parentCellsByKey = new Map<string, Cells>();

	function buildRow(shot: RecordContent<"shots">): CsvCell[] {
		const key = shot.fields.bag_id + shot.fields.equipment_ids.join();
		const parentCells = parentCellsByKey.get(key) ?? buildParentCells(shot.fields, parents);
		parentCellsByKey.set(key, parentCells);
		const shotCells = buildShotCells(shot, parents);
		return LOG_COLUMNS.map(({ field }) => shotCells[field] ?? parentCells[field] ?? null);
	}

	return (record) => {
		if (isParent(record, parents)) addParent(parents, record);
		return record.table === "shots" ? [buildRow(record)] : [];
	};
}

export const SHOTS_CSV: CsvFormat = { contentName: "shots", headers: LOG_HEADERS, createRowBuilder };
