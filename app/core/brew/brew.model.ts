import { z } from "zod";

import { SHOT_RANGES } from "@/contract/shot";

/** A shot that is being timed. It holds an instant, not a count, so it keeps running while the app does not. */
export const brewSessionSchema = z.object({
	startedAtMs: z.number(),
	/** True if `startedAtMs` is the first drip on a scale, not the start of the pump. */
	isStartedByDrip: z.boolean().optional(),
});

export type BrewSession = z.infer<typeof brewSessionSchema>;

/** A session is "expired" once it has run for longer than the longest valid shot. */
export type BrewPhase = "ready" | "running" | "expired";

export function computeElapsedSeconds(session: BrewSession | null, timeMs: number): number {
	return session ? Math.max(0, timeMs - session.startedAtMs) / 1000 : 0;
}

export function getBrewPhase(session: BrewSession | null, timeMs: number): BrewPhase {
	if (!session) return "ready";
	return computeElapsedSeconds(session, timeMs) > SHOT_RANGES.time_s.max ? "expired" : "running";
}

/** `stoppedBy` is what determined the end of the time. */
export function getTimeSource(session: BrewSession | null, stoppedBy: "timer" | "scale") {
	return session?.isStartedByDrip ? "first_drip" : stoppedBy;
}
