import { z } from "zod";

import { createQueryFn, queryApi } from "@/app/store/queryApi";
import type { TemperatureUnit } from "@/contract/temperature";

import { readTemperatureUnit } from "./temperatureUnit";

export const TDS_SETTING_KEY = "isTdsEnabled";

export const preferenceQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		readTemperatureUnit: build.query<TemperatureUnit, void>({
			queryFn: createQueryFn(({ keyValues }, { accountId }) => readTemperatureUnit(keyValues, accountId)),
			keepUnusedDataFor: Infinity,
		}),
		readTdsSetting: build.query<boolean | null, void>({
			queryFn: createQueryFn(({ keyValues }, { accountId }) =>
				keyValues.readValue({ accountId }, TDS_SETTING_KEY, z.boolean()),
			),
			keepUnusedDataFor: Infinity,
		}),
	}),
});
