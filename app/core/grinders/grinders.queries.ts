import { findGrinder } from "@/app/core/equipment/equipmentLists";
import { createQueryFn, queryApi } from "@/app/store/queryApi";

import type { DialCorrections } from "./dial.model";
import { readUsedSettings } from "./readDial";

/** The arguments of `inferDial`. */
interface DialSources {
	usedSettings: string[];
	corrections: DialCorrections;
}

export const grinderQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		// Read once per form and untagged, so a sync never moves a chip before a tap.
		getDialSources: build.query<DialSources, string[]>({
			queryFn: createQueryFn(async (gateways, scope, equipmentIds) => {
				const grinder = findGrinder(equipmentIds, await gateways.equipment.listEquipment(scope));
				const usedSettings = await readUsedSettings(gateways, scope, grinder?.id ?? null);
				return { usedSettings, corrections: grinder ?? {} };
			}),
			keepUnusedDataFor: 0,
		}),
	}),
});
