// More failures than this point to the connection or the disk, and not to single photos.
const MAX_SKIPPED_COUNT = 2;

/** Lets a run continue past a photo that fails, so that it blocks no other. */
export class TransferFailures {
	private readonly errors: unknown[] = [];

	/** Throws once the run has had too many failures to continue. */
	addError(error: unknown): void {
		this.errors.push(error);
		if (this.errors.length > MAX_SKIPPED_COUNT) throw error;
	}

	/** Fails the finished run if it skipped a photo, so that it is retried. */
	throwIfAny(): void {
		if (this.errors.length > 0) throw this.errors[0];
	}
}
