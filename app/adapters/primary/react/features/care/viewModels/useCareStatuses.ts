import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { careQueries } from "@/app/core/care/care.queries";

/** Without `equipmentId`, it covers every item that is not retired. */
export function useCareStatuses(equipmentId?: string) {
	return careQueries.useListCareStatusesQuery({ today: useToday(), equipmentId });
}
