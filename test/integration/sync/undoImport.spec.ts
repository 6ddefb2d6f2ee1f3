import { addYears } from "date-fns/addYears";

import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { undoImport } from "@/app/core/transfer/usecases/undoImport";
import { formatRecordKey } from "@/contract/records";
import { purgeTombstones } from "@/server/sync/purgeTombstones";
import type { TestFile } from "@/test/fakes/InMemoryDocuments";
import { addCoffeeUse, addShot, editRecord, findBag, listShots } from "@/test/support/app/journalActions";
import { listConflicts } from "@/test/support/app/reviewActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { findStoredPhoto, setPhoto, syncInOrder } from "@/test/support/app/syncActions";
import type { TestAccount } from "@/test/support/server/accounts";
import type { TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";
import {
	buildCsvFile,
	countRecords,
	importFiles,
	importWithDeleted,
	previewFiles,
	readPastImports,
	shareBackup,
	undoLastImport,
} from "@/test/support/transfer/transferActions";
import { drawCupPhoto } from "@/dev/sample/drawCupPhoto";

const LOG = buildCsvFile(
	"date,coffee,dose,yield,time,grind,grinder,tasse",
	"2026-03-01,Guji,18,36,28,12,Niche Zero,40",
	"2026-03-02,Guji,18,38,30,11,Niche Zero,41",
);
const NO_RECORDS = { shots: 0, bags: 0, setups: 0, equipment: 0 };
const ALL_RECORDS = { shots: 2, bags: 1, setups: 1, equipment: 1 };

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

let phone: TestApp;
let otherPhone: TestApp;
let shotId: string;
let bagId: string;

const syncPhones = () => syncInOrder(phone, otherPhone, phone);
const deleteShot = (id: string) => phone.store.dispatch(deleteRecord({ table: "shots", id }));

async function createBackup(jpeg: Uint8Array<ArrayBuffer>) {
	const otherJournal = await startTestApp();
	await importFiles(otherJournal, LOG);
	await setPhoto(otherJournal, shotId, jpeg);
	return shareBackup(otherJournal);
}

beforeEach(async () => {
	phone = await startSyncedPhone(server, owner);
	otherPhone = await startSyncedPhone(server, owner);
	await importFiles(phone, LOG);
	await syncPhones();
	({ id: shotId, bag_id: bagId } = (await listShots(phone))[0]!);
});

describe("undoing an import that has synced", () => {
	it("removes its records from every phone", async () => {
		const result = await undoLastImport(phone);
		await syncPhones();

		expect(result).toMatchObject({ removedCounts: ALL_RECORDS, keptCounts: NO_RECORDS });
		expect(await countRecords(otherPhone)).toMatchObject(NO_RECORDS);
	});

	it("removes it from the past imports", async () => {
		await undoLastImport(phone);

		expect(await readPastImports(phone)).toEqual([]);
	});

	it("changes nothing when it is cancelled", async () => {
		const [pastImport] = await readPastImports(phone);

		await expect(
			phone.store.dispatch(undoImport(pastImport!.id, { signal: AbortSignal.abort() })),
		).rejects.toThrow("aborted");

		expect(await countRecords(phone)).toMatchObject(ALL_RECORDS);
	});

	it("keeps and reports an edited shot with what it refers to", async () => {
		await editRecord(otherPhone, "shots", shotId, { rating: 5 });
		await syncPhones();

		const { keptCounts } = await undoLastImport(phone);

		expect(keptCounts).toMatchObject({ ...ALL_RECORDS, shots: 1 });
		expect(await listShots(phone)).toMatchObject([{ id: shotId }]);
	});

	it("keeps a shot that was given a photo", async () => {
		await setPhoto(phone, shotId, await drawCupPhoto());

		await undoLastImport(phone);

		expect(await listShots(phone)).toMatchObject([{ id: shotId }]);
	});

	it.each([
		["a shot", addShot],
		["a use", addCoffeeUse],
	])("keeps a bag that has gained %s", async (_name, addChild) => {
		await addChild(phone, bagId);

		expect((await undoLastImport(phone)).keptCounts).toMatchObject({ ...NO_RECORDS, bags: 1 });
	});

	it.each(["before", "after"])("loses to an offline edit that reaches the server %s it", async (order) => {
		await editRecord(otherPhone, "shots", shotId, { rating: 5 });
		phone.device.clock.timeMs += 60_000;
		await undoLastImport(phone);

		if (order === "before") await syncInOrder(otherPhone);
		await syncPhones();

		expect(await listShots(phone)).toMatchObject([{ id: shotId, rating: 5, syncStatus: "synced" }]);
		expect(await findBag(phone, bagId)).toMatchObject({ name: "Guji" });
	});

	it("lets any phone import the file again with other columns", async () => {
		await undoLastImport(phone);
		await syncPhones();

		await importFiles(otherPhone, LOG, {
			columns: { date: 0, coffee: 1, dose: 2, time: 4, grind: 5, yield: 7 },
		});
		await syncPhones();

		expect(await listShots(phone)).toMatchObject([{ yield_g: 41 }, { yield_g: 40 }]);
	});

	it("lets a new phone import the file again after the purge", async () => {
		await undoLastImport(phone);
		await syncPhones();
		const now = () => addYears(server.dependencies.clock.now(), 1);
		await purgeTombstones({ ...server.dependencies, clock: { now } });
		const newPhone = await startSyncedPhone(server, owner);

		await importFiles(newPhone, LOG);
		await syncInOrder(newPhone, phone);

		expect(await countRecords(phone)).toMatchObject(ALL_RECORDS);
	});

	it("causes no conflict when a shot that is imported again is edited before it syncs", async () => {
		await undoLastImport(phone);
		await syncPhones();

		await importFiles(phone, LOG);
		await editRecord(phone, "shots", shotId, { rating: 5 });
		await syncPhones();

		expect(await listConflicts(phone)).toEqual([]);
	});

	it("works again after the file is imported again", async () => {
		await undoLastImport(phone);
		await importFiles(phone, LOG);
		await syncPhones();

		await undoLastImport(phone);
		await syncPhones();

		expect(await countRecords(otherPhone)).toMatchObject(NO_RECORDS);
	});
});

describe("a file that is imported while its rows are already in the journal", () => {
	const EXTENDED_LOG = { ...LOG, content: `${LOG.content}\n2026-03-03,Guji,18,40,31,10,Niche Zero,42` };

	it("keeps them from the undo of the phone that added them", async () => {
		await importFiles(otherPhone, LOG);
		await syncPhones();

		expect(await undoLastImport(phone)).toMatchObject({ removedCounts: NO_RECORDS, keptCounts: ALL_RECORDS });
	});

	it.each(["before", "after"])(
		"keeps them from a later undo that reaches the server %s it",
		async (order) => {
			await importFiles(otherPhone, LOG);
			phone.device.clock.timeMs += 60_000;
			await undoLastImport(phone);

			if (order === "after") await syncInOrder(otherPhone);
			await syncPhones();

			expect(await countRecords(phone)).toMatchObject(ALL_RECORDS);
			expect(await phone.gateways.equipment.listEquipment(phone.scope)).toMatchObject([{ retired_at: null }]);
		},
	);

	it("loses without a conflict to an offline edit of one", async () => {
		await editRecord(phone, "shots", shotId, { rating: 5 });
		await importFiles(otherPhone, LOG);

		await syncInOrder(otherPhone, phone, otherPhone);

		expect((await listShots(otherPhone))[0]).toMatchObject({ rating: 5 });
		expect(await listConflicts(phone)).toEqual([]);
	});

	it("loses without a conflict to an offline delete of one", async () => {
		await deleteShot(shotId);
		await importFiles(otherPhone, LOG);

		await syncInOrder(otherPhone, phone, otherPhone);

		expect(await listShots(otherPhone)).toHaveLength(1);
		expect(await listConflicts(phone)).toEqual([]);
	});

	it("has nothing left to keep the next time", async () => {
		await importFiles(otherPhone, LOG);

		expect((await previewFiles(otherPhone, LOG)).plan.pinnedRecords).toEqual([]);
	});

	it("removes only its own rows when it is undone", async () => {
		await importFiles(otherPhone, EXTENDED_LOG);

		await undoLastImport(otherPhone);

		expect(await countRecords(otherPhone)).toMatchObject(ALL_RECORDS);
	});

	it("lets the phone that added them undo both imports", async () => {
		await importFiles(phone, EXTENDED_LOG);

		await undoLastImport(phone);
		await undoLastImport(phone);

		expect(await countRecords(phone)).toMatchObject(NO_RECORDS);
	});
});

describe("a file that two phones import without a pull between", () => {
	const file = buildCsvFile("date,coffee,dose,yield,time,grind,tasse", "2026-03-05,Huila,18,36,28,12,40");

	beforeEach(async () => {
		await importFiles(phone, file);
		await syncInOrder(phone);
		otherPhone.device.clock.timeMs += 60_000;
	});

	it.each(["before", "after"])("survives an earlier undo that reaches the server %s it", async (order) => {
		await undoLastImport(phone);
		await importFiles(otherPhone, file);

		if (order === "after") await syncInOrder(otherPhone);
		await syncPhones();

		expect(await countRecords(phone)).toMatchObject({ shots: 3, bags: 2 });
		expect(await countRecords(otherPhone)).toMatchObject({ shots: 3, bags: 2 });
	});

	it("survives the undo of the second import", async () => {
		await importFiles(otherPhone, file);
		await syncPhones();

		await undoLastImport(otherPhone);
		await syncPhones();

		expect(await countRecords(phone)).toMatchObject({ shots: 3, bags: 2 });
	});

	it("has the values of the first import on both", async () => {
		await importFiles(otherPhone, file, {
			columns: { date: 0, coffee: 1, dose: 2, time: 4, grind: 5, yield: 6 },
		});

		await syncPhones();

		expect((await listShots(phone))[0]).toMatchObject({ yield_g: 36 });
		expect((await listShots(otherPhone))[0]).toMatchObject({ yield_g: 36 });
	});
});

describe("a photo that an import added to an existing shot", () => {
	let backup: TestFile;

	beforeEach(async () => {
		backup = await createBackup(await drawCupPhoto());
		await importFiles(phone, backup);
		await syncPhones();
	});

	it("is removed from every phone by the undo", async () => {
		const { removedCounts } = await undoLastImport(phone);
		await syncPhones();

		expect(removedCounts).toMatchObject({ shots: 0, photos: 1 });
		expect(await countRecords(otherPhone)).toMatchObject({ shots: 2, photos: 0 });
	});

	it("is not removed once the user has replaced it", async () => {
		await setPhoto(phone, shotId, await drawCupPhoto());

		await undoLastImport(phone);

		expect(await countRecords(phone)).toMatchObject({ shots: 2, photos: 1 });
	});

	it.each(["before", "after"])(
		"is kept by another phone's import that reaches the server %s the undo",
		async (order) => {
			await importFiles(otherPhone, backup);
			await undoLastImport(phone);

			if (order === "before") await syncInOrder(otherPhone);
			await syncPhones();

			expect(await countRecords(phone)).toMatchObject({ shots: 2, photos: 1 });
			expect(await countRecords(otherPhone)).toMatchObject({ shots: 2, photos: 1 });
		},
	);

	it("is not counted by another phone's import", async () => {
		expect(await importFiles(otherPhone, backup)).toMatchObject({
			newCounts: { photos: 0 },
			pastImport: null,
		});
	});

	it("is not replaced by another phone's import of a different photo", async () => {
		const { path } = (await findStoredPhoto(phone, shotId))!;

		await importFiles(otherPhone, await createBackup(await drawJpeg(8)));
		await syncPhones();

		expect(await findStoredPhoto(otherPhone, shotId)).toMatchObject({ path, syncStatus: "synced" });
	});

	it("is removed by the undo after the same phone has imported the file again", async () => {
		await importFiles(phone, backup);
		await syncPhones();

		await undoLastImport(phone);
		await syncPhones();

		expect(await countRecords(otherPhone)).toMatchObject({ shots: 2, photos: 0 });
	});

	it.each(["synced", "unsynced"])("can be imported and undone again after a %s undo", async (status) => {
		await undoLastImport(phone);
		if (status === "synced") await syncPhones();
		await importFiles(phone, backup);
		await syncPhones();

		await undoLastImport(phone);
		await syncPhones();

		expect(await countRecords(otherPhone)).toMatchObject({ shots: 2, photos: 0 });
	});

	it("returns when the file is imported after the undo", async () => {
		await undoLastImport(phone);
		await syncPhones();

		await importFiles(phone, backup);
		await syncPhones();

		expect(await countRecords(otherPhone)).toMatchObject({ shots: 2, photos: 1 });
	});
});

describe("the photo of a shot that an undo removed", () => {
	let backup: TestFile;

	beforeEach(async () => {
		await undoLastImport(phone);
		backup = await createBackup(await drawJpeg(8));
		await importFiles(phone, backup);
		await syncPhones();
		await undoLastImport(phone);
	});

	it("is counted when the backup is imported again", async () => {
		expect((await importFiles(phone, backup)).newCounts).toMatchObject({ shots: 2, photos: 1 });
	});

	it.each(["a synced", "an unsynced"])("is replaced by another backup's after %s undo", async (status) => {
		const undonePath = (await findStoredPhoto(phone, shotId))!.path;
		if (status === "a synced") await syncPhones();

		await importFiles(phone, await createBackup(await drawJpeg(64)));
		await syncPhones();

		const { path } = (await findStoredPhoto(phone, shotId))!;
		expect(path).not.toBe(undonePath);
		expect(await findStoredPhoto(otherPhone, shotId)).toMatchObject({ path, syncStatus: "synced" });
	});

	it("is not imported over one that a user added offline", async () => {
		await setPhoto(otherPhone, shotId, await drawJpeg(64));
		const { updatedAt } = (await findStoredPhoto(otherPhone, shotId))!;

		await importFiles(phone, backup);
		await syncPhones();

		expect(await findStoredPhoto(phone, shotId)).toMatchObject({ updatedAt });
	});
});

describe("a deleted record that a file holds", () => {
	it("returns on every phone, without a conflict, when the user chooses it", async () => {
		await deleteShot(shotId);
		await syncPhones();

		await importWithDeleted(phone, LOG);
		await syncPhones();

		expect(await countRecords(otherPhone)).toMatchObject(ALL_RECORDS);
		expect(await listConflicts(otherPhone)).toEqual([]);
	});

	it("returns with its deleted bag, and without the shots that were not chosen", async () => {
		for (const { id } of await listShots(phone)) await deleteShot(id);
		await phone.store.dispatch(deleteRecord({ table: "bags", id: bagId }));

		await importFiles(phone, LOG, { restoredKeys: [formatRecordKey({ table: "shots", id: shotId })] });

		expect(await countRecords(phone)).toMatchObject({ shots: 1, bags: 1 });
	});

	it("returns from a backup with its photo", async () => {
		await setPhoto(phone, shotId, await drawCupPhoto());
		await syncPhones();
		const backup = await shareBackup(phone);
		await deleteShot(shotId);
		await syncPhones();

		await importWithDeleted(phone, backup);
		await syncPhones();

		expect(await findStoredPhoto(otherPhone, shotId)).toMatchObject({ path: expect.any(String) });
		expect(await countRecords(otherPhone)).toMatchObject({ shots: 2, photos: 1 });
	});

	it("is offered again after the import that restored it is undone", async () => {
		await deleteShot(shotId);
		await importWithDeleted(phone, LOG);

		await undoLastImport(phone);

		expect((await previewFiles(phone, LOG)).plan).toMatchObject({
			newRecords: [],
			deletedRecords: [{ id: shotId }],
		});
	});
});
