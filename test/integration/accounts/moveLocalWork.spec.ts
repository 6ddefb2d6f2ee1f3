import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";
import { selectSyncPhase } from "@/app/core/sync/sync.selector";
import { syncAllWorkspaces } from "@/app/core/sync/usecases/syncAllWorkspaces";
import { selectPendingRemoval } from "@/app/core/team/team.selector";
import { moveLocalWork } from "@/app/core/team/usecases/moveLocalWork";
import { refreshTeams } from "@/app/core/team/usecases/refreshTeams";
import { countPortionsLeft } from "@/contract/portionStock";
import {
	addBag,
	addEquipment,
	addPortionBatch,
	addRecord,
	addSetup,
	addShot,
	findBag,
	listShots,
} from "@/test/support/app/journalActions";
import { editDraft, listDrafts, openDraft } from "@/test/support/app/shotFormActions";
import { findStoredPhoto, findStoredRecord, readPhotoFile, setPhoto } from "@/test/support/app/syncActions";
import { createTestMember, type TestAccount } from "@/test/support/server/accounts";
import type { TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { addJar, addLabel, LABELS } from "@/test/support/sync/testKindActions";
import { countRecords } from "@/test/support/transfer/transferActions";

import { startPhone } from "./startPhone";

jest.mock("@/contract/recordKinds", () => jest.requireActual("@/test/support/sync/testKinds"));
jest.mock("@/server/db/migrations", () => jest.requireActual("@/test/support/sync/testKindMigrations"));

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

let phone: Awaited<ReturnType<typeof startPhone>>;
let teamId: string;
let bagId: string;
let setupId: string;
let syncedShotId: string;
let portionedBagId: string;
let batchId: string;

// The team has a grinder, a setup, a 250 g bag with one 18 g shot, and a bag with 9 of its 10 portions.
beforeEach(async () => {
	phone = await startPhone(server, (await createTestMember(server, owner)).session);
	teamId = phone.scope.teamId;
	setupId = await addSetup(phone, { grinder_id: await addEquipment(phone) });
	portionedBagId = await addBag(phone, { name: "Huila" });
	batchId = await addPortionBatch(phone, portionedBagId, { portion_count: 10 });
	await addShot(phone, portionedBagId, { portion_batch_id: batchId, pulled_at: "2025-01-01T08:00:00.000Z" });
	bagId = await addBag(phone, { weight_g: 250 });
	syncedShotId = await addShot(phone, bagId, { dose_g: 18 });
	await phone.dispatch(syncAllWorkspaces());
	await owner.request("DELETE", `/team/members/${phone.scope.accountId}`);
	await phone.dispatch(refreshTeams());
});

async function moveAndSync() {
	await phone.dispatch(moveLocalWork(teamId));
	await phone.dispatch(syncAllWorkspaces());
}

async function countPortions(id: string) {
	return countPortionsLeft((await findBag(phone, id))!.portionBatches);
}

test("moves an unsent shot with the records that it refers to, and no other shot", async () => {
	await addShot(phone, bagId, { setup_id: setupId });
	await moveAndSync();
	expect(await countRecords(phone)).toMatchObject({ shots: 1, bags: 1, setups: 1, equipment: 1 });
	expect(selectSyncPhase(phone.getState())).toBe("idle");
});

test("moves an unsent bag", async () => {
	const newBagId = await addBag(phone);
	await moveAndSync();
	expect(await findBag(phone, newBagId)).toMatchObject({ syncStatus: "synced" });
});

test("moves an unsent photo with its synced shot", async () => {
	await setPhoto(phone, syncedShotId, await drawJpeg(16));
	await moveAndSync();
	expect(await findStoredPhoto(phone, syncedShotId)).toMatchObject({
		syncStatus: "synced",
		path: expect.any(String),
	});
});

test("moves a draft, which can then be saved with its bag and photo", async () => {
	const jpeg = Uint8Array.of(1, 2, 3);
	await phone.gateways.attachmentFiles.writeFile(phone.scope.accountId, "draft-photo.jpg", jpeg);
	const draft = editDraft(await openDraft(phone), { draftPhotoFileName: "draft-photo.jpg" });
	await phone.dispatch(storeShotDraft(draft));
	await moveAndSync();

	await phone.dispatch(saveShot((await listDrafts(phone))[0]!));
	expect(await listShots(phone)).toMatchObject([{ id: draft.shotId, bagName: "Guji Hambela" }]);
	expect(await readPhotoFile(phone, draft.shotId)).toEqual(jpeg);
});

test("moves a record of a kind that was added later", async () => {
	const labelId = await addLabel(phone, await addJar(phone, bagId));
	await moveAndSync();
	expect(await findStoredRecord(phone, LABELS, labelId)).toMatchObject({ syncStatus: "synced" });
});

test("keeps a bag's remaining coffee", async () => {
	await addShot(phone, bagId, { dose_g: 20 });
	await addRecord(phone, "coffee_uses", { bag_id: bagId, amount_g: 12 });
	await moveAndSync();
	expect(await findBag(phone, bagId)).toMatchObject({ remainingGrams: 200, shotCount: 1 });
});

test("keeps a bag's remaining coffee when every write after the copy fails", async () => {
	await addShot(phone, bagId, { dose_g: 20 });
	const { journal } = phone.gateways;
	const { runTransaction } = journal;
	const transactionSpy = jest
		.spyOn(journal, "runTransaction")
		.mockRejectedValue(new Error("Disk full"))
		.mockImplementationOnce(runTransaction);
	await Promise.allSettled([phone.dispatch(moveLocalWork(teamId))]);
	transactionSpy.mockRestore();

	await moveAndSync();
	expect((await findBag(phone, bagId))?.remainingGrams).toBe(212);
});

test("moves a bag's frozen portions with it", async () => {
	await addShot(phone, portionedBagId);
	await moveAndSync();
	expect(await countPortions(portionedBagId)).toBe(9);
});

test("does not give back the portions that the team's shots took", async () => {
	await addShot(phone, portionedBagId, { portion_batch_id: batchId });
	await moveAndSync();
	expect(await countPortions(portionedBagId)).toBe(8);
});

test("erases the team's workspace and ends the notice", async () => {
	await moveAndSync();
	expect(await phone.countShots(teamId)).toBe(0);
	expect(selectPendingRemoval(phone.getState())).toBeNull();
});

test("erases nothing when the copy fails", async () => {
	await addShot(phone, bagId);
	jest.spyOn(phone.gateways.journal, "runTransaction").mockRejectedValueOnce(new Error("Disk full"));
	await expect(phone.dispatch(moveLocalWork(teamId))).rejects.toThrow("Disk full");
	expect(await phone.countShots(teamId)).toBe(3);
});

test("adds no duplicate or conflict when it is repeated after an interruption", async () => {
	await addShot(phone, bagId);
	await phone.dispatch(storeShotDraft(editDraft(await openDraft(phone), { notes: "Sweet finish" })));
	const { keyValues } = phone.gateways;
	const { writeValue } = keyValues;
	const writeSpy = jest
		.spyOn(keyValues, "writeValue")
		.mockImplementation((scope, key, value) =>
			key.startsWith("shotDraft:") ? Promise.reject(new Error("Disk full")) : writeValue(scope, key, value),
		);
	await expect(phone.dispatch(moveLocalWork(teamId))).rejects.toThrow("Disk full");
	writeSpy.mockRestore();

	await moveAndSync();
	expect(await listShots(phone)).toHaveLength(1);
	expect(selectSyncPhase(phone.getState())).toBe("idle");
});
