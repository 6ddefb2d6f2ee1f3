import { writeJournal } from "@/app/core/journal/usecases/writeJournal";

import type { CoffeeUse } from "../stock.gateway";

/** A use with an `offset_g` is emptied instead: without it, the bag's `adjustment_g` would deduct the brew. */
export function deleteCoffeeUse({ id, offset_g }: CoffeeUse) {
	return writeJournal((writer) =>
		offset_g > 0
			? writer.updateRecord("coffee_uses", id, { amount_g: 0, portion_batch_id: null, portion_count: null })
			: writer.deleteRecord({ table: "coffee_uses", id }),
	);
}
