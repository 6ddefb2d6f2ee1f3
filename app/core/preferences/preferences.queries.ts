import { createQueryFn, queryApi } from "@/app/store/queryApi";
import type { TemperatureUnit } from "@/contract/temperature";

import { readTemperatureUnit } from "./temperatureUnit";

export const preferenceQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		readTemperatureUnit: build.query<TemperatureUnit, void>({
			queryFn: createQueryFn(({ keyValues }, { accountId }) => readTemperatureUnit(keyValues, accountId)),
			keepUnusedDataFor: Infinity,
		}),
	}),
});
