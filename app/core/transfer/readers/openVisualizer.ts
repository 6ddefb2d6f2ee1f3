import { z } from "zod";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { formatCount } from "@/contract/counts";
import { formatDecimal } from "@/contract/decimal";
import { buildWeightCurve } from "@/contract/weightCurve";

import { deriveId } from "../derivedIds";
import { readJson, type SourceFile } from "../files/sourceFile";
import { DEFAULT_IMPORT_OPTIONS } from "../import.model";
import type { ImportSource } from "../ImportSource";
import type { LogRow } from "../log/log.model";
import { buildLogCells, LOG_HEADERS, STANDARD_COLUMN_MAPPING } from "../log/logColumns";
import { parseSmallNumber } from "../log/numberCells";
import { readLog } from "../log/readLog";
import type { ProgressTracker } from "../ProgressTracker";
import { convertHtmlToText } from "./htmlText";
import { createLenientListSchema, lenientNumberTextSchema, lenientTextSchema } from "./lenientSchemas";

const RATING_SCALE = 100;
const IDENTIFYING_KEYS = ["bean_weight", "drink_weight", "espresso_enjoyment", "profile_title"];

// Visualizer keeps each sample as the machine sent it: as a number or as text.
const seriesSchema = createLenientListSchema(lenientTextSchema.transform(Number.parseFloat));

const shotSchema = z.object({
	id: lenientTextSchema,
	start_time: lenientTextSchema,
	bean_weight: lenientNumberTextSchema,
	drink_weight: lenientNumberTextSchema,
	duration: lenientNumberTextSchema,
	grinder_setting: lenientTextSchema,
	grinder_model: lenientTextSchema,
	bean_brand: lenientTextSchema,
	bean_type: lenientTextSchema,
	roast_date: lenientTextSchema,
	roast_level: lenientTextSchema,
	espresso_notes: lenientTextSchema,
	espresso_enjoyment: lenientNumberTextSchema,
	private_notes: lenientTextSchema,
	timeframe: seriesSchema,
	data: z.object({ espresso_weight: seriesSchema }).nullish().catch(null),
});

type VisualizerShot = z.output<typeof shotSchema>;

async function readShot(file: SourceFile): Promise<VisualizerShot> {
	const content = await readJson(file);
	const isShot =
		typeof content === "object" && content !== null && IDENTIFYING_KEYS.some((key) => key in content);
	if (!isShot)
		throw new RuleViolationError(
			`${file.name} isn’t a Visualizer shot. For a backup, choose its zip or JSON file on its own.`,
		);
	return shotSchema.parse(content);
}

function buildRow(shot: VisualizerShot, fileName: string): LogRow {
	const duration = parseSmallNumber(shot.duration);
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
		notes: convertHtmlToText(shot.espresso_notes),
		grinder: shot.grinder_model,
		roastLevel: shot.roast_level,
		roastDate: shot.roast_date,
	};
	const shotId = deriveId("visualizer", ...(shot.id ? [shot.id] : Object.values(values)));
	const samples = shot.timeframe.map((timeSeconds, index) => ({
		timeSeconds,
		grams: shot.data?.espresso_weight[index] ?? NaN,
	}));
	return {
		label: fileName,
		shotId,
		cells: buildLogCells({ ...values, shotId }),
		curve: buildWeightCurve(samples),
	};
}

/** One unreadable file among many is reported as a rejected row. It throws only when no file is a shot. */
export async function openVisualizer(files: SourceFile[], progress: ProgressTracker): Promise<ImportSource> {
	const rowsByShotId = new Map<string, LogRow>();
	const unreadableRows: LogRow[] = [];
	let privateNoteCount = 0;
	await progress.processItems("Reading the files", files, async (file) => {
		try {
			const shot = await readShot(file);
			const row = buildRow(shot, file.name);
			if (shot.private_notes && !rowsByShotId.has(row.shotId)) privateNoteCount += 1;
			rowsByShotId.set(row.shotId, row);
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
	return {
		format: "visualizer",
		headers: LOG_HEADERS,
		defaultOptions: { ...DEFAULT_IMPORT_OPTIONS, columns: STANDARD_COLUMN_MAPPING },
		async readRecords(batch, readProgress) {
			await readLog({ rows }, batch, readProgress);
			if (privateNoteCount > 0) {
				batch.notices.push(
					`The private notes of ${formatCount(privateNoteCount, "shot")} stay behind, because notes appear on a shot that you share.`,
				);
			}
			if (copyCount > 0) {
				batch.notices.push(
					`${formatCount(copyCount, "file repeats", "files repeat")} another file’s shot, which is added once.`,
				);
			}
			batch.notices.push(
				"Pressure graphs, profiles and other details that Pucknote has no field for stay behind.",
			);
		},
	};
}
