import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { fontAssets } from "@/app/adapters/primary/react/theme/fonts";
import { startTimer } from "@/app/core/device/usecases/clock";
import { upNextQueries } from "@/app/core/upNext/upNext.queries";

/** A migration can take longer, and the Shots tab then shows its spinner. */
export const FIRST_READ_TIMEOUT_MS = 3000;

/** True until Up next first loads, so that the Shots tab mounts once, with its content. */
function useIsFirstReadPending(isStarting: boolean): boolean {
	const dispatch = useAppDispatch();
	const [isPending, setIsPending] = useState(true);
	const { isLoading } = upNextQueries.endpoints.findUpNext.useQueryState(null, {
		selectFromResult: (result) => ({ isLoading: result.isLoading }),
	});
	if (isPending && !isStarting && !isLoading) setIsPending(false);

	useEffect(() => {
		if (isPending) return dispatch(startTimer(() => setIsPending(false), FIRST_READ_TIMEOUT_MS));
	}, [dispatch, isPending]);

	return isPending;
}

/** Hides the splash screen once the session, the fonts and the first read have each loaded or failed. */
export function useSplashScreen() {
	const [areFontsLoaded, fontError] = useFonts(fontAssets);
	const isStarting = useAppSelector(({ account }) => account.status === "starting");
	const isFirstReadPending = useIsFirstReadPending(isStarting);
	const isReady = !isStarting && !isFirstReadPending && (areFontsLoaded || fontError !== null);

	useEffect(() => {
		if (isReady) hideSplashScreen();
	}, [isReady]);

	return { isReady };
}
