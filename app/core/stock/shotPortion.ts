import { parseISO } from "date-fns/parseISO";

import type { Bag } from "@/app/core/bags/bags.gateway";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { parseDecimal } from "@/contract/decimal";
import { computeLooseGrams, hasPortionsLeft } from "@/contract/portionStock";
import { shotFieldsSchema } from "@/contract/shot";

type PortionDraft = Pick<ShotDraft, "originalFields"> & {
	values: Pick<ShotDraft["values"], "portionChoice" | "dose_g" | "pulled_at" | "interruptedAt">;
};

/** The oldest portion, once the bag has less than a dose or its last shot took a portion. */
export function findDefaultBatchId(
	bag: Bag,
	{ dose_g, pulled_at }: Pick<ShotDraft["values"], "dose_g" | "pulled_at">,
): string | null {
	const batch = bag.portionBatches.find(hasPortionsLeft);
	if (!batch || (pulled_at !== null && parseISO(pulled_at) < parseISO(batch.freeze_date))) return null;
	const doseGrams = parseDecimal(dose_g, "g") ?? batch.portion_g;
	return bag.isLastShotFromPortion || computeLooseGrams(bag) < doseGrams ? batch.id : null;
}

/** The batch of an edited shot as it is stored. Null for a new shot. */
export function getOriginalBatchId({ originalFields }: Pick<ShotDraft, "originalFields">): string | null {
	return shotFieldsSchema.shape.portion_batch_id.parse(originalFields.portion_batch_id);
}

/** The `portion_batch_id` with which `draft` would be saved to `bag`. */
export function resolvePortionBatchId(draft: PortionDraft, bag: Bag): string | null {
	const { portionChoice, dose_g, pulled_at, interruptedAt } = draft.values;
	if (portionChoice?.bagId === bag.id) return portionChoice.batchId;
	return draft.originalFields.bag_id === bag.id
		? getOriginalBatchId(draft)
		: findDefaultBatchId(bag, { dose_g, pulled_at: pulled_at ?? interruptedAt });
}
