/** A failure as the log holds it. `summarizeError` keeps private text out of `details`. */
export interface Failure {
	operation: string;
	details: string;
	occurredAt: string;
}

/** Equal failures share one entry, whose `occurredAt` is that of the latest. */
export interface LogEntry extends Failure {
	count: number;
	firstOccurredAt: string;
}

/** An account's most recent failures. They stay on the device and are erased with the account's database. */
export interface LogGateway {
	/** Keeps `failure` in memory until `storeFailures` succeeds. */
	addFailure(failure: Failure): Promise<void>;
	/** Never rejects. */
	storeFailures(accountId: string): Promise<void>;
	/** Newest first. */
	listEntries(accountId: string): Promise<LogEntry[]>;
	discardUnstoredFailures(): Promise<void>;
}
