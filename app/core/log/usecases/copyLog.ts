import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";

import type { LogEntry } from "../log.gateway";

function formatEntry({ occurredAt, operation, count, firstOccurredAt, details }: LogEntry): string {
	const repetitions = count > 1 ? ` (${count} times since ${firstOccurredAt})` : "";
	return `${occurredAt} ${operation}${repetitions}\n${details}`;
}

/** Copies the log to the clipboard, under `heading`. */
export function copyLog(heading: string): AppThunk<Promise<void>> {
	return async (_dispatch, getState, { clipboard, log }) => {
		const entries = await log.listEntries(selectJournalScope(getState()).accountId);
		const paragraphs = entries.length > 0 ? entries.map(formatEntry) : ["No errors recorded."];
		await clipboard.copyText([heading, ...paragraphs].join("\n\n"));
	};
}
