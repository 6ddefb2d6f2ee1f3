import { BAG_KIND } from "./bag";
import { CARE_COMPLETION_KIND } from "./careCompletion";
import { CARE_TASK_KIND } from "./careTask";
import { COFFEE_USE_KIND } from "./coffeeUse";
import { EQUIPMENT_KIND } from "./equipment";
import { PORTION_BATCH_KIND } from "./portionBatch";
import { SETUP_KIND } from "./setup";
import { SHOT_KIND } from "./shot";

/** Every kind of record in a journal, by table name. Sync, storage, backup and Review derive from it. */
export const RECORD_KINDS = {
	equipment: EQUIPMENT_KIND,
	setups: SETUP_KIND,
	bags: BAG_KIND,
	portion_batches: PORTION_BATCH_KIND,
	shots: SHOT_KIND,
	coffee_uses: COFFEE_USE_KIND,
	care_tasks: CARE_TASK_KIND,
	care_completions: CARE_COMPLETION_KIND,
};
