import { fireEventAsync, screen, within } from "@testing-library/react-native";

import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { renderBagDetail, renderBagsTab } from "@/test/support/app/bagScreens";
import { addBag, addPortionBatch, addShot, findBag } from "@/test/support/app/journalActions";
import { pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { markJournalFetched, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	await markJournalFetched(app);
	app.device.clock.timeMs = new Date("2026-03-11T12:00").getTime();
});

it("shows No shots yet for a bag without shots", async () => {
	await addBag(app);
	await renderBagDetail(app);
	expect(await screen.findByText("No shots yet")).toBeOnTheScreen();
});

it("estimates the shots left from the latest dose", async () => {
	const bagId = await addBag(app, { weight_g: 250, roast_date: "2026-03-01" });
	await addShot(app, bagId, { dose_g: 10, pulled_at: "2026-03-09T08:00:00.000Z" });
	await addShot(app, bagId, { dose_g: 20, pulled_at: "2026-03-10T08:00:00.000Z" });
	await renderBagDetail(app);
	expect(await screen.findByText("10 days off roast · about 11 shots left")).toBeOnTheScreen();
});

it("completes a bag at 0 g from its prompt", async () => {
	const bagId = await addBag(app, { weight_g: 18 });
	await addShot(app, bagId, { dose_g: 18 });
	await renderBagDetail(app);
	const prompt = await screen.findByLabelText("Empty bag");
	await fireEventAsync.press(within(prompt).getByRole("button", { name: "Mark completed" }));
	const sheet = await screen.findByLabelText("How was Guji Hambela?");
	await fireEventAsync.press(within(sheet).getByRole("button", { name: "Mark completed" }));
	await screen.findByRole("button", { name: "Reopen" });
	expect(await findBag(app, bagId)).toMatchObject({ status: "completed" });
});

it("names the frozen portions that are left before it completes a bag", async () => {
	await addPortionBatch(app, await addBag(app, { status: "open" }), { portion_count: 7 });
	await renderBagDetail(app);
	await pressButton("Mark completed");
	expect(await screen.findByText(/takes 7 frozen portions of 18 g out of your stock/)).toBeOnTheScreen();
});

it("has no Freeze portions once all of the coffee is in portions", async () => {
	await addPortionBatch(app, await addBag(app, { weight_g: 180 }), { portion_count: 10, portion_g: 18 });
	await renderBagDetail(app);
	await screen.findByRole("button", { name: "Used elsewhere" });
	expect(screen.queryByRole("button", { name: "Freeze portions" })).not.toBeOnTheScreen();
});

it("freezes less than a dose as one smaller portion", async () => {
	await addBag(app, { weight_g: 15 });
	await renderBagDetail(app);
	await pressButton("Freeze portions");
	await pressButton("Save batch");
	expect(await screen.findByText("1 × 15")).toBeOnTheScreen();
});

it("records today as the freeze date on Freeze", async () => {
	const bagId = await addBag(app);
	await renderBagDetail(app);
	await pressButton("Freeze");
	await screen.findByRole("button", { name: "Thaw" });
	expect(await findBag(app, bagId)).toMatchObject({ freeze_date: "2026-03-11", thaw_date: null });
});

it("records today as the thaw date on Thaw", async () => {
	const bagId = await addBag(app, { freeze_date: "2026-02-01" });
	await renderBagDetail(app);
	await pressButton("Thaw");
	await screen.findByText("Thawed");
	expect(await findBag(app, bagId)).toMatchObject({ freeze_date: "2026-02-01", thaw_date: "2026-03-11" });
});

it("keeps the earlier period when a thawed bag is frozen again", async () => {
	const period = { freeze_date: "2026-02-01", thaw_date: "2026-03-01" };
	const bagId = await addBag(app, period);
	await renderBagDetail(app);
	await pressButton("Freeze");
	await screen.findByRole("button", { name: "Thaw" });
	expect(await findBag(app, bagId)).toMatchObject({ past_freezes: [period], freeze_date: "2026-03-11" });
});

it("offers Freeze again after a thaw on the day of freezing", async () => {
	await addBag(app, { freeze_date: "2026-03-11" });
	await renderBagDetail(app);
	await pressButton("Thaw");
	expect(await screen.findByRole("button", { name: "Freeze" })).toBeOnTheScreen();
});

it("copies the coffee into a full, unopened bag without dates on Buy again", async () => {
	const dates = { roast_date: "2026-01-01", freeze_date: "2026-01-11" };
	await addShot(app, await addBag(app, { ...dates, origin: "Ethiopia", adjustment_g: -50 }));
	await renderBagDetail(app);
	await pressButton("Buy again");
	await pressButton("Save bag");
	await screen.findByRole("tab", { name: "Unopened 1", selected: true });
	await screen.findByText("No roast date");
	expect(screen.getByTestId("bag-card")).toHaveTextContent(
		["HL", "Harbour Lane", "Guji Hambela", "No roast date", "250 g"].join(""),
	);
	await pressButton("Harbour Lane");
	expect(await screen.findByText("Ethiopia")).toBeOnTheScreen();
});

it("copies a photo on Buy again when the device has only its thumbnail", async () => {
	const server = new InMemorySyncServer();
	const [phone, otherPhone] = [await startSyncedApp(server), await startSyncedApp(server)];
	const key = { table: "bags", id: await addBag(otherPhone), slot: "photo" } as const;
	await otherPhone.gateways.attachmentFiles.writeFile(
		otherPhone.scope.accountId,
		"bag.jpg",
		Uint8Array.of(1),
	);
	await otherPhone.store.dispatch(writeJournal((writer) => writer.setAttachment(key, "bag.jpg")));
	await syncInOrder(otherPhone, phone);
	await renderBagDetail(phone);

	await pressButton("Buy again");
	await screen.findByRole("button", { name: "Remove photo" });
	await pressButton("Save bag");

	await screen.findByRole("tab", { name: "Unopened 2" });
	const { items } = await phone.gateways.bags.listBags(phone.scope, {}, { cursor: null, limit: 2 });
	expect(items.filter((bag) => bag.photo !== null)).toHaveLength(2);
});

it("deletes a bag without shots after confirmation", async () => {
	const bagId = await addBag(app);
	await renderBagDetail(app);
	await pressButton("Delete");
	await screen.findByText("Delete Guji Hambela?");
	await pressButton("Delete");
	await screen.findByText("No open bags");
	expect(await findBag(app, bagId)).toBeNull();
});

it("offers no Delete for a bag with shots", async () => {
	await addShot(app, await addBag(app));
	await renderBagDetail(app);
	await screen.findByRole("button", { name: "Buy again" });
	expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
});

it("shows advice to keep the recipe in the latest recipe's card, with one button", async () => {
	await addShot(app, await addBag(app), { rating: 5 });
	await renderBagDetail(app);
	await screen.findByRole("button", { name: "Buy again" });
	expect(screen.getByLabelText("Latest recipe")).toHaveTextContent(/Pull this again.*Keep it/);
	expect(screen.queryByRole("button", { name: "Try it" })).toBeNull();
});

it("says that the bag was deleted when it no longer exists", async () => {
	const bagId = await addBag(app);
	await renderBagsTab(app);
	await screen.findByTestId("bag-card");
	await app.store.dispatch(deleteRecord({ table: "bags", id: bagId }));
	await pressButton("Harbour Lane");
	expect(await screen.findByText("This bag was deleted")).toBeOnTheScreen();
});
