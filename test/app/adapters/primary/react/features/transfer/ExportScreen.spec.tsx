import { screen } from "@testing-library/react-native";

import { addBag, addShot } from "@/test/support/app/journalActions";
import { renderSettings } from "@/test/support/app/renderSettings";
import { pressButton } from "@/test/support/app/screenActions";
import { startTestApp } from "@/test/support/app/startTestApp";
import { setPhoto } from "@/test/support/app/syncActions";

async function exportBackupWithMissingPhoto() {
	const app = await startTestApp();
	await setPhoto(app, await addShot(app, await addBag(app)), Uint8Array.of(1));
	app.device.attachmentFiles.files.clear();
	await renderSettings(app);
	await pressButton(/^Export/);
	await pressButton("Export backup");
	return app.device.documents;
}

describe("the Export screen", () => {
	it("says that an empty journal has nothing to export", async () => {
		await renderSettings(await startTestApp());

		await pressButton(/^Export/);

		expect(await screen.findByText("Nothing to export yet")).toBeOnTheScreen();
	});

	it("says how many photos are missing before it shares a backup", async () => {
		const documents = await exportBackupWithMissingPhoto();

		expect(await screen.findByText("1 photo is missing")).toBeOnTheScreen();
		expect(documents.sharedFiles).toEqual([]);
	});

	it("shares an incomplete backup when the user confirms", async () => {
		const documents = await exportBackupWithMissingPhoto();

		await pressButton("Export anyway");

		expect(documents.sharedFiles).toHaveLength(1);
	});
});
