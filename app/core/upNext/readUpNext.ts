import type { Bag } from "@/app/core/bags/bags.gateway";
import { findTimeTarget, type PlannedRecipe, type TimeTarget } from "@/app/core/brew/timeTarget";
import { hasSameGrind } from "@/app/core/dialIn/comparability";
import type { Suggestion } from "@/app/core/dialIn/dialIn.model";
import { readBagSuggestion } from "@/app/core/dialIn/readSuggestions";
import { findNextSetup } from "@/app/core/equipment/equipmentLists";
import type { JournalScope } from "@/app/core/journal/journal.model";
import {
	findLatestBagShot,
	findLatestOwnShot,
	findSetupSourceShot,
	LATEST_SHOT_PAGE,
} from "@/app/core/shots/previousShots";
import { pickRecipe, STARTER_RECIPE } from "@/app/core/shots/recipe";
import type { AvailableBag } from "@/app/core/shots/shots.gateway";
import { findDefaultBatchId } from "@/app/core/stock/shotPortion";
import type { Gateways } from "@/app/store/gateways";
import { countPortionsLeft, findPortionBatch } from "@/contract/portionStock";

const MAX_BAG_COUNT = 8;
const OPEN_BAGS_PAGE = { cursor: null, limit: 40 };

export type OtherBag = AvailableBag & { portionCount: number };

/** The grinder's setting after its latest shot, where that differs from the recipe's. */
export interface GrinderMove {
	fromGrind: string;
	/** Set if a teammate pulled that shot. */
	teammateId: string | null;
	/** Set if that shot was of another bag. */
	otherBagId: string | null;
}

export interface UpNext {
	bag: Bag;
	/** Set if the shot takes a frozen portion. */
	portionFreezeDate: string | undefined;
	otherBags: OtherBag[];
	/** Null when no shot on the grinder gives a starting point. `recipe.grind` is then blank. */
	suggestion: Suggestion | null;
	recipe: PlannedRecipe;
	timeTarget: TimeTarget;
	grinderMove: GrinderMove | null;
}

function addPortionCount(bag: AvailableBag, openBags: Bag[]): OtherBag {
	const batches = openBags.find(({ id }) => id === bag.id)?.portionBatches ?? [];
	return { ...bag, portionCount: countPortionsLeft(batches) };
}

async function readUnadvisedRecipe(
	gateways: Gateways,
	scope: JournalScope,
	bagId: string,
): Promise<PlannedRecipe> {
	const shot = await findLatestBagShot(gateways, scope, bagId);
	const { dose_g, yield_g } = shot ? pickRecipe(shot) : STARTER_RECIPE;
	return { dose_g, yield_g, grind: "" };
}

/** The account's next shot of `chosenBagId`, or else of its default bag. Null when every bag is completed. */
export async function readUpNext(
	gateways: Gateways,
	scope: JournalScope,
	chosenBagId: string | null,
): Promise<UpNext | null> {
	// The Shots tab renders only after this result, so each sequential query delays the app's start.
	const [bags, setups, equipment, ownShot, openBags] = await Promise.all([
		gateways.shots.listAvailableBags(scope, MAX_BAG_COUNT),
		gateways.equipment.listSetups(scope),
		gateways.equipment.listUsedEquipment(scope),
		findLatestOwnShot(gateways, scope),
		gateways.bags.listBags(scope, { status: "open" }, OPEN_BAGS_PAGE),
	]);
	const bagId = (bags.find(({ id }) => id === chosenBagId) ?? bags[0])?.id;
	if (!bagId) return null;

	const setupSourceShot =
		ownShot?.bag_id === bagId ? ownShot : await findSetupSourceShot(gateways, scope, bagId);
	const setup = findNextSetup(setupSourceShot, setups, equipment);
	const grinderId = setup?.grinder_id ?? null;
	const [suggestion, bag, [lastShot]] = await Promise.all([
		readBagSuggestion(gateways, scope, bagId, setup),
		openBags.items.find(({ id }) => id === bagId) ?? gateways.bags.findBag(scope, bagId),
		gateways.grinders.listGrinderShots(scope, { grinderId }, LATEST_SHOT_PAGE),
	]);
	if (!bag) return null;

	const recipe = suggestion?.recipe ?? (await readUnadvisedRecipe(gateways, scope, bagId));
	const mustMoveGrinder = lastShot && suggestion && !hasSameGrind(lastShot, recipe);
	const batchId = findDefaultBatchId(bag, { dose_g: String(recipe.dose_g), pulled_at: null });
	return {
		bag,
		portionFreezeDate: findPortionBatch(bag, batchId)?.freeze_date,
		otherBags: bags
			.filter(({ id, isOpen, isFrozen }) => id !== bagId && (isOpen || !isFrozen))
			.map((otherBag) => addPortionCount(otherBag, openBags.items)),
		suggestion,
		recipe,
		timeTarget: findTimeTarget(recipe, suggestion),
		grinderMove: mustMoveGrinder
			? {
					fromGrind: lastShot.grind,
					teammateId: lastShot.author_id === scope.accountId ? null : lastShot.author_id,
					otherBagId: lastShot.bag_id === bagId ? null : lastShot.bag_id,
				}
			: null,
	};
}
