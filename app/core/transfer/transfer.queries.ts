import { createQueryFn, queryApi } from "@/app/store/queryApi";
import { TABLE_NAMES } from "@/contract/records";

import { listPastImports, type PastImport } from "./importHistory";
import type { JournalCounts } from "./snapshot.gateway";

export const transferQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		countJournalRecords: build.query<JournalCounts, string>({
			queryFn: createQueryFn(({ snapshots }, scope, teamId) => snapshots.countRecords({ ...scope, teamId })),
			providesTags: TABLE_NAMES,
		}),
		listPastImports: build.query<PastImport[], void>({
			queryFn: createQueryFn(({ journal }, scope) => journal.runTransaction(scope, listPastImports)),
			providesTags: TABLE_NAMES,
		}),
	}),
});
