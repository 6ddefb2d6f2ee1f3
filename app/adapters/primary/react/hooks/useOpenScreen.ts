import { nanoid } from "@reduxjs/toolkit";

import type { StackRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { prefetchBagDetail } from "@/app/core/bags/usecases/prefetchBagDetail";
import { waitWithTimeout } from "@/app/core/device/usecases/clock";
import { prefetchComparison } from "@/app/core/dialIn/usecases/prefetchComparison";
import { shotFormQueries } from "@/app/core/shots/shotForm.queries";
import { prefetchShotDetail } from "@/app/core/shots/usecases/prefetchShotDetail";
import { PREFETCH_OPTIONS } from "@/app/store/queryApi";

import { useAppDispatch } from "./storeHooks";

/** Bounds the wait while a sync or an import occupies the database. */
export const SCREEN_READ_TIMEOUT_MS = 400;

/** Each function opens a screen once its data is cached, so that it renders once and nothing moves during its transition. */
export function useOpenScreen() {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();

	async function navigateAfterRead(read: Promise<unknown>, navigate: () => void) {
		await dispatch(waitWithTimeout(read, SCREEN_READ_TIMEOUT_MS));
		if (navigation.isFocused()) navigate();
	}

	function openShot(shotId: string, bagId: string) {
		const { summary, advice } = dispatch(prefetchShotDetail(shotId, bagId));
		void navigateAfterRead(Promise.all([summary, advice]), () =>
			navigation.navigate("ShotDetail", { shotId }),
		);
	}

	function openShotForm(params: StackRoutes["ShotForm"]) {
		const request = { ...params, requestId: nanoid() };
		const read = dispatch(shotFormQueries.endpoints.openShotForm.initiate(request, PREFETCH_OPTIONS));
		void navigateAfterRead(read, () => navigation.navigate("ShotForm", request));
	}

	/** Returns to Bag detail if the stack holds it, so that links between shots and bags do not pile up. */
	function openBag(bagId: string) {
		const read = dispatch(prefetchBagDetail(bagId));
		void navigateAfterRead(read, () => navigation.navigate("BagDetail", { bagId }, { pop: true }));
	}

	function openComparison(shotId: string) {
		const read = dispatch(prefetchComparison(shotId));
		void navigateAfterRead(read, () => navigation.navigate("CompareShots", { shotId }));
	}

	return { openShot, openShotForm, openBag, openComparison };
}
