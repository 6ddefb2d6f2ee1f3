import type { Dial } from "@/app/core/grinders/dial.model";
import { formatSetting, parsePosition, snapPosition, stepSetting } from "@/app/core/grinders/dialPositions";
import type { ShotTimeModel } from "@/app/core/shotTime/shotTime.model";
import { clampNumber } from "@/contract/clampNumber";

import type { AdviceContext } from "./adviceContext";
import type { Adjustment, GrindDirection } from "./dialIn.model";

/** The least change of log time worth a correction. It is about one step on a stepped grinder. */
export const MIN_EFFECT = 0.15;
/** The limit on extrapolation, in ordinary adjustments. */
const MAX_ADJUSTMENT_COUNT = 12;

/** The change of position that changes log time by `effect`. The less certain the slope, the shorter it is. */
export function computeMove({ slope, adjustmentSize }: ShotTimeModel, effect: number): number {
	const max = MAX_ADJUSTMENT_COUNT * adjustmentSize;
	const cautiousSlope = Math.sign(slope.mean) * Math.sqrt(slope.mean ** 2 + slope.variance);
	return clampNumber(effect / cautiousSlope, { min: -max, max });
}

/** False for a setting that was probably mistyped, and must not be offered again. */
export function isSettingOnDial(model: ShotTimeModel, dial: Dial, setting: string): boolean {
	return dial.notation === "text" || model.findPosition(setting) !== null;
}

/** Undefined unless both settings have a position. */
export function findGrindDirection(
	model: ShotTimeModel,
	from: string,
	to: string,
): GrindDirection | undefined {
	const fromPosition = model.findPosition(from);
	const toPosition = model.findPosition(to);
	if (fromPosition === null || toPosition === null) return undefined;
	return (toPosition - fromPosition) * model.slope.mean > 0 ? "finer" : "coarser";
}

/** Moves the setting by at least one step: finer for a positive `effect` on log time. Null at the dial's end. */
export function planGrindMove({ shot, model, dial }: AdviceContext, effect: number): Adjustment | null {
	const grindDirection = effect > 0 ? "finer" : "coarser";
	const position = model.findPosition(shot.grind);
	if (position === null) return { changes: {}, grindDirection };

	const move = computeMove(model, effect);
	const isUnderOneStep = (snapPosition(dial, position + move) - position) * move <= 0;
	const grind = isUnderOneStep
		? stepSetting(dial, shot.grind, move > 0 ? 1 : -1)
		: formatSetting(dial, position + move);
	if (grind !== null) return { changes: { grind }, grindDirection };
	const mayDialContinue = move > 0 && dial.likelyMax !== null;
	return mayDialContinue ? { changes: {}, grindDirection } : null;
}

/** True if the dial's top is unknown, and `setting` is above the settings of all `usedShots`. */
export function mayExceedDial(
	model: ShotTimeModel,
	dial: Dial,
	setting: string,
	usedShots: readonly { grind: string }[],
): boolean {
	const position = parsePosition(dial, setting);
	if (dial.max !== null || position === null) return false;
	return usedShots.every(
		({ grind }) => grind !== setting && position > (model.findPosition(grind) ?? -Infinity),
	);
}
