import { changeBagStatus } from "@/app/core/bags/usecases/changeBagStatus";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { addBag, addShot, findBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

const EARLIER_TIMESTAMP = "2026-03-02T07:00:00.000Z";
const CURRENT_TIMESTAMP = "2026-03-11T08:00:00.000Z";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	app.device.clock.timeMs = Date.parse(CURRENT_TIMESTAMP);
});

it("records when a bag is opened", async () => {
	const bagId = await addBag(app);
	await app.store.dispatch(changeBagStatus(bagId, "open"));
	expect(await findBag(app, bagId)).toMatchObject({ status: "open", opened_at: CURRENT_TIMESTAMP });
});

it("completes a bag that its first shot opened", async () => {
	const bagId = await addBag(app);
	await addShot(app, bagId, { pulled_at: EARLIER_TIMESTAMP });
	await app.store.dispatch(changeBagStatus(bagId, "completed"));
	expect(await findBag(app, bagId)).toMatchObject({
		status: "completed",
		opened_at: EARLIER_TIMESTAMP,
		completed_at: CURRENT_TIMESTAMP,
	});
});

it("keeps opened_at and clears completed_at when a bag is reopened", async () => {
	const bagId = await addBag(app, {
		status: "completed",
		opened_at: EARLIER_TIMESTAMP,
		completed_at: EARLIER_TIMESTAMP,
	});
	await app.store.dispatch(changeBagStatus(bagId, "open"));
	expect(await findBag(app, bagId)).toMatchObject({
		status: "open",
		opened_at: EARLIER_TIMESTAMP,
		completed_at: null,
	});
});

it("moves an open bag without shots back to unopened", async () => {
	const bagId = await addBag(app, { status: "open", opened_at: EARLIER_TIMESTAMP });
	await app.store.dispatch(changeBagStatus(bagId, "unopened"));
	expect(await findBag(app, bagId)).toMatchObject({ status: "unopened", opened_at: null });
});

it("refuses to move a bag with shots back to unopened", async () => {
	const bagId = await addBag(app, { status: "open" });
	await addShot(app, bagId);
	await expect(app.store.dispatch(changeBagStatus(bagId, "unopened"))).rejects.toThrow(
		"A bag with shots can’t go back to unopened.",
	);
});

it("refuses to change a deleted bag", async () => {
	const bagId = await addBag(app);
	await app.store.dispatch(deleteRecord({ table: "bags", id: bagId }));
	await expect(app.store.dispatch(changeBagStatus(bagId, "open"))).rejects.toThrow(
		"This bag is no longer in your journal.",
	);
});
