import { z } from "zod";

import { createQueryFn, queryApi } from "@/app/store/queryApi";

import type { Peripheral } from "./bluetooth.gateway";

export const PAIRED_SCALE_KEY = "pairedScale";

const peripheralSchema = z.object({ id: z.string().min(1), name: z.string().min(1) });

export const pairedScaleQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		readPairedScale: build.query<Peripheral | null, void>({
			queryFn: createQueryFn(({ keyValues }, { accountId }) =>
				keyValues.readValue({ accountId }, PAIRED_SCALE_KEY, peripheralSchema),
			),
			keepUnusedDataFor: Infinity,
		}),
	}),
});
