import { findEquipmentByIds } from "@/app/core/equipment/equipmentLists";
import type { JournalScope, RecordView } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";

import { adviseNextShot } from "./adviseNextShot";
import type { Suggestion } from "./dialIn.model";
import { suggestStartingRecipe } from "./startingRecipe";
import { buildAdviceSuggestion } from "./suggestions";

/** Bounds the cost of advice, and lets the grinder model follow burr wear and recalibration. */
const HISTORY_SHOT_COUNT = 120;

export async function readAdvice(
	{ equipment, shots, dialIn }: Gateways,
	scope: JournalScope,
	shot: RecordView<"shots">,
): Promise<Suggestion> {
	const items = findEquipmentByIds(shot.equipment_ids, await equipment.listEquipment(scope));
	const grinderId = items.find((item) => item.kind === "grinder")?.id ?? null;
	const page = { cursor: { sortValue: shot.pulled_at, id: shot.id }, limit: HISTORY_SHOT_COUNT };
	const earlierShots =
		grinderId === null
			? (await shots.listShots(scope, { bagId: shot.bag_id }, page)).items
			: await dialIn.listGrinderShots(scope, grinderId, page);
	return buildAdviceSuggestion(shot, adviseNextShot({ shot, grinderId, earlierShots }));
}

/** A retired or deleted setup counts as no setup, as it does in the shot form. */
export async function readStartingRecipe(
	{ bags, equipment, dialIn }: Gateways,
	scope: JournalScope,
	bagId: string,
	setupId: string | null,
): Promise<Suggestion | null> {
	const [bag, setups] = await Promise.all([bags.findBag(scope, bagId), equipment.listSetups(scope)]);
	if (!bag) return null;
	const setup = setups.find(({ id, retired_at }) => id === setupId && retired_at === null);
	const candidates = await dialIn.listRecipeCandidates(scope, bag, setup?.id ?? null);
	return suggestStartingRecipe(bag, candidates, setup?.name ?? null);
}
