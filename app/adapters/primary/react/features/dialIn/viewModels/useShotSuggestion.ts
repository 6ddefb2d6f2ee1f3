import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";

export function useShotSuggestion(shotId: string) {
	const { currentData: suggestion, isError } = dialInQueries.useFindShotSuggestionQuery(shotId);
	return { suggestion, isSettled: suggestion !== undefined || isError };
}
