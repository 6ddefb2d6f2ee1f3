import type { Equipment } from "@/app/core/equipment/equipment.gateway";
import { findGrinder } from "@/app/core/equipment/equipmentLists";
import { createQueryFn, queryApi } from "@/app/store/queryApi";

import type { Dial, DialCorrections } from "./dial.model";
import { inferDial } from "./inferDial";
import { readUsedSettings } from "./readDial";

/** The arguments of `inferDial`. */
interface DialSources {
	usedSettings: string[];
	corrections: DialCorrections;
}

export interface GrinderDetail {
	grinder: Equipment;
	dial: Dial;
	usedSettings: string[];
	groundGrams: number;
}

export const grinderQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		findGrinderDetail: build.query<GrinderDetail | null, string>({
			queryFn: createQueryFn(async (gateways, scope, grinderId) => {
				const grinder = findGrinder([grinderId], await gateways.equipment.listEquipment(scope));
				if (!grinder) return null;
				const usedSettings = await readUsedSettings(gateways, scope, grinderId);
				const groundGrams = await gateways.grinders.sumDoses(scope, grinderId);
				return { grinder, dial: inferDial(usedSettings, grinder), usedSettings, groundGrams };
			}),
			providesTags: ["equipment", "shots"],
		}),
		// Untagged, so a sync never moves a chip before a tap.
		getDialSources: build.query<DialSources, string[]>({
			queryFn: createQueryFn(async (gateways, scope, equipmentIds) => {
				const grinder = findGrinder(equipmentIds, await gateways.equipment.listEquipment(scope));
				const usedSettings = await readUsedSettings(gateways, scope, grinder?.id ?? null);
				return { usedSettings, corrections: grinder ?? {} };
			}),
		}),
	}),
});
