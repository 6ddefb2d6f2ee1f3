import { photoStateSchema } from "@/contract/api/photos";
import type { ServerRecord } from "@/contract/api/sync";
import { formatRecordKey, indexByRecordKey } from "@/contract/records";

import { mergeServerPhoto } from "../rules/serverPhotos";
import { mergeServerRecord } from "../rules/serverRecords";
import type { SyncTransaction } from "../syncStore.gateway";

export async function storeServerPhotos(
	transaction: SyncTransaction,
	shots: Pick<ServerRecord, "id" | "fields">[],
) {
	const localPhotos = await transaction.findPhotos(shots.map(({ id }) => id));
	const localByShotId = new Map(localPhotos.map((photo) => [photo.shotId, photo]));
	const changedPhotos = [];
	const erasedShotIds = [];
	for (const { id, fields } of shots) {
		const local = localByShotId.get(id);
		const photo = mergeServerPhoto(id, local, photoStateSchema.parse(fields));
		if (photo && photo !== local) changedPhotos.push(photo);
		if (!photo && local) erasedShotIds.push(id);
	}
	await transaction.putPhotos(changedPhotos);
	await transaction.erasePhotos(erasedShotIds);
}

export async function storeServerRecords(transaction: SyncTransaction, remoteRecords: ServerRecord[]) {
	if (remoteRecords.length === 0) return;
	const localByKey = indexByRecordKey(await transaction.findRecords(remoteRecords));
	await transaction.putRecords(
		remoteRecords.map((remote) => mergeServerRecord(localByKey.get(formatRecordKey(remote)), remote)),
	);
	const remoteShots = remoteRecords.filter(({ table }) => table === "shots");
	await storeServerPhotos(transaction, remoteShots);
}
