import type { Shot } from "@/app/core/shots/shots.gateway";
import { createQueryFn, queryApi } from "@/app/store/queryApi";

import type { Suggestion } from "./dialIn.model";
import type { FormSuggestionRequest } from "./formSuggestionRequest";
import { readAdvice, readStartingRecipe } from "./readSuggestions";

const CHARTED_SHOT_COUNT = 60;
const LATEST_SHOT_PAGE = { cursor: null, limit: 1 };

interface BagDialIn {
	/** The bag's latest shots, oldest first. */
	chartedShots: Shot[];
	suggestion: Suggestion | null;
}

export const dialInQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		findShotSuggestion: build.query<Suggestion | null, string>({
			queryFn: createQueryFn(async (gateways, scope, shotId) => {
				const shot = await gateways.shots.findShot(scope, shotId);
				return shot && readAdvice(gateways, scope, shot);
			}),
			providesTags: ["shots", "equipment"],
		}),
		getBagDialIn: build.query<BagDialIn, string>({
			queryFn: createQueryFn(async (gateways, scope, bagId) => {
				const { shots } = gateways;
				const { items } = await shots.listShots(
					scope,
					{ bagId },
					{ cursor: null, limit: CHARTED_SHOT_COUNT },
				);
				const chartedShots = [...items].reverse();
				if (items[0]) return { chartedShots, suggestion: await readAdvice(gateways, scope, items[0]) };

				const [lastJournalShot] = (await shots.listShots(scope, {}, LATEST_SHOT_PAGE)).items;
				const setupId = lastJournalShot?.setup_id ?? null;
				return { chartedShots, suggestion: await readStartingRecipe(gateways, scope, bagId, setupId) };
			}),
			providesTags: ["shots", "bags", "setups", "equipment"],
		}),
		// Read once per form and untagged, so a sync never resizes the card above the inputs.
		findFormSuggestion: build.query<Suggestion | null, FormSuggestionRequest>({
			queryFn: createQueryFn(async (gateways, scope, { bagId, setupId, shotId }) => {
				const requestedShot = shotId === null ? null : await gateways.shots.findShot(scope, shotId);
				if (requestedShot && (bagId === null || bagId === requestedShot.bag_id)) {
					return readAdvice(gateways, scope, requestedShot);
				}
				if (bagId === null) return null;
				const filter = { bagId, setupId: setupId ?? undefined };
				const [latestShot] = (await gateways.shots.listShots(scope, filter, LATEST_SHOT_PAGE)).items;
				return latestShot
					? readAdvice(gateways, scope, latestShot)
					: readStartingRecipe(gateways, scope, bagId, setupId);
			}),
			// In seconds: long enough for the form to subscribe to a preloaded result.
			keepUnusedDataFor: 1,
		}),
		/** The shot before `shotId` in its bag, else the bag's latest other shot. */
		findComparisonShotId: build.query<string | null, string>({
			queryFn: createQueryFn(async ({ shots }, scope, shotId) => {
				const shot = await shots.findShot(scope, shotId);
				if (!shot) return null;
				const filter = { bagId: shot.bag_id };
				const cursor = { sortValue: shot.pulled_at, id: shot.id };
				const earlierPage = await shots.listShots(scope, filter, { cursor, limit: 1 });
				const latestPage = await shots.listShots(scope, filter, LATEST_SHOT_PAGE);
				return [...earlierPage.items, ...latestPage.items].find(({ id }) => id !== shotId)?.id ?? null;
			}),
			providesTags: ["shots"],
		}),
	}),
});
