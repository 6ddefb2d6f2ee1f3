import type { TestApp } from "./startTestApp";
import { flushBackgroundWork } from "./syncActions";

/** The steps that `buildJsonRows` adds around a query. */
const JSON_ROWS_STEP_PATTERN = /^SCAN (CONSTANT ROW|selected_rows)$/;

/** Returns SQLite's plan for the last statement that `runQuery` executes, one step per line. */
export async function explainQuery(app: TestApp, runQuery: () => Promise<unknown>): Promise<string> {
	const database = app.sqliteDriver.files.get(`${app.scope.accountId}.db`)!;
	await flushBackgroundWork();
	const querySpy = jest.spyOn(database, "all");
	await runQuery();
	const [statement, parameters] = querySpy.mock.lastCall!;
	querySpy.mockRestore();
	return database
		.all(`EXPLAIN QUERY PLAN ${statement}`, parameters)
		.map((step) => String(step.detail))
		.filter((step) => !JSON_ROWS_STEP_PATTERN.test(step))
		.join("\n");
}
