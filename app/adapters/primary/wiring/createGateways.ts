import { createAccountAdapter } from "@/app/adapters/secondary/http/account.adapter";
import { type Fetch, HttpClient } from "@/app/adapters/secondary/http/HttpClient";
import { createSessionAdapter } from "@/app/adapters/secondary/http/session.adapter";
import { SessionClient } from "@/app/adapters/secondary/http/SessionClient";
import { SessionStore } from "@/app/adapters/secondary/http/SessionStore";
import { createShareLinkAdapter } from "@/app/adapters/secondary/http/shareLinks.adapter";
import { createSyncAdapter } from "@/app/adapters/secondary/http/sync.adapter";
import { createTeamAdapter } from "@/app/adapters/secondary/http/team.adapter";
import { AccountDatabase } from "@/app/adapters/secondary/sqlite/AccountDatabase";
import { createBagAdapter } from "@/app/adapters/secondary/sqlite/bags.adapter";
import { createCareAdapter } from "@/app/adapters/secondary/sqlite/care.adapter";
import { createDialInAdapter } from "@/app/adapters/secondary/sqlite/dialIn.adapter";
import { createEquipmentAdapter } from "@/app/adapters/secondary/sqlite/equipment.adapter";
import { createGrinderAdapter } from "@/app/adapters/secondary/sqlite/grinders.adapter";
import { createInsightsAdapter } from "@/app/adapters/secondary/sqlite/insights/insights.adapter";
import { createJournalAdapter } from "@/app/adapters/secondary/sqlite/journal.adapter";
import { createKeyValueAdapter } from "@/app/adapters/secondary/sqlite/keyValues.adapter";
import { createLogAdapter } from "@/app/adapters/secondary/sqlite/log.adapter";
import { createShotAdapter } from "@/app/adapters/secondary/sqlite/shots.adapter";
import { createSnapshotAdapter } from "@/app/adapters/secondary/sqlite/snapshots.adapter";
import type { SqliteDriver } from "@/app/adapters/secondary/sqlite/sqliteDriver";
import { createStockAdapter } from "@/app/adapters/secondary/sqlite/stock.adapter";
import { createSyncStoreAdapter } from "@/app/adapters/secondary/sqlite/syncStore.adapter";
import { SyncQueues } from "@/app/core/sync/syncQueues";
import type { DeviceGateways, Gateways } from "@/app/store/gateways";

interface GatewayOptions {
	apiUrl: string;
	fetch: Fetch;
	sqliteDriver: SqliteDriver;
	device: DeviceGateways;
}

export function createGateways({ apiUrl, fetch, sqliteDriver, device }: GatewayOptions): Gateways {
	const database = new AccountDatabase(sqliteDriver);
	const keyValues = createKeyValueAdapter(database);
	const http = new HttpClient({ apiUrl, fetch, clock: device.clock });
	const sessionStore = new SessionStore(device.sessionStorage);
	const sessionClient = new SessionClient(http, sessionStore);
	return {
		...device,
		account: createAccountAdapter(sessionClient),
		bags: createBagAdapter(database),
		database,
		dialIn: createDialInAdapter(database),
		equipment: createEquipmentAdapter(database),
		grinders: createGrinderAdapter(database),
		insights: createInsightsAdapter(database),
		journal: createJournalAdapter(database),
		keyValues,
		log: createLogAdapter(keyValues),
		session: createSessionAdapter(http, sessionClient, sessionStore),
		shareLinks: createShareLinkAdapter(sessionClient),
		shots: createShotAdapter(database),
		snapshots: createSnapshotAdapter(database),
		stock: createStockAdapter(database),
		care: createCareAdapter(database),
		sync: createSyncAdapter(sessionClient),
		syncQueues: new SyncQueues(),
		syncStore: createSyncStoreAdapter(database),
		team: createTeamAdapter(sessionClient),
	};
}
