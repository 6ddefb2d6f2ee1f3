import { AccountDatabase } from "@/app/adapters/secondary/sqlite/AccountDatabase";
import { sql, type Sql } from "@/app/adapters/secondary/sqlite/sql";
import { InMemorySqliteDriver } from "@/test/fakes/InMemorySqliteDriver";

let driver: InMemorySqliteDriver;
let database: AccountDatabase;

async function openAccount(accountId: string, dose: number) {
	await database.openDatabase(accountId);
	await database.executeSql(accountId, sql`CREATE TABLE doses AS SELECT ${dose} AS dose`);
}

function selectDoses(accountId: string, minDose = 0) {
	const clauses = sql`FROM doses WHERE dose >= ${minDose}`;
	return database.selectRows(accountId, { columns: { dose: sql`dose` }, clauses, isCached: true });
}

function selectValue(value: Sql) {
	return database.selectRows("first", { columns: { value } });
}

beforeEach(async () => {
	driver = new InMemorySqliteDriver();
	database = new AccountDatabase(driver);
	await openAccount("first", 18);
	await selectDoses("first");
});

describe("selectRows", () => {
	it.each([
		["null", sql`NULL`, null],
		["a decimal", sql`${18.1}`, 18.1],
		["text with quotes and an emoji", sql`${'"Ñ\\\n☕️🫘'}`, '"Ñ\\\n☕️🫘'],
		["the text of a JSON function", sql`json_object('dose', 18)`, '{"dose":18}'],
	])("returns %s unchanged", async (_description, expression, expectedValue) => {
		expect(await selectValue(expression)).toEqual([{ value: expectedValue }]);
	});

	it("keeps the order of the rows", async () => {
		const clauses = sql`FROM json_each('[2, 3, 1]') ORDER BY value DESC`;
		const rows = await database.selectRows("first", { columns: { value: sql`value` }, clauses });
		expect(rows).toEqual([{ value: 3 }, { value: 2 }, { value: 1 }]);
	});

	it("executes concurrent reads as one statement", async () => {
		const executeStatement = jest.spyOn(driver.files.get("first.db")!, "all");
		const results = await Promise.all([
			selectValue(sql`${1}`),
			selectDoses("first", 10),
			selectValue(sql`${2}`),
		]);
		expect(results).toEqual([[{ value: 1 }], [{ dose: 18 }], [{ value: 2 }]]);
		expect(executeStatement).toHaveBeenCalledTimes(1);
	});

	it("accepts more concurrent reads than SQLite allows columns", async () => {
		const values = Array.from({ length: 2001 }, (_, index) => index);
		const results = await Promise.all(values.map((value) => selectValue(sql`${value}`)));
		expect(results).toEqual(values.map((value) => [{ value }]));
	});

	it("does not combine two reads across a write", async () => {
		const results = await Promise.all([
			selectDoses("first"),
			database.executeSql("first", sql`UPDATE doses SET dose = 20`),
			selectDoses("first"),
		]);
		expect(results).toEqual([[{ dose: 18 }], [], [{ dose: 20 }]]);
	});

	it("rejects only the read of an account that is not open", async () => {
		const results = await Promise.allSettled([selectDoses("first"), selectDoses("second")]);
		expect(results).toMatchObject([{ value: [{ dose: 18 }] }, { reason: { code: "session_changed" } }]);
	});

	it("rejects only the failing read of a shared statement", async () => {
		const results = await Promise.allSettled([selectValue(sql`${1}`), selectValue(sql`json('{')`)]);
		expect(results).toMatchObject([{ value: [{ value: 1 }] }, { reason: { message: "malformed JSON" } }]);
	});

	it("reads again after a failed statement", async () => {
		await expect(selectValue(sql`json('{')`)).rejects.toThrow("malformed JSON");
		expect(await selectValue(sql`${1}`)).toEqual([{ value: 1 }]);
	});
});

describe("selectRows with isCached", () => {
	it("does not execute a repeated statement", async () => {
		driver.failingStatement = /FROM doses/;
		expect(await selectDoses("first")).toEqual([{ dose: 18 }]);
	});

	it("does not wait for another read's statement", async () => {
		const firstResult = await Promise.race([selectValue(sql`${1}`), selectDoses("first")]);
		expect(firstResult).toEqual([{ dose: 18 }]);
	});

	it("does not cache a failure", async () => {
		driver.failingStatement = /FROM doses/;
		await expect(selectDoses("first", 10)).rejects.toThrow("SQLITE_FULL");
		driver.failingStatement = null;
		expect(await selectDoses("first", 10)).toEqual([{ dose: 18 }]);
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

	it("reads a write that was made outside a transaction", async () => {
		await database.executeSql("first", sql`UPDATE doses SET dose = 20`);
		expect(await selectDoses("first")).toEqual([{ dose: 20 }]);
	});

	it("returns no row of the previous account", async () => {
		await openAccount("second", 15);
		expect(await selectDoses("second")).toEqual([{ dose: 15 }]);
	});
});
