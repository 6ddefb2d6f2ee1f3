import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import type { TeamSummary } from "@/contract/api/accounts";
import { type AttachmentKey, SLOT_NAMES } from "@/contract/attachments";
import { TABLE_NAMES } from "@/contract/records";

import { addBackupAttachments } from "../addBackupAttachments";
import { BACKUP_FORMAT, BACKUP_VERSION, getMissingCountName, MANIFEST_FILE_NAME } from "../backupFormat";
import { countAttachments } from "../counts";
import type { ExportFile } from "../documents.gateway";
import { writeExportFile } from "../files/writeExportFile";
import { ZipWriter } from "../files/ZipWriter";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";

export interface BackupExport {
	file: ExportFile;
	/** Those that are neither on the device nor could be downloaded. */
	missingAttachments: AttachmentKey[];
}

export function exportBackup(
	team: Pick<TeamSummary, "id" | "name">,
	task?: TaskOptions,
): AppThunk<Promise<BackupExport>> {
	return async (dispatch, getState, gateways) => {
		const { snapshots, clock, screenLock } = gateways;
		const scope = { ...selectJournalScope(getState()), teamId: team.id };
		const progress = new ProgressTracker(clock, task);
		const recordFileNames: string[] = [];
		const attachmentKeys: AttachmentKey[] = [];
		let missingAttachments: AttachmentKey[] = [];

		async function addRecords(zip: ZipWriter) {
			const counts = await snapshots.countRecords(scope);
			const totalCount = TABLE_NAMES.reduce((sum, table) => sum + counts[table], 0);
			let writtenCount = 0;
			await snapshots.readSnapshot(scope, async (records) => {
				const fileName = `records-${recordFileNames.length + 1}.json`;
				recordFileNames.push(fileName);
				const contents = records.map(({ table, id, fields }) => ({ table, id, fields }));
				await zip.addJson(fileName, contents);
				for (const { table, id, slots } of records)
					attachmentKeys.push(...slots.map((slot) => ({ table, id, slot })));
				writtenCount += records.length;
				await progress.reportProgress("Writing your journal", writtenCount / totalCount);
			});
		}

		async function writeArchive(file: ExportFile) {
			const zip = new ZipWriter(file, progress);
			await addRecords(zip);
			missingAttachments = await addBackupAttachments(
				{ dispatch, gateways, scope, zip, progress },
				attachmentKeys,
			);
			const missingCounts = countAttachments(missingAttachments);
			const manifest = {
				format: BACKUP_FORMAT,
				version: BACKUP_VERSION,
				exported_at: new Date(clock.getTime()).toISOString(),
				record_files: recordFileNames,
				...Object.fromEntries(
					SLOT_NAMES.map((slot) => [getMissingCountName(slot), missingCounts[`${slot}s`]]),
				),
			};
			await zip.addJson(MANIFEST_FILE_NAME, manifest);
			zip.finishArchive();
		}

		const allowScreenLock = screenLock.preventScreenLock();
		try {
			const file = await writeExportFile(
				gateways,
				{ contentName: "backup", teamName: team.name, fileType: "zip" },
				writeArchive,
			);
			return { file, missingAttachments };
		} finally {
			allowScreenLock();
		}
	};
}
