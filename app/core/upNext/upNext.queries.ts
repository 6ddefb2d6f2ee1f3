import { createQueryFn, queryApi } from "@/app/store/queryApi";
import { TABLE_NAMES } from "@/contract/records";

import { readUpNext, type UpNext } from "./readUpNext";

export const upNextQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		findUpNext: build.query<UpNext | null, string | null>({
			queryFn: createQueryFn(readUpNext),
			providesTags: TABLE_NAMES,
		}),
	}),
});
