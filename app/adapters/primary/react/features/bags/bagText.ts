import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import type { Bag } from "@/app/core/bags/bags.gateway";
import type { BagStatus, RoastLevel } from "@/contract/bag";
import { countShotsLeft } from "@/contract/bagStock";
import { formatDecimal } from "@/contract/decimal";
import { type BagDates, computeRoastAge } from "@/contract/roastAge";

export const BAG_STATUS_LABELS: Record<BagStatus, string> = {
	open: "Open",
	unopened: "Unopened",
	completed: "Completed",
};

export const ROAST_LEVEL_LABELS: Record<RoastLevel, string> = {
	light: "Light",
	medium: "Medium",
	dark: "Dark",
};

export function formatGrams(grams: number): string {
	return `${formatDecimal(grams, 1)} g`;
}
