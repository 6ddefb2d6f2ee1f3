import type { JournalScope } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";
import type { ShotFields } from "@/contract/shot";

import type { Shot, ShotFilter } from "./shots.gateway";

export const LATEST_SHOT_PAGE = { cursor: null, limit: 1 };
const RECENT_SHOTS_PAGE = { cursor: null, limit: 20 };

/** The latest shot of the first of `filters` that has one. */
async function findLatestShot(
	{ shots }: Gateways,
	scope: JournalScope,
	filters: ShotFilter[],
): Promise<Shot | undefined> {
	for (const filter of filters) {
		const [shot] = (await shots.listShots(scope, filter, LATEST_SHOT_PAGE)).items;
		if (shot) return shot;
	}
	return undefined;
}

export function findLatestOwnShot(gateways: Gateways, scope: JournalScope) {
	return findLatestShot(gateways, scope, [{ authorId: scope.accountId }]);
}

/** The account's latest shot of `bagId`, else anyone's. */
export function findLatestBagShot(gateways: Gateways, scope: JournalScope, bagId: string) {
	return findLatestShot(gateways, scope, [{ bagId, authorId: scope.accountId }, { bagId }]);
}

/** The shot whose setup the account's next shot of `bagId` takes. */
export function findSetupSourceShot(gateways: Gateways, scope: JournalScope, bagId: string) {
	const authorId = scope.accountId;
	return findLatestShot(gateways, scope, [{ bagId, authorId }, { authorId }, { bagId }, {}]);
}

/** The bag's latest shot on the grinder. Prefers the account's own shots, and then those on `setupId`. */
export async function findRecipeSourceShot(
	{ grinders }: Gateways,
	scope: JournalScope,
	{ setupId, ...filter }: { bagId: string; grinderId: string | null; setupId: string | null },
) {
	const shots = await grinders.listGrinderShots(scope, filter, RECENT_SHOTS_PAGE);
	const ownShots = shots.filter(({ author_id }) => author_id === scope.accountId);
	const candidates = ownShots.length > 0 ? ownShots : shots;
	return candidates.find(({ setup_id }) => setup_id === setupId) ?? candidates[0];
}

/** Completes the form's heading "Recipe · …". */
export function describeRecipeSource(
	shot: Pick<ShotFields, "author_id">,
	rank: "last" | "best",
	accountId: string | undefined,
): string {
	return `from ${shot.author_id === accountId ? "your" : "the bag’s"} ${rank} shot`;
}
