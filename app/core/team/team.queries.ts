import type { UnsyncedWork } from "@/app/core/sync/syncStore.gateway";
import { countAttachments, countRecords } from "@/app/core/transfer/counts";
import type { JournalCounts } from "@/app/core/transfer/snapshot.gateway";
import { createQueryFn, queryApi } from "@/app/store/queryApi";
import { TABLE_NAMES } from "@/contract/records";

import { listUnsentKeys } from "./movedContent";

export interface MovableWork {
	counts: JournalCounts;
	draftCount: number;
}

export const teamQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		countUnsyncedWorkByTeam: build.query<Record<string, UnsyncedWork>, string[]>({
			queryFn: createQueryFn(async ({ syncStore }, { accountId }, teamIds) => {
				const workByTeamId: Record<string, UnsyncedWork> = {};
				for (const teamId of teamIds)
					workByTeamId[teamId] = await syncStore.countUnsyncedWork(accountId, teamId);
				return workByTeamId;
			}),
			providesTags: TABLE_NAMES,
		}),
		countMovableWork: build.query<MovableWork, string>({
			queryFn: createQueryFn(async ({ syncStore, shots }, { accountId }, teamId) => {
				const scope = { accountId, teamId };
				const { recordKeys, attachmentKeys } = await syncStore.runTransaction(scope, listUnsentKeys);
				const counts = { ...countRecords(recordKeys), ...countAttachments(attachmentKeys) };
				return { counts, draftCount: (await shots.listDraftShotIds(scope)).length };
			}),
			providesTags: [...TABLE_NAMES, "shotDrafts"],
		}),
	}),
});
