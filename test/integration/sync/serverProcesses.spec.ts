import { setTimeout as sleep } from "node:timers/promises";

import { Client } from "pg";

import type { Fetch } from "@/app/adapters/secondary/http/HttpClient";
import { awaitAll } from "@/app/core/concurrency/awaitAll";
import { selectSyncPhase } from "@/app/core/sync/sync.selector";
import { INITIAL_CURSOR, pullResponseSchema } from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import { Account } from "@/dev/backend/account";
import { addBag, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { syncInOrder } from "@/test/support/app/syncActions";
import { waitForState } from "@/test/support/app/waitForState";
import type { TestAccount } from "@/test/support/server/accounts";
import { type ServerProcess, startServerProcess } from "@/test/support/server/serverProcess";
import {
	buildBag,
	buildEquipment,
	buildSetup,
	buildShot,
	pullAllRecords,
} from "@/test/support/server/syncClient";
import { createServerEnvironment, type TestServer } from "@/test/support/server/testServer";
import { addManyShots } from "@/test/support/sync/addManyShots";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

const serverProcesses: ServerProcess[] = [];
afterEach(() => Promise.all(serverProcesses.splice(0).map((serverProcess) => serverProcess.stop())));

async function startProcess(port = "0") {
	const environment = createServerEnvironment(server.settings.databaseUrl, server.mailCatcher.url);
	const serverProcess = await startServerProcess({ ...environment, PORT: port });
	serverProcesses.push(serverProcess);
	return serverProcess;
}

it("gives one reader every row of eight concurrent writers on two processes", async () => {
	const [writerCount, pushCount] = [8, 40];
	const processes = await Promise.all([startProcess(), startProcess()]);
	const clients = processes.map(
		({ url }) => new Account(url, { email: owner.email, password: "" }, owner.session),
	);
	const writtenIds = new Set<string>();
	const readIds = new Set<string>();

	async function writeRows(client: Account) {
		for (let pushIndex = 0; pushIndex < pushCount; pushIndex++) {
			const bag = buildBag();
			const records = [buildEquipment(), buildSetup(), bag, buildShot(bag)];
			await client.sendRequest("POST", "/sync/push", records);
			for (const { id } of records) writtenIds.add(id);
		}
	}

	let cursor = INITIAL_CURSOR;
	async function readRows(client: Account): Promise<void> {
		const page = pullResponseSchema.parse(await client.sendRequest("GET", `/sync/pull?since=${cursor}`));
		for (const { id } of page.rows) readIds.add(id);
		cursor = page.cursor;
		if (page.has_more) await readRows(client);
	}

	let isWriting = true;
	const writers = Array.from({ length: writerCount }, (_, index) =>
		writeRows(clients[index % clients.length]!),
	);
	const writing = Promise.all(writers).finally(() => (isWriting = false));
	while (isWriting) for (const client of clients) await readRows(client);
	await writing;
	await readRows(clients[0]!);

	expect(writtenIds.size).toBe(writerCount * pushCount * 4);
	expect([...writtenIds].filter((id) => !readIds.has(id))).toEqual([]);
});

describe("an interruption in the middle of a push's transaction", () => {
	const RECORD_COUNT = 2500;

	async function killAndRestartProcess(serverProcess: ServerProcess) {
		await serverProcess.stop("SIGKILL");
		await startProcess(new URL(serverProcess.url).port);
	}

	async function terminateDatabaseConnections(_serverProcess: ServerProcess, client: Client) {
		await client.query(`
			select pg_terminate_backend(pid) from pg_stat_activity
			where datname = current_database() and pid <> pg_backend_pid()`);
	}

	/** Blocks a push at its last statement, after it has written its rows, and runs `interrupt` at that point. */
	async function interruptPush(
		sendPush: () => Promise<Response>,
		interrupt: (client: Client) => Promise<void>,
	) {
		const client = new Client(server.settings.databaseUrl);
		await client.connect();
		await client.query("begin; lock table checkpoints in share mode");
		const selectBlocked =
			"select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";

		async function interruptWhenBlocked() {
			while ((await client.query(selectBlocked)).rowCount === 0) await sleep(10);
			await interrupt(client);
		}
		const [response] = await awaitAll([sendPush(), interruptWhenBlocked().finally(() => client.end())]);
		return response;
	}

	describe.each([
		["by a kill of the server process", killAndRestartProcess],
		["by the termination of its database connections", terminateDatabaseConnections],
	])("%s", (_name, interrupt) => {
		let app: TestApp;
		beforeEach(async () => {
			const serverProcess = await startProcess();
			let pushCount = 0;
			const interruptSecondPush: Fetch = (url, init) =>
				url.includes("/sync/push") && ++pushCount === 2
					? interruptPush(
							() => fetch(url, init),
							(client) => interrupt(serverProcess, client),
						)
					: fetch(url, init);
			app = await startTestApp({
				session: owner.session,
				apiUrl: serverProcess.url,
				fetch: interruptSecondPush,
			});
			await syncInOrder(app);
			await addManyShots(app, await addBag(app), RECORD_COUNT - 1);
			app.device.clock.advanceTime(3000);
			await waitForState(app.store, (state) => selectSyncPhase(state) === "paused");
		});

		it("leaves exactly the acknowledged records on the server", async () => {
			const acknowledgedIds = (await listShots(app))
				.filter(({ syncStatus }) => syncStatus === "synced")
				.map(({ id }) => id);
			const storedIds = (await pullAllRecords(owner))
				.filter(({ table }) => table === "shots")
				.map(({ id }) => id);
			expect(acknowledgedIds).toHaveLength(SYNC_LIMITS.pushRecordCount - 1);
			expect(storedIds.sort()).toEqual(acknowledgedIds.sort());
		});

		it("is repaired by the app's first retry", async () => {
			app.device.clock.advanceTime(5000);
			await waitForState(app.store, (state) => selectSyncPhase(state) === "idle");
			expect(await pullAllRecords(owner)).toHaveLength(RECORD_COUNT);
		});
	});
});
