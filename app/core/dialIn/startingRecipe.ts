import { normalizeSearchText } from "@/app/core/journal/searchText";
import { pickRecipe } from "@/app/core/shots/recipe";
import { formatDecimal } from "@/contract/decimal";

import type { Coffee, RecipeCandidate } from "./dialIn.gateway";
import type { Suggestion } from "./dialIn.model";

function isSameCoffee(first: Coffee, second: Coffee): boolean {
	return (
		normalizeSearchText(first.name) === normalizeSearchText(second.name) &&
		normalizeSearchText(first.roaster) === normalizeSearchText(second.roaster)
	);
}

function buildSuggestion({ shot }: RecipeCandidate, recipeSource: string, reason: string): Suggestion {
	return {
		kind: "startingRecipe",
		shotId: shot.id,
		headline: `Start with ${formatDecimal(shot.dose_g)} → ${formatDecimal(shot.yield_g)} g, grind ${shot.grind}`,
		reason,
		recipe: pickRecipe(shot),
		changes: { dose_g: shot.dose_g, yield_g: shot.yield_g, grind: shot.grind },
		recipeSource,
		inputNotes: {},
	};
}

/** Prefers the same coffee, then the same roast level, then any. `candidates` are one setup's, newest first. */
export function suggestStartingRecipe(
	coffee: Coffee,
	candidates: readonly RecipeCandidate[],
	setupName: string | null,
): Suggestion | null {
	const [latest] = candidates;
	if (!latest) return null;
	const setupText = setupName === null ? "" : ` on ${setupName}`;

	const sameCoffee = candidates.find((candidate) => isSameCoffee(candidate.coffee, coffee));
	if (sameCoffee) {
		return buildSuggestion(
			sameCoffee,
			"from the same coffee",
			`From your last shot of the same coffee${setupText}.`,
		);
	}
	const sameRoast = candidates.find((candidate) => candidate.coffee.roast_level === coffee.roast_level);
	if (sameRoast && coffee.roast_level !== null) {
		const reason = `From ${sameRoast.coffee.name}, your last ${coffee.roast_level} roast${setupText}.`;
		return buildSuggestion(sameRoast, "from a similar roast", reason);
	}
	return buildSuggestion(
		latest,
		"from another coffee",
		`From ${latest.coffee.name}, the last coffee you pulled${setupText}.`,
	);
}
