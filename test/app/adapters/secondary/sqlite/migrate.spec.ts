import { randomUUID } from "node:crypto";

import { migrateDatabase, MIGRATIONS } from "@/app/adapters/secondary/sqlite/migrate";
import type { SqliteConnection } from "@/app/adapters/secondary/sqlite/sqliteDriver";
import { InMemorySqliteDriver } from "@/test/fakes/InMemorySqliteDriver";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { listShots } from "@/test/support/app/journalActions";
import { buildSession, startTestApp } from "@/test/support/app/startTestApp";
import { startSyncedApp } from "@/test/support/app/syncActions";
import { buildShotFields } from "@/test/support/recordFields";

const session = buildSession();
const grinderId = randomUUID();
let sqliteDriver: InMemorySqliteDriver;
let connection: SqliteConnection;

// A database of the first version, which had no rating, with three pending shots.
beforeEach(async () => {
	sqliteDriver = new InMemorySqliteDriver();
	connection = await sqliteDriver.openConnection(`${session.user.id}.db`);
	await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
	const fields = JSON.stringify(
		buildShotFields(randomUUID(), { rating: undefined, dose_g: 18.5, equipment_ids: [grinderId] }),
	);
	for (let index = 0; index < 3; index++) {
		await connection.getAllAsync(
			`INSERT INTO records (team_id, id, fields, table_name, updated_at, sync_status, search_text)
			VALUES (?, ?, ?, 'shots', '2026-03-10T08:00:00.000Z', 'pending', '')`,
			[session.team.id, randomUUID(), fields],
		);
	}
});

function dumpDatabase() {
	const statements = ["PRAGMA user_version", "SELECT sql FROM sqlite_schema", "SELECT * FROM records"];
	return Promise.all(statements.map((statement) => connection.getAllAsync(statement, [])));
}

it("adds the new field to pending shots", async () => {
	const shots = await listShots(await startTestApp({ session, sqliteDriver }));
	expect(shots).toMatchObject(Array(3).fill({ rating: null, syncStatus: "pending" }));
});

it("sums the doses of the stored shots", async () => {
	const { gateways, scope } = await startTestApp({ session, sqliteDriver });
	expect(await gateways.grinders.sumDoses(scope, grinderId)).toBe(55.5);
});

it("creates the database with 16 KiB pages", async () => {
	expect(await connection.getAllAsync("PRAGMA page_size", [])).toEqual([{ page_size: 16_384 }]);
});

describe("a migration that fails midway", () => {
	const FAILING_MIGRATIONS = [...MIGRATIONS, "DELETE FROM records; SELECT missing_column FROM records"];

	it("leaves the database as it was", async () => {
		const originalDump = await dumpDatabase();
		await expect(migrateDatabase(connection, FAILING_MIGRATIONS)).rejects.toThrow("missing_column");
		expect(await dumpDatabase()).toEqual(originalDump);
	});

	it("stops the app instead of showing an empty journal", async () => {
		sqliteDriver.failingStatement = /PRAGMA user_version =/;
		const { store } = await startTestApp({ session, sqliteDriver });
		expect(store.getState().account.status).toBe("startFailed");
	});

	it("lets the next start sync all three pending shots", async () => {
		const server = new InMemorySyncServer();
		sqliteDriver.failingStatement = /PRAGMA user_version =/;
		await startTestApp({ session, sqliteDriver });
		sqliteDriver.failingStatement = null;
		await startSyncedApp(server, { session, sqliteDriver });
		expect(server.records.size).toBe(3);
	});
});

describe("a database from a newer app", () => {
	beforeEach(() => connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`));

	it("is refused with a request to update", async () => {
		const { store } = await startTestApp({ session, sqliteDriver });
		expect(store.getState().account).toEqual({
			status: "startFailed",
			message: expect.stringContaining("Update the app"),
		});
	});

	it("is left untouched", async () => {
		const originalDump = await dumpDatabase();
		await startTestApp({ session, sqliteDriver });
		expect(await dumpDatabase()).toEqual(originalDump);
	});
});
