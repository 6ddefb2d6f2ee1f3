import type { JournalScope } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";

import { readShotDraft, type ShotDraft } from "./shotDraft";

/** Most recently changed first. A module of its own, so that a start without drafts builds none of their schemas. */
export async function readShotDrafts(gateways: Gateways, scope: JournalScope): Promise<ShotDraft[]> {
	const shotIds = await gateways.shots.listDraftShotIds(scope);
	const drafts = await Promise.all(shotIds.map((shotId) => readShotDraft(gateways, scope, shotId)));
	return drafts.filter((draft) => draft !== null);
}
