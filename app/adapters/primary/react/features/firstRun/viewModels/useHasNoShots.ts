import { shotQueries } from "@/app/core/shots/shots.queries";

export function useHasNoShots(): boolean {
	return shotQueries.useFindLatestShotQuery({}).data === null;
}
