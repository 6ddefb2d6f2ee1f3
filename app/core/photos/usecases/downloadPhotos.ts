import { awaitAll } from "@/app/core/concurrency/awaitAll";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import type { StoredPhoto } from "@/app/core/journal/journal.model";
import { runJob } from "@/app/core/sync/engine/runJob";
import { SyncRun } from "@/app/core/sync/engine/SyncRun";
import type { AppThunk } from "@/app/store/types";

import { TransferFailures } from "../TransferFailures";

const CONCURRENT_DOWNLOAD_COUNT = 4;

async function downloadFile(run: SyncRun, { shotId, photoPath }: StoredPhoto, size?: "thumb"): Promise<void> {
	if (photoPath === null) return;
	const { sync, photoFiles, ids } = run.gateways;
	const jpeg = await sync.downloadPhoto(run.scope, shotId, { path: photoPath, size });
	const fileNameKey = size === "thumb" ? "thumbnailFileName" : "fileName";
	await run.runTransaction(async (transaction) => {
		const [photo] = await transaction.findPhotos([shotId]);
		// The photo was replaced, or another download finished first.
		if (photo?.photoPath !== photoPath || photo[fileNameKey] !== null) return;
		const fileName = `${ids.createId()}.jpg`;
		await photoFiles.writeFile(run.scope.accountId, fileName, jpeg);
		await transaction.putPhotos([{ ...photo, [fileNameKey]: fileName }]);
	});
	run.reportChanges(["shots"]);
}

/** Downloads every missing thumbnail, and then every missing photo. */
export function downloadPhotos() {
	return runJob("downloads", async (run) => {
		// A retry downloads one photo at a time: on a slow connection, concurrent downloads all time out.
		const concurrentCount =
			run.getState().sync.jobs.downloads.failureCount > 0 ? 1 : CONCURRENT_DOWNLOAD_COUNT;
		const failures = new TransferFailures();
		const skippedShotIds: string[] = [];

		async function downloadNextSize(photo: StoredPhoto) {
			try {
				await downloadFile(run, photo, photo.thumbnailFileName === null ? "thumb" : undefined);
			} catch (error) {
				// `not_found` is no failure: the photo changed on the server since the last pull.
				if (!hasErrorCode(error, "not_found")) failures.addError(error);
				skippedShotIds.push(photo.shotId);
			}
		}

		let photos;
		do {
			photos = await run.runTransaction((transaction) =>
				transaction.listMissingPhotos(skippedShotIds, concurrentCount),
			);
			await awaitAll(photos.map(downloadNextSize));
		} while (photos.length > 0);
		failures.throwIfAny();
	});
}

/** Downloads one shot's full-size photo ahead of the others, unless the device has it. */
export function downloadPhoto(shotId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		const run = new SyncRun(dispatch, getState, gateways);
		const [photo] = await run.runTransaction((transaction) => transaction.findPhotos([shotId]));
		if (photo?.fileName === null) await downloadFile(run, photo);
	};
}
