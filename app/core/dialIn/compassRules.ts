import type { CompassPoint } from "@/contract/compass";

import { type Adjustment, planChange, USUAL_TIME_S } from "./adjustments";
import type { AdviceContext } from "./adviceContext";
import type { Advice } from "./dialIn.model";

interface Rule extends Adjustment {
	reason: string;
}

function createRule(direction: Rule["direction"], reason: string): Rule {
	return { direction, isSlight: false, reason };
}

function createSlightRule(direction: Rule["direction"], reason: string): Rule {
	return { direction, isSlight: true, reason };
}

const RULES = {
	underAndStrong: createRule("longer", "More water extracts more and softens the cup."),
	underAndWeak: createRule("finer", "A finer grind extracts more and adds strength."),
	underAndFast: createRule("finer", "It ran fast, and a finer grind extracts more."),
	under: createRule("longer", "More water extracts more of the sweetness."),
	overAndWeak: createRule("shorter", "Less water extracts less and concentrates the cup."),
	overAndStrong: createSlightRule("coarser", "A coarser grind extracts less and lightens the cup."),
	overAndSlow: createRule("coarser", "It ran slowly, and a coarser grind extracts less."),
	over: createRule("shorter", "Stopping earlier extracts less of the bitterness."),
	strong: createSlightRule("longer", "A little more water softens the cup."),
	weak: createSlightRule("shorter", "A little less water concentrates the cup."),
};

/** Keyed by the direction that is at its limit. Each fallback moves extraction the same way. */
const FALLBACK_RULES: Record<Rule["direction"], Rule> = {
	longer: createRule("finer", "The yield can’t go higher, so extract more with the grind."),
	shorter: createRule("coarser", "The yield can’t go lower, so extract less with the grind."),
	finer: createRule("longer", "The dial is at zero, so extract more with more water."),
	coarser: createRule("shorter", "The dial is at zero, so stop earlier to extract less."),
};

/** For a shot whose only fault is its strength. */
const STRENGTH_FALLBACK_RULES = {
	strong: createSlightRule("coarser", "The yield can’t go higher, so lighten it with the grind."),
	weak: createSlightRule("finer", "The yield can’t go lower, so add strength with the grind."),
};

/** `taste` must not be balanced. */
export function selectCompassRule({ extraction, strength }: CompassPoint, time_s: number): Rule {
	if (extraction < 0) {
		if (strength > 0) return RULES.underAndStrong;
		if (strength < 0) return RULES.underAndWeak;
		return time_s < USUAL_TIME_S.min ? RULES.underAndFast : RULES.under;
	}
	if (extraction > 0) {
		if (strength < 0) return RULES.overAndWeak;
		if (strength > 0) return RULES.overAndStrong;
		return time_s > USUAL_TIME_S.max ? RULES.overAndSlow : RULES.over;
	}
	return strength > 0 ? RULES.strong : RULES.weak;
}

function selectFallbackRule({ extraction, strength }: CompassPoint, blockedRule: Rule): Rule {
	if (extraction !== 0) return FALLBACK_RULES[blockedRule.direction];
	return strength > 0 ? STRENGTH_FALLBACK_RULES.strong : STRENGTH_FALLBACK_RULES.weak;
}

export function adviseFromCompass(context: AdviceContext): Advice {
	const firstRule = selectCompassRule(context.taste, context.shot.time_s);
	for (const rule of [firstRule, selectFallbackRule(context.taste, firstRule)]) {
		const change = planChange(context, rule);
		if (change) return { change, reason: rule.reason };
	}
	return {
		change: { kind: "puckPreparation" },
		reason: "Yield and grind are both at their limit, so stir the grounds and tamp level.",
	};
}
