import { openAsBlob, statSync } from "node:fs";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";

import { lightFormat } from "date-fns/lightFormat";
import { NIL as NIL_ID } from "uuid";

import { systemClock } from "@/app/adapters/secondary/device/systemClock";
import type { PickedFile } from "@/app/core/transfer/documents.gateway";
import type { ImportOptions } from "@/app/core/transfer/import.model";
import { ImportBatch } from "@/app/core/transfer/ImportBatch";
import type { JournalLookup } from "@/app/core/transfer/plan/plan.model";
import { planImport } from "@/app/core/transfer/planImport";
import { ProgressTracker } from "@/app/core/transfer/ProgressTracker";
import { openImportSource } from "@/app/core/transfer/readers/openImportSource";
import { formatCount } from "@/contract/counts";
import type { TableName } from "@/contract/records";

const USAGE = `Usage: npm run -s import-preview -- FILE... [--json] [--options '{"fallbacks":{"dose":"18"}}']`;
const EMPTY_JOURNAL: JournalLookup = {
	findRecords: async () => [],
	findAttachments: async () => [],
	listLiveBags: async () => [],
	listStoredShots: async () => [],
	readValue: async () => null,
};

async function openFile(path: string): Promise<PickedFile> {
	// npm runs a script in the project's root, and sets INIT_CWD to the caller's directory.
	const absolutePath = resolve(process.env.INIT_CWD ?? "", path);
	const { size } = statSync(absolutePath);
	const blob = await openAsBlob(absolutePath);
	return {
		name: basename(path),
		byteCount: size,
		readBytes: async (offset, byteCount) =>
			new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
	};
}

/** Returns what importing `paths` would add to an empty journal. */
async function buildPreview(paths: string[], overrides: Partial<ImportOptions>) {
	const now = new Date();
	const progress = new ProgressTracker(systemClock);
	const files = await Promise.all(paths.map(openFile));
	const source = await openImportSource(files, lightFormat(now, "yyyy-MM-dd"), progress);
	const fallbacks = { ...source.defaultOptions.fallbacks, ...overrides.fallbacks };
	const batch = new ImportBatch(
		{ ...source.defaultOptions, ...overrides, fallbacks },
		{
			scope: { accountId: NIL_ID, teamId: NIL_ID },
			currentTimestamp: now.toISOString(),
			existingEquipment: [],
			existingSetups: [],
			findStoredIds: async () => new Set(),
		},
	);
	await source.readRecords(batch, progress);
	const plan = await planImport(batch, EMPTY_JOURNAL, progress);

	const listRecords = (table: TableName) =>
		plan.newRecords.filter((record) => record.table === table).map(({ id, fields }) => ({ id, ...fields }));
	return {
		format: source.format,
		shots: listRecords("shots"),
		bags: listRecords("bags"),
		left_out: plan.rejectedRows.map(({ row, reason }) => ({ label: row.label, reason, cells: row.cells })),
		equipment: listRecords("equipment"),
		counts: plan.newCounts,
		columns: Object.fromEntries(
			Object.entries(batch.options.columns).map(([field, index]) => [field, source.headers[index]]),
		),
		questions: {
			missing: batch.missingCounts,
			ambiguous_date: batch.ambiguousDate,
			rating_scale: batch.assumedRatingScale,
			methods: [...batch.methodsById.values()],
		},
		notices: plan.notices,
	};
}

function formatSummary(preview: Awaited<ReturnType<typeof buildPreview>>): string {
	const { shots, bags, left_out, questions, notices } = preview;
	return [
		`${formatCount(shots.length, "shot")}, ${formatCount(bags.length, "bag")}, ${left_out.length} left out`,
		...Object.entries(questions.missing).map(([name, count]) => `Missing ${name}: ${count}`),
		...(questions.ambiguous_date ? [`Ambiguous date: ${questions.ambiguous_date.cell}`] : []),
		...notices,
		...left_out.map(({ label, reason }) => `${label}: ${reason}`),
	].join("\n");
}

async function printImportPreview(): Promise<void> {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: { json: { type: "boolean" }, options: { type: "string", default: "{}" } },
	});
	if (positionals.length === 0) throw new Error(USAGE);
	const preview = await buildPreview(positionals, JSON.parse(values.options));
	console.log(values.json ? JSON.stringify(preview, null, 2) : formatSummary(preview));
}

printImportPreview().catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
