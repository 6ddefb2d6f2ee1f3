import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { fontAssets } from "@/app/adapters/primary/react/theme/fonts";
import { selectIsAccountDeleted, selectJournalKey } from "@/app/core/account/account.selector";
import { startApp } from "@/app/core/account/usecases/startApp";

export function useStartup() {
	const dispatch = useAppDispatch();
	const [areFontsLoaded, fontError] = useFonts(fontAssets);
	const isStarting = useAppSelector(({ account }) => account.status === "starting");
	const failureMessage = useAppSelector(({ account }) =>
		account.status === "startFailed" ? account.message : null,
	);
	const journalKey = useAppSelector(selectJournalKey);
	const isAccountDeleted = useAppSelector(selectIsAccountDeleted);
	const isReady = !isStarting && (areFontsLoaded || fontError !== null);

	useEffect(() => {
		if (isReady) hideSplashScreen();
	}, [isReady]);

	return { isReady, failureMessage, journalKey, isAccountDeleted, retryStart: () => dispatch(startApp()) };
}
