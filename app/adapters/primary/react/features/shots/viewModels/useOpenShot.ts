import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { waitWithTimeout } from "@/app/core/device/usecases/clock";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { prefetchShotDetail } from "@/app/core/shots/usecases/prefetchShotDetail";

/** Bounds the wait while a sync or an import occupies the database. */
export const SHOT_READ_TIMEOUT_MS = 250;

/** Reads Shot detail before opening it, so that it renders once and nothing moves during its transition. */
export function useOpenShot(shot: Shot) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	return async function openShot() {
		const { summary, advice } = dispatch(prefetchShotDetail(shot.id, shot.bag_id));
		await dispatch(waitWithTimeout(Promise.all([summary, advice]), SHOT_READ_TIMEOUT_MS));
		if (navigation.isFocused()) navigation.navigate("ShotDetail", { shotId: shot.id });
	};
}
