import type { ClockGateway } from "@/app/core/device/device.gateway";

/** A clock that moves only when a test advances it. */
export class FakeClock implements ClockGateway {
	private timers = new Set<{ dueMs: number; callback: () => void }>();

	constructor(public timeMs = Date.parse("2026-03-11T08:00:00.000Z")) {}

	getTime() {
		return this.timeMs;
	}

	startTimer(callback: () => void, delayMs: number) {
		const timer = { dueMs: this.timeMs + delayMs, callback };
		this.timers.add(timer);
		return () => void this.timers.delete(timer);
	}

	async waitForIdle() {}

	advanceTime(durationMs: number) {
		this.timeMs += durationMs;
		for (const timer of [...this.timers]) {
			if (timer.dueMs <= this.timeMs && this.timers.delete(timer)) timer.callback();
		}
	}
}
