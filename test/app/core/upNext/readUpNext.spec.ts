import { readUpNext } from "@/app/core/upNext/readUpNext";
import { upNextQueries } from "@/app/core/upNext/upNext.queries";
import { runAfterUpNext } from "@/app/core/upNext/usecases/runAfterUpNext";
import { addOwnShot } from "@/test/support/app/householdActions";
import { addBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork } from "@/test/support/app/syncActions";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	await addOwnShot(app, await addBag(app));
});

it("executes three statements", async () => {
	await flushBackgroundWork();
	const executeStatement = jest.spyOn(app.sqliteDriver.files.get(`${app.scope.accountId}.db`)!, "all");
	await readUpNext(app.gateways, app.scope, null);
	expect(executeStatement).toHaveBeenCalledTimes(3);
});

it("finds the default bag's setup without a query that depends on the bag", async () => {
	const listShots = jest.fn(app.gateways.shots.listShots);
	await readUpNext({ ...app.gateways, shots: { ...app.gateways.shots, listShots } }, app.scope, null);
	expect(listShots.mock.calls.map(([, filter]) => filter)).toEqual([{ authorId: app.scope.accountId }]);
});

it("runs its last query before a deferred thunk starts", async () => {
	const listFreezeDates = jest.spyOn(app.gateways.dialIn, "listFreezeDates");
	const countQueries = jest.fn(() => listFreezeDates.mock.calls.length);
	void app.store.dispatch(upNextQueries.endpoints.findUpNext.initiate(null));
	await app.store.dispatch(runAfterUpNext(countQueries));
	expect(countQueries).toHaveReturnedWith(1);
});

it("defers a thunk until the app is idle after the query", async () => {
	jest.spyOn(app.device.clock, "waitForIdle").mockReturnValue(new Promise(() => {}));
	const thunk = jest.fn();
	void app.store.dispatch(upNextQueries.endpoints.findUpNext.initiate(null));
	void app.store.dispatch(runAfterUpNext(thunk));
	await flushBackgroundWork();
	expect(thunk).not.toHaveBeenCalled();
});
