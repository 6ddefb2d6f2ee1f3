import type { RecordView } from "@/app/core/journal/journal.model";
import { pickRecipe } from "@/app/core/shots/recipe";
import { formatDecimal } from "@/contract/decimal";
import type { Recipe } from "@/contract/shot";

import type { Advice, GrindChange, RecipeChange, Suggestion } from "./dialIn.model";

type ChangeDescription = Pick<Suggestion, "headline" | "recipeSource" | "inputNotes">;

function getChangedValues(change: RecipeChange): Suggestion["changes"] {
	if (change.kind === "yield") return { yield_g: change.yield_g };
	return change.kind === "grind" && change.setting !== null ? { grind: change.setting } : {};
}

export function applyChange(shot: Recipe, change: RecipeChange): Recipe {
	return { ...pickRecipe(shot), ...getChangedValues(change) };
}

function describeGrindChange(
	{ grind }: Recipe,
	{ direction, isSlight, setting }: GrindChange,
): ChangeDescription {
	if (setting === null) {
		return {
			headline: `Grind ${isSlight ? "slightly " : ""}${direction}`,
			recipeSource: `set a ${direction} grind`,
			inputNotes: { grind: `go ${direction}` },
		};
	}
	return {
		headline: `Grind ${direction}: ${grind} → ${setting}`,
		recipeSource: `with a ${direction} grind`,
		inputNotes: { grind: `was ${grind}` },
	};
}

function describeChange(shot: Recipe, change: RecipeChange): ChangeDescription {
	switch (change.kind) {
		case "yield": {
			const isLonger = change.yield_g > shot.yield_g;
			const previousYield = formatDecimal(shot.yield_g);
			return {
				headline: `Pull ${isLonger ? "longer" : "shorter"}: ${previousYield} → ${formatDecimal(change.yield_g)} g`,
				recipeSource: `with ${isLonger ? "more" : "less"} yield`,
				inputNotes: { yield_g: `was ${previousYield}` },
			};
		}
		case "grind":
			return describeGrindChange(shot, change);
		case "puckPreparation":
			return { headline: "Work on puck preparation", recipeSource: "unchanged", inputNotes: {} };
		case "repeat":
			return { headline: "Repeat it", recipeSource: "unchanged", inputNotes: {} };
		case "recordTaste":
			return { headline: "How did it taste?", recipeSource: "unchanged", inputNotes: {} };
	}
}

/** "Try 12, about 4 s slower." */
function describePrediction(change: RecipeChange): string | null {
	if (change.kind !== "grind" || change.timeChangeSeconds === null) return null;
	const seconds = change.timeChangeSeconds;
	return `Try ${change.setting}, about ${Math.abs(seconds)} s ${seconds > 0 ? "slower" : "faster"}.`;
}

export function buildAdviceSuggestion(shot: RecordView<"shots">, { change, reason }: Advice): Suggestion {
	const prediction = describePrediction(change);
	return {
		...describeChange(shot, change),
		kind: change.kind,
		shotId: shot.id,
		reason: prediction ? `${reason} ${prediction}` : reason,
		recipe: applyChange(shot, change),
		changes: getChangedValues(change),
	};
}
