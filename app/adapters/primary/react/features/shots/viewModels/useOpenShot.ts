import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useNavigateAfterRead } from "@/app/adapters/primary/react/hooks/useNavigateAfterRead";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { prefetchShotDetail } from "@/app/core/shots/usecases/prefetchShotDetail";

export function useOpenShot({ id: shotId, bag_id }: Shot) {
	const dispatch = useAppDispatch();
	const navigateAfterRead = useNavigateAfterRead();
	return function openShot() {
		const { summary, advice } = dispatch(prefetchShotDetail(shotId, bag_id));
		void navigateAfterRead(Promise.all([summary, advice]), (navigation) =>
			navigation.navigate("ShotDetail", { shotId }),
		);
	};
}
