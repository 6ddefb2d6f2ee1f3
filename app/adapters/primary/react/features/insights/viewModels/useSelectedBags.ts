import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { insightsQueries, type SelectedBagsRequest } from "@/app/core/insights/insights.queries";

export function useSelectedBags(request: SelectedBagsRequest) {
	const query = insightsQueries.useListSelectedBagsInfiniteQuery(request);
	const { items, loadNextPage } = usePagedItems(query);
	return { query: { ...query, data: items }, loadNextPage };
}
