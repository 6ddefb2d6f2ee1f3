import type { JournalScope } from "@/app/core/journal/journal.model";
import type { SyncStoreGateway, SyncTransaction } from "@/app/core/sync/syncStore.gateway";

import type { AccountDatabase } from "./AccountDatabase";
import { SUMMARY_TABLES } from "./insights/staleBags";
import { createJournalTransaction } from "./journal.adapter";
import { type ExecuteSql, sql } from "./sql";
import { createAttachmentTransaction, markAttachmentsPending } from "./tables/attachments";
import * as recordSync from "./tables/recordSync";
import { countUnsyncedWork, listUnsentFiles, readSyncCounts } from "./tables/syncCounts";
import { writeSyncState } from "./tables/syncStates";
import { SELECT_WORKSPACE_SUMMARIES } from "./tables/workspaceSummaries";

// Each table follows those whose delete triggers write to it.
const TEAM_TABLES = [
	sql`records`,
	sql`shot_counts`,
	sql`changed_bags`,
	sql`bag_totals`,
	...SUMMARY_TABLES,
	sql`attachments`,
	sql`sync_states`,
	sql`key_values`,
];

function createSyncTransaction(executeSql: ExecuteSql, scope: JournalScope): SyncTransaction {
	const { teamId } = scope;
	return {
		...createJournalTransaction(executeSql, scope),
		...createAttachmentTransaction(executeSql, teamId),
		writeSyncState: (state) => writeSyncState(executeSql, teamId, state),
		readSyncCounts: () => readSyncCounts(executeSql, teamId),
		listUnsyncedKeys: () => recordSync.listUnsyncedKeys(executeSql, teamId),
		listUnsentFiles: () => listUnsentFiles(executeSql, teamId),
		listUnsyncedChildren: (parent) => recordSync.listUnsyncedChildren(executeSql, teamId, parent),
		markRecordsSynced: (keys) => recordSync.markRecordsSynced(executeSql, teamId, keys),
		listRecordsToReview: (limit) => recordSync.listRecordsToReview(executeSql, teamId, limit),
		listExpiredTombstones: (threshold, limit) =>
			recordSync.listExpiredTombstones(executeSql, teamId, threshold, limit),
		eraseRecords: (keys) => recordSync.eraseRecords(executeSql, teamId, keys),
		async markAllPending() {
			await recordSync.markRecordsPending(executeSql, teamId);
			await markAttachmentsPending(executeSql, teamId);
		},
		async eraseTeam() {
			for (const table of TEAM_TABLES) await executeSql(sql`DELETE FROM ${table} WHERE team_id = ${teamId}`);
		},
	};
}

export function createSyncStoreAdapter(database: AccountDatabase): SyncStoreGateway {
	return {
		runTransaction: (scope, work) =>
			database.runTransaction(scope.accountId, (executeSql) =>
				work(createSyncTransaction(executeSql, scope)),
			),
		listWorkspaceSummaries: (accountId) => database.selectRows(accountId, SELECT_WORKSPACE_SUMMARIES),
		countUnsyncedWork: (accountId, teamId) =>
			countUnsyncedWork((statement) => database.executeSql(accountId, statement), teamId),
	};
}
