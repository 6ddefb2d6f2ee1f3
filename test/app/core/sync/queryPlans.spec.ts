import { reviewQueries } from "@/app/core/sync/review/review.queries";
import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { setPhoto, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";

it("syncs a shot and its photo without scanning all records or photos", async () => {
	const app = await startSyncedApp(new InMemorySyncServer());
	const database = app.sqliteDriver.files.get(`${app.scope.accountId}.db`)!;
	await setPhoto(app, await addShot(app, await addBag(app)), Uint8Array.of(1));

	const querySpy = jest.spyOn(database, "all");
	await syncInOrder(app);
	await app.store.dispatch(countUnsyncedWork());
	await app.store.dispatch(reviewQueries.endpoints.readReview.initiate());
	const planSteps = [...querySpy.mock.calls].flatMap(([statement, parameters]) =>
		database.all(`EXPLAIN QUERY PLAN ${statement}`, parameters).map(({ detail }) => String(detail)),
	);

	const tableSteps = planSteps.filter((step) => /^(SCAN|SEARCH) (record|photo)/.test(step));
	expect(tableSteps).not.toEqual([]);
	expect(tableSteps.filter((step) => step.startsWith("SCAN") && !step.includes("INDEX unsynced_"))).toEqual(
		[],
	);
});
