import { z } from "zod";

import type { KeyValueGateway } from "@/app/core/journal/journal.gateway";

export const BAG_DRAFT_KEY = "bagDraft";

const bagDraftSchema = z.object({
	/** Identifies the form that can resume the draft. */
	formId: z.string(),
	/** The values that differ from those that the form opened with. */
	changes: z.object({ draftPhotoFileName: z.string().nullish() }).catchall(z.json()),
	isPickingPhoto: z.boolean(),
});

/** The unsaved input of a bag form that has opened the photo picker. An account has at most one. */
export type BagDraft = z.output<typeof bagDraftSchema>;

export function readBagDraft(keyValues: KeyValueGateway, accountId: string): Promise<BagDraft | null> {
	return keyValues.readValue({ accountId }, BAG_DRAFT_KEY, bagDraftSchema);
}
