import { AccountDatabase } from "@/app/adapters/secondary/sqlite/AccountDatabase";
import { sql } from "@/app/adapters/secondary/sqlite/sql";
import { InMemorySqliteDriver } from "@/test/fakes/InMemorySqliteDriver";

let driver: InMemorySqliteDriver;
let database: AccountDatabase;

async function openAccount(accountId: string, dose: number) {
	await database.openDatabase(accountId);
	await database.executeSql(accountId, sql`CREATE TABLE doses AS SELECT ${dose} AS dose`);
}

function selectDoses(accountId: string, minDose = 0) {
	return database.selectCachedRows(accountId, sql`SELECT dose FROM doses WHERE dose >= ${minDose}`);
}

beforeEach(async () => {
	driver = new InMemorySqliteDriver();
	database = new AccountDatabase(driver);
	await openAccount("first", 18);
	await selectDoses("first");
});

describe("selectCachedRows", () => {
	it("does not execute a repeated statement", async () => {
		driver.failingStatement = /FROM doses/;
		expect(await selectDoses("first")).toEqual([{ dose: 18 }]);
	});

	it("executes a statement whose parameters differ", async () => {
		expect(await selectDoses("first", 19)).toEqual([]);
	});

	it("reads the writes of a transaction that was queued before it", async () => {
		const [, rows] = await Promise.all([
			database.runTransaction("first", (executeSql) => executeSql(sql`UPDATE doses SET dose = 20`)),
			selectDoses("first"),
		]);
		expect(rows).toEqual([{ dose: 20 }]);
	});

	it("returns no row of the previous account", async () => {
		await openAccount("second", 15);
		expect(await selectDoses("second")).toEqual([{ dose: 15 }]);
	});
});
