import type { JournalScope } from "@/app/core/journal/journal.model";
import type { Shot } from "@/app/core/shots/shots.gateway";
import type { Gateways } from "@/app/store/gateways";

import { findBestShot } from "./verdict";

export const CHARTED_SHOT_PAGE = { cursor: null, limit: 60 };

/**
 * The account's best shot of `bagId`, else anyone's. An unrated shot is a candidate only while it is charted,
 * because compass marks have no index.
 */
export async function readBestShot(
	{ bags, shots }: Gateways,
	scope: JournalScope,
	bagId: string,
): Promise<Shot | null> {
	async function findAuthorBestShot(authorId?: string) {
		const [{ items }, topRatedId] = await Promise.all([
			shots.listShots(scope, { bagId, authorId }, CHARTED_SHOT_PAGE),
			bags.findTopRatedShotId(scope, bagId, authorId),
		]);
		const isTopRatedOlder = topRatedId !== null && !items.some(({ id }) => id === topRatedId);
		const olderShot = isTopRatedOlder ? await shots.findShot(scope, topRatedId) : null;
		return findBestShot(olderShot ? [...items, olderShot] : items);
	}
	return (await findAuthorBestShot(scope.accountId)) ?? findAuthorBestShot();
}
