import { startOfDay } from "date-fns/startOfDay";

import type { ShotFields } from "@/contract/shot";

import { IMPORT_LIMITS } from "../importLimits";

export const RECIPE_FIELDS = ["dose_g", "yield_g", "time_s", "grind"] as const;

export function buildRecipeKey(fields: ShotFields): string {
	return RECIPE_FIELDS.map((name) => fields[name])
		.join("\n")
		.toLowerCase();
}

/** The row's time of day in milliseconds or, if it has none, its index in the file: see `ShotDates`. */
export function getRowPosition(timestamp: string): number {
	return Date.parse(timestamp) - startOfDay(timestamp).getTime();
}

export function hasTimeOfDay(timestamp: string): boolean {
	return getRowPosition(timestamp) > IMPORT_LIMITS.rowCount;
}
