export function formatRating(rating: number): string {
	return rating === 1 ? "1 star" : `${rating} stars`;
}
