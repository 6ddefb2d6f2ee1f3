import type { ShotFields } from "@/contract/shot";
import type { WeightCurve } from "@/contract/weightCurve";

export type CurveTiming = Pick<ShotFields, "time_source" | "first_drip_s">;

const FIRST_DRIP_DECIGRAMS = 3;

/**
 * Moves `curve`, recorded with `timing`, onto the time axis of a shot with `axisTiming`. If only one of the two was
 * timed from the first drip, their first drips coincide.
 */
export function alignCurve(curve: WeightCurve, timing: CurveTiming, axisTiming: CurveTiming): WeightCurve {
	const startsAtFirstDrip = timing.time_source === "first_drip";
	if (startsAtFirstDrip === (axisTiming.time_source === "first_drip")) return curve;
	const { hz, weights_dg } = curve;
	if (startsAtFirstDrip) {
		const padding = new Array<number>(Math.round((axisTiming.first_drip_s ?? 0) * hz)).fill(0);
		return { hz, weights_dg: [...padding, ...weights_dg] };
	}
	const firstDripIndex = weights_dg.findIndex((weight) => weight >= FIRST_DRIP_DECIGRAMS);
	return { hz, weights_dg: weights_dg.slice(Math.max(firstDripIndex, 0)) };
}
