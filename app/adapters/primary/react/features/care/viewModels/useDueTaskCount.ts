import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { careQueries } from "@/app/core/care/care.queries";

export function useDueTaskCount(): number {
	const today = useToday();
	const { data: statuses = [] } = careQueries.useListCareStatusesQuery({ today });
	return statuses.filter((status) => status.isDue).length;
}
