import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";

export function useShotSuggestion(shotId: string) {
	const { currentData: suggestion, error, refetch } = dialInQueries.useFindShotSuggestionQuery(shotId);
	const hasError = error !== undefined;
	return { suggestion, hasError, isSettled: suggestion !== undefined || hasError, refetch };
}
