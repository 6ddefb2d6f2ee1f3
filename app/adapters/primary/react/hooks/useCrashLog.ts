import type { StackRoutes, TabRoutes } from "@/app/adapters/primary/react/navigation/routes";
import { logFailure } from "@/app/core/log/usecases/logFailure";

import { useAppDispatch } from "./storeHooks";

export type ScreenName = keyof StackRoutes | keyof TabRoutes;

/** Returns a function that logs an error thrown while `screenName` rendered. "Root" is all that surrounds the screens. */
export function useCrashLog(screenName: ScreenName | "Root") {
	const dispatch = useAppDispatch();
	return (error: Error) => dispatch(logFailure(`screen ${screenName}`, error));
}
