import { z } from "zod";

import { TaskQueue } from "@/app/core/concurrency/TaskQueue";
import type { KeyValueGateway } from "@/app/core/journal/journal.gateway";
import type { Failure, LogEntry, LogGateway } from "@/app/core/log/log.gateway";

const LOG_KEY = "log";
const MAX_ENTRY_COUNT = 50;

const entriesSchema = z.array(
	z.object({
		operation: z.string(),
		details: z.string(),
		occurredAt: z.string(),
		count: z.number(),
		firstOccurredAt: z.string(),
	}),
);

function mergeFailure(entries: LogEntry[], failure: Failure): LogEntry[] {
	const equalEntry = entries.find(
		({ operation, details }) => operation === failure.operation && details === failure.details,
	);
	const count = (equalEntry?.count ?? 0) + 1;
	const firstOccurredAt = equalEntry?.firstOccurredAt ?? failure.occurredAt;
	const otherEntries = entries.filter((entry) => entry !== equalEntry);
	return [{ ...failure, count, firstOccurredAt }, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
}

export function createLogAdapter(keyValues: KeyValueGateway): LogGateway {
	const queue = new TaskQueue();
	const unstoredFailuresByAccountId = new Map<string, Failure[]>();

	async function readEntries(accountId: string): Promise<LogEntry[]> {
		const storedEntries = await keyValues.readValue({ accountId }, LOG_KEY, entriesSchema);
		return (unstoredFailuresByAccountId.get(accountId) ?? []).reduce(mergeFailure, storedEntries ?? []);
	}

	async function storeFailure(accountId: string, failure: Failure): Promise<void> {
		const failures = [...(unstoredFailuresByAccountId.get(accountId) ?? []), failure];
		unstoredFailuresByAccountId.set(accountId, failures.slice(-MAX_ENTRY_COUNT));
		await keyValues.writeValue({ accountId }, LOG_KEY, await readEntries(accountId));
		unstoredFailuresByAccountId.delete(accountId);
	}

	return {
		addFailure: (accountId, failure) =>
			queue.runTask(() => storeFailure(accountId, failure)).catch(() => undefined),
		listEntries: (accountId) => queue.runTask(() => readEntries(accountId)),
		discardUnstoredFailures: () => queue.runTask(async () => unstoredFailuresByAccountId.clear()),
	};
}
