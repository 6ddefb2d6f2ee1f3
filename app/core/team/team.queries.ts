import { describeError } from "@/app/core/errors/describeError";
import type { Shot } from "@/app/core/shots/shots.gateway";
import type { UnsyncedWork } from "@/app/core/sync/syncStore.gateway";
import { listUnsyncedShots } from "@/app/core/sync/usecases/listUnsyncedShots";
import { createQueryFn, queryApi } from "@/app/store/queryApi";
import { TABLE_NAMES } from "@/contract/records";

import { countLocalWork, type LocalWork } from "./usecases/localWork";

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
		getLocalWork: build.query<LocalWork & { shots: Shot[] }, string>({
			async queryFn(teamId, { dispatch }) {
				try {
					const shots = await dispatch<Promise<Shot[]>>(listUnsyncedShots(teamId));
					const counts = await dispatch<Promise<LocalWork>>(countLocalWork(teamId));
					return { data: { ...counts, shots } };
				} catch (error) {
					return { error: { message: describeError(error) } };
				}
			},
			providesTags: [...TABLE_NAMES, "shotDrafts"],
		}),
	}),
});
