import { screen, waitFor } from "@testing-library/react-native";

import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { addBag, addShot, editRecord, findBag } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton, pressTab } from "@/test/support/app/screenActions";
import { setConnection } from "@/test/support/app/setConnection";
import type { TestApp } from "@/test/support/app/startTestApp";
import { startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";

let server: InMemorySyncServer;
let app: TestApp;
let bagId: string;

beforeEach(async () => {
	server = new InMemorySyncServer();
	app = await startSyncedApp(server);
	bagId = await addBag(app);
});

describe("the banner", () => {
	beforeEach(async () => {
		await addShot(app, bagId);
		server.failures = { push: "unavailable" };
	});

	it("says that sync is paused after a failure", async () => {
		await renderApp(app);
		expect(await screen.findByText("Sync paused — will retry")).toBeVisible();
	});

	it("counts the pending changes while offline", async () => {
		await renderApp(app);
		await setConnection("offline");
		expect(await screen.findByText("2 changes waiting to sync")).toBeVisible();
	});

	it("offers a sign-in when the session has expired", async () => {
		server.failures = { push: "unauthorized" };
		await renderApp(app);
		expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
	});
});

it("offers an export before a new account replaces an expired session", async () => {
	server.failures = { push: "unauthorized" };
	await renderApp(app);
	await pressButton("Sign in");
	await pressButton("Create account");
	expect(await screen.findByRole("button", { name: "Export" })).toBeVisible();
});

it("is up to date after Sync now", async () => {
	server.failures = { push: "unavailable" };
	await renderApp(app);
	await pressTab("Settings");
	server.failures = {};
	await pressButton("Sync now");
	expect(await screen.findByText("Up to date")).toBeVisible();
});

describe("Review of a rejected bag", () => {
	beforeEach(async () => {
		server.rejections.set(bagId, { code: "invalid", reason: "Origin is required" });
		await renderApp(app);
		await pressButton("Review");
	});

	it("gives the reason", async () => {
		expect(await screen.findByText("Origin is required")).toBeVisible();
	});

	it("opens the bag's form on Fix", async () => {
		await pressButton("Fix");
		expect(await screen.findByDisplayValue("Guji Hambela")).toBeVisible();
	});
});

describe("Review of an edit that lost", () => {
	let otherApp: TestApp;
	beforeEach(async () => {
		await syncInOrder(app);
		otherApp = await startSyncedApp(server);
		otherApp.device.clock.advanceTime(1000);
		await editRecord(app, "bags", bagId, { weight_g: 200 });
	});

	async function openReview() {
		await syncInOrder(otherApp, app);
		await renderApp(app);
		await pressButton("Review");
	}

	it("shows what differs from the later edit", async () => {
		await editRecord(otherApp, "bags", bagId, { weight_g: 340 });
		await openReview();
		expect(await screen.findByLabelText("Weight. Now: 340 g. This edit: 200 g")).toBeVisible();
	});

	it("says who restored it on the card that undoes the Restore", async () => {
		await editRecord(otherApp, "bags", bagId, { weight_g: 340 });
		await openReview();
		await pressButton("Restore");
		expect(await screen.findByText(/^Replaced by you · /)).toBeVisible();
	});

	it("brings a deleted bag back on Restore", async () => {
		await otherApp.store.dispatch(deleteRecord({ table: "bags", id: bagId }));
		await openReview();
		await pressButton("Restore");
		await screen.findByText("Nothing to review");
		expect((await findBag(app, bagId))?.weight_g).toBe(200);
	});
});

it("repeats a delete that lost to a later edit, after a confirmation", async () => {
	await syncInOrder(app);
	const otherApp = await startSyncedApp(server);
	await app.store.dispatch(deleteRecord({ table: "bags", id: bagId }));
	otherApp.device.clock.advanceTime(1000);
	await editRecord(otherApp, "bags", bagId, { origin: "Kenya" });
	await syncInOrder(otherApp, app);
	await renderApp(app);
	await pressButton("Review");
	await pressButton("Delete again");
	await pressButton("Delete");
	await waitFor(async () => expect(await findBag(app, bagId)).toBeNull());
});
