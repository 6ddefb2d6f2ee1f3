import type { Migration } from "kysely";

import { accountsMigration } from "./001_accounts";
import { teamsMigration } from "./002_teams";
import { journalMigration } from "./003_journal";
import { ratingAndFreezeDatesMigration } from "./004_rating_and_freeze_dates";
import { shareLinksMigration } from "./005_share_links";
import { deductedBrewsMigration } from "./006_deducted_brews";
import { attachmentsMigration } from "./007_attachments";
import { peopleMigration } from "./008_people";
import { storageUsageMigration } from "./009_storage_usage";
import { dialsAndTimeSourceMigration } from "./010_dials_and_time_source";
import { remainingSetAtMigration } from "./011_remaining_set_at";
import { coffeeDetailsAndTdsMigration } from "./012_coffee_details_and_tds";
import { drinkMigration } from "./013_drink";
import { stockMigration } from "./014_stock";
import { conflictsMigration } from "./015_conflicts";
import { brewUsesMigration } from "./016_brew_uses";
import { firstDripMigration } from "./017_first_drip";
import { careMigration } from "./018_care";
import { targetYieldMigration } from "./019_target_yield";
import { shotAuthorIndexMigration } from "./020_shot_author_index";

/** Applied in the order of their keys. Never edit a released migration: add another. */
export const MIGRATIONS = {
	"001_accounts": accountsMigration,
	"002_teams": teamsMigration,
	"003_journal": journalMigration,
	"004_rating_and_freeze_dates": ratingAndFreezeDatesMigration,
	"005_share_links": shareLinksMigration,
	"006_deducted_brews": deductedBrewsMigration,
	"007_attachments": attachmentsMigration,
	"008_people": peopleMigration,
	"009_storage_usage": storageUsageMigration,
	"010_dials_and_time_source": dialsAndTimeSourceMigration,
	"011_remaining_set_at": remainingSetAtMigration,
	"012_coffee_details_and_tds": coffeeDetailsAndTdsMigration,
	"013_drink": drinkMigration,
	"014_stock": stockMigration,
	"015_conflicts": conflictsMigration,
	"016_brew_uses": brewUsesMigration,
	"017_first_drip": firstDripMigration,
	"018_care": careMigration,
	"019_target_yield": targetYieldMigration,
	"020_shot_author_index": shotAuthorIndexMigration,
} satisfies Record<string, Migration>;
