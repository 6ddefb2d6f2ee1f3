import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { expoSqliteDriver } from "@/app/adapters/secondary/sqlite/expoSqliteDriver";
import type { SqliteConnection } from "@/app/adapters/secondary/sqlite/sqliteDriver";

const mockStatement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockDatabase = {
	prepareAsync: async () => mockStatement,
	getAllAsync: jest.fn(),
	execAsync: jest.fn(),
	closeAsync: jest.fn(),
};
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: async () => mockDatabase }));

let connection: SqliteConnection;
let finishFinalizing: () => void;

beforeEach(async () => {
	jest.resetAllMocks();
	mockStatement.executeAsync.mockResolvedValue({ getFirstAsync: async () => ({ value: 1 }) });
	mockStatement.finalizeAsync.mockReturnValue(new Promise<void>((resolve) => (finishFinalizing = resolve)));
	connection = await expoSqliteDriver.openConnection("journal.db");
});

it("resolves a read before its statement is finalized", async () => {
	expect(await connection.getFirstAsync("SELECT 1 AS value", [])).toEqual({ value: 1 });
});

it.each(["getAllAsync", "execAsync", "closeAsync"] as const)(
	"starts %s only once the previous read is finalized",
	async (methodName) => {
		await connection.getFirstAsync("SELECT 1 AS value", []);
		const call = connection[methodName]("DROP TABLE records", []);
		await yieldToEventLoop();
		expect(mockDatabase[methodName]).not.toHaveBeenCalled();

		finishFinalizing();
		await call;
		expect(mockDatabase[methodName]).toHaveBeenCalledTimes(1);
	},
);

it("writes after a read that failed", async () => {
	mockStatement.executeAsync.mockRejectedValue(new Error("malformed JSON"));
	mockStatement.finalizeAsync.mockRejectedValue(new Error("malformed JSON"));
	await expect(connection.getFirstAsync("SELECT json('{')", [])).rejects.toThrow("malformed JSON");

	await connection.execAsync("BEGIN");
	expect(mockDatabase.execAsync).toHaveBeenCalledWith("BEGIN");
});
