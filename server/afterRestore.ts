import { createDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import { BATCH_POOL_LIMITS, createPool } from "./db/pool";
import { revokeAllAccess } from "./db/revokeAllAccess";
import { runCommand } from "./runCommand";

void runCommand(async (settings, logger) => {
	const database = createDatabase(createPool(settings.databaseUrl, logger, BATCH_POOL_LIMITS));
	try {
		await migrateDatabase(database);
		await revokeAllAccess(database, new Date());
		logger.info("all sessions, codes, invitations, share links, passwords and non-owner memberships revoked");
	} finally {
		await database.destroy();
	}
});
