import type { Page, PageCursor } from "@/app/core/journal/journal.model";
import { createQueryFn, PAGING_OPTIONS, queryApi } from "@/app/store/queryApi";

import type { CareCompletion, CareTask } from "./care.gateway";
import { type CareStatus, readCareStatus } from "./careStatus";

const CARE_TABLES = ["equipment", "care_tasks", "care_completions"] as const;
const PAGE_SIZE = 5;

export const careQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		/** Without `equipmentId`, it covers every item that is not retired. */
		listCareStatuses: build.query<CareStatus[], { today: string; equipmentId?: string }>({
			queryFn: createQueryFn(async ({ care }, scope, { today, equipmentId }) => {
				const tasks = await care.listTasks(scope, equipmentId);
				return Promise.all(tasks.map((task) => readCareStatus(care, scope, task, today)));
			}),
			providesTags: [...CARE_TABLES, "shots"],
		}),
		findCareTask: build.query<CareTask | null, string>({
			queryFn: createQueryFn(({ care }, scope, id) => care.findTask(scope, id)),
			providesTags: CARE_TABLES,
		}),
		listCareCompletions: build.infiniteQuery<Page<CareCompletion>, string, PageCursor | null>({
			infiniteQueryOptions: PAGING_OPTIONS,
			queryFn: createQueryFn(({ care }, scope, { queryArg: taskId, pageParam: cursor }) =>
				care.listCompletions(scope, taskId, { cursor, limit: PAGE_SIZE }),
			),
			providesTags: CARE_TABLES,
		}),
	}),
});
