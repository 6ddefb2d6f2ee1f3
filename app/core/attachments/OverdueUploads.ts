import type { ClockGateway } from "@/app/core/device/device.gateway";
import { type AttachmentKey, formatAttachmentKey } from "@/contract/attachments";

// Uploads share the connection, so from this many on the next one starts only after a pause.
const MIN_PAUSING_COUNT = 3;
// At 16 kbit/s, these keep the uploads few enough to finish within their timeouts.
const PAUSES_MS = { first: 45_000, later: 225_000 };

interface UploadRun {
	isActive: boolean;
	gateways: { clock: ClockGateway };
}

interface OverdueUpload {
	key: string;
	run: UploadRun;
	isPausing: boolean;
}

/** A workspace's uploads that are still in flight, although the run that started them has stopped waiting. */
export class OverdueUploads {
	private readonly uploads = new Set<OverdueUpload>();

	/** True while no further upload may start. */
	get isPaused(): boolean {
		const uploads = this.listActiveUploads();
		return uploads.length >= MIN_PAUSING_COUNT && uploads.some(({ isPausing }) => isPausing);
	}

	/** Lists `key` until `upload` settles. Calls `onResume` then, and at the end of any pause that it starts. */
	async trackUpload(
		run: UploadRun,
		key: AttachmentKey,
		upload: Promise<void>,
		onResume: () => void,
	): Promise<void> {
		const overdueCount = this.listActiveUploads().length + 1;
		const entry = { key: formatAttachmentKey(key), run, isPausing: overdueCount >= MIN_PAUSING_COUNT };
		function endPause() {
			entry.isPausing = false;
			onResume();
		}
		const pauseMs = overdueCount > MIN_PAUSING_COUNT ? PAUSES_MS.later : PAUSES_MS.first;
		const cancelTimer = entry.isPausing ? run.gateways.clock.startTimer(endPause, pauseMs) : undefined;

		this.uploads.add(entry);
		await Promise.allSettled([upload]);
		this.uploads.delete(entry);
		cancelTimer?.();
		onResume();
	}

	/** Returns `formatAttachmentKey` values. */
	listKeys(): string[] {
		return this.listActiveUploads().map(({ key }) => key);
	}

	/** An inactive run drops the responses to its uploads. */
	private listActiveUploads(): OverdueUpload[] {
		return [...this.uploads].filter(({ run }) => run.isActive);
	}
}
