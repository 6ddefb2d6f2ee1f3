import { selectJournalScope } from "@/app/core/account/account.selector";
import { GatewayError } from "@/app/core/errors/GatewayError";
import { downloadPhoto } from "@/app/core/photos/usecases/downloadPhotos";
import type { AppThunk } from "@/app/store/types";

import {
	BACKUP_FORMAT,
	BACKUP_VERSION,
	getBackupPhotoName,
	type Manifest,
	MANIFEST_FILE_NAME,
} from "../backupFormat";
import type { ExportFile } from "../documents.gateway";
import { writeExportFile } from "../files/writeExportFile";
import { ZipWriter } from "../files/ZipWriter";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";

export interface BackupExport {
	file: ExportFile;
	/** Photos that are neither on the device nor could be downloaded. */
	missingPhotoCount: number;
}

export function exportBackup(task?: TaskOptions): AppThunk<Promise<BackupExport>> {
	return async (dispatch, getState, gateways) => {
		const { snapshots, shots, photoFiles, clock, screenLock } = gateways;
		const scope = selectJournalScope(getState());
		const progress = new ProgressTracker(clock, task);
		const recordFileNames: string[] = [];
		const photoShotIds: string[] = [];
		let missingPhotoCount = 0;
		let canDownload = true;

		async function addRecords(zip: ZipWriter) {
			const counts = await snapshots.countRecords(scope);
			const totalCount = counts.equipment + counts.setups + counts.bags + counts.shots;
			let writtenCount = 0;
			await snapshots.readSnapshot(scope, async (records) => {
				const fileName = `records-${recordFileNames.length + 1}.json`;
				recordFileNames.push(fileName);
				const contents = records.map(({ table, id, fields }) => ({ table, id, fields }));
				zip.addJson(fileName, contents);
				photoShotIds.push(...records.filter((record) => record.hasPhoto).map((record) => record.id));
				writtenCount += records.length;
				await progress.reportProgress("Writing your journal", writtenCount / totalCount);
			});
		}

		async function readLocalPhoto(shotId: string) {
			const fileName = (await shots.findShot(scope, shotId))?.photo?.fileName;
			return fileName ? photoFiles.readFile(scope.accountId, fileName) : null;
		}

		async function fetchPhoto(shotId: string) {
			try {
				await dispatch(downloadPhoto(shotId));
			} catch (error) {
				if (!(error instanceof GatewayError)) throw error;
				// Any other failure would repeat, with its timeout, for each remaining photo.
				canDownload = error.code === "not_found";
			}
			return readLocalPhoto(shotId);
		}

		async function writeArchive(file: ExportFile) {
			const zip = new ZipWriter(file);
			await addRecords(zip);
			await progress.processItems("Adding photos", photoShotIds, async (shotId) => {
				const bytes = (await readLocalPhoto(shotId)) ?? (canDownload ? await fetchPhoto(shotId) : null);
				if (bytes) zip.addUncompressed(`photos/${getBackupPhotoName(shotId)}`, bytes);
				else missingPhotoCount += 1;
			});
			const manifest: Manifest = {
				format: BACKUP_FORMAT,
				version: BACKUP_VERSION,
				exported_at: new Date(clock.getTime()).toISOString(),
				record_files: recordFileNames,
				missing_photo_count: missingPhotoCount,
			};
			zip.addJson(MANIFEST_FILE_NAME, manifest);
			zip.finishArchive();
		}

		const allowScreenLock = screenLock.preventScreenLock();
		try {
			const file = await writeExportFile(gateways, { contentName: "backup", fileType: "zip" }, writeArchive);
			return { file, missingPhotoCount };
		} finally {
			allowScreenLock();
		}
	};
}
