import { formatCount } from "@/contract/counts";
import { roundDecimal } from "@/contract/decimal";

export function formatRating(rating: number): string {
	return formatCount(rating, "star");
}

/** "4.0" or "4.3" */
export function formatMeanRating(rating: number): string {
	return roundDecimal(rating, 1).toFixed(1);
}
