import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { renderBagDetail } from "@/test/support/app/bagScreens";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { renderSettings } from "@/test/support/app/renderSettings";
import { pressButton, pressTab } from "@/test/support/app/screenActions";
import { setConnection } from "@/test/support/app/setConnection";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { findStoredPhoto, setPhoto, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";

const JOURNAL_TABS = ["Shots", "Bags", "Equipment"];

describe("a journal whose first sync has not finished", () => {
	it.each(JOURNAL_TABS)("is not called empty on %s", async (tabName) => {
		await renderApp(await startTestApp());
		await pressTab(tabName);
		expect(await screen.findByText("Your journal isn’t all here yet")).toBeVisible();
	});

	it("does not say that a bag has no shots", async () => {
		const app = await startTestApp();
		await addBag(app);
		await renderBagDetail(app);
		expect(await screen.findByText("No shots fetched yet")).toBeVisible();
	});

	it("asks for a connection while offline", async () => {
		await renderApp(await startTestApp());
		await setConnection("offline");
		expect(await screen.findByText("Connect to finish fetching your journal")).toBeVisible();
	});
});

describe("with a new shot", () => {
	let server: InMemorySyncServer;
	let app: TestApp;
	let shotId: string;

	beforeEach(async () => {
		server = new InMemorySyncServer();
		app = await startSyncedApp(server);
		shotId = await addShot(app, await addBag(app));
	});

	async function renderShotDetail() {
		await renderApp(app);
		await fireEventAsync.press(await screen.findByTestId("shot-row"));
		return screen.findByLabelText("Shot summary");
	}

	it.each(JOURNAL_TABS)("%s says that sync is paused after a failure", async (tabName) => {
		server.failures = { push: "unavailable" };
		await renderApp(app);
		await pressTab(tabName);
		expect(await screen.findByText("Sync paused — will retry")).toBeVisible();
	});

	it("sync is paused after 10 s without a response", async () => {
		void server.delayResponse("push");
		await renderApp(app);
		await act(async () => app.device.clock.advanceTime(10_000));
		expect(screen.getByText("Sync paused — will retry")).toBeVisible();
	});

	it("a late response ends the pause", async () => {
		const delay = server.delayResponse("push");
		await renderSettings(app);
		await act(async () => app.device.clock.advanceTime(10_000));
		await act(await delay);
		expect(await screen.findByText("Up to date")).toBeVisible();
	});

	it("Settings is not up to date while a change is rejected", async () => {
		server.rejections.set(shotId, { code: "invalid", reason: "Grind is required" });
		await renderSettings(app);
		expect(await screen.findByText("Waiting for your review")).toBeVisible();
	});

	it("the shot has no pill once it has synced", async () => {
		await syncInOrder(app);
		expect(await renderShotDetail()).not.toHaveTextContent(/sync/i);
	});

	it("the shot waits to sync while its photo is unsent", async () => {
		await syncInOrder(app);
		await setPhoto(app, shotId, Uint8Array.of(1));
		server.failures = { uploadAttachment: "unavailable" };
		expect(await renderShotDetail()).toHaveTextContent(/Waiting to sync/);
	});

	describe("whose photo is refused", () => {
		beforeEach(async () => {
			await setPhoto(app, shotId, Uint8Array.of(1));
			server.failures = { uploadAttachment: "too_large" };
			await syncInOrder(app);
		});

		it("the shot needs review", async () => {
			expect(await renderShotDetail()).toHaveTextContent(/Needs review/);
		});

		it("Fix and Save send the photo again", async () => {
			server.failures = {};
			await renderApp(app);
			await pressButton("Review");
			await pressButton("Fix");
			await pressButton(/^Save/);
			await act(() => syncInOrder(app));
			expect(await findStoredPhoto(app, shotId)).toMatchObject({ syncStatus: "synced" });
		});
	});
});
