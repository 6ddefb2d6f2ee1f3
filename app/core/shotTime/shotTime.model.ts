import type { ShotFields } from "@/contract/shot";

import type { Gaussian } from "./statistics";

/** What a shot's time depends on. */
export interface ShotConditions extends Pick<
	ShotFields,
	"bag_id" | "pulled_at" | "grind" | "dose_g" | "yield_g"
> {
	/** Equal for shots that used the same basket and machine. */
	brewerKey: string;
	/** The days before `pulled_at` on which the coffee did not age. Defaults to 0. */
	frozenDays?: number;
}

export interface TimedShot extends ShotConditions {
	/** Null if the time was not measured. */
	measuredTime_s: number | null;
}

/** The median time, and the range that holds 80% of shots. */
export interface TimePrediction {
	time_s: number;
	low_s: number;
	high_s: number;
}

/** The change in log time for +1 in position. The mean is negative when a lower setting is finer. */
export interface Slope extends Gaussian {
	/** False while the sign rests on the convention that a lower setting is finer. */
	isDirectionKnown: boolean;
}

export interface DialScale {
	/** The size of an ordinary grind adjustment, in positions. */
	adjustmentSize: number;
	medianPosition: number;
	/** Null for free text, and for a setting so far from all others that it is probably a typo. */
	findPosition(setting: string): number | null;
}

export interface ShotTimeModel extends DialScale {
	/** The number of shots that the model learnt from. */
	shotCount: number;
	slope: Slope;
	predictTime(conditions: ShotConditions): TimePrediction;
}
