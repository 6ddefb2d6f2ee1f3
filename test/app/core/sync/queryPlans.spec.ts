import { reviewQueries } from "@/app/core/sync/review/review.queries";
import type { SyncTransaction } from "@/app/core/sync/syncStore.gateway";
import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { setPhoto, startUnmeteredApp, syncInOrder } from "@/test/support/app/syncActions";

it("syncs a shot and its photo without scanning all records or photos", async () => {
	const app = await startUnmeteredApp(new InMemorySyncServer());
	const database = app.sqliteDriver.files.get(`${app.scope.accountId}.db`)!;
	await setPhoto(app, await addShot(app, await addBag(app)), Uint8Array.of(1));

	const querySpy = jest.spyOn(database, "all");
	await syncInOrder(app);
	await app.store.dispatch(countUnsyncedWork());
	await app.store.dispatch(reviewQueries.endpoints.readReview.initiate());
	const planSteps = [...querySpy.mock.calls].flatMap(([statement, parameters]) =>
		database.all(`EXPLAIN QUERY PLAN ${statement}`, parameters).map(({ detail }) => String(detail)),
	);

	const tableSteps = planSteps.filter((step) => /^(SCAN|SEARCH) (record|attachment)/.test(step));
	expect(tableSteps).not.toEqual([]);
	expect(tableSteps.filter((step) => step.startsWith("SCAN") && !step.includes("INDEX unsynced_"))).toEqual(
		[],
	);
});

it.each<[string, (transaction: SyncTransaction) => Promise<unknown>]>([
	["missing_thumbnails", (transaction) => transaction.listMissingThumbnails("photo", [], 1)],
	["missing_attachments", (transaction) => transaction.findMissingAttachment([])],
	[
		"cached_attachments",
		(transaction) => transaction.listEvictableAttachments({ openedBefore: "", addedBefore: "" }, 1),
	],
])("reads the index %s in order", async (indexName, runQuery) => {
	const app = await startUnmeteredApp(new InMemorySyncServer());
	const plan = await explainQuery(app, () => app.gateways.syncStore.runTransaction(app.scope, runQuery));
	expect(plan).toContain(`INDEX ${indexName}`);
	expect(plan).not.toContain("TEMP B-TREE");
});

it("joins the rows of a written batch to their fields by an index", async () => {
	const app = await startUnmeteredApp(new InMemorySyncServer());
	const key = { table: "bags", id: await addBag(app) } as const;
	const plan = await explainQuery(app, () =>
		app.gateways.journal.runTransaction(app.scope, async (transaction) =>
			transaction.putRecords(await transaction.findRecords([key])),
		),
	);
	expect(plan).toContain("SEARCH input_rows USING AUTOMATIC");
});

it("summarizes the workspaces from the indexes of unsynced and conflicting records", async () => {
	const app = await startUnmeteredApp(new InMemorySyncServer());
	const plan = await explainQuery(app, () =>
		app.gateways.syncStore.listWorkspaceSummaries(app.scope.accountId),
	);
	const recordSteps = plan.split("\n").filter((step) => /^(SCAN|SEARCH) records\b/.test(step));
	expect(recordSteps).toEqual(Array(4).fill(expect.stringMatching(/INDEX \w*(unsynced|conflict)/)));
});
