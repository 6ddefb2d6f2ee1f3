import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { shotQueries } from "@/app/core/shots/shots.queries";
import { prefetchShotDetail } from "@/app/core/shots/usecases/prefetchShotDetail";

/** Shot detail's first render has `shot`, while the database reads it again with its bag and advice. */
export function useOpenShot(shot: Shot) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	return function openShot() {
		dispatch(shotQueries.util.upsertQueryEntries([{ endpointName: "findShot", arg: shot.id, value: shot }]));
		void dispatch(prefetchShotDetail(shot.id, shot.bag_id));
		navigation.navigate("ShotDetail", { shotId: shot.id });
	};
}
