import { formatWeight } from "@/app/adapters/primary/react/format/weights";
import type { GrinderCurve } from "@/app/core/dialIn/grinderCurve";
import type { Dial } from "@/app/core/grinders/dial.model";
import { formatPosition } from "@/app/core/grinders/dialPositions";
import { LETTERS } from "@/app/core/grinders/notations";
import { formatCount } from "@/contract/counts";
import { FINER_DIRECTION } from "@/contract/dial";

const POSITION_NOUNS = { number: "number", dotted: "click", lettered: "letter", text: "step" };

export function describeUsage(shotCount: number, groundGrams: number): string {
	return `${formatCount(shotCount, "shot")} · ${formatWeight(groundGrams)} ground`;
}

export function describeAdjustment(dial: Dial, { size, gain_s }: GrinderCurve["adjustment"]): string {
	const noun = POSITION_NOUNS[dial.notation];
	const distance = Number.isInteger(size) ? formatCount(size, noun) : `Going ${size}`;
	const gain = gain_s < 1 ? "less than 1 s" : `about ${Math.round(gain_s)} s`;
	return `${size === 1 ? `One ${noun}` : distance} finer adds ${gain}`;
}

export function getLastLetter({ ringSizes: [letterCount = 0] }: Dial): string {
	return LETTERS.charAt(letterCount - 1);
}

function describeRange(dial: Dial): string {
	const lowestSetting = formatPosition(dial, dial.min);
	if (dial.likelyMax !== null) return `Probably ${lowestSetting} to ${formatPosition(dial, dial.likelyMax)}`;
	return dial.max === null
		? `${lowestSetting} and up`
		: `${lowestSetting} to ${formatPosition(dial, dial.max)}`;
}

function describeSteps(dial: Dial) {
	if (dial.notation === "lettered") return { label: "Letters", value: `A to ${getLastLetter(dial)}` };
	if (dial.notation === "number") return { label: "Smallest step", value: String(dial.step) };
	const [numberCount, clickCount] = dial.ringSizes;
	return { label: "A turn", value: `${numberCount} numbers of ${clickCount} clicks` };
}

export function listDialProperties(dial: Dial, curve: GrinderCurve | null) {
	if (dial.notation === "text") return [];
	const finer = dial.finer ?? curve?.finer ?? "lower";
	const isFinerKnown = dial.finer !== null || curve?.isDirectionKnown;
	return [
		{ label: "Range", value: describeRange(dial) },
		describeSteps(dial),
		{ label: "Finer is", value: isFinerKnown ? FINER_DIRECTION.labels[finer] : `Probably ${finer}` },
	];
}
