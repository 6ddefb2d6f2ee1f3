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
	let unstoredFailures: Failure[] = [];

	async function readEntries(accountId: string): Promise<LogEntry[]> {
		const storedEntries = await keyValues.readValue({ accountId }, LOG_KEY, entriesSchema);
		return unstoredFailures.reduce(mergeFailure, storedEntries ?? []);
	}

	async function storeFailures(accountId: string): Promise<void> {
		if (unstoredFailures.length === 0) return;
		await keyValues.writeValue({ accountId }, LOG_KEY, await readEntries(accountId));
		unstoredFailures = [];
	}

	return {
		addFailure: (failure) =>
			queue.runTask(async () => {
				unstoredFailures = [...unstoredFailures, failure].slice(-MAX_ENTRY_COUNT);
			}),
		storeFailures: (accountId) => queue.runTask(() => storeFailures(accountId)).catch(() => undefined),
		listEntries: (accountId) => queue.runTask(() => readEntries(accountId)),
		discardUnstoredFailures: () =>
			queue.runTask(async () => {
				unstoredFailures = [];
			}),
	};
}
