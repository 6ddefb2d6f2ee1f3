import { formatSetting, limitToLikelyRange } from "@/app/core/grinders/dialPositions";
import { normalizeSearchText } from "@/app/core/journal/searchText";
import { pickRecipe } from "@/app/core/shots/recipe";
import { convertToLogTime } from "@/app/core/shotTime/logTime";
import type { ShotTimeModel, TimePrediction } from "@/app/core/shotTime/shotTime.model";
import { formatDecimal } from "@/contract/decimal";
import type { ShotFields } from "@/contract/shot";

import { hasSameGrind, hasSameRecipe } from "./comparability";
import type { BagCoffee } from "./dialIn.gateway";
import type { GrinderHistory, HistoryShot, Suggestion } from "./dialIn.model";
import { computeMove, findGrindDirection, isSettingOnDial, mayExceedDial } from "./grindMove";
import { describeExpectation } from "./suggestionText";
import { findTarget, findMeasuredFlowFault, hasRatioFault } from "./target";
import { convertToTimedShot, fitShots, getBrewerKey, getMeasuredTime } from "./timedShots";
import { getVerdict, isGoodShot } from "./verdict";

/** A smaller drift of log time is within the model's own error. */
const MIN_DRIFT = 0.08;
/** An untimed recipe worked if the user pulled it this often. */
const SETTLED_SHOT_COUNT = 3;

/** What is known of a bag's first shot before it has a recipe. */
export type PlannedShot = Pick<
	ShotFields,
	"bag_id" | "setup_id" | "equipment_ids" | "pulled_at" | "author_id"
>;

interface Source {
	shot: HistoryShot;
	/** Completes "What worked for …". */
	description: string;
	recipeSource: string;
}

export function isSameCoffee(first: BagCoffee, second: BagCoffee): boolean {
	return (
		normalizeSearchText(first.name) === normalizeSearchText(second.name) &&
		normalizeSearchText(first.roaster) === normalizeSearchText(second.roaster)
	);
}

/** Good shots first, newest first. Many journals record no taste, so shots that ran on target follow them. */
function listUsableShots(shots: readonly HistoryShot[]): HistoryShot[] {
	const target = findTarget([], shots);
	const isFaultless = (shot: HistoryShot) =>
		getVerdict(shot) !== "missed" && !findMeasuredFlowFault(shot, target) && !hasRatioFault(shot, target);
	const isSettled = (shot: HistoryShot) => {
		const repeats = shots.filter((other) => other.bag_id === shot.bag_id && hasSameRecipe(other, shot));
		return repeats.length >= SETTLED_SHOT_COUNT && repeats.every(isFaultless);
	};
	const isOnTarget = (shot: HistoryShot) =>
		getMeasuredTime(shot) === null ? isSettled(shot) : isFaultless(shot);
	return [...shots.filter(isGoodShot), ...shots.filter(isOnTarget)];
}

/** Prefers the same coffee, then the same roast level, then any. Within each, it prefers the shots of `authorId`. */
function findSource(
	coffee: BagCoffee,
	otherCoffees: readonly BagCoffee[],
	shots: readonly HistoryShot[],
	authorId: string | null,
): Source | null {
	const usableShots = listUsableShots(shots);
	const ownShots = usableShots.filter(({ author_id }) => author_id === authorId);
	const candidates = [...ownShots, ...usableShots].flatMap((shot) => {
		const other = otherCoffees.find(({ id }) => id === shot.bag_id);
		return other ? [{ shot, other }] : [];
	});
	const sameCoffee = candidates.find(({ other }) => isSameCoffee(other, coffee));
	if (sameCoffee)
		return {
			shot: sameCoffee.shot,
			description: "this coffee last time",
			recipeSource: "from the same coffee",
		};

	const sameRoast =
		coffee.roast_level && candidates.find(({ other }) => other.roast_level === coffee.roast_level);
	if (sameRoast) {
		const description = `${sameRoast.other.name}, another ${coffee.roast_level} roast`;
		return { shot: sameRoast.shot, description, recipeSource: "from a similar roast" };
	}
	const [latest] = candidates;
	return latest
		? { shot: latest.shot, description: latest.other.name, recipeSource: "from another coffee" }
		: null;
}

/** The setting that does today what that of `shot` did, by the drift seen since its bag's last shot. */
function correctForDrift(shot: HistoryShot, history: GrinderHistory, model: ShotTimeModel): string {
	const position = model.findPosition(shot.grind);
	if (position === null) return shot.grind;
	const lastBagShotIndex = history.shots.findIndex(({ bag_id }) => bag_id === shot.bag_id);
	const earlierModel = fitShots(history.shots.slice(lastBagShotIndex), history);
	const predictLogTime = ({ predictTime }: ShotTimeModel) =>
		convertToLogTime(predictTime(convertToTimedShot(shot, history)).time_s);
	const drift = predictLogTime(model) - predictLogTime(earlierModel);
	if (Math.abs(drift) < MIN_DRIFT) return shot.grind;
	const grind = formatSetting(limitToLikelyRange(history.dial), position + computeMove(model, -drift));
	return hasSameGrind({ grind }, shot) ? shot.grind : grind;
}

/** The time that `firstShot` copies, with the spread that the model gives a bag that it has not seen. */
function predictFirstShot(
	firstShot: ShotFields,
	history: GrinderHistory,
	model: ShotTimeModel,
): TimePrediction | null {
	const time_s = getMeasuredTime(firstShot);
	if (time_s === null) return null;
	const unseenBag = model.predictTime(convertToTimedShot(firstShot, history));
	const factor = time_s / unseenBag.time_s;
	return { time_s, low_s: unseenBag.low_s * factor, high_s: unseenBag.high_s * factor };
}

/** Null unless a shot on the grinder went well. `coffees` describes the new bag and those of `history`. */
export function suggestStartingRecipe(
	plannedShot: PlannedShot,
	coffees: readonly BagCoffee[],
	history: GrinderHistory,
): Suggestion | null {
	const coffee = coffees.find(({ id }) => id === plannedShot.bag_id);
	if (!coffee) return null;
	const brewerKey = getBrewerKey(plannedShot, history);
	const model = fitShots(history.shots, history);
	const grinderShots = history.shots.filter(({ grind }) => isSettingOnDial(model, history.dial, grind));
	const setupShots = grinderShots.filter((shot) => getBrewerKey(shot, history) === brewerKey);
	const source =
		findSource(coffee, coffees, setupShots, plannedShot.author_id) ??
		findSource(coffee, coffees, grinderShots, plannedShot.author_id);
	if (!source) return null;

	const { shot, description, recipeSource } = source;
	const grind = correctForDrift(shot, history, model);
	const changes = { dose_g: shot.dose_g, yield_g: pickRecipe(shot).yield_g, grind };
	const firstShot = { ...shot, ...plannedShot, grind };
	const driftText =
		grind === shot.grind
			? ""
			: `, but ${findGrindDirection(model, shot.grind, grind)} than its ${shot.grind} because the grinder has drifted`;
	return {
		kind: "startingRecipe",
		shotId: shot.id,
		headline: `Start with ${formatDecimal(shot.dose_g)} → ${formatDecimal(changes.yield_g)} g, grind ${grind}`,
		reason: `What worked for ${description}${driftText}.`,
		changes,
		recipe: pickRecipe(firstShot),
		recipeSource,
		inputNotes: {},
		...describeExpectation({
			prediction: predictFirstShot(firstShot, history, model),
			target: findTarget([shot], setupShots),
			model,
			isRangeAssumed: mayExceedDial(model, history.dial, grind, history.shots),
			grinderId: history.grinderId,
		}),
	};
}
