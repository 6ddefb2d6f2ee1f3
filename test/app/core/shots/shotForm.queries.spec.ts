import { shotFormQueries } from "@/app/core/shots/shotForm.queries";
import { addOwnShot } from "@/test/support/app/householdActions";
import { addBag } from "@/test/support/app/journalActions";
import { startTestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork } from "@/test/support/app/syncActions";

it("opens a new shot's form in five statements when nothing is cached", async () => {
	const app = await startTestApp();
	await addOwnShot(app, await addBag(app));
	await flushBackgroundWork();
	const executeStatement = jest.spyOn(app.sqliteDriver.files.get(`${app.scope.accountId}.db`)!, "all");
	await app.store.dispatch(shotFormQueries.endpoints.openShotForm.initiate({ requestId: "first" }));
	expect(executeStatement).toHaveBeenCalledTimes(5);
});
