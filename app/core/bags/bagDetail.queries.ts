import { readBestShot } from "@/app/core/dialIn/readBestShot";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { LATEST_SHOT_PAGE } from "@/app/core/shots/previousShots";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { createQueryFn, queryApi } from "@/app/store/queryApi";

import type { Bag } from "./bags.gateway";
import { BAG_TABLES } from "./bags.queries";

export interface BagWithRecipes {
	bag: Bag;
	latestShot: Shot | null;
	bestShot: Shot | null;
	setups: Setup[];
	equipment: Equipment[];
}

export const bagDetailQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		findBagWithRecipes: build.query<BagWithRecipes | null, string>({
			queryFn: createQueryFn(async (gateways, scope, bagId) => {
				const [bag, latestPage, bestShot, setups, equipment] = await Promise.all([
					gateways.bags.findBag(scope, bagId),
					gateways.shots.listShots(scope, { bagId }, LATEST_SHOT_PAGE),
					readBestShot(gateways, scope, bagId),
					gateways.equipment.listSetups(scope),
					gateways.equipment.listUsedEquipment(scope),
				]);
				return bag && { bag, latestShot: latestPage.items[0] ?? null, bestShot, setups, equipment };
			}),
			providesTags: [...BAG_TABLES, "setups", "equipment"],
		}),
	}),
});
