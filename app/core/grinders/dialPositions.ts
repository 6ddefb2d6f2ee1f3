import { roundDecimal } from "@/contract/decimal";

import type { Dial } from "./dial.model";
import { formatParts, MAX_FRACTION_DIGITS, parseSetting } from "./notations";

/** Returns null if `setting` is in another notation, or has a letter or click that the dial lacks. */
export function parsePosition(dial: Pick<Dial, "notation" | "ringSizes">, setting: string): number | null {
	const parsedSetting = parseSetting(setting);
	if (parsedSetting?.notation !== dial.notation) return null;
	const [firstPart = 0, ...ringParts] = parsedSetting.parts;
	let position = firstPart;
	for (const [index, ringSize] of dial.ringSizes.entries()) {
		const part = ringParts[index] ?? 0;
		if (part >= ringSize) return null;
		position = position * ringSize + part;
	}
	return position;
}

export function isPositionInRange({ min, max }: Dial, position: number): boolean {
	return position >= min && position <= (max ?? Infinity);
}

/** The dial whose settings advice may name. Typing and stepping may exceed `likelyMax`. */
export function limitToLikelyRange(dial: Dial): Dial {
	return { ...dial, max: dial.max ?? dial.likelyMax };
}

/** Fractional for a position between two steps. */
function computeStepIndex({ min, step }: Dial, position: number): number {
	return roundDecimal((position - min) / step, 6);
}

/** The nearest position that the dial has. */
export function snapPosition(dial: Dial, position: number): number {
	const lastIndex = dial.max === null ? Infinity : Math.floor(computeStepIndex(dial, dial.max));
	const stepIndex = Math.max(0, Math.min(lastIndex, Math.round(computeStepIndex(dial, position))));
	return roundDecimal(dial.min + stepIndex * dial.step, MAX_FRACTION_DIGITS);
}

/** The setting nearest to `position` that the dial has, without the user's prefix and suffix. */
export function formatPosition(dial: Dial, position: number): string {
	const ringParts: number[] = [];
	let firstPart = snapPosition(dial, position);
	for (const ringSize of [...dial.ringSizes].reverse()) {
		ringParts.unshift(firstPart % ringSize);
		firstPart = Math.floor(firstPart / ringSize);
	}
	return formatParts(dial.notation, [firstPart, ...ringParts], dial.format);
}

/** The setting nearest to `position` that the dial has, as the user would write it. */
export function formatSetting(dial: Dial, position: number): string {
	return dial.format.prefix + formatPosition(dial, position) + dial.format.suffix;
}

/** The next higher (1) or lower (-1) setting. Null at the dial's end, or if `setting` has no position. */
export function stepSetting(dial: Dial, setting: string, direction: 1 | -1): string | null {
	const position = parsePosition(dial, setting);
	if (position === null) return null;
	const stepIndex = computeStepIndex(dial, position);
	const nextIndex = direction === 1 ? Math.floor(stepIndex) + 1 : Math.ceil(stepIndex) - 1;
	const nextPosition = snapPosition(dial, dial.min + nextIndex * dial.step);
	return Math.sign(nextPosition - position) === direction ? formatSetting(dial, nextPosition) : null;
}
