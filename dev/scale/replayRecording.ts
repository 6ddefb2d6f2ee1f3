import { z } from "zod";

import { ShotDetector } from "@/app/core/scale/ShotDetector";

const MAX_HOLD_SECONDS = 60;

export const recordingSchema = z.object({
	hz: z.number().positive().max(1000),
	weights_g: z.array(z.number()),
});

export type Recording = z.output<typeof recordingSchema>;

/** Feeds the detector a sample at a time from a tap at 0 s, and then holds the last reading until the shot ends. */
export function replayRecording({ hz, weights_g }: Recording) {
	const detector = new ShotDetector({ isStartedByTap: true });
	const sampleCount = weights_g.length + MAX_HOLD_SECONDS * hz;
	let progress = detector.getProgress();
	for (let index = 0; index < sampleCount && progress.phase !== "ended"; index += 1) {
		progress = detector.addSample({
			timeSeconds: index / hz,
			grams: weights_g[index] ?? weights_g.at(-1) ?? 0,
		});
	}
	return {
		yield_g: progress.yieldGrams,
		time_s: progress.phase === "ended" ? progress.timeSeconds : null,
		first_drip_s: progress.firstDripSeconds,
	};
}
