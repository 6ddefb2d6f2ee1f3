import { setImmediate as waitForNextTick } from "node:timers/promises";

import { selectJournalScope } from "@/app/core/account/account.selector";
import { meteringChanged } from "@/app/core/device/device.reducer";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import type { TableName } from "@/contract/records";
import type { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";

import { startTestApp, type TestApp, type TestAppOptions } from "./startTestApp";

/** In-memory SQLite and `InMemorySyncServer` use only microtasks, so their work ends within one tick. */
export function flushBackgroundWork(): Promise<void> {
	return waitForNextTick();
}

/** Resolves after the sync that the app runs at its start. */
export async function startSyncedApp(server: InMemorySyncServer, options?: TestAppOptions): Promise<TestApp> {
	const app = await startTestApp({ ...options, gatewayOverrides: { sync: server } });
	await flushBackgroundWork();
	return app;
}

/** As `startSyncedApp`, on a connection that also downloads full photos in the background. */
export async function startUnmeteredApp(server: InMemorySyncServer, options?: TestAppOptions) {
	const app = await startSyncedApp(server, options);
	app.store.dispatch(meteringChanged({ isMetered: false }));
	await flushBackgroundWork();
	return app;
}

export async function syncInOrder(...apps: TestApp[]): Promise<void> {
	for (const { store, gateways } of apps) {
		await store.dispatch(syncNow());
		// Waits for the downloads that the sync started.
		await gateways.syncQueues
			.getQueue("downloads", selectJournalScope(store.getState()))
			.runExclusively(async () => {});
	}
	await flushBackgroundWork();
}

/** Stores the state of a finished first sync, for an app without a server. */
export function markJournalFetched({ gateways, scope }: TestApp): Promise<void> {
	const lastSyncedAt = new Date(gateways.clock.getTime()).toISOString();
	return gateways.syncStore.runTransaction(scope, async (transaction) =>
		transaction.writeSyncState({ ...(await transaction.readSyncState()), lastSyncedAt }),
	);
}

export async function findStoredRecord({ gateways, scope }: TestApp, table: TableName, id: string) {
	const [record] = await gateways.journal.runTransaction(scope, (transaction) =>
		transaction.findRecords([{ table, id }]),
	);
	return record;
}

export function getPhotoKey(shotId: string) {
	return { table: "shots", id: shotId, slot: "photo" } as const;
}

export async function findStoredPhoto({ gateways, scope }: TestApp, shotId: string) {
	const [photo] = await gateways.journal.runTransaction(scope, (transaction) =>
		transaction.findAttachments([getPhotoKey(shotId)]),
	);
	return photo;
}

/** Null removes the photo. */
export function setPhoto(
	{ gateways, scope, store }: TestApp,
	id: string,
	jpeg: Uint8Array<ArrayBuffer> | null,
	table: "shots" | "bags" = "shots",
) {
	const fileName = `${gateways.ids.createId()}.jpg`;
	return store.dispatch(
		writeJournal(async (writer) => {
			if (jpeg) await gateways.attachmentFiles.writeFile(scope.accountId, fileName, jpeg);
			await writer.setAttachment({ table, id, slot: "photo" }, jpeg && fileName);
		}),
	);
}

export async function readPhotoFile(app: TestApp, shotId: string) {
	const photo = await findStoredPhoto(app, shotId);
	return photo?.fileName ? app.gateways.attachmentFiles.readFile(app.scope.accountId, photo.fileName) : null;
}
