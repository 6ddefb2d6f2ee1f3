import { randomUUID } from "node:crypto";

import { type Kysely, type Migration, sql } from "kysely";

import { createTemporaryDatabase, type TemporaryDatabase } from "@/dev/database/databases";
import { createDatabase, type Database } from "@/server/db/database";
import { migrateDatabase } from "@/server/db/migrate";
import { MIGRATIONS } from "@/server/db/migrations";
import { createPool } from "@/server/db/pool";
import { createLogger } from "@/server/logger";

const FIRST_JOURNAL_MIGRATION = "003_journal";
const MIGRATION_NAMES = Object.keys(MIGRATIONS);
const LATER_MIGRATION_NAMES = MIGRATION_NAMES.filter((name) => name > FIRST_JOURNAL_MIGRATION);
const SHOTS = [{ dose_g: 17 }, { dose_g: 18 }, { dose_g: 19 }];

const failingMigration: Migration = {
	async up(transaction) {
		await sql`delete from shots`.execute(transaction);
		await sql`select 1 / 0`.execute(transaction);
	},
};

let temporaryDatabase: TemporaryDatabase;
let database: Database;
beforeEach(async () => {
	temporaryDatabase = await createTemporaryDatabase();
	database = createDatabase(createPool(temporaryDatabase.url, createLogger("error")));
});
afterEach(async () => {
	await database.destroy();
	await temporaryDatabase.drop();
});

const listShots = () => database.selectFrom("shots").select("dose_g").orderBy("dose_g").execute();

describe("migrating an empty database", () => {
	it("applies each migration once when several servers start together", async () => {
		const appliedNames = await Promise.all([
			migrateDatabase(database),
			migrateDatabase(database),
			migrateDatabase(database),
		]);

		expect(appliedNames.flat()).toEqual(MIGRATION_NAMES);
	});

	it("holds a transaction-level lock, as transaction pooling requires", async () => {
		let lockCount = 0;
		async function countTransactionLocks(transaction: Kysely<unknown>) {
			await sql`select pg_advisory_unlock_all()`.execute(transaction);
			const query = sql`select from pg_locks where locktype = 'advisory' and pid = pg_backend_pid()`;
			lockCount = (await query.execute(transaction)).rows.length;
		}

		await migrateDatabase(database, { "001_count_locks": { up: countTransactionLocks } });

		expect(lockCount).toBe(1);
	});
});

describe("migrating an older database with shots in it", () => {
	beforeEach(async () => {
		const olderMigrations = Object.entries(MIGRATIONS).filter(([name]) => name <= FIRST_JOURNAL_MIGRATION);
		await migrateDatabase(database, Object.fromEntries(olderMigrations));
		await sql`
			insert into users (email, password_hash, created_at) values ('owner@example.com', 'unused hash', now());
			insert into teams (name, owner_id, created_at) select 'Kitchen', id, now() from users
		`.execute(database);
		for (const { dose_g } of SHOTS) {
			await sql`
				insert into shots (team_id, id, changed_at, updated_at, dose_g)
				select id, ${randomUUID()}, now(), now(), ${dose_g} from teams
			`.execute(database);
		}
	});

	it("applies the pending migrations and keeps every shot", async () => {
		expect(await migrateDatabase(database)).toEqual(LATER_MIGRATION_NAMES);
		expect(await listShots()).toEqual(SHOTS);
	});

	it("counts the stored shots towards the team's quota", async () => {
		await migrateDatabase(database);

		const shots = await database.selectFrom("shots").select("byte_count").execute();
		const shotBytes = shots.reduce((sum, { byte_count }) => sum + byte_count, 0);
		expect(shotBytes).toBeGreaterThan(0);
		expect(await database.selectFrom("storage_usage").selectAll().execute()).toMatchObject([
			{ quota_name: "records", byte_count: String(shotBytes) },
		]);
	});

	it("changes nothing when a migration fails midway", async () => {
		const upgrade = migrateDatabase(database, { ...MIGRATIONS, "999_failing": failingMigration });

		await expect(upgrade).rejects.toThrow("division by zero");
		expect(await listShots()).toEqual(SHOTS);
		expect(await migrateDatabase(database)).toEqual(LATER_MIGRATION_NAMES);
	});

	it("is refused once a newer server has migrated it", async () => {
		await migrateDatabase(database, { ...MIGRATIONS, "999_newer": { up: async () => {} } });

		await expect(migrateDatabase(database)).rejects.toThrow("999_newer");
		expect(await listShots()).toEqual(SHOTS);
	});
});
