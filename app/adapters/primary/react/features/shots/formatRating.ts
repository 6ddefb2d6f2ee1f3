import { formatCount } from "@/app/adapters/primary/react/format/counts";

export function formatRating(rating: number): string {
	return formatCount(rating, "star");
}
