import { lightFormat } from "date-fns/lightFormat";

import { formatCount } from "@/contract/counts";
import { formatDecimal } from "@/contract/decimal";

import { createIdDisambiguator } from "../../derivedIds";
import { formatListCell } from "../../files/csvText";
import { DamagedFileError, readJson, type SourceFile } from "../../files/sourceFile";
import { DEFAULT_IMPORT_OPTIONS } from "../../import.model";
import type { ImportSource } from "../../ImportSource";
import { assertWithinLimit } from "../../importLimits";
import type { EquipmentReference, LogRow } from "../../log/log.model";
import {
	buildEquipmentCells,
	buildLogCells,
	LOG_HEADERS,
	STANDARD_COLUMN_MAPPING,
} from "../../log/logColumns";
import { describeNonEspresso, readLog } from "../../log/readLog";
import type { ProgressTracker } from "../../ProgressTracker";
import {
	type Backup,
	backupSchema,
	type Brew,
	deriveRecordId,
	getCreatedAt,
	indexByUuid,
	type Preparation,
} from "./beanconquerorSchema";
import { addBrewToUsage, type BeanUsage, readBeans } from "./readBeans";
import { ESPRESSO_STYLE, listEquipment, readEquipment } from "./readEquipment";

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

function classifyBrew(preparation: Preparation | undefined): Pick<LogRow, "method" | "rejectionReason"> {
	if (!preparation) return { method: { id: "method/unknown", name: "Unknown method" } };
	const { name, style_type, config } = preparation;
	if (style_type === "") return { method: { id: `method/${config.uuid}`, name } };
	return style_type === ESPRESSO_STYLE ? {} : { rejectionReason: describeNonEspresso(name) };
}

function formatYieldCell(brew: Brew): string {
	const [quantity, unit] = brew.brew_beverage_quantity
		? [brew.brew_beverage_quantity, brew.brew_beverage_quantity_type]
		: [brew.brew_quantity, brew.brew_quantity_type];
	return quantity && unit === "ML" ? `${quantity} ml` : quantity;
}

function formatDurationCell({ brew_time, brew_time_milliseconds }: Brew): string {
	if (brew_time_milliseconds === "") return brew_time;
	return formatDecimal(Number(brew_time) + Number(brew_time_milliseconds) / 1000, 3);
}

function buildRow(
	brew: Brew,
	shotId: string,
	bean: BeanUsage | undefined,
	equipment: EquipmentReference[],
): LogRow {
	const brewedAt = getCreatedAt(brew);
	const cells = buildLogCells({
		date: brewedAt ?? "",
		roaster: bean?.roaster,
		coffee: bean?.name,
		dose: brew.grind_weight,
		yield: formatYieldCell(brew),
		time: formatDurationCell(brew),
		grind: brew.grind_size,
		temperature: brew.brew_temperature,
		rating: brew.rating,
		descriptors: formatListCell(brew.cupped_flavor?.custom_flavors ?? []),
		notes: brew.note,
		...buildEquipmentCells(equipment),
		bagWeight: bean?.weight,
		bagId: bean?.id,
		shotId,
	});
	const label = brewedAt ? `Brew of ${lightFormat(brewedAt, "yyyy-MM-dd, H:mm")}` : "Brew without a date";
	return { label, cells, shotId, bagId: bean?.id, equipment };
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
		"Water, graphs, cupping scores and other details that Pucknote has no field for stay behind.",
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
		const part = parseBackup({ [collectionName]: await readJson(file) }, file.name);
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
			...buildRow(brew, shotId, bean, equipment),
			...classifyBrew(preparationsByUuid.get(brew.method_of_preparation)),
		});
	});

	const ratingScale = Number(backup.SETTINGS[0]?.brew_rating) || undefined;
	const notices = listNotices(backup, partFiles.length > 0);
	return {
		format: "beanconqueror",
		headers: LOG_HEADERS,
		defaultOptions: { ...DEFAULT_IMPORT_OPTIONS, columns: STANDARD_COLUMN_MAPPING },
		async readRecords(batch, readProgress) {
			readEquipment(equipmentItems, batch);
			await readLog({ rows, ratingScale, isVerbatim: true }, batch, readProgress);
			readBeans(beans, batch);
			batch.notices.push(...notices);
		},
	};
}
