import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { Database } from "node-sqlite3-wasm";
import { Client } from "pg";

import { createFakeDevice } from "@/test/fakes/createFakeDevice";
import { InMemorySqliteDriver } from "@/test/fakes/InMemorySqliteDriver";
import { AdjustableClock } from "@/test/support/server/adjustableClock";
import { startTestServer } from "@/test/support/server/testServer";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../fixtures/release-1.0");

export const TIMER_STARTED_AT_MS = Date.parse("2026-03-11T08:10:00.000Z");
export const UPGRADE_TIME_MS = TIMER_STARTED_AT_MS + 20_000;

export const SHOT_IDS = {
	shared: "00000000-0000-4000-8000-000000000011",
	byMember: "00000000-0000-4000-8000-000000000012",
	conflicted: "00000000-0000-4000-8000-000000000013",
	rejected: "00000000-0000-4000-8000-000000000015",
	pendingEdit: "00000000-0000-4000-8000-000000000016",
	pendingDelete: "00000000-0000-4000-8000-000000000017",
	pendingCreate: "00000000-0000-4000-8000-000000000018",
	draft: "00000000-0000-4000-8000-000000000019",
};

/** Each photo has a width of its own, in pixels. */
export const PHOTO_WIDTHS = { [SHOT_IDS.shared]: 16, [SHOT_IDS.byMember]: 24, [SHOT_IDS.pendingCreate]: 32 };
export const DRAFT_PHOTO_WIDTH = 40;

export function readFixture(name: string) {
	return { name, content: readFileSync(path.join(FIXTURE_DIRECTORY, name)) };
}

export function readJsonFixture(name: string) {
	return JSON.parse(readFixture(name).content.toString());
}

/** The owner's phone as release 1.0 left it. `deleteDevice` removes its copy of the database. */
export async function loadReleaseDevice() {
	const device = createFakeDevice();
	const session = readJsonFixture("device/session.json");
	device.clock.timeMs = UPGRADE_TIME_MS;
	device.sessionStorage.serializedSession = JSON.stringify(session);
	for (const fileName of readdirSync(path.join(FIXTURE_DIRECTORY, "device/photos"))) {
		const { content } = readFixture(`device/photos/${fileName}`);
		await device.attachmentFiles.writeFile(session.user.id, fileName, new Uint8Array(content));
	}

	const directory = mkdtempSync(path.join(tmpdir(), "pucknote-"));
	const databasePath = path.join(directory, "journal.db");
	writeFileSync(databasePath, gunzipSync(readFixture("device/journal.db.gz").content));
	const database = new Database(databasePath);
	const sqliteDriver = new InMemorySqliteDriver();
	sqliteDriver.files.set(`${session.user.id}.db`, database);

	function deleteDevice() {
		database.close();
		rmSync(directory, { recursive: true });
	}
	return { device, sqliteDriver, deleteDevice };
}

async function restoreServerDump(databaseUrl: string): Promise<void> {
	const client = new Client({ connectionString: databaseUrl });
	await client.connect();
	await client.query(readFixture("server.sql").content.toString()).finally(() => client.end());
}

/** Starts the current server on the database that release 1.0 left. */
export function startUpgradedServer() {
	const clock = new AdjustableClock();
	clock.advanceTime({ seconds: (UPGRADE_TIME_MS - Date.now()) / 1000 });
	return startTestServer({ clock, prepareDatabase: restoreServerDump });
}
