import { signOut } from "@/app/core/account/usecases/signOut";
import { pickDraftPhoto, recoverDraftPhoto } from "@/app/core/photos/usecases/draftPhoto";
import { createTemporaryPhoto } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let temporaryUri: string;

beforeEach(async () => {
	app = await startTestApp();
	temporaryUri = createTemporaryPhoto(app);
	app.device.photoPicker.pickedUri = temporaryUri;
});

const hasTemporaryFile = () => app.device.attachmentFiles.files.has(temporaryUri);

describe("the picker's temporary files are deleted", () => {
	it("after a pick", async () => {
		await app.store.dispatch(pickDraftPhoto("library"));
		expect(hasTemporaryFile()).toBe(false);
	});

	it("after a recovered pick", async () => {
		app.device.photoPicker.interruptedUri = temporaryUri;
		await app.store.dispatch(recoverDraftPhoto());
		expect(hasTemporaryFile()).toBe(false);
	});

	it("after a pick that could not be stored", async () => {
		jest.spyOn(app.device.attachmentFiles, "importFile").mockRejectedValue(new Error("Disk full"));
		await expect(app.store.dispatch(pickDraftPhoto("library"))).rejects.toThrow("Disk full");
		expect(hasTemporaryFile()).toBe(false);
	});

	it("at sign-out", async () => {
		await app.store.dispatch(signOut());
		expect(hasTemporaryFile()).toBe(false);
	});
});

it("keeps a picked photo whose temporary files cannot be deleted", async () => {
	jest.spyOn(app.device.photoPicker, "deleteTemporaryFiles").mockRejectedValue(new Error("Busy"));
	const fileName = await app.store.dispatch(pickDraftPhoto("library"));
	expect(await app.device.attachmentFiles.listFileNames(app.scope.accountId)).toEqual([fileName]);
});
