import type { Recipe, ShotFields } from "@/contract/shot";

export type GrindDirection = "finer" | "coarser";

export interface GrindChange {
	kind: "grind";
	direction: GrindDirection;
	isSlight: boolean;
	/** Null when the history supports no particular setting. */
	setting: string | null;
	/** Predicted from the grinder model, if there is one. Positive is slower. */
	timeChangeSeconds: number | null;
}

export type RecipeChange =
	| GrindChange
	| { kind: "yield"; yield_g: number }
	| { kind: "puckPreparation" }
	| { kind: "repeat" }
	| { kind: "recordTaste" };

export interface Advice {
	change: RecipeChange;
	/** One sentence, shown to the user. */
	reason: string;
}

export interface ShotHistory {
	shot: ShotFields;
	/** The grinder among `shot.equipment_ids`. */
	grinderId: string | null;
	/** Shots pulled before `shot`, newest first. Those that are not comparable with it are ignored. */
	earlierShots: readonly ShotFields[];
}

/** The content of a Next shot card: the advice after a shot, or the starting recipe for a bag. */
export interface Suggestion {
	kind: RecipeChange["kind"] | "startingRecipe";
	/** The shot that `recipe` derives from. */
	shotId: string;
	headline: string;
	reason: string;
	recipe: Recipe;
	/** The values that the suggestion names. "Try it" applies only these to an open form. */
	changes: Partial<Pick<Recipe, "dose_g" | "yield_g" | "grind" | "temp_c">>;
	/** Completes the form's heading "Recipe · …". */
	recipeSource: string;
	/** Marks the input that changes, once the suggestion is applied. */
	inputNotes: { yield_g?: string; grind?: string };
}
