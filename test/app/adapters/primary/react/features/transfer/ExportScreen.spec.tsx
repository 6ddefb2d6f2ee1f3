import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { renderSettings } from "@/test/support/app/renderSettings";
import { pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { markJournalFetched, setPhoto, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";
import { countRecords, getLastSharedFile, importFiles } from "@/test/support/transfer/transferActions";

async function exportBackupWithMissingPhoto() {
	const server = new InMemorySyncServer();
	const app = await startSyncedApp(server);
	await setPhoto(app, await addShot(app, await addBag(app)), Uint8Array.of(1));
	app.device.attachmentFiles.files.clear();
	await renderSettings(app);
	await pressButton(/^Export/);
	await pressButton("Export backup");
	return app.device.documents;
}

describe("the Export screen", () => {
	it("says that an empty journal has nothing to export", async () => {
		await renderSettings(await startSyncedApp(new InMemorySyncServer()));

		await pressButton(/^Export/);

		expect(await screen.findByText("Nothing to export yet")).toBeOnTheScreen();
	});

	it("does not call a journal empty before it is fetched", async () => {
		await renderSettings(await startTestApp());

		await pressButton(/^Export/);

		expect(await screen.findByText("“Kitchen counter” isn’t on this phone")).toBeOnTheScreen();
	});

	it("says that other phones' changes may be missing when it cannot sync", async () => {
		const app = await startTestApp();
		await markJournalFetched(app);
		await addBag(app);
		await renderSettings(app);

		await pressButton(/^Export/);
		await pressButton("Export backup");

		expect(await screen.findByText("Recent changes may be missing")).toBeOnTheScreen();
	});

	it("exports the selected spreadsheet", async () => {
		const app = await startSyncedApp(new InMemorySyncServer());
		await addShot(app, await addBag(app));
		await renderSettings(app);
		await pressButton(/^Export/);

		await userEvent.press(await screen.findByRole("radio", { name: "Bags" }));
		await pressButton("Export CSV");

		await waitFor(() => expect(getLastSharedFile(app).name).toMatch(/^pucknote-bags-/));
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

describe.each(["Export backup", "Export CSV"])(
	"%s, after a first sync that was cut at 2 of 5 shots,",
	(buttonName) => {
		let server: InMemorySyncServer;
		let app: TestApp;

		beforeEach(async () => {
			server = new InMemorySyncServer();
			const otherApp = await startSyncedApp(server);
			const bagId = await addBag(otherApp);
			for (let index = 0; index < 5; index++) await addShot(otherApp, bagId);
			await syncInOrder(otherApp);

			server.pageSize = 3;
			const firstPage = server.delayResponse("pull");
			app = await startSyncedApp(server);
			server.failures = { pull: "network" };
			const sendFirstPage = await firstPage;
			sendFirstPage();
			await renderSettings(app);
			await pressButton(/^Export/);
		});

		it("says what is missing before it shares", async () => {
			await pressButton(buttonName);

			expect(await screen.findByText(/hasn’t finished fetching it, and has only 2 shots/)).toBeOnTheScreen();
			expect(app.device.documents.sharedFiles).toEqual([]);
		});

		it("finishes syncing once it can", async () => {
			server.failures = {};

			await pressButton(buttonName);

			const emptyApp = await startTestApp();
			await importFiles(emptyApp, getLastSharedFile(app));
			expect(await countRecords(emptyApp)).toMatchObject({ shots: 5 });
		});
	},
);
