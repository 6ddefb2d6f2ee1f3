import type { BagFreezeDates } from "./dialIn.gateway";
import type { Dial } from "@/app/core/grinders/dial.model";
import type { TimePrediction } from "@/app/core/shotTime/shotTime.model";
import type { Recipe, ShotFields } from "@/contract/shot";

export type GrindDirection = "finer" | "coarser";

export type RecipeChanges = Partial<Pick<Recipe, "dose_g" | "yield_g" | "grind" | "temp_c">>;

export interface Adjustment {
	changes: RecipeChanges;
	/** Given without `changes.grind` when no setting can be named, as on a free-text dial. */
	grindDirection?: GrindDirection;
}

export interface Advice extends Adjustment {
	kind: "change" | "keep" | "puckPreparation" | "recordTaste" | "startingRecipe";
	/** One sentence, shown to the user. */
	reason: string;
}

/** What a shot should come to. */
export interface Target {
	ratio: number;
	low_s: number;
	high_s: number;
}

export type HistoryShot = ShotFields & { id: string };

/** The shots that name no grinder have a history too, with a null `grinderId`. */
export interface GrinderHistory {
	/** The account that the advice addresses. Defaults to the shot's author. */
	readerId?: string;
	grinderId: string | null;
	dial: Dial;
	/** Newest first. */
	shots: HistoryShot[];
	/** The ids of the team's baskets and machines. */
	brewerIds: string[];
	/** Of the bags of `shots`. A bag that is absent counts as never frozen. */
	freezeDates?: BagFreezeDates[];
}

/** The advice after a shot, or the starting recipe for a bag. "Try it" applies only `changes` to an open form. */
export interface Suggestion extends Advice {
	/** The shot that `recipe` derives from. */
	shotId: string;
	headline: string;
	/** The recipe of `shotId`, with `changes` applied. */
	recipe: Recipe;
	target: Target;
	/** In whole seconds. Null if no time has been measured, or the new setting is unknown. */
	expectedTime: TimePrediction | null;
	/** "Expect 26–32 s, from 41 shots on this grinder." Without `expectedTime`, it gives the target. */
	expectation: string;
	/** "if lower is finer on your grinder". Set if `changes.grind` depends on an unconfirmed direction or range. */
	dialAssumption?: string;
	/** Completes the form's heading "Recipe · …". */
	recipeSource: string;
	/** Marks the inputs that change, once the suggestion is applied. */
	inputNotes: { dose_g?: string; yield_g?: string; grind?: string };
}
