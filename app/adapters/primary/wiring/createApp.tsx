import { loadAsync as loadFonts } from "expo-font";
import { preventAutoHideAsync as holdSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ComponentType, useEffect } from "react";
import { Provider } from "react-redux";

import { SplashGate } from "@/app/adapters/primary/react/features/startup/components/SplashGate";
import { AppNavigation } from "@/app/adapters/primary/react/navigation/AppNavigation";
import { fontAssets } from "@/app/adapters/primary/react/theme/fonts";
import type { DatePickerProps } from "@/app/adapters/primary/react/ui/datePicker/DatePickerContext";
import { UiProviders } from "@/app/adapters/primary/react/ui/UiProviders";
import { watchConnection } from "@/app/adapters/primary/runtime/watchConnection";
import { watchForeground } from "@/app/adapters/primary/runtime/watchForeground";
import { watchUncaughtErrors } from "@/app/adapters/primary/runtime/watchUncaughtErrors";
import { startApp } from "@/app/core/account/usecases/startApp";
import { registerIdleSummaryListener } from "@/app/core/insights/insights.listeners";
import { registerShotPrefetchListener } from "@/app/core/shots/shots.listeners";
import { createStore } from "@/app/store/createStore";
import type { Gateways } from "@/app/store/gateways";
import { listenerRegistrations } from "@/app/store/listeners";

import { preloadFirstScreen } from "./preloadFirstScreen";

/** Returns the root component. This function owns the boot order. */
export function createApp(gateways: Gateways, DatePicker: ComponentType<DatePickerProps>) {
	void holdSplashScreen();
	// The database runs queries in order, so the first screen's read is registered ahead of sync.
	const store = createStore(gateways, [
		registerShotPrefetchListener,
		...listenerRegistrations,
		registerIdleSummaryListener,
	]);
	// Both start before the first render. `SplashGate` waits for the fonts and handles their failure.
	void store.dispatch(startApp());
	loadFonts(fontAssets).catch(() => undefined);
	// The JavaScript thread is idle while the fonts load and the database opens.
	void preloadFirstScreen(gateways.clock);

	return function App() {
		useEffect(() => watchUncaughtErrors(store.dispatch), []);
		useEffect(() => watchConnection(store.dispatch), []);
		useEffect(() => watchForeground(store.dispatch), []);

		return (
			<Provider store={store}>
				<SplashGate>
					<UiProviders DatePicker={DatePicker}>
						<StatusBar style="light" />
						<AppNavigation />
					</UiProviders>
				</SplashGate>
			</Provider>
		);
	};
}
