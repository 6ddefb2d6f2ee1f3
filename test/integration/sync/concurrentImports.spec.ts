import { randomUUID } from "node:crypto";

import { addYears } from "date-fns/addYears";

import { markRejected, toPushRecord } from "@/app/core/sync/rules/pushResults";
import { discardRejectedRecord } from "@/app/core/sync/usecases/discardRejection";
import { purgeTombstones } from "@/server/sync/purgeTombstones";
import type { TestFile } from "@/test/fakes/InMemoryDocuments";
import { editRecord, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { findStoredRecord, setPhoto, syncInOrder } from "@/test/support/app/syncActions";
import { backUpTeams } from "@/test/support/server/teamBackup";
import type { TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";
import {
	buildCsvFile,
	countRecords,
	importFiles,
	shareBackup,
	undoLastImport,
} from "@/test/support/transfer/transferActions";

const LOG = buildCsvFile(
	"date,coffee,dose,yield,time,grind,grinder",
	"2026-03-01,Guji,18,36,28,12,Niche Zero",
	"2026-03-02,Guji,18,38,30,11,Niche Zero",
);
const NO_RECORDS = { shots: 0, bags: 0, setups: 0, equipment: 0 };
const ALL_RECORDS = { shots: 2, bags: 1, setups: 1, equipment: 1 };

let server: TestServer;
let phone: TestApp;
let otherPhone: TestApp;
let restoreBackup: () => Promise<void>;

registerServerHooks(async (fixture) => {
	server = fixture.server;
	phone = await startSyncedPhone(server, fixture.owner);
	otherPhone = await startSyncedPhone(server, fixture.owner);
	restoreBackup = await backUpTeams(server.database, fixture.owner.teamId);
});

const syncOtherLast = () => syncInOrder(phone, otherPhone, phone);
const syncOtherFirst = () => syncInOrder(otherPhone, phone, otherPhone);
const SYNC_ORDERS = [
	{ order: "first", syncPhones: syncOtherFirst },
	{ order: "last", syncPhones: syncOtherLast },
];

/** Imports `file` in the same second on each of `importers`, with ids that give ascending timestamps. */
async function importSimultaneously(file: TestFile, ...importers: TestApp[]) {
	for (const [index, importer] of importers.entries()) {
		const { device, gateways, scope } = importer;
		const { clockOffsetMs } = await gateways.journal.runTransaction(scope, (transaction) =>
			transaction.readSyncState(),
		);
		device.clock.timeMs = Date.parse("2026-03-11T08:00:00.000Z") - clockOffsetMs;
		const createId = jest
			.spyOn(gateways.ids, "createId")
			.mockImplementation(() => `${randomUUID().slice(0, -6)}${index + 1}00000`);
		await importFiles(importer, file);
		createId.mockRestore();
	}
}

const IMPORT_ORDERS = [
	{ rank: "lower", importOnBoth: (file: TestFile) => importSimultaneously(file, otherPhone, phone) },
	{ rank: "higher", importOnBoth: (file: TestFile) => importSimultaneously(file, phone, otherPhone) },
];

async function createBackupWithPhoto() {
	const otherJournal = await startTestApp();
	await importFiles(otherJournal, LOG);
	await setPhoto(otherJournal, (await listShots(otherJournal))[0]!.id, await drawJpeg(8));
	return shareBackup(otherJournal);
}

async function expectRecordCounts(expectedCounts: typeof ALL_RECORDS) {
	for (const app of [phone, otherPhone]) {
		expect(await countRecords(app)).toMatchObject(expectedCounts);
		expect(app.store.getState().sync).toMatchObject({ pendingCount: 0, conflictCount: 0, rejectedCount: 0 });
	}
}

describe.each(IMPORT_ORDERS)(
	"another phone's import of the same file with a $rank id",
	({ importOnBoth }) => {
		beforeEach(() => importOnBoth(LOG));

		it("survives an undo after both have synced", async () => {
			await syncOtherLast();

			await undoLastImport(phone);
			await syncOtherLast();

			await expectRecordCounts(ALL_RECORDS);
		});

		it.each(SYNC_ORDERS)(
			"survives the undo of an unsynced import when it syncs $order",
			async ({ syncPhones }) => {
				await undoLastImport(phone);

				await syncPhones();

				await expectRecordCounts(ALL_RECORDS);
			},
		);

		it("survives the undo of an import whose rejected record was discarded", async () => {
			const { id } = (await listShots(phone))[0]!;
			const shot = (await findStoredRecord(phone, "shots", id))!;
			await phone.gateways.journal.runTransaction(phone.scope, (transaction) =>
				transaction.putRecords([markRejected(shot, "The journal is full")]),
			);
			await phone.store.dispatch(discardRejectedRecord(shot));
			await syncOtherFirst();

			await undoLastImport(phone);
			await syncOtherLast();

			await expectRecordCounts(ALL_RECORDS);
		});

		it("survives a restore of the server to before the undo", async () => {
			await syncInOrder(phone);
			restoreBackup = await backUpTeams(server.database, phone.scope.teamId);
			await undoLastImport(phone);
			await syncInOrder(phone, otherPhone);
			await restoreBackup();

			await syncOtherFirst();

			await expectRecordCounts(ALL_RECORDS);
		});

		describe("when it syncs after the undo of a synced import", () => {
			beforeEach(async () => {
				await syncInOrder(phone);
				await undoLastImport(phone);
				await syncInOrder(phone);
			});

			it("survives", async () => {
				await syncOtherFirst();

				await expectRecordCounts(ALL_RECORDS);
			});

			it("raises no conflict between the undo and an unsynced edit", async () => {
				await editRecord(otherPhone, "shots", (await listShots(otherPhone))[0]!.id, { rating: 4 });

				await syncOtherFirst();

				await expectRecordCounts(ALL_RECORDS);
			});

			it("survives the purge", async () => {
				const now = () => addYears(server.dependencies.clock.now(), 1);
				await purgeTombstones({ ...server.dependencies, clock: { now } });

				await syncOtherFirst();

				await expectRecordCounts(ALL_RECORDS);
			});

			it.each(SYNC_ORDERS)(
				"survives a server restore after which it syncs $order",
				async ({ syncPhones }) => {
					await syncInOrder(otherPhone);
					await restoreBackup();

					await syncPhones();

					await expectRecordCounts(ALL_RECORDS);
				},
			);

			it("can be undone too", async () => {
				await syncOtherFirst();

				await undoLastImport(otherPhone);
				await syncOtherFirst();

				await expectRecordCounts(NO_RECORDS);
			});
		});
	},
);

it("keeps a file that both phones import again after its undo from the next undo", async () => {
	await importFiles(phone, LOG);
	await undoLastImport(phone);
	await syncOtherLast();
	await importSimultaneously(LOG, otherPhone, phone);
	await syncOtherLast();

	await undoLastImport(phone);
	await syncOtherLast();

	await expectRecordCounts(ALL_RECORDS);
});

describe.each(IMPORT_ORDERS)(
	"another phone's import of the same backup with a $rank id",
	({ importOnBoth }) => {
		describe.each(["a new", "an existing"])("that adds a photo to %s shot", (shot) => {
			const ALL_RECORDS_AND_PHOTO = { ...ALL_RECORDS, photos: 1 };

			beforeEach(async () => {
				if (shot === "an existing") {
					await importFiles(phone, LOG);
					await syncOtherLast();
				}
				await importOnBoth(await createBackupWithPhoto());
			});

			it.each(SYNC_ORDERS)(
				"survives the undo of an unsynced import when it syncs $order",
				async ({ syncPhones }) => {
					await undoLastImport(phone);

					await syncPhones();

					await expectRecordCounts(ALL_RECORDS_AND_PHOTO);
				},
			);

			it.each(SYNC_ORDERS)(
				"survives the undo of a synced import when it syncs $order",
				async ({ syncPhones }) => {
					await syncInOrder(phone);
					await undoLastImport(phone);

					await syncPhones();

					await expectRecordCounts(ALL_RECORDS_AND_PHOTO);
				},
			);

			it("survives an undo after both have synced", async () => {
				await syncOtherLast();

				await undoLastImport(phone);
				await syncOtherLast();

				await expectRecordCounts(ALL_RECORDS_AND_PHOTO);
			});
		});
	},
);

describe("the undo of the only import", () => {
	beforeEach(() => importFiles(phone, LOG));

	it.each(SYNC_ORDERS)(
		"removes the records when a phone that pulled them syncs $order after a server restore",
		async ({ syncPhones }) => {
			await syncOtherLast();
			await undoLastImport(phone);
			await syncInOrder(phone);
			await restoreBackup();

			await syncPhones();

			await expectRecordCounts(NO_RECORDS);
		},
	);

	it.each(["before", "after"])(
		"removes the records of an unacknowledged push that arrives %s it",
		async (order) => {
			const { gateways, scope } = phone;
			const records = await gateways.syncStore.runTransaction(scope, async (transaction) =>
				transaction.findRecords(await transaction.listUnsyncedKeys()),
			);
			await undoLastImport(phone);

			if (order === "after") await syncInOrder(phone);
			await gateways.sync.pushRecords(scope, records.map(toPushRecord), { cursor: null, checkpoint: null });
			await syncOtherLast();

			await expectRecordCounts(NO_RECORDS);
		},
	);

	it("removes the records when the file is imported and undone again before a sync", async () => {
		await syncOtherLast();
		await undoLastImport(phone);
		await importFiles(phone, LOG);
		await undoLastImport(phone);

		await syncOtherLast();

		await expectRecordCounts(NO_RECORDS);
	});
});
