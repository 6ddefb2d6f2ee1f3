import { findNextSetup } from "@/app/core/equipment/equipmentLists";
import type { PageCursor } from "@/app/core/journal/journal.model";
import { findSetupSourceShot, LATEST_SHOT_PAGE } from "@/app/core/shots/previousShots";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { createQueryFn, queryApi } from "@/app/store/queryApi";

import type { GrinderHistory, Suggestion } from "./dialIn.model";
import type { FormSuggestionRequest } from "./formSuggestionRequest";
import { buildGrinderCurve, type GrinderCurve } from "./grinderCurve";
import { CHARTED_SHOT_PAGE, readBestShot } from "./readBestShot";
import { readAdvice, readBagSuggestion, readFormSuggestion, readGrinderHistory } from "./readSuggestions";

interface BagDialIn {
	/** The bag's latest shots, oldest first. */
	chartedShots: Shot[];
	suggestion: Suggestion | null;
}

/** The tables from which a `GrinderHistory` is read. */
const HISTORY_TABLES = ["shots", "equipment", "bags", "portion_batches"] as const;

export const dialInQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		findShotSuggestion: build.query<Suggestion | null, string>({
			queryFn: createQueryFn(async (gateways, scope, shotId) => {
				// The equipment is cached for `readAdvice`, which saves it a statement.
				const [shot] = await Promise.all([
					gateways.shots.findShot(scope, shotId),
					gateways.equipment.listUsedEquipment(scope),
				]);
				return shot && readAdvice(gateways, scope, shot);
			}),
			providesTags: HISTORY_TABLES,
		}),
		getBagDialIn: build.query<BagDialIn, string>({
			queryFn: createQueryFn(async (gateways, scope, bagId) => {
				const { shots, equipment } = gateways;
				const [{ items }, setupSourceShot, setups, usedEquipment] = await Promise.all([
					shots.listShots(scope, { bagId }, CHARTED_SHOT_PAGE),
					findSetupSourceShot(gateways, scope, bagId),
					equipment.listSetups(scope),
					equipment.listUsedEquipment(scope),
				]);
				const setup = findNextSetup(setupSourceShot, setups, usedEquipment);
				return {
					chartedShots: [...items].reverse(),
					suggestion: await readBagSuggestion(gateways, scope, bagId, setup),
				};
			}),
			providesTags: [...HISTORY_TABLES, "setups"],
		}),
		findBestShot: build.query<Shot | null, string>({
			queryFn: createQueryFn(readBestShot),
			providesTags: ["shots"],
		}),
		// Read once per form and untagged, so a sync never resizes the card above the inputs.
		findFormSuggestion: build.query<Suggestion | null, FormSuggestionRequest>({
			queryFn: createQueryFn(readFormSuggestion),
			// In seconds: long enough for the form to subscribe to a preloaded result.
			keepUnusedDataFor: 1,
		}),
		/** The argument of `suggestNextShot`, for a shot that is still being entered. */
		getGrinderHistory: build.query<GrinderHistory, { equipmentIds: string[]; cursor: PageCursor | null }>({
			queryFn: createQueryFn((gateways, scope, { equipmentIds, cursor }) =>
				readGrinderHistory(gateways, scope, equipmentIds, cursor),
			),
			providesTags: HISTORY_TABLES,
		}),
		getGrinderCurve: build.query<GrinderCurve | null, string>({
			queryFn: createQueryFn(async (gateways, scope, grinderId) => {
				const history = await readGrinderHistory(gateways, scope, [grinderId]);
				// The ids differ for a grinder that no shot or setup refers to.
				return history.grinderId === grinderId ? buildGrinderCurve(history) : null;
			}),
			providesTags: HISTORY_TABLES,
		}),
		/** The shot before `shotId` in its bag, else the bag's latest other shot. */
		findComparisonShot: build.query<Shot | null, string>({
			queryFn: createQueryFn(async ({ shots }, scope, shotId) => {
				const shot = await shots.findShot(scope, shotId);
				if (!shot) return null;
				const filter = { bagId: shot.bag_id };
				const cursor = { sortValue: shot.pulled_at, id: shot.id };
				const pages = await Promise.all([
					shots.listShots(scope, filter, { cursor, limit: 1 }),
					shots.listShots(scope, filter, LATEST_SHOT_PAGE),
				]);
				return pages.flatMap(({ items }) => items).find(({ id }) => id !== shotId) ?? null;
			}),
			providesTags: ["shots", "bags"],
		}),
	}),
});
