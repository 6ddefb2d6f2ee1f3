import { useCareStatuses } from "./useCareStatuses";

export function useDueTaskCount(): number {
	const { data: statuses = [] } = useCareStatuses();
	return statuses.filter((status) => status.isDue).length;
}
