import { createQueryFn, PAGING_OPTIONS, queryApi } from "@/app/store/queryApi";
import type { Page, PageCursor } from "@/app/core/journal/journal.model";

import { SUGGESTED_DESCRIPTOR_COUNT } from "./descriptors";
import { LATEST_SHOT_PAGE } from "./previousShots";
import { readShotDrafts } from "./readShotDrafts";
import type { ShotDraft } from "./shotDraft";
import type { Shot, ShotFilter } from "./shots.gateway";

/** Just over the three screens at which a list asks for its next page. */
const FIRST_PAGE_SIZE = 24;
const PAGE_SIZE = 40;

export const shotQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		listShots: build.infiniteQuery<Page<Shot>, ShotFilter, PageCursor | null>({
			infiniteQueryOptions: PAGING_OPTIONS,
			queryFn: createQueryFn(({ shots }, scope, { queryArg, pageParam }) =>
				shots.listShots(scope, queryArg, {
					cursor: pageParam,
					limit: pageParam ? PAGE_SIZE : FIRST_PAGE_SIZE,
				}),
			),
			providesTags: ["shots", "bags"],
		}),
		findShot: build.query<Shot | null, string>({
			queryFn: createQueryFn(({ shots }, scope, id) => shots.findShot(scope, id)),
			providesTags: ["shots", "bags"],
		}),
		findLatestShot: build.query<Shot | null, ShotFilter>({
			queryFn: createQueryFn(async ({ shots }, scope, filter) => {
				const page = await shots.listShots(scope, filter, LATEST_SHOT_PAGE);
				return page.items[0] ?? null;
			}),
			providesTags: ["shots", "bags"],
		}),
		listAuthorIds: build.query<string[], void>({
			queryFn: createQueryFn(({ shots }, scope) => shots.listAuthorIds(scope)),
			providesTags: ["shots"],
		}),
		listShotDrafts: build.query<ShotDraft[], void>({
			queryFn: createQueryFn(readShotDrafts),
			providesTags: ["shotDrafts"],
		}),
		// Suggestions are read once per form and have no tags, so a sync never moves a chip before a tap.
		listFrequentDescriptors: build.query<string[], void>({
			queryFn: createQueryFn(({ shots }, scope) =>
				shots.listFrequentDescriptors(scope, SUGGESTED_DESCRIPTOR_COUNT),
			),
			keepUnusedDataFor: 0,
		}),
	}),
});
