import { SHOT_RANGES } from "@/contract/shot";

import type { ImportBatch } from "../ImportBatch";
import type { LogMethod } from "./log.model";

const NON_ESPRESSO_METHOD =
	/v60|hario|pour|\b(hand)?filt(er|r[eo])|drip|chemex|kalita|aero.?press|french|cafeti[eè]re|plunger|immersion|clever|s[iy]phon|cold.?brew|mokk?a|stove.?top|kocher|bialetti|turkish|\bphin\b|cupping/i;

// An allongé reaches about 1:6, and filter coffee starts near 1:10.
const MAX_ESPRESSO_RATIO = 7;
const LONG_BREW_METHOD = {
	id: "ratio/long",
	name: `Brews longer than 1:${MAX_ESPRESSO_RATIO}`,
	isEspresso: false,
};

export function describeNonEspresso(methodName: string): string {
	return `Not espresso: ${methodName}`;
}

/** Lists `method` in `batch` for the user to tick, and returns a reason if it is not espresso. */
export function classifyMethod(method: LogMethod, batch: ImportBatch): string | undefined {
	const isEspressoByDefault = method.isEspresso ?? !NON_ESPRESSO_METHOD.test(method.name);
	const isEspresso = batch.options.isEspressoByMethodId[method.id] ?? isEspressoByDefault;
	const rowCount = (batch.methodsById.get(method.id)?.rowCount ?? 0) + 1;
	batch.methodsById.set(method.id, { ...method, isEspresso, rowCount });
	return isEspresso ? undefined : describeNonEspresso(method.name);
}

/** As `classifyMethod`, for weights that a shot can have but in the ratio of filter coffee. */
export function classifyRatio(
	{ dose_g, yield_g }: Record<"dose_g" | "yield_g", number | null>,
	batch: ImportBatch,
): string | undefined {
	if (dose_g === null || yield_g === null) return undefined;
	const isInRange = dose_g >= SHOT_RANGES.dose_g.min && yield_g <= SHOT_RANGES.yield_g.max;
	const isLongBrew = isInRange && yield_g > dose_g * MAX_ESPRESSO_RATIO;
	return isLongBrew ? classifyMethod(LONG_BREW_METHOD, batch) : undefined;
}
