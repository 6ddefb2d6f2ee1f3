import { GatewayError } from "@/app/core/errors/GatewayError";

import { CREATE_JOURNAL } from "./migrations/001-createJournal";
import { ADD_RATING_AND_FREEZE_DATES } from "./migrations/002-addRatingAndFreezeDates";
import { CREATE_ATTACHMENTS } from "./migrations/003-createAttachments";
import { INDEX_SHOTS_BY_EQUIPMENT } from "./migrations/004-indexShotsByEquipment";
import { ADD_PULLED_TABLES } from "./migrations/005-addPulledTables";
import { ADD_BREW_SESSIONS } from "./migrations/006-addBrewSessions";
import { INDEX_SHOTS_BY_AUTHOR } from "./migrations/007-indexShotsByAuthor";
import { ADD_EDIT_TRACKING } from "./migrations/008-addEditTracking";
import { CONVERT_DEDUCTED_BREWS } from "./migrations/009-convertDeductedBrews";
import { CREATE_BAG_TOTALS } from "./migrations/010-createBagTotals";
import { CREATE_BAG_SUMMARIES } from "./migrations/011-createBagSummaries";
import { CREATE_SHOT_WORDS } from "./migrations/012-createShotWords";
import { SPEED_UP_BULK_WRITES } from "./migrations/013-speedUpBulkWrites";
import { ADD_RESEND_COUNT } from "./migrations/014-addResendCount";
import type { SqliteConnection } from "./sqliteDriver";
import { runInTransaction } from "./transaction";

/** Append only: `user_version` is the count of applied migrations. */
export const MIGRATIONS = [
	CREATE_JOURNAL,
	ADD_RATING_AND_FREEZE_DATES,
	CREATE_ATTACHMENTS,
	INDEX_SHOTS_BY_EQUIPMENT,
	ADD_PULLED_TABLES,
	ADD_BREW_SESSIONS,
	INDEX_SHOTS_BY_AUTHOR,
	ADD_EDIT_TRACKING,
	CONVERT_DEDUCTED_BREWS,
	CREATE_BAG_TOTALS,
	CREATE_BAG_SUMMARIES,
	CREATE_SHOT_WORDS,
	SPEED_UP_BULK_WRITES,
	ADD_RESEND_COUNT,
];

// Four times SQLite's default, so that a search or a first sync needs fewer file reads and writes.
const PAGE_SIZE_BYTES = 16_384;

/** Applies every missing migration in one transaction, so a failure leaves the database as it was. */
export async function migrateDatabase(connection: SqliteConnection, migrations: string[]): Promise<void> {
	const row = await connection.getFirstAsync<{ user_version: number }>("PRAGMA user_version", []);
	const storedVersion = row?.user_version ?? 0;
	if (storedVersion > migrations.length) {
		throw new GatewayError(
			"database_too_new",
			`user_version is ${storedVersion}, and the highest supported version is ${migrations.length}`,
		);
	}
	if (storedVersion === migrations.length) return;

	// Both settings are stored in the file, and cannot change inside a transaction.
	await connection.execAsync(`PRAGMA page_size = ${PAGE_SIZE_BYTES}; PRAGMA journal_mode = WAL`);
	const statements = [...migrations.slice(storedVersion), `PRAGMA user_version = ${migrations.length}`];
	await runInTransaction(connection, () => connection.execAsync(statements.join(";")));
}
