import { isBalanced, WORD_AXIS_VALUE } from "@/app/core/shots/tasteWords";
import { type CompassPoint, getCompassPoint } from "@/contract/compass";
import type { ShotFields } from "@/contract/shot";

// Only faults are listed: "bright", "tart" and "syrupy" are as often praise.
const DESCRIPTORS = {
	under: ["sour", "salty", "grassy", "under-extracted", "underextracted"],
	over: ["bitter", "astringent", "dry", "harsh", "burnt", "ashy", "over-extracted", "overextracted"],
	weak: ["weak", "watery", "thin"],
	strong: ["strong", "overpowering", "muddy"],
};

const INTENSITY_PREFIX = /^(too|very|quite|slightly|a bit|a little) /;
const CONJUNCTION = / and | & /;

export type TasteFields = Pick<ShotFields, "extraction" | "strength" | "descriptors">;

/** Matches whole descriptors, so "sour cherry" and "not bitter" name no fault. */
function findDescriptor({ descriptors }: TasteFields, candidates: readonly string[]): string | undefined {
	const words = descriptors
		.flatMap((descriptor) => descriptor.toLowerCase().split(CONJUNCTION))
		.map((phrase) => phrase.replace(INTENSITY_PREFIX, ""));
	return candidates.find((candidate) => words.includes(candidate));
}

function inferAxisValue(shot: TasteFields, negativeWords: string[], positiveWords: string[]): number {
	const getWeight = (words: string[]) => (findDescriptor(shot, words) ? WORD_AXIS_VALUE : 0);
	return getWeight(positiveWords) - getWeight(negativeWords);
}

/** The compass reading, else the point that the descriptors imply, else null. */
export function inferTaste(shot: TasteFields): CompassPoint | null {
	const compassPoint = getCompassPoint(shot);
	if (compassPoint) return compassPoint;
	const point = {
		extraction: inferAxisValue(shot, DESCRIPTORS.under, DESCRIPTORS.over),
		strength: inferAxisValue(shot, DESCRIPTORS.weak, DESCRIPTORS.strong),
	};
	return !isBalanced(point) || findDescriptor(shot, ["balanced"]) ? point : null;
}

/** Finds a descriptor of under-extraction together with one of over-extraction, such as sour and bitter. */
export function findOpposedDescriptors(shot: TasteFields): [string, string] | null {
	const underDescriptor = findDescriptor(shot, DESCRIPTORS.under);
	const overDescriptor = findDescriptor(shot, DESCRIPTORS.over);
	return underDescriptor && overDescriptor ? [underDescriptor, overDescriptor] : null;
}

/** Null if the shot was balanced, or has no taste. */
export function findTasteFault(shot: TasteFields): CompassPoint | null {
	const taste = inferTaste(shot);
	return taste && !isBalanced(taste) ? taste : null;
}

/** "sour and weak" */
export function describeFault({ extraction, strength }: CompassPoint): string {
	const words = [
		extraction < 0 && "sour",
		extraction > 0 && "bitter",
		strength < 0 && "weak",
		strength > 0 && "strong",
	];
	return words.filter(Boolean).join(" and ");
}
