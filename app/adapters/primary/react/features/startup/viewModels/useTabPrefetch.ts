import { useEffect } from "react";

import { prefetchBagsTab } from "@/app/adapters/primary/react/features/bags/viewModels/prefetchBagsTab";
import { prefetchBagPicker } from "@/app/adapters/primary/react/features/bags/viewModels/useBagPicker";
import { prefetchEquipmentTab } from "@/app/adapters/primary/react/features/equipment/viewModels/prefetchEquipmentTab";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectSession } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";

function prefetchTab(tabName: string): AppThunk {
	return (dispatch) => {
		if (tabName === "Shots") void dispatch(prefetchBagPicker("filter"));
		if (tabName === "Bags") void dispatch(prefetchBagsTab());
		if (tabName === "Equipment") dispatch(prefetchEquipmentTab());
	};
}

function prefetchTabWhenIdle(tabName: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { clock }) => {
		await clock.waitForIdle();
		if (selectSession(getState())) dispatch(prefetchTab(tabName));
	};
}

/** Prefetches a tab's queries after the app's start. The returned function repeats those that have since expired. */
export function useTabPrefetch(tabName: string): () => void {
	const dispatch = useAppDispatch();
	useEffect(() => void dispatch(prefetchTabWhenIdle(tabName)), [dispatch, tabName]);
	return () => dispatch(prefetchTab(tabName));
}
