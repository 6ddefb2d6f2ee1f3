import { formatCount } from "@/contract/counts";

export function formatRating(rating: number): string {
	return formatCount(rating, "star");
}
