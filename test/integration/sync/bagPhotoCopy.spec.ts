import sharp from "sharp";

import { openAttachment } from "@/app/core/attachments/usecases/downloadAttachments";
import { bagFormSchema, buildBagCopyValues } from "@/app/core/bags/bagForm";
import { completePhotoCopies } from "@/app/core/bags/usecases/copyBagPhoto";
import { saveBag } from "@/app/core/bags/usecases/saveBag";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { PHOTO_LIMITS } from "@/contract/limits";
import { drawCupPhoto } from "@/dev/sample/drawCupPhoto";
import { addBag, findBag } from "@/test/support/app/journalActions";
import { listConflicts } from "@/test/support/app/reviewActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork, syncInOrder } from "@/test/support/app/syncActions";
import type { TestAccount } from "@/test/support/server/accounts";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

let phone: TestApp;
let otherPhone: TestApp;
let sourceId: string;
let copyId: string;

function setBagPhoto({ store }: TestApp, id: string, fileName: string | null) {
	return store.dispatch(
		writeJournal((writer) => writer.setAttachment({ table: "bags", id, slot: "photo" }, fileName)),
	);
}

async function readPhotoWidth(app: TestApp, id: string) {
	await app.store.dispatch(openAttachment({ table: "bags", id, slot: "photo" }));
	const { photo } = (await findBag(app, id))!;
	const bytes = await app.gateways.attachmentFiles.readFile(app.scope.accountId, photo!.fileName!);
	return (await sharp(bytes!).metadata()).width;
}

beforeEach(async () => {
	phone = await startSyncedPhone(server, owner);
	otherPhone = await startSyncedPhone(server, owner);
	sourceId = await addBag(otherPhone);
	await otherPhone.gateways.attachmentFiles.writeFile(
		otherPhone.scope.accountId,
		"bag.jpg",
		await drawCupPhoto(),
	);
	await setBagPhoto(otherPhone, sourceId, "bag.jpg");
	await syncInOrder(otherPhone, phone);

	const source = (await findBag(phone, sourceId))!;
	copyId = phone.gateways.ids.createId();
	await phone.store.dispatch(
		saveBag(copyId, null, bagFormSchema.parse(buildBagCopyValues(source)), source.photo),
	);
});

describe("a bag that is copied on a phone that has only its thumbnail", () => {
	it("has the thumbnail before a sync", async () => {
		expect(await readPhotoWidth(phone, copyId)).toBe(PHOTO_LIMITS.thumbnailEdgePixels);
	});

	it("has the full photo on every phone, without a conflict, after a sync", async () => {
		const download = jest.spyOn(phone.gateways.sync, "downloadAttachment");
		await syncInOrder(phone);
		await download.mock.results[0]!.value;
		await flushBackgroundWork();
		await syncInOrder(phone, otherPhone);

		expect(await readPhotoWidth(otherPhone, copyId)).toBe(await readPhotoWidth(phone, sourceId));
		expect(await listConflicts(phone)).toEqual([]);
	});

	it("stays without a photo once the user has removed it", async () => {
		await setBagPhoto(phone, copyId, null);

		await phone.store.dispatch(completePhotoCopies());

		expect(await findBag(phone, copyId)).toMatchObject({ photo: null });
	});

	it("keeps the thumbnail when its source was deleted", async () => {
		await otherPhone.store.dispatch(deleteRecord({ table: "bags", id: sourceId }));
		await syncInOrder(otherPhone);

		await phone.store.dispatch(completePhotoCopies());

		expect(await readPhotoWidth(phone, copyId)).toBe(PHOTO_LIMITS.thumbnailEdgePixels);
	});
});
