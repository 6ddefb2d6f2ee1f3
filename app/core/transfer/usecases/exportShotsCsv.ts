import { format } from "date-fns/format";

import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import type { TeamSummary } from "@/contract/api/accounts";
import { roundDecimal } from "@/contract/decimal";
import { formatEquipmentName } from "@/contract/equipment";
import { computeExtractionYield } from "@/contract/extractionYield";
import { computeRatio } from "@/contract/ratio";
import type { FieldsByTable, RecordContent } from "@/contract/records";
import { computeRoastAge } from "@/contract/roastAge";

import type { ExportFile } from "../documents.gateway";
import { appendCsvHeader, appendCsvRows, type CsvCell, formatListCell } from "../files/csvText";
import { writeExportFile } from "../files/writeExportFile";
import { buildBagDetailCells } from "../log/bagDetailCells";
import { buildEquipmentCells, buildLogCells, LOG_HEADERS } from "../log/logColumns";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";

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
		roaster: bag?.roaster,
		coffee: bag?.name,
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
		origin: bag?.origin,
		process: bag?.process,
		roastLevel: bag?.roast_level,
		roastDate: bag?.roast_date,
		bagWeight: bag?.weight_g,
		...(bag && buildBagDetailCells(bag)),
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

export function exportShotsCsv(
	team: Pick<TeamSummary, "id" | "name">,
	task?: TaskOptions,
): AppThunk<Promise<ExportFile>> {
	return async (_dispatch, getState, gateways) => {
		const scope = { ...selectJournalScope(getState()), teamId: team.id };
		const progress = new ProgressTracker(gateways.clock, task);
		const counts = await gateways.snapshots.countRecords(scope);
		const parents: ParentsById = {
			bags: new Map(),
			setups: new Map(),
			equipment: new Map(),
			portion_batches: new Map(),
		};
		let writtenShotCount = 0;

		return writeExportFile(
			gateways,
			{ contentName: "shots", teamName: team.name, fileType: "csv" },
			async (file) => {
				appendCsvHeader(file, LOG_HEADERS);
				await gateways.snapshots.readSnapshot(scope, async (records) => {
					const rows: CsvCell[][] = [];
					for (const record of records) {
						if (record.table === "shots") rows.push(buildShotCells(record, parents));
						else if (isParent(record, parents)) addParent(parents, record);
					}
					appendCsvRows(file, rows);
					writtenShotCount += rows.length;
					await progress.reportProgress("Writing shots", writtenShotCount / counts.shots);
				});
			},
		);
	};
}
