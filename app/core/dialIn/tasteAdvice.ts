import { formatSetting } from "@/app/core/grinders/dialPositions";
import { clampNumber } from "@/contract/clampNumber";
import type { CompassPoint } from "@/contract/compass";
import { roundDecimal } from "@/contract/decimal";
import { SHOT_RANGES, type ShotFields } from "@/contract/shot";

import type { AdviceContext } from "./adviceContext";
import { findRecipeChanges, hasSameGrind } from "./comparability";
import type { Adjustment, Advice } from "./dialIn.model";
import { findGrindDirection, planGrindMove } from "./grindMove";
import { findFlowFault } from "./target";
import { describeFault, findOpposedDescriptors, findTasteFault } from "./taste";
import { getMeasuredTime } from "./timedShots";

/** The size of a change: a base, plus an amount for each compass step from the centre. */
const YIELD_FRACTION = { base: 0.05, perCompassStep: 0.02 };
const GRIND_EFFECT = { base: 0.05, perCompassStep: 0.04 };
const TEMPERATURE_CHANGE_C = 2;

/** Taste moves the ratio by at most this factor from the target's. */
const MAX_RATIO_FACTOR = 1.35;
const TEMPERATURE_RANGE_C = { min: 88, max: 96 };

/** `amount` is in compass steps, and positive for more yield, a finer grind or hotter water. Null at a limit. */
type Planner = (context: AdviceContext, amount: number) => Adjustment | null;

const planYield: Planner = ({ shot, target }, amount) => {
	const fraction = Math.sign(amount) * YIELD_FRACTION.base + amount * YIELD_FRACTION.perCompassStep;
	const yield_g = clampNumber(Math.round(shot.yield_g * (1 + fraction)), SHOT_RANGES.yield_g);
	const ratioFactor = (yield_g / shot.dose_g / target.ratio) ** Math.sign(amount);
	return ratioFactor <= MAX_RATIO_FACTOR && (yield_g - shot.yield_g) * amount > 0
		? { changes: { yield_g } }
		: null;
};

const planGrind: Planner = (context, amount) => {
	const { shot, target, predictTime } = context;
	const move = planGrindMove(
		context,
		Math.sign(amount) * GRIND_EFFECT.base + amount * GRIND_EFFECT.perCompassStep,
	);
	// The advice after the next shot would undo a move that takes the time off target.
	const flowFault = move && findFlowFault({ ...shot, ...predictTime(move.changes) }, target);
	return flowFault === (amount > 0 ? "slow" : "fast") ? null : move;
};

const planTemperature: Planner = ({ shot }, amount) => {
	if (shot.temp_c === null) return null;
	const temp_c = roundDecimal(
		clampNumber(shot.temp_c + Math.sign(amount) * TEMPERATURE_CHANGE_C, TEMPERATURE_RANGE_C),
	);
	return (temp_c - shot.temp_c) * amount > 0 ? { changes: { temp_c } } : null;
};

const CORRECTIONS = {
	longer: { plan: planYield, sign: 1, benefit: "more water makes it sweeter and softer" },
	shorter: { plan: planYield, sign: -1, benefit: "stopping earlier makes it sweeter and richer" },
	finer: { plan: planGrind, sign: 1, benefit: "a finer grind extracts more" },
	coarser: { plan: planGrind, sign: -1, benefit: "a coarser grind extracts less" },
	hotter: { plan: planTemperature, sign: 1, benefit: "hotter water extracts more" },
	cooler: { plan: planTemperature, sign: -1, benefit: "cooler water extracts less" },
};

type CorrectionName = keyof typeof CORRECTIONS;

/** Best first. Yield trades strength for extraction, and grind moves both together. */
function listCorrections({ extraction, strength }: CompassPoint): CorrectionName[] {
	if (extraction < 0) return strength < 0 ? ["finer", "hotter", "longer"] : ["longer", "finer", "hotter"];
	if (extraction > 0)
		return strength > 0 ? ["coarser", "cooler", "shorter"] : ["shorter", "coarser", "cooler"];
	return strength > 0 ? ["longer", "coarser"] : ["shorter", "finer"];
}

/** The grind comes first if the shot was not timed, and its taste fits the flow that the model expects. */
function listUntimedCorrections(
	{ shot, target, predictTime }: AdviceContext,
	{ extraction }: CompassPoint,
): CorrectionName[] {
	if (getMeasuredTime(shot) !== null) return [];
	const expectedFault = findFlowFault({ ...shot, ...predictTime({}) }, target);
	if (expectedFault === "fast" && extraction < 0) return ["finer"];
	return expectedFault === "slow" && extraction > 0 ? ["coarser"] : [];
}

/** The correction that leads back to `earlierShot`, if the two differ in only their yield or only their grind. */
function findReversal({ shot, model }: AdviceContext, earlierShot: ShotFields): CorrectionName | undefined {
	const changes = findRecipeChanges(shot, earlierShot);
	if (Object.keys(changes).length > 1) return undefined;
	if (changes.yield_g !== undefined) return changes.yield_g > shot.yield_g ? "longer" : "shorter";
	return changes.grind ? findGrindDirection(model, shot.grind, changes.grind) : undefined;
}

/** Null if the dial has no setting between the two. */
function planMidpoint(
	{ shot, model, dial }: AdviceContext,
	earlierShot: ShotFields,
	reversal: CorrectionName,
): Adjustment | null {
	if (reversal !== "finer" && reversal !== "coarser") {
		return { changes: { yield_g: Math.round(shot.yield_g + earlierShot.yield_g) / 2 } };
	}
	const positionSum = (model.findPosition(shot.grind) ?? 0) + (model.findPosition(earlierShot.grind) ?? 0);
	const changes = { grind: formatSetting(dial, positionSum / 2) };
	const isBetween = !hasSameGrind(changes, shot) && !hasSameGrind(changes, earlierShot);
	return isBetween ? { changes, grindDirection: reversal } : null;
}

function isOppositeFault(first: CompassPoint, second: CompassPoint): boolean {
	return first.extraction === 0
		? first.strength * second.strength < 0
		: first.extraction * second.extraction < 0;
}

function adviseOnFault(context: AdviceContext, fault: CompassPoint): Advice {
	const finding = `It tasted ${describeFault(fault)}`;
	const [lastShot] = context.bagShots;
	const lastFault = lastShot && findTasteFault(lastShot);
	for (const name of [...listUntimedCorrections(context, fault), ...listCorrections(fault)]) {
		// Undoing the last change would bring back the last fault.
		if (lastFault && name === findReversal(context, lastShot)) {
			const midpoint = isOppositeFault(fault, lastFault) && planMidpoint(context, lastShot, name);
			const reason = `${finding}, and the one before ${describeFault(lastFault)}, so go between them.`;
			if (midpoint) return { kind: "change", ...midpoint, reason };
		} else {
			const { plan, sign, benefit } = CORRECTIONS[name];
			const adjustment = plan(context, sign * Math.hypot(fault.extraction, fault.strength));
			if (adjustment) return { kind: "change", ...adjustment, reason: `${finding}, and ${benefit}.` };
		}
	}
	const reason = `${finding}, and the recipe has little room left, so stir the grounds and tamp level.`;
	return { kind: "puckPreparation", changes: {}, reason };
}

/** Null when the shot has no fault of taste. */
export function adviseOnTaste(context: AdviceContext): Advice | null {
	const opposedDescriptors = findOpposedDescriptors(context.shot);
	if (opposedDescriptors) {
		const reason = `Both ${opposedDescriptors.join(" and ")} means uneven flow, so stir the grounds and tamp level.`;
		return { kind: "puckPreparation", changes: {}, reason };
	}
	return context.tasteFault && adviseOnFault(context, context.tasteFault);
}
