import type { CompassPoint } from "@/contract/compass";

/** The distance from the compass's centre that a word stands for. */
export const WORD_AXIS_VALUE = 2;

export const BALANCED_POINT: CompassPoint = { extraction: 0, strength: 0 };

const FAULT_DIRECTIONS = {
	sour: { axis: "extraction", sign: -1 },
	bitter: { axis: "extraction", sign: 1 },
	weak: { axis: "strength", sign: -1 },
	strong: { axis: "strength", sign: 1 },
} as const;

export type TasteWord = keyof typeof FAULT_DIRECTIONS | "balanced";

export function isBalanced({ extraction, strength }: CompassPoint): boolean {
	return extraction === 0 && strength === 0;
}

export function matchesTasteWord(point: CompassPoint | null, word: TasteWord): boolean {
	if (!point) return false;
	if (word === "balanced") return isBalanced(point);
	const { axis, sign } = FAULT_DIRECTIONS[word];
	return Math.sign(point[axis]) === sign;
}

/** Returns null when no word remains, since removing a fault does not state that the shot was balanced. */
export function toggleTasteWord(point: CompassPoint | null, word: TasteWord): CompassPoint | null {
	const isSelected = matchesTasteWord(point, word);
	if (word === "balanced") return isSelected ? null : BALANCED_POINT;
	const { axis, sign } = FAULT_DIRECTIONS[word];
	const nextPoint = { ...(point ?? BALANCED_POINT), [axis]: isSelected ? 0 : sign * WORD_AXIS_VALUE };
	return isBalanced(nextPoint) ? null : nextPoint;
}
