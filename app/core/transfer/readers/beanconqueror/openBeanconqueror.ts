import { formatCount } from "@/contract/counts";

import { createIdDisambiguator } from "../../derivedIds";
import { DamagedFileError, readJson, type SourceFile } from "../../files/sourceFile";
import { DEFAULT_IMPORT_OPTIONS } from "../../import.model";
import type { ImportSource } from "../../ImportSource";
import { assertWithinLimit } from "../../importLimits";
import type { LogRow } from "../../log/log.model";
import { LOG_HEADERS, STANDARD_COLUMN_MAPPING } from "../../log/logColumns";
import { readLog } from "../../log/readLog";
import type { ProgressTracker } from "../../ProgressTracker";
import {
	type Backup,
	backupSchema,
	type BeanUsage,
	deriveRecordId,
	indexByUuid,
} from "./beanconquerorSchema";
import { buildBrewRow, classifyBrew } from "./brewRows";
import {
	addPortionBatches,
	indexBatchIdsByShotId,
	listFrozenPortions,
	mergePortions,
} from "./frozenPortions";
import { addBrewToUsage, readBeans } from "./readBeans";
import { listEquipment, readEquipment } from "./readEquipment";

/** The main file holds the first `PART_SIZE` brews and beans, and numbered part files hold the rest. */
const PART_SIZE = 500;
export const PART_FILE_NAME = /^Beanconqueror_(\w+)_\d+\.json$/i;

export function isBeanconquerorBackup(content: unknown): boolean {
	return (
		typeof content === "object" &&
		content !== null &&
		Object.keys(backupSchema.shape).some((key) => key in content)
	);
}

function parseBackup(content: unknown, fileName: string): Backup {
	const result = backupSchema.safeParse(content);
	if (!result.success) throw new DamagedFileError(fileName, result.error);
	return result.data;
}

function listNotices({ BREWS, BEANS, MILL, PREPARATION }: Backup, hasPartFiles: boolean): string[] {
	const photoCount = [...BREWS, ...BEANS, ...MILL, ...PREPARATION].reduce(
		(count, record) => count + record.attachments.length,
		0,
	);
	const mayBeIncomplete = !hasPartFiles && [BREWS.length, BEANS.length].includes(PART_SIZE);
	return [
		mayBeIncomplete &&
			`This may be only the first ${PART_SIZE} brews or bags. If you have more, choose the whole zip file.`,
		photoCount > 0 &&
			`${formatCount(photoCount, "photo stays", "photos stay")} behind: a Beanconqueror backup holds no photos.`,
		"Graphs, water, cups, locations, cupping scores and flavour-wheel picks, green beans and home-roasting records stay behind.",
	].filter((notice) => notice !== false);
}

export async function openBeanconqueror(
	mainFile: { name: string; content: unknown },
	partFiles: SourceFile[],
	progress: ProgressTracker,
): Promise<ImportSource> {
	const backup = parseBackup(mainFile.content, mainFile.name);
	assertWithinLimit("rowCount", backup.BREWS.length);
	await progress.processItems("Reading the backup", partFiles, async (file) => {
		const collectionName = file.name.replace(PART_FILE_NAME, "$1").toUpperCase();
		const part = parseBackup({ [collectionName]: await readJson(file, progress) }, file.name);
		for (const brew of part.BREWS) backup.BREWS.push(brew);
		for (const bean of part.BEANS) backup.BEANS.push(bean);
		assertWithinLimit("rowCount", backup.BREWS.length);
	});

	const disambiguateId = createIdDisambiguator();
	const beans = backup.BEANS.map((bean): BeanUsage => {
		return {
			...bean,
			id: disambiguateId(deriveRecordId("bean", bean)),
			brews: [],
		};
	});
	const equipmentItems = listEquipment(backup);
	const beansByUuid = indexByUuid(beans);
	const equipmentByUuid = indexByUuid(equipmentItems);
	const preparationsByUuid = indexByUuid(backup.PREPARATION);

	const rows: LogRow[] = [];
	await progress.processItems("Identifying brews", backup.BREWS, (brew) => {
		const bean = beansByUuid.get(brew.bean);
		const shotId = disambiguateId(deriveRecordId("brew", brew));
		if (bean) addBrewToUsage(bean, brew, shotId);
		const equipmentUuids = [brew.mill, brew.method_of_preparation, ...brew.method_of_preparation_tools];
		const equipment = equipmentUuids.flatMap((uuid) => equipmentByUuid.get(uuid) ?? []);
		rows.push({
			...buildBrewRow(brew, shotId, bean, equipment),
			...classifyBrew(preparationsByUuid.get(brew.method_of_preparation)),
		});
	});

	const [settings] = backup.SETTINGS;
	const ratingScale = Number(settings?.brew_rating) || undefined;
	const notices = listNotices(backup, partFiles.length > 0);
	return {
		format: "beanconqueror",
		headers: LOG_HEADERS,
		defaultOptions: { ...DEFAULT_IMPORT_OPTIONS, columns: STANDARD_COLUMN_MAPPING },
		async readRecords(batch, readProgress) {
			readEquipment(equipmentItems, batch);
			const portions = await listFrozenPortions(beans, batch);
			const bagIdsByPortionId = new Map(portions.map(({ bean, bagId }) => [bean.id, bagId]));
			const batchIdsByShotId = indexBatchIdsByShotId(portions);
			const linkedRows = rows.map((row) => ({
				...row,
				bagId: row.bagId && (bagIdsByPortionId.get(row.bagId) ?? row.bagId),
				portionBatchId: batchIdsByShotId.get(row.shotId),
			}));
			await readLog({ rows: linkedRows, ratingScale, isVerbatim: true }, batch, readProgress);
			await readBeans(mergePortions(beans, portions), settings, batchIdsByShotId, batch);
			addPortionBatches(portions, batch);
			batch.notices.push(...notices);
		},
	};
}
