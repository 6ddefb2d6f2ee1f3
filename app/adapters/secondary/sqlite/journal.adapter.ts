import type { JournalGateway, JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { JournalScope } from "@/app/core/journal/journal.model";

import type { AccountDatabase } from "./AccountDatabase";
import { createValueStore } from "./keyValues.adapter";
import { type ExecuteSql, sql } from "./sql";
import { eraseAttachments, findAttachments, putAttachments } from "./tables/attachments";
import { putRecords } from "./tables/putRecords";
import { findRecords, isReferenced, listLiveBags, listStoredShots } from "./tables/records";
import { readSyncState } from "./tables/syncStates";

export function createJournalTransaction(executeSql: ExecuteSql, scope: JournalScope): JournalTransaction {
	const { teamId } = scope;
	return {
		findRecords: (keys) => findRecords(executeSql, teamId, keys),
		putRecords: (records) => putRecords(executeSql, teamId, records),
		listLiveBags: () => listLiveBags(executeSql, teamId),
		listStoredShots: (filter) => listStoredShots(executeSql, teamId, filter),
		isReferenced: (key, rules) => isReferenced(executeSql, teamId, key, rules),
		findAttachments: (keys) => findAttachments(executeSql, teamId, keys),
		putAttachments: (attachments) => putAttachments(executeSql, teamId, attachments),
		eraseAttachments: (keys) => eraseAttachments(executeSql, teamId, keys),
		readSyncState: () => readSyncState(executeSql, teamId),
		async readRevision() {
			const [row] = await executeSql<{ revision: number }>(sql`SELECT total_changes() AS revision`);
			return row!.revision;
		},
		...createValueStore(executeSql, scope),
	};
}

export function createJournalAdapter(database: AccountDatabase): JournalGateway {
	return {
		runTransaction: (scope, work) =>
			database.runTransaction(scope.accountId, (executeSql) =>
				work(createJournalTransaction(executeSql, scope)),
			),
	};
}
