import type { ShotFields } from "@/contract/shot";

import { buildAdviceContext } from "./adviceContext";
import { adviseOnFasterFlow, adviseOnOpposedTastes, adviseOnSlowWeakShot } from "./channelling";
import { adviseFromCompass } from "./compassRules";
import type { Advice, ShotHistory } from "./dialIn.model";
import { adviseOnOvershoot } from "./overshoot";
import { inferTaste, isBalanced } from "./taste";

function requestTaste({ descriptors }: ShotFields): Advice {
	const reason =
		descriptors.length > 0
			? "Your descriptors name no fault, so mark the compass to get advice."
			: "Mark the taste on the compass to get one change to try next.";
	return { change: { kind: "recordTaste" }, reason };
}

/** Returns the one change to make after `history.shot`. The first rule that applies decides. */
export function adviseNextShot(history: ShotHistory): Advice {
	const opposedTastesAdvice = adviseOnOpposedTastes(history.shot);
	if (opposedTastesAdvice) return opposedTastesAdvice;

	const taste = inferTaste(history.shot);
	if (!taste) return requestTaste(history.shot);
	if (isBalanced(taste)) return { change: { kind: "repeat" }, reason: "It was balanced, so change nothing." };

	const context = buildAdviceContext(history, taste);
	return (
		adviseOnFasterFlow(context) ??
		adviseOnOvershoot(context) ??
		adviseOnSlowWeakShot(context) ??
		adviseFromCompass(context)
	);
}
