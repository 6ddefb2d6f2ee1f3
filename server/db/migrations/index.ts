import type { Migration } from "kysely";

import { accountsMigration } from "./001_accounts";
import { teamsMigration } from "./002_teams";

/** Applied in the order of their keys. Never edit a released migration: add another. */
export const MIGRATIONS: Record<string, Migration> = {
	"001_accounts": accountsMigration,
	"002_teams": teamsMigration,
};
