import { subDays } from "date-fns";

import { buildCareCompletion, buildCareTask, type SeedRecord } from "./records";

/** Builds three tasks and their history. Only the backflush is due. */
export function buildCareRecords(
	grinder: SeedRecord<"equipment">,
	machine: SeedRecord<"equipment">,
	lastDay: Date,
): SeedRecord[] {
	const getTimestamp = (daysAgo: number) => subDays(lastDay, daysAgo).toISOString();
	const created_at = getTimestamp(60);
	const cleanBurrs = buildCareTask(grinder, {
		name: "Clean the burrs",
		interval_unit: "grams",
		interval_amount: 3000,
		created_at,
	});
	const backflush = buildCareTask(machine, {
		name: "Backflush",
		interval_unit: "shots",
		interval_amount: 30,
		created_at,
	});
	const descale = buildCareTask(machine, {
		name: "Descale",
		interval_unit: "days",
		interval_amount: 90,
		created_at: getTimestamp(59),
	});
	return [
		cleanBurrs,
		backflush,
		descale,
		buildCareCompletion(cleanBurrs, getTimestamp(45)),
		buildCareCompletion(backflush, getTimestamp(45)),
		buildCareCompletion(backflush, getTimestamp(20)),
		buildCareCompletion(descale, getTimestamp(20)),
	];
}
