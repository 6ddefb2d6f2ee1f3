import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { formatCount } from "@/contract/counts";
import { formatDecimal } from "@/contract/decimal";
import { buildWeightCurve } from "@/contract/weightCurve";

import { deriveId } from "../../derivedIds";
import type { SourceFile } from "../../files/sourceFile";
import { DEFAULT_IMPORT_OPTIONS } from "../../import.model";
import type { ImportSource } from "../../ImportSource";
import type { LogRow } from "../../log/log.model";
import { buildLogCells, LOG_HEADERS, STANDARD_COLUMN_MAPPING } from "../../log/logColumns";
import { parseSmallNumber } from "../../log/numberCells";
import { formatNoteLines, joinNoteLines } from "../../log/OptionalValues";
import { readLog } from "../../log/readLog";
import type { ProgressTracker } from "../../ProgressTracker";
import { readShotFile } from "./readShotFile";
import type { ShotFile } from "./shotFileSchema";

const RATING_SCALE = 100;

function buildRow(shot: ShotFile, fileName: string): LogRow {
	const samples = shot.timeframe.map((timeSeconds, index) => ({
		timeSeconds,
		grams: shot.data?.espresso_weight[index] ?? NaN,
	}));
	const duration = parseSmallNumber(shot.duration || String(shot.timeframe.at(-1)));
	// The id of a shot that has none derives from these values, in this order.
	const values = {
		date: shot.start_time,
		roaster: shot.bean_brand,
		coffee: shot.bean_type,
		dose: shot.bean_weight,
		yield: shot.drink_weight,
		// The duration is the time of the machine's last sample, such as 32.515.
		time: duration === null ? shot.duration : formatDecimal(duration, 1),
		grind: shot.grinder_setting,
		rating: shot.espresso_enjoyment && `${shot.espresso_enjoyment}/${RATING_SCALE}`,
		notes: shot.espresso_notes,
		grinder: shot.grinder_model,
		roastLevel: shot.roast_level,
		roastDate: shot.roast_date,
	};
	const shotId = deriveId("visualizer", ...(shot.id ? [shot.id] : Object.values(values)));
	const detailLines = formatNoteLines({ Profile: shot.profile_title, Tags: shot.tags.join(", ") });
	const cells = buildLogCells({
		...values,
		notes: joinNoteLines(values.notes, ...detailLines),
		tds: shot.drink_tds,
		temperature: shot.brew_temperature,
		machine: shot.machine_name,
		shotId,
	});
	// A Decent machine also records pour-overs, tea and cleaning runs.
	const beverageType = shot.beverage_type.toLowerCase();
	const method = ["", "espresso"].includes(beverageType)
		? undefined
		: { id: `method/${beverageType}`, name: beverageType, isEspresso: false };
	return {
		label: fileName,
		shotId,
		isMatchedByContent: shot.start_time !== "",
		cells,
		method,
		bagNotes: shot.bean_notes,
		curve: buildWeightCurve(samples),
	};
}

function countValues(row: LogRow | undefined): number {
	return row?.cells.filter(Boolean).length ?? 0;
}

/** One unreadable file among many is reported as a rejected row. It throws only when no file is a shot. */
export async function openShotFiles(files: SourceFile[], progress: ProgressTracker): Promise<ImportSource> {
	const rowsByShotId = new Map<string, LogRow>();
	const unreadableRows: LogRow[] = [];
	const privateNoteShotIds = new Set<string>();
	await progress.processItems("Reading the files", files, async (file) => {
		try {
			const shot = await readShotFile(file, progress);
			const row = buildRow(shot, file.name);
			if (shot.private_notes) privateNoteShotIds.add(row.shotId);
			if (countValues(row) >= countValues(rowsByShotId.get(row.shotId))) rowsByShotId.set(row.shotId, row);
		} catch (error) {
			if (!(error instanceof RuleViolationError)) throw error;
			unreadableRows.push({
				label: file.name,
				cells: [],
				shotId: deriveId("file", file.name),
				rejectionReason: error.message,
			});
		}
	});
	if (rowsByShotId.size === 0) throw new RuleViolationError(unreadableRows[0]?.rejectionReason);

	const rows = [...rowsByShotId.values(), ...unreadableRows];
	const copyCount = files.length - rows.length;
	const notices = [
		privateNoteShotIds.size > 0 &&
			`The private notes of ${formatCount(privateNoteShotIds.size, "shot")} stay behind, because notes appear on a shot that you share.`,
		copyCount > 0 &&
			`${formatCount(copyCount, "file repeats", "files repeat")} another file’s shot, which is added once.`,
		"Pressure, flow and temperature graphs, machine settings, tasting scores and the barista’s name stay behind.",
	].filter((notice) => notice !== false);
	return {
		format: "visualizer",
		headers: LOG_HEADERS,
		defaultOptions: { ...DEFAULT_IMPORT_OPTIONS, columns: STANDARD_COLUMN_MAPPING },
		async readRecords(batch, readProgress) {
			await readLog({ rows }, batch, readProgress);
			batch.notices.push(...notices);
		},
	};
}
