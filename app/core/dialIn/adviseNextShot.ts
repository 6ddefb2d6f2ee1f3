import { buildAdviceContext } from "./adviceContext";
import { adviseOnFasterFlow, adviseOnOpposedTastes } from "./channelling";
import { adviseFromCompass } from "./compassRules";
import type { Advice, ShotHistory } from "./dialIn.model";
import { adviseOnOvershoot } from "./overshoot";
import { inferTaste, isBalanced } from "./taste";

const TASTE_REQUEST: Advice = {
	change: { kind: "recordTaste" },
	reason: "Mark the taste on the compass to get one change to try next.",
};

/** Returns the one change to make after `history.shot`. The first rule that applies decides. */
export function adviseNextShot(history: ShotHistory): Advice {
	const opposedTastesAdvice = adviseOnOpposedTastes(history.shot);
	if (opposedTastesAdvice) return opposedTastesAdvice;

	const taste = inferTaste(history.shot);
	if (!taste) return TASTE_REQUEST;
	if (isBalanced(taste)) return { change: { kind: "repeat" }, reason: "It was balanced, so change nothing." };

	const context = buildAdviceContext(history, taste);
	return adviseOnFasterFlow(context) ?? adviseOnOvershoot(context) ?? adviseFromCompass(context);
}
