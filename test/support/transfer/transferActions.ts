import type { ImportOptions } from "@/app/core/transfer/import.model";
import { listPastImports } from "@/app/core/transfer/importHistory";
import type { LogField } from "@/app/core/transfer/log/logColumns";
import { exportBackup } from "@/app/core/transfer/usecases/exportBackup";
import { SHOTS_CSV } from "@/app/core/transfer/csvFormats/shotsCsv";
import { exportCsv } from "@/app/core/transfer/usecases/exportCsv";
import { importBatch } from "@/app/core/transfer/usecases/importBatch";
import { pickImportSource } from "@/app/core/transfer/usecases/pickImportSource";
import { previewImport } from "@/app/core/transfer/usecases/previewImport";
import { undoImport } from "@/app/core/transfer/usecases/undoImport";
import { formatAttachmentKey } from "@/contract/attachments";
import { formatRecordKey } from "@/contract/records";
import type { TestFile } from "@/test/fakes/InMemoryDocuments";
import type { TestApp } from "@/test/support/app/startTestApp";

type OptionChanges = Partial<Omit<ImportOptions, "fallbacks">> & {
	fallbacks?: Partial<ImportOptions["fallbacks"]>;
};

export function buildCsvFile(...lines: string[]): TestFile {
	return { name: "log.csv", content: lines.join("\n") };
}

export async function previewFiles(app: TestApp, files: TestFile | TestFile[], changes: OptionChanges = {}) {
	app.device.documents.filesToPick = [files].flat();
	const source = (await app.store.dispatch(pickImportSource()))!;
	const fallbacks = { ...source.defaultOptions.fallbacks, ...changes.fallbacks };
	const { batch, plan, revision } = await app.store.dispatch(
		previewImport(source, { ...source.defaultOptions, ...changes, fallbacks }),
	);
	return {
		source,
		batch,
		plan,
		revision,
		shots: plan.newRecords.flatMap((record) => (record.table === "shots" ? record.fields : [])),
		bags: plan.newRecords.flatMap((record) => (record.table === "bags" ? record.fields : [])),
		equipment: plan.newRecords.flatMap((record) => (record.table === "equipment" ? record.fields : [])),
		rejections: plan.rejectedRows.map(({ row, reason }) => `${row.label}: ${reason}`),
	};
}

export async function importFiles(app: TestApp, files: TestFile | TestFile[], changes?: OptionChanges) {
	const preview = await previewFiles(app, files, changes);
	return app.store.dispatch(importBatch(preview, preview.source.title));
}

/** Imports `file` with its first left-out row corrected to `cells`. */
export async function importWithFix(
	app: TestApp,
	file: TestFile,
	cells: Partial<Record<LogField, string>>,
	changes?: OptionChanges,
) {
	const { batch, plan } = await previewFiles(app, file, changes);
	const fix = Object.entries(cells).map(([field, text]) => [batch.options.columns[field as LogField], text]);
	return importFiles(app, file, {
		...changes,
		rowFixes: { [plan.rejectedRows[0]!.id]: Object.fromEntries(fix) },
	});
}

/** Imports `file` and restores every deleted record and removed attachment that the preview offers. */
export async function importWithDeleted(app: TestApp, file: TestFile) {
	const { plan } = await previewFiles(app, file);
	const restoredKeys = [
		...plan.deletedRecords.map(formatRecordKey),
		...plan.removedAttachments.map(formatAttachmentKey),
	];
	return importFiles(app, file, { restoredKeys });
}

export function readPastImports({ gateways, scope }: TestApp) {
	return gateways.journal.runTransaction(scope, listPastImports);
}

export async function undoLastImport(app: TestApp) {
	const [lastImport] = await readPastImports(app);
	return app.store.dispatch(undoImport(lastImport!.id));
}

export function getLastSharedFile(app: TestApp) {
	return app.device.documents.sharedFiles.at(-1)!;
}

export async function shareCsv(app: TestApp, teamName = "Kitchen counter") {
	const file = await app.store.dispatch(exportCsv(SHOTS_CSV, { id: app.scope.teamId, name: teamName }));
	await file.openShareSheet();
	return getLastSharedFile(app);
}

export async function shareBackup(app: TestApp) {
	const { file, missingAttachments } = await app.store.dispatch(
		exportBackup({ id: app.scope.teamId, name: "Kitchen counter" }),
	);
	await file.openShareSheet();
	return { ...getLastSharedFile(app), missingAttachments };
}

export async function readPhotoBytes({ gateways, scope }: TestApp, shotId: string) {
	const fileName = (await gateways.shots.findShot(scope, shotId))?.photo?.fileName;
	return fileName ? gateways.attachmentFiles.readFile(scope.accountId, fileName) : null;
}

export function countRecords({ gateways, scope }: TestApp) {
	return gateways.snapshots.countRecords(scope);
}
