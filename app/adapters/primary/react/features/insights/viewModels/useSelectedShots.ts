import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import type { ShotFilter } from "@/app/core/shots/shots.gateway";
import { shotQueries } from "@/app/core/shots/shots.queries";

export function useSelectedShots(filter: ShotFilter) {
	const query = shotQueries.useListShotsInfiniteQuery(filter);
	const { items, loadNextPage } = usePagedItems(query);
	return { query: { ...query, data: items }, loadNextPage };
}
