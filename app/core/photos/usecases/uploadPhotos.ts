import { hasErrorCode } from "@/app/core/errors/GatewayError";
import type { StoredPhoto } from "@/app/core/journal/journal.model";
import { runJob } from "@/app/core/sync/engine/runJob";
import type { SyncRun } from "@/app/core/sync/engine/SyncRun";
import { syncRecords } from "@/app/core/sync/usecases/syncRecords";
import { photoStateSchema } from "@/contract/api/photos";
import { computeEditTimestamp, isClockAhead } from "@/contract/versions";

import { TransferFailures } from "../TransferFailures";

const PHOTOS_PER_PULL = 20;
// A second pass sends the photos that a pull of the first found the server to have lost.
const PASS_COUNT = 2;

/** Returns the shot's pending photo, restamped if the server would refuse its timestamp. */
function preparePhoto(run: SyncRun, shotId: string): Promise<StoredPhoto | null> {
	return run.runTransaction(async (transaction) => {
		const [photo] = await transaction.findPhotos([shotId]);
		const [shot] = await transaction.findRecords([{ table: "shots", id: shotId }]);
		if (!shot || photo?.syncStatus !== "pending") return null;
		const correctedTimeMs = run.gateways.clock.getTime() + (await transaction.readSyncState()).clockOffsetMs;
		if (!isClockAhead(photo.updatedAt, correctedTimeMs)) return photo;

		const { photo_updated_at } = photoStateSchema.parse(shot.fields);
		const restampedPhoto = { ...photo, updatedAt: computeEditTimestamp(correctedTimeMs, photo_updated_at) };
		await transaction.putPhotos([restampedPhoto]);
		return restampedPhoto;
	});
}

/** Resolves to the changes that the server's response makes to the photo's row. */
async function sendPhoto({ gateways, scope }: SyncRun, photo: StoredPhoto): Promise<Partial<StoredPhoto>> {
	const { shotId, fileName, updatedAt } = photo;
	try {
		if (fileName === null) {
			await gateways.sync.deletePhoto(scope, shotId, updatedAt);
			return {};
		}
		const jpeg = await gateways.photoFiles.readFile(scope.accountId, fileName);
		if (!jpeg) return { syncStatus: "error" };
		return { photoPath: await gateways.sync.uploadPhoto(scope, shotId, updatedAt, jpeg) };
	} catch (error) {
		if (hasErrorCode(error, "invalid_photo", "too_large", "unsupported_media_type"))
			return { syncStatus: "error" };
		// Another device deleted the shot. The photo stays pending, in case the shot is restored.
		if (hasErrorCode(error, "not_found")) return {};
		throw error;
	}
}

async function uploadPhoto(run: SyncRun, shotId: string): Promise<void> {
	const sent = await preparePhoto(run, shotId);
	if (!sent) return;
	const changes = await sendPhoto(run, sent);
	await run.runTransaction(async (transaction) => {
		const [photo] = await transaction.findPhotos([shotId]);
		const isUnchanged = photo?.updatedAt === sent.updatedAt && photo.fileName === sent.fileName;
		if (isUnchanged) await transaction.putPhotos([{ ...photo, ...changes }]);
	});
	if (changes.syncStatus) run.reportChanges(["shots"]);
}

async function runPass(run: SyncRun, shotIds: string[]): Promise<void> {
	const failures = new TransferFailures();
	for (let startIndex = 0; startIndex < shotIds.length; startIndex += PHOTOS_PER_PULL) {
		for (const shotId of shotIds.slice(startIndex, startIndex + PHOTOS_PER_PULL)) {
			await uploadPhoto(run, shotId).catch((error) => failures.addError(error));
		}
		if (run.isJournalOpen) await run.dispatch(syncRecords());
	}
	failures.throwIfAny();
}

/** Sends the pending photos and photo removals of synced shots. The pull that follows marks them as synced. */
export function uploadPhotos() {
	return runJob("uploads", async (run) => {
		for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
			const shotIds = await run.runTransaction((transaction) => transaction.listPhotoShotIds("pending"));
			if (shotIds.length === 0) return;
			await runPass(run, shotIds);
		}
	});
}
