import assert from "node:assert/strict";

import { createGateways } from "@/app/adapters/primary/wiring/createGateways";
import { migrateDatabase, MIGRATIONS } from "@/app/adapters/secondary/sqlite/migrate";
import { type ExecuteSql, sql } from "@/app/adapters/secondary/sqlite/sql";
import {
	createAttachmentTransaction,
	findAttachments,
} from "@/app/adapters/secondary/sqlite/tables/attachments";
import { selectRecords } from "@/app/adapters/secondary/sqlite/tables/records";
import {
	selectIsSessionExpired,
	selectJournalScope,
	selectSession,
} from "@/app/core/account/account.selector";
import { signIn } from "@/app/core/account/usecases/signIn";
import { startApp } from "@/app/core/account/usecases/startApp";
import { CACHE_LIMITS } from "@/app/core/attachments/attachmentCache";
import type { IdGateway } from "@/app/core/device/device.gateway";
import { meteringChanged } from "@/app/core/device/device.reducer";
import { GatewayError } from "@/app/core/errors/GatewayError";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { listLosingFiles } from "@/app/core/sync/review/losingFiles";
import { type AppStore, createStore } from "@/app/store/createStore";
import type { Gateways } from "@/app/store/gateways";
import type { AppThunk } from "@/app/store/types";
import type { SessionResponse, TeamSummary } from "@/contract/api/accounts";
import { listAttachmentKeys } from "@/contract/attachments";
import { TABLE_NAMES, type TableName } from "@/contract/records";
import type { Clock } from "@/server/clock";
import { createFakeDevice } from "@/test/fakes/createFakeDevice";
import { InMemorySqliteDriver } from "@/test/fakes/InMemorySqliteDriver";
import { TEST_PASSWORD } from "@/test/support/server/accounts";

import { AppProcess } from "./AppProcess";
import type { FaultyNetwork } from "./FaultyNetwork";

interface DeviceOptions {
	session: SessionResponse;
	teams: TeamSummary[];
	network: FaultyNetwork;
	trueClock: Clock;
	ids: IdGateway;
	knownTables: readonly TableName[];
}

/** A phone that runs the real core on real SQLite. Its storage outlives each launch of the app. */
export class SimulatedDevice {
	/** An older app is the real core with fewer tables in its requests. */
	knownTables: readonly TableName[];
	clockErrorMs = 0;
	isMetered = true;
	wasDiskFull = false;
	process = new AppProcess();
	gateways!: Gateways;
	store!: AppStore;
	private readonly hardware = createFakeDevice();
	private readonly sqliteDriver = new InMemorySqliteDriver();
	/** Reads the database file directly, so it is no operation of the app. */
	private readonly executeSql: ExecuteSql = async ({ text, parameters }) =>
		this.sqliteDriver.files.get(`${this.options.session.user.id}.db`)!.all(text, parameters) as never;

	constructor(readonly options: DeviceOptions) {
		this.knownTables = options.knownTables;
		this.hardware.sessionStorage.serializedSession = JSON.stringify(options.session);
	}

	get teamId(): string {
		return selectJournalScope(this.store.getState()).teamId;
	}

	async launchApp(): Promise<void> {
		const { hardware, sqliteDriver, options } = this;
		const process = new AppProcess();
		this.process = process;
		this.gateways = createGateways({
			apiUrl: "https://api.example.com",
			fetch: (url, init) =>
				process.guardOperations(options.network).sendRequest(this.restrictTables(url), init),
			sqliteDriver: process.guardOperations({
				openConnection: async (fileName: string) =>
					process.guardOperations(await sqliteDriver.openConnection(fileName)),
				deleteFile: (fileName: string) => sqliteDriver.deleteFile(fileName),
			}),
			device: {
				...hardware,
				ids: options.ids,
				// No timer fires: the history decides when a device syncs.
				clock: {
					getTime: () => options.trueClock.now().getTime() + this.clockErrorMs,
					waitForIdle: async () => undefined,
					startTimer: () => () => {},
				},
				attachmentFiles: process.guardOperations(hardware.attachmentFiles),
				sessionStorage: process.guardOperations(hardware.sessionStorage),
			},
		});
		this.store = createStore(this.gateways);
		this.setMetering(this.isMetered);
		await this.store.dispatch(startApp());
	}

	setMetering(isMetered: boolean): void {
		this.isMetered = isMetered;
		this.store.dispatch(meteringChanged({ isMetered }));
	}

	/** Leaves too little free space for the cache, which then evicts every file that it may. */
	fillDisk(): void {
		this.hardware.attachmentFiles.capacityBytes = CACHE_LIMITS.minFreeBytes;
		this.wasDiskFull = true;
	}

	freeDisk(): void {
		this.hardware.attachmentFiles.capacityBytes = Infinity;
	}

	async updateApp(): Promise<void> {
		if (this.knownTables.length === TABLE_NAMES.length) return;
		this.process.killProcess();
		await this.process.waitUntilIdle();
		// A new connection rolls back the transaction that the kill left open.
		const connection = await this.sqliteDriver.openConnection(`${this.options.session.user.id}.db`);
		await migrateDatabase(connection, MIGRATIONS);
		// The state that the older app would have stored.
		await connection.getAllAsync("UPDATE sync_states SET pulled_tables = ?", [
			JSON.stringify(this.knownTables),
		]);
		const rows = await connection.getAllAsync<{ table_name: TableName }>(
			"SELECT DISTINCT table_name FROM records",
			[],
		);
		for (const { table_name } of rows)
			assert(this.knownTables.includes(table_name), `An older app received ${table_name}`);
		this.knownTables = TABLE_NAMES;
	}

	/** Resolves to false when the use case fails in a way that the history can cause. Any other error is a defect. */
	async runUseCase(useCase: AppThunk<Promise<unknown>>): Promise<boolean> {
		try {
			await this.store.dispatch(useCase);
			return true;
		} catch (error) {
			if (this.process.isKilled || error instanceof GatewayError || error instanceof RuleViolationError)
				return false;
			throw error;
		}
	}

	/** Waits for the background work, then does what a user does: reopens a killed app, and signs in when asked. */
	async recoverApp(): Promise<void> {
		await this.process.waitUntilIdle();
		const state = this.store.getState();
		if (this.process.isKilled) {
			await this.launchApp();
		} else if (!selectSession(state) || selectIsSessionExpired(state)) {
			const { email } = this.options.session.user;
			await this.runUseCase(signIn({ method: "password", email, password: TEST_PASSWORD }));
		} else {
			return;
		}
		await this.recoverApp();
	}

	readRecords(teamId = this.teamId) {
		return selectRecords(this.executeSql, sql`records record WHERE team_id = ${teamId} ORDER BY id`);
	}

	/** Lists the paths of the device's copies of files in Review, and of its own files on live records. */
	async listHeldPhotoPaths(teamId: string): Promise<string[]> {
		const fileNames = await this.hardware.attachmentFiles.listFileNames(this.options.session.user.id);
		const liveRecords = (await this.readRecords(teamId)).filter(({ deleted_at }) => deleted_at === null);
		const attachments = await findAttachments(
			this.executeSql,
			teamId,
			liveRecords.flatMap(listAttachmentKeys),
		);
		const losingFiles = await listLosingFiles(createAttachmentTransaction(this.executeSql, teamId));
		return [
			...attachments.filter(({ basePath, fileName }) => basePath !== null && fileName !== null),
			...losingFiles.filter(({ fileName }) => fileNames.includes(fileName)).map(({ file }) => file),
		].flatMap(({ path }) => path ?? []);
	}

	async dispose(): Promise<void> {
		this.process.killProcess();
		await this.process.waitUntilIdle();
		for (const fileName of this.sqliteDriver.files.keys()) await this.sqliteDriver.deleteFile(fileName);
	}

	private restrictTables(requestUrl: string): string {
		const url = new URL(requestUrl);
		const tables = url.searchParams.get("tables")?.split(",");
		if (tables)
			url.searchParams.set("tables", this.knownTables.filter((table) => tables.includes(table)).join());
		return url.href;
	}
}
