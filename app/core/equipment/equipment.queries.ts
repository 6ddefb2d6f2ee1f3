import { createQueryFn, queryApi } from "@/app/store/queryApi";

import type { Equipment, Setup } from "./equipment.gateway";

export const equipmentQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		listEquipment: build.query<Equipment[], void>({
			queryFn: createQueryFn(({ equipment }, scope) => equipment.listEquipment(scope)),
			providesTags: ["equipment", "shots"],
		}),
		listSetups: build.query<Setup[], void>({
			queryFn: createQueryFn(({ equipment }, scope) => equipment.listSetups(scope)),
			providesTags: ["setups", "shots"],
		}),
	}),
});
