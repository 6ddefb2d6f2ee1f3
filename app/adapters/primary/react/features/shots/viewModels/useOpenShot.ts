import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { prefetchShotDetail } from "@/app/core/shots/usecases/prefetchShotDetail";

/** The database reads `shot`'s details while the navigator renders its screen. */
export function useOpenShot(shot: Shot) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	return function openShot() {
		void dispatch(prefetchShotDetail(shot.id, shot.bag_id));
		navigation.navigate("ShotDetail", { shotId: shot.id });
	};
}
