import { reloadIfTimeZoneStale } from "@/app/core/device/usecases/reloadIfTimeZoneStale";
import { addBag, findBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
	app.device.runtime.hasTimeZoneChanged = true;
});

it("does not reload in the initial time zone", async () => {
	app.device.runtime.hasTimeZoneChanged = false;
	await app.store.dispatch(reloadIfTimeZoneStale());
	expect(app.device.runtime.reloadCount).toBe(0);
});

it("closes the database", async () => {
	const bagId = await addBag(app);
	await app.store.dispatch(reloadIfTimeZoneStale());
	await expect(findBag(app, bagId)).rejects.toThrow("is not open");
});

it("commits a write that is in progress", async () => {
	const [bagId] = await Promise.all([addBag(app), app.store.dispatch(reloadIfTimeZoneStale())]);
	await app.gateways.database.openDatabase(app.scope.accountId);
	expect(await findBag(app, bagId)).toMatchObject({ id: bagId });
});

it("opens the database again when the reload fails", async () => {
	const bagId = await addBag(app);
	jest.spyOn(app.device.runtime, "reloadApp").mockRejectedValue(new Error("No activity"));
	await expect(app.store.dispatch(reloadIfTimeZoneStale())).rejects.toThrow("No activity");
	expect(await findBag(app, bagId)).toMatchObject({ id: bagId });
});
