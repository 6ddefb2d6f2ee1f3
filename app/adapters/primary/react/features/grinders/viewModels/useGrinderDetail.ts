import { grinderQueries } from "@/app/core/grinders/grinders.queries";

export function useGrinderDetail(grinderId: string) {
	return grinderQueries.useFindGrinderDetailQuery(grinderId);
}
