import type { Duration } from "date-fns";
import { milliseconds } from "date-fns/milliseconds";

import type { Clock } from "@/server/clock";

/** The system time, plus an offset that a test can increase. */
export class AdjustableClock implements Clock {
	private offsetMs = 0;

	now(): Date {
		return new Date(Date.now() + this.offsetMs);
	}

	advanceTime(duration: Duration): void {
		this.offsetMs += milliseconds(duration);
	}

	resetOffset(): void {
		this.offsetMs = 0;
	}
}
