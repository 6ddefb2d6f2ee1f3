import type { Figure } from "@/app/adapters/primary/react/ui/FigureRow";
import type { PlannedRecipe, TimeTarget } from "@/app/core/brew/timeTarget";
import { formatDecimal } from "@/contract/decimal";

export function getTargetLabel({ isPrediction }: TimeTarget): string {
	return isPrediction ? "Expect" : "Aim for";
}

/** Highlights the values that `changes` names. */
export function buildRecipeFigures(recipe: PlannedRecipe, changes: Partial<PlannedRecipe> = {}): Figure[] {
	const getTone = (name: keyof PlannedRecipe) => (changes[name] === undefined ? "ink" : "crema");
	return [
		{ label: "Dose", value: formatDecimal(recipe.dose_g), unit: "g", tone: getTone("dose_g") },
		{ label: "Stop at", value: formatDecimal(recipe.yield_g), unit: "g", tone: getTone("yield_g") },
		...(recipe.grind === ""
			? []
			: [{ label: "Grind", value: recipe.grind, tone: getTone("grind") } as const]),
	];
}

export function describeDoseAndGrind({ dose_g, grind }: PlannedRecipe): string {
	const dose = `${formatDecimal(dose_g)} g`;
	return grind === "" ? dose : `${dose} · grind ${grind}`;
}
