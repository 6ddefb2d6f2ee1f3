import type { Setup } from "@/app/core/equipment/equipment.gateway";
import { findGrinder } from "@/app/core/equipment/equipmentLists";
import { readDial } from "@/app/core/grinders/readDial";
import type { JournalScope, PageCursor } from "@/app/core/journal/journal.model";
import { findRecipeSourceShot } from "@/app/core/shots/previousShots";
import { MODEL_SHOT_COUNT } from "@/app/core/shotTime/fitShotTimeModel";
import type { Gateways } from "@/app/store/gateways";
import { listSetupEquipmentIds } from "@/contract/setup";

import type { GrinderHistory, HistoryShot, Suggestion } from "./dialIn.model";
import type { FormSuggestionRequest } from "./formSuggestionRequest";
import { isSameCoffee, type PlannedShot, suggestStartingRecipe } from "./startingRecipe";
import { suggestNextShot } from "./suggestNextShot";

/** How many of a coffee's bags are read from before the grinder's history. */
const OLDER_BAG_COUNT = 3;
const BAG_SHOT_PAGE = { cursor: null, limit: 20 };

/**
 * Reads the shots before `cursor` on the grinder among a shot's or a setup's `equipmentIds`.
 * A null `cursor` reads the latest.
 */
export async function readGrinderHistory(
	gateways: Gateways,
	scope: JournalScope,
	equipmentIds: readonly string[],
	cursor: PageCursor | null = null,
): Promise<GrinderHistory> {
	const equipment = await gateways.equipment.listUsedEquipment(scope);
	const grinder = findGrinder(equipmentIds, equipment);
	const grinderId = grinder?.id ?? null;
	const page = { cursor, limit: MODEL_SHOT_COUNT };
	const [dial, shots, freezeDates] = await Promise.all([
		readDial(gateways, scope, grinder),
		gateways.grinders.listGrinderShots(scope, { grinderId }, page),
		gateways.dialIn.listFreezeDates(scope, { grinderId }, page),
	]);
	const brewers = equipment.filter(({ kind }) => kind === "basket" || kind === "machine");
	return {
		readerId: scope.accountId,
		grinderId,
		dial,
		shots,
		freezeDates,
		brewerIds: brewers.map(({ id }) => id),
	};
}

export async function readAdvice(
	gateways: Gateways,
	scope: JournalScope,
	shot: HistoryShot,
): Promise<Suggestion> {
	const cursor = { sortValue: shot.pulled_at, id: shot.id };
	const history = await readGrinderHistory(gateways, scope, shot.equipment_ids, cursor);
	return suggestNextShot(shot, history);
}

async function readStartingRecipe(
	gateways: Gateways,
	scope: JournalScope,
	plannedShot: PlannedShot,
): Promise<Suggestion | null> {
	const bag = await gateways.bags.findBag(scope, plannedShot.bag_id);
	if (!bag) return null;
	const history = await readGrinderHistory(gateways, scope, plannedShot.equipment_ids);
	const recentBagIds = [bag.id, ...history.shots.map((shot) => shot.bag_id)];
	const coffees = await gateways.dialIn.listBagCoffees(scope, bag, recentBagIds);

	const olderBags = coffees.filter(
		(coffee) => isSameCoffee(coffee, bag) && !recentBagIds.includes(coffee.id),
	);
	const olderShots = await Promise.all(
		olderBags
			.slice(0, OLDER_BAG_COUNT)
			.map(({ id }) =>
				gateways.grinders.listGrinderShots(scope, { grinderId: history.grinderId, bagId: id }, BAG_SHOT_PAGE),
			),
	);
	const shots = [...history.shots, ...olderShots.flat()].sort(
		(first, second) => Date.parse(second.pulled_at) - Date.parse(first.pulled_at),
	);
	return suggestStartingRecipe(plannedShot, coffees, { ...history, shots });
}

/** The advice after the shot that pre-fills the form, else a starting recipe. */
export async function readBagSuggestion(
	gateways: Gateways,
	scope: JournalScope,
	bagId: string,
	setup: Setup | undefined,
): Promise<Suggestion | null> {
	const setup_id = setup?.id ?? null;
	const grinderId = setup?.grinder_id ?? null;
	const sourceShot = await findRecipeSourceShot(gateways, scope, { bagId, grinderId, setupId: setup_id });
	if (sourceShot) return readAdvice(gateways, scope, sourceShot);

	return readStartingRecipe(gateways, scope, {
		bag_id: bagId,
		author_id: scope.accountId,
		setup_id,
		equipment_ids: setup ? listSetupEquipmentIds(setup) : [],
		pulled_at: new Date(gateways.clock.getTime()).toISOString(),
	});
}

/** The requested shot's advice applies only while the form has that shot's bag and grinder. */
export async function readFormSuggestion(
	gateways: Gateways,
	scope: JournalScope,
	{ bagId, setupId, shotId }: FormSuggestionRequest,
): Promise<Suggestion | null> {
	const [setups, equipment, shot] = await Promise.all([
		gateways.equipment.listSetups(scope),
		gateways.equipment.listUsedEquipment(scope),
		shotId === null ? null : gateways.shots.findShot(scope, shotId),
	]);
	const setup = setups.find(({ id }) => id === setupId);
	if (shot && (bagId === null || bagId === shot.bag_id)) {
		const grinder = findGrinder(shot.equipment_ids, equipment);
		if ((grinder?.id ?? null) === (setup?.grinder_id ?? null)) return readAdvice(gateways, scope, shot);
	}
	return bagId === null ? null : readBagSuggestion(gateways, scope, bagId, setup);
}
