import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { JournalScope } from "@/app/core/journal/journal.model";
import { INTERVAL_UNIT } from "@/contract/careTask";
import { roundDecimal } from "@/contract/decimal";

import type { CareGateway, CareTask } from "./care.gateway";

/** Counting stops this many shots past the interval, so a neglected task never reads the whole journal. */
const MAX_OVERDUE_SHOT_COUNT = 1000;
/** Converts an interval in grams to an upper bound on its shots. */
const MIN_AVERAGE_DOSE_GRAMS = 5;

export interface CareStatus {
	task: CareTask;
	/** The timestamp of the last completion, or of the task's creation if it has none. */
	since: string;
	/** In the task's `interval_unit`. It is 0 for a unit that a newer version added. */
	elapsedAmount: number;
	/** True if counting stopped early, so the true `elapsedAmount` may be greater. */
	isLowerBound: boolean;
	isDue: boolean;
	/** Completed today, with nothing elapsed since. */
	isJustDone: boolean;
}

/** `today` is a calendar date. */
export async function readCareStatus(
	care: CareGateway,
	scope: JournalScope,
	task: CareTask,
	today: string,
): Promise<CareStatus> {
	const since = (task.lastCompletion ?? task).created_at;
	const dayCount = Math.max(0, differenceInCalendarDays(parseISO(today), since));
	const unit = INTERVAL_UNIT.narrowValue(task.interval_unit);
	const { elapsedAmount, isLowerBound } =
		unit === "shots" || unit === "grams"
			? await readElapsedUsage(care, scope, task, since)
			: { elapsedAmount: unit === "days" ? dayCount : 0, isLowerBound: false };
	return {
		task,
		since,
		elapsedAmount,
		isLowerBound,
		isDue: elapsedAmount >= task.interval_amount,
		isJustDone: task.lastCompletion !== null && dayCount === 0 && elapsedAmount === 0,
	};
}

async function readElapsedUsage(care: CareGateway, scope: JournalScope, task: CareTask, since: string) {
	const isByGrams = task.interval_unit === "grams";
	const intervalShotCount = isByGrams
		? Math.ceil(task.interval_amount / MIN_AVERAGE_DOSE_GRAMS)
		: task.interval_amount;
	const maxShotCount = intervalShotCount + MAX_OVERDUE_SHOT_COUNT;
	const usage = await care.readUsage(scope, { equipmentId: task.equipment_id, since, maxShotCount });
	return {
		elapsedAmount: isByGrams ? roundDecimal(usage.groundGrams) : usage.shotCount,
		isLowerBound: usage.shotCount === maxShotCount,
	};
}
