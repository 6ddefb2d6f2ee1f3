// This many point to the server or the disk, and not to single attachments.
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

/** Lets a run continue past a transfer that fails, so that it blocks no other. */
export class TransferFailures {
	private readonly errors: unknown[] = [];
	private consecutiveCount = 0;

	addSuccess(): void {
		this.consecutiveCount = 0;
	}

	/** Throws once too many transfers have failed in a row. The next run starts with those not yet attempted. */
	addError(error: unknown): void {
		this.errors.push(error);
		this.consecutiveCount += 1;
		if (this.consecutiveCount >= MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
	}

	/** Fails the finished run if a transfer failed, so that it is retried. */
	throwIfAny(): void {
		if (this.errors.length > 0) throw this.errors[0];
	}
}
