import { nanoid } from "@reduxjs/toolkit";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import type { StackRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { useNavigateAfterRead } from "@/app/adapters/primary/react/hooks/useNavigateAfterRead";
import { shotFormQueries } from "@/app/core/shots/shotForm.queries";

export function useStartNewShot() {
	const dispatch = useAppDispatch();
	const navigateAfterRead = useNavigateAfterRead();
	return function startNewShot(params: StackRoutes["ShotForm"]) {
		const request = { ...params, requestId: nanoid() };
		const read = dispatch(shotFormQueries.endpoints.openShotForm.initiate(request, { subscribe: false }));
		void navigateAfterRead(read, (navigation) => navigation.navigate("ShotForm", request));
	};
}
