import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { shotQueries } from "@/app/core/shots/shots.queries";

export function useShotDetail(shotId: string) {
	const today = useToday();
	const { currentData: shot, error, refetch } = shotQueries.useFindShotQuery(shotId);
	return {
		title: shot ? formatDayAndTime(shot.pulled_at, today) : "Shot",
		shotQuery: { data: shot, error, refetch },
	};
}
