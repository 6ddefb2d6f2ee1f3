import type { AttachmentView } from "@/app/core/attachments/attachment.model";
import { deleteUnusedAttachmentFiles } from "@/app/core/attachments/usecases/deleteUnusedAttachmentFiles";
import {
	bagFormSchema,
	type BagFormValues,
	buildBagCopyValues,
	buildBagEditValues,
	NEW_BAG_VALUES,
} from "@/app/core/bags/bagForm";
import { deleteBagDraft, recoverBagDraft, storeBagDraft } from "@/app/core/bags/usecases/bagDrafts";
import { saveBag } from "@/app/core/bags/usecases/saveBag";
import { pickDraftPhoto } from "@/app/core/photos/usecases/draftPhoto";
import { addBag, editRecord, findBag } from "@/test/support/app/journalActions";
import { createTemporaryPhoto } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { importFiles, shareBackup } from "@/test/support/transfer/transferActions";

const VALUES: BagFormValues = {
	...NEW_BAG_VALUES,
	roaster: "North Kiln",
	name: "Huila",
	weight_g: "250",
	currency: "EUR",
};

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

async function saveNewBag(values: Partial<BagFormValues>, inheritedPhoto?: AttachmentView | null) {
	const bagId = app.gateways.ids.createId();
	await app.store.dispatch(
		saveBag(bagId, null, bagFormSchema.parse({ ...VALUES, ...values }), inheritedPhoto),
	);
	return (await findBag(app, bagId))!;
}

async function pickPhoto() {
	app.device.photoPicker.pickedUri = createTemporaryPhoto(app);
	return (await app.store.dispatch(pickDraftPhoto("library")))!;
}

function listFileNames() {
	return app.gateways.attachmentFiles.listFileNames(app.scope.accountId);
}

describe("a bag's price", () => {
	it("is stored with the selected currency", async () => {
		expect(await saveNewBag({ price: "12,50" })).toMatchObject({ price: 12.5, currency: "EUR" });
	});

	it("has no currency while it is blank", async () => {
		expect(await saveNewBag({ price: " " })).toMatchObject({ price: null, currency: null });
	});

	it("reports its error on its own field", () => {
		expect(bagFormSchema.safeParse({ ...VALUES, price: "12-15" }).error?.issues).toMatchObject([
			{ path: ["price"], message: "Price must be a number, such as 12.50" },
		]);
	});

	it("keeps the form's currency when sync changed it during the edit", async () => {
		const bag = await saveNewBag({ price: "12" });
		await editRecord(app, "bags", bag.id, { price: 1800, currency: "JPY" });

		await app.store.dispatch(
			saveBag(bag.id, bag, bagFormSchema.parse({ ...buildBagEditValues(bag), price: "14" })),
		);

		expect(await findBag(app, bag.id)).toMatchObject({ price: 14, currency: "EUR" });
	});
});

describe("a copy of a bag", () => {
	it("has its details but not its verdict", async () => {
		const details = { variety: "SL28", is_decaf: true, tasting_notes: "Plum", price: 12.5, currency: "GBP" };
		const source = await findBag(app, await addBag(app, { ...details, rating: 5, would_buy_again: true }));

		expect(await saveNewBag(buildBagCopyValues(source!))).toMatchObject({
			...details,
			rating: null,
			would_buy_again: null,
		});
	});

	it("has its own file of the photo", async () => {
		const source = await saveNewBag({ draftPhotoFileName: await pickPhoto() });

		const copy = await saveNewBag({}, source.photo);

		expect(copy.photo?.fileName).not.toBe(source.photo?.fileName);
		expect(await listFileNames()).toEqual(
			expect.arrayContaining([source.photo?.fileName, copy.photo?.fileName]),
		);
	});

	it("has no photo after the user removes it", async () => {
		const source = await saveNewBag({ draftPhotoFileName: await pickPhoto() });

		expect(await saveNewBag({ isSavedPhotoRemoved: true }, source.photo)).toMatchObject({
			photo: null,
		});
	});
});

it("restores a bag's photo from a backup", async () => {
	const bag = await saveNewBag({ draftPhotoFileName: await pickPhoto() });
	const emptyApp = await startTestApp();

	await importFiles(emptyApp, await shareBackup(app));

	expect(await findBag(emptyApp, bag.id)).toMatchObject({ photo: { fileName: expect.any(String) } });
});

it.each(["sl28", "blackcurrant"])("finds a bag by its variety or tasting note %j", async (searchQuery) => {
	await addBag(app);
	await addBag(app, { variety: "SL28", tasting_notes: "Blackcurrant" });

	expect(await app.gateways.bags.countBagsByStatus(app.scope, searchQuery)).toMatchObject({ unopened: 1 });
});

describe("a bag draft", () => {
	let draftPhotoFileName: string;
	beforeEach(async () => {
		draftPhotoFileName = await pickPhoto();
		await app.store.dispatch(
			storeBagDraft({ formId: "new", changes: { draftPhotoFileName }, isPickingPhoto: false }),
		);
	});

	it("keeps its photo through a clean-up", async () => {
		await app.store.dispatch(deleteUnusedAttachmentFiles());
		expect(await listFileNames()).toEqual([draftPhotoFileName]);
	});

	it("is deleted with its photo", async () => {
		await app.store.dispatch(deleteBagDraft("new"));
		expect(await listFileNames()).toEqual([]);
	});

	it("is not recovered by another form", async () => {
		expect(await app.store.dispatch(recoverBagDraft("other"))).toBeNull();
	});

	it("is recovered with the photo that was being picked", async () => {
		await app.store.dispatch(
			storeBagDraft({ formId: "new", changes: { name: "Huila" }, isPickingPhoto: true }),
		);
		app.device.photoPicker.interruptedUri = createTemporaryPhoto(app);

		expect(await app.store.dispatch(recoverBagDraft("new"))).toEqual({
			name: "Huila",
			draftPhotoFileName: expect.stringMatching(/^draft-/),
		});
	});
});
