import { signOut } from "@/app/core/account/usecases/signOut";
import { GatewayError } from "@/app/core/errors/GatewayError";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { copyLog } from "@/app/core/log/usecases/copyLog";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import { addBag } from "@/test/support/app/journalActions";
import { buildSession, startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork } from "@/test/support/app/syncActions";
import { createTeamApi } from "@/test/support/app/teamResponses";

const FAILING_WRITE = /REPLACE INTO key_values/;

async function readLog({ store, device }: TestApp): Promise<string> {
	await flushBackgroundWork();
	await store.dispatch(copyLog("Pucknote"));
	return device.clipboard.copiedTexts.at(-1)!;
}

async function logError({ store }: TestApp, error: unknown = new Error("Failed")) {
	store.dispatch(logFailure("test operation", error));
	await flushBackgroundWork();
}

function restartApp({ device, sqliteDriver }: TestApp) {
	return startTestApp({ device, sqliteDriver });
}

it("records the cause of a failed sync", async () => {
	expect(await readLog(await startTestApp())).toMatch(
		/sync records.*\nGatewayError, network\nCaused by TypeError, network request failed/,
	);
});

it("records the HTTP status of a proxy's error page", async () => {
	const app = await startTestApp({ fetch: async () => new Response("Bad Gateway", { status: 502 }) });
	expect(await readLog(app)).toContain("GatewayError, unexpected_response, status 502");
});

it("records a native module's error code", async () => {
	const app = await startTestApp();
	await logError(app, Object.assign(new Error("database is locked"), { code: "ERR_INTERNAL_SQLITE_ERROR" }));
	expect(await readLog(app)).toContain("Error, ERR_INTERNAL_SQLITE_ERROR, database is locked");
});

it("omits a rule violation, which the user has been shown", async () => {
	const app = await startTestApp();
	await logError(app, new RuleViolationError("That bag has been deleted."));
	expect(await readLog(app)).not.toContain("test operation");
});

it("survives a restart", async () => {
	const app = await startTestApp();
	await logError(app);
	expect(await readLog(await restartApp(app))).toContain("test operation");
});

it("counts equal failures in one entry", async () => {
	const app = await startTestApp();
	const error = new GatewayError("timeout", "Timed out");
	for (const time of ["08:00", "09:00", "10:00"]) {
		app.device.clock.timeMs = Date.parse(`2026-03-11T${time}Z`);
		await logError(app, error);
	}
	expect((await readLog(app)).match(/.*test operation.*/g)).toEqual([
		"2026-03-11T10:00:00.000Z test operation (3 times since 2026-03-11T08:00:00.000Z)",
	]);
});

it("keeps the 50 newest entries", async () => {
	const { gateways, scope } = await startTestApp();
	await flushBackgroundWork();
	const operations = Array.from({ length: 60 }, (_, index) => `operation ${index}`);
	for (const operation of operations) {
		await gateways.log.addFailure({ operation, details: "", occurredAt: "" });
		await gateways.log.storeFailures(scope.accountId);
	}
	const entries = await gateways.log.listEntries(scope.accountId);
	expect(entries.map(({ operation }) => operation)).toEqual(operations.slice(10).reverse());
});

describe("while the disk is full", () => {
	let app: TestApp;

	beforeEach(async () => {
		app = await startTestApp();
		app.sqliteDriver.failingStatement = FAILING_WRITE;
		await logError(app, new Error("SQLITE_FULL: database or disk is full"));
	});

	it("can be copied", async () => {
		expect(await readLog(app)).toContain("Error, disk is full");
	});

	it("is stored with the next failure after space is freed", async () => {
		app.sqliteDriver.failingStatement = null;
		await logError(app);
		expect(await readLog(await restartApp(app))).toContain("Error, disk is full");
	});
});

it.each([
	{ state: "stored", failingStatement: null },
	{ state: "unstored", failingStatement: FAILING_WRITE },
])("loses its $state entries at sign-out", async ({ failingStatement }) => {
	const app = await startTestApp();
	app.sqliteDriver.failingStatement = failingStatement;
	await logError(app);
	await app.store.dispatch(signOut());
	await app.gateways.database.openDatabase(app.scope.accountId);
	const entries = await app.gateways.log.listEntries(app.scope.accountId);
	expect(entries.map(({ operation }) => operation)).not.toContain("test operation");
});

it("is in no request", async () => {
	const session = buildSession();
	const api = createTeamApi(session);
	const app = await startTestApp({ session, fetch: api.fetch });
	await logError(app);
	await addBag(app);
	await expect(app.store.dispatch(syncNow())).rejects.toThrow();
	expect(api.listRequestBodies("POST /sync/push")).toHaveLength(1);
	expect(JSON.stringify(api.requests)).not.toContain("test operation");
});
