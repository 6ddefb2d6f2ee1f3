import type { ShotTimeModel, TimePrediction } from "@/app/core/shotTime/shotTime.model";
import { formatCount } from "@/contract/counts";
import { formatDecimal } from "@/contract/decimal";
import type { Recipe } from "@/contract/shot";

import type { Advice, GrindDirection, Suggestion, Target } from "./dialIn.model";

const UNCHANGED_HEADLINES: Partial<Record<Advice["kind"], string>> = {
	puckPreparation: "Work on puck preparation",
	recordTaste: "How did it taste?",
};

interface ChangeText {
	/** For the first change. */
	headline: string;
	/** For a further change, after a comma. */
	addition: string;
	recipeSource: string;
	inputNotes: Suggestion["inputNotes"];
}

function describeGrind(
	from: string,
	to: string | undefined,
	direction: GrindDirection | undefined,
): ChangeText {
	const action = direction ? `Grind ${direction}` : "Change the grind";
	return {
		headline: to === undefined ? action : `${action}: ${from} → ${to}`,
		addition: action.toLowerCase(),
		recipeSource: `${to === undefined ? "set" : "with"} a ${direction ?? "different"} grind`,
		inputNotes: { grind: to === undefined ? `go ${direction}` : `was ${from}` },
	};
}

function describeDose(from: number, to: number): ChangeText {
	const amount = to > from ? "more" : "less";
	return {
		headline: `Use ${amount} coffee: ${formatDecimal(from)} → ${formatDecimal(to)} g`,
		addition: `dose ${formatDecimal(to)} g`,
		recipeSource: `with ${amount} coffee`,
		inputNotes: { dose_g: `was ${formatDecimal(from)}` },
	};
}

function describeYield(from: number, to: number): ChangeText {
	return {
		headline: `Pull ${to > from ? "longer" : "shorter"}: ${formatDecimal(from)} → ${formatDecimal(to)} g`,
		addition: `stop at ${formatDecimal(to)} g`,
		recipeSource: `with ${to > from ? "more" : "less"} yield`,
		inputNotes: { yield_g: `was ${formatDecimal(from)}` },
	};
}

/** Names no figure, because the form shows it in the user's unit. */
function describeTemperature(from: number, to: number): ChangeText {
	const direction = to > from ? "hotter" : "cooler";
	return {
		headline: `Brew a little ${direction}`,
		addition: `brew ${direction}`,
		recipeSource: `with ${direction} water`,
		inputNotes: {},
	};
}

export function describeAdvice(
	shot: Recipe,
	{ kind, changes, grindDirection }: Advice,
): Pick<Suggestion, "headline" | "recipeSource" | "inputNotes"> {
	const texts: ChangeText[] = [];
	if (changes.grind || grindDirection) texts.push(describeGrind(shot.grind, changes.grind, grindDirection));
	if (changes.dose_g) texts.push(describeDose(shot.dose_g, changes.dose_g));
	if (changes.yield_g) texts.push(describeYield(shot.yield_g, changes.yield_g));
	if (changes.temp_c && shot.temp_c) texts.push(describeTemperature(shot.temp_c, changes.temp_c));

	const [first, ...others] = texts;
	if (!first)
		return { headline: UNCHANGED_HEADLINES[kind] ?? "Keep it", recipeSource: "unchanged", inputNotes: {} };
	return {
		headline: [first.headline, ...others.map(({ addition }) => addition)].join(", "),
		recipeSource: first.recipeSource,
		inputNotes: texts.reduce((notes, { inputNotes }) => ({ ...notes, ...inputNotes }), {}),
	};
}

/** "26–32 s" */
export function formatTimeRange({ low_s, high_s }: Pick<TimePrediction, "low_s" | "high_s">): string {
	return `${Math.round(low_s)}–${Math.round(high_s)} s`;
}

interface ExpectationSources {
	prediction: TimePrediction | null;
	target: Target;
	model: ShotTimeModel;
	grinderId: string | null;
	/** Set if the model chose the new setting to move in this direction. */
	grindDirection?: GrindDirection;
	/** The result of `mayExceedDial` for the new setting. */
	isRangeAssumed: boolean;
}

function describeDialAssumption({ model: { slope }, grindDirection, isRangeAssumed }: ExpectationSources) {
	const isDirectionAssumed = grindDirection !== undefined && !slope.isDirectionKnown;
	const conditions = [
		isDirectionAssumed && `${slope.mean < 0 ? "lower" : "higher"} is finer on your grinder`,
		isRangeAssumed && "the dial goes that far",
	].filter(Boolean);
	return conditions.length > 0 ? `if ${conditions.join(" and ")}` : undefined;
}

export function describeExpectation(
	sources: ExpectationSources,
): Pick<Suggestion, "target" | "expectedTime" | "expectation" | "dialAssumption"> {
	const { prediction, target, model, grinderId } = sources;
	const dialAssumption = describeDialAssumption(sources);
	if (!prediction) {
		const aim = `Aim for ${formatTimeRange(target)}.`;
		const expectation = dialAssumption ? `${aim} Use that setting ${dialAssumption}.` : aim;
		return { target, expectedTime: null, expectation, dialAssumption };
	}
	const basis =
		dialAssumption ??
		`from ${formatCount(model.shotCount, "shot")}${grinderId === null ? "" : " on this grinder"}`;
	const { time_s, low_s, high_s } = prediction;
	return {
		target,
		expectedTime: { time_s: Math.round(time_s), low_s: Math.round(low_s), high_s: Math.round(high_s) },
		expectation: `Expect ${formatTimeRange(prediction)}, ${basis}.`,
		dialAssumption,
	};
}
