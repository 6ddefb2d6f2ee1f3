import { formatDayHeading, getCalendarDate } from "@/app/adapters/primary/react/format/dates";
import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { careQueries } from "@/app/core/care/care.queries";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";

export function useCareHistory(taskId: string) {
	const runWithToast = useToastAction();
	const today = useToday();
	const { data, hasNextPage, fetchNextPage } = careQueries.useListCareCompletionsInfiniteQuery(taskId);
	const completions = data?.pages.flatMap((page) => page.items) ?? [];
	return {
		entries: completions.map(({ id, created_at }) => ({
			id,
			dateText: formatDayHeading(getCalendarDate(created_at), today),
		})),
		hasNextPage,
		fetchNextPage,
		removeEntry: (id: string) =>
			runWithToast(deleteRecord({ table: "care_completions", id }), "Entry removed"),
	};
}
