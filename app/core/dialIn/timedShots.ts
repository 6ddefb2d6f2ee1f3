import { countFrozenDays } from "@/contract/roastAge";
import { fitShotTimeModel } from "@/app/core/shotTime/fitShotTimeModel";
import type { ShotTimeModel, TimedShot } from "@/app/core/shotTime/shotTime.model";
import type { ShotFields } from "@/contract/shot";

import type { GrinderHistory } from "./dialIn.model";

export function isDripTimed(shot: ShotFields): boolean {
	return shot.time_source === "first_drip";
}

/** The time from the start of the pump. Null if it was carried over from another shot, or starts at the first drip. */
export function getMeasuredTime(shot: ShotFields): number | null {
	return shot.time_source === "carried_over" || isDripTimed(shot) ? null : shot.time_s;
}

/** Equal for shots with the same basket and machine, whatever their accessories. */
export function getBrewerKey(
	{ equipment_ids }: Pick<ShotFields, "equipment_ids">,
	{ brewerIds }: GrinderHistory,
): string {
	return brewerIds.filter((id) => equipment_ids.includes(id)).join();
}

function countShotFrozenDays(
	{ bag_id, portion_batch_id, pulled_at }: ShotFields,
	history: GrinderHistory,
): number {
	const bag = history.freezeDates?.find(({ id }) => id === bag_id);
	if (!bag) return 0;
	return countFrozenDays(
		bag,
		new Date(pulled_at),
		portion_batch_id && bag.freezeDatesByBatchId[portion_batch_id],
	);
}

export function convertToTimedShot(shot: ShotFields, history: GrinderHistory): TimedShot {
	const { bag_id, pulled_at, grind, dose_g, yield_g } = shot;
	return {
		bag_id,
		pulled_at,
		grind,
		dose_g,
		yield_g,
		brewerKey: getBrewerKey(shot, history),
		frozenDays: countShotFrozenDays(shot, history),
		measuredTime_s: getMeasuredTime(shot),
	};
}

export function fitShots(shotsFromNewest: readonly ShotFields[], history: GrinderHistory): ShotTimeModel {
	const timedShots = shotsFromNewest.map((shot) => convertToTimedShot(shot, history));
	return fitShotTimeModel(timedShots, history.dial);
}
