import { createLogger, type Logger } from "@/server/logger";

export interface LogRecorder {
	logger: Logger;
	/** Every line logged so far, parsed. */
	entries: Record<string, unknown>[];
}

export function createLogRecorder(): LogRecorder {
	const entries: Record<string, unknown>[] = [];
	return { entries, logger: createLogger("trace", { write: (line) => entries.push(JSON.parse(line)) }) };
}
