import { format } from "date-fns/format";

import { roundDecimal } from "@/contract/decimal";
import { formatEquipmentName } from "@/contract/equipment";
import { computeExtractionYield } from "@/contract/extractionYield";
import { computeRatio } from "@/contract/ratio";
import type { FieldsByTable, RecordContent } from "@/contract/records";
import { computeRoastAge } from "@/contract/roastAge";

import { type CsvCell, formatListCell } from "../files/csvText";
import { buildBagDetailCells } from "../log/bagDetailCells";
import { buildEquipmentCells, buildLogCells, LOG_HEADERS } from "../log/logColumns";
import type { CsvFormat, RowBuilder } from "../usecases/exportCsv";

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

function buildAgeCells(shot: FieldsByTable["shots"], bag: FieldsByTable["bags"], parents: ParentsById) {
	const batch = shot.portion_batch_id === null ? null : parents.portion_batches.get(shot.portion_batch_id);
	const portionFreezeDate = batch?.bag_id === shot.bag_id ? batch.freeze_date : null;
	const age = computeRoastAge(bag, new Date(shot.pulled_at), portionFreezeDate);
	return { portionFreezeDate, unfrozenDays: age?.unfrozenDays };
}

function buildShotCells({ id, fields: shot }: RecordContent<"shots">, parents: ParentsById): CsvCell[] {
	const bag = parents.bags.get(shot.bag_id);
	const equipment = shot.equipment_ids
		.flatMap((equipmentId) => parents.equipment.get(equipmentId) ?? [])
		.map((item) => ({ kind: item.kind, name: formatEquipmentName(item) }));
	// Local time with its UTC offset is readable, and identifies the instant in any time zone.
	const [date, timeOfDay] = format(shot.pulled_at, "yyyy-MM-dd HH:mm:ss.SSSxxx")
		.replace(".000", "")
		.split(" ");
	return buildLogCells<CsvCell>({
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
		...buildEquipmentCells(equipment),
		...(bag && buildBagCells(bag)),
		...(bag && buildAgeCells(shot, bag, parents)),
		timeSource: shot.time_source,
		firstDrip: shot.first_drip_s,
		tds: shot.tds_percent,
		extractionYield: shot.tds_percent && roundDecimal(computeExtractionYield(shot, shot.tds_percent)),
		bagId: shot.bag_id,
		shotId: id,
		drink: shot.drink,
	});
}

function createRowBuilder(): RowBuilder {
	const parents: ParentsById = {
		bags: new Map(),
		setups: new Map(),
		equipment: new Map(),
		portion_batches: new Map(),
	};
	return (record) => {
		if (isParent(record, parents)) addParent(parents, record);
		return record.table === "shots" ? [buildShotCells(record, parents)] : [];
	};
}

export const SHOTS_CSV: CsvFormat = { contentName: "shots", headers: LOG_HEADERS, createRowBuilder };
