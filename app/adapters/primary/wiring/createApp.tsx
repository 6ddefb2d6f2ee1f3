import { preventAutoHideAsync as holdSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ComponentType, useEffect } from "react";
import { Provider } from "react-redux";

import { AppNavigation } from "@/app/adapters/primary/react/navigation/AppNavigation";
import type { DatePickerProps } from "@/app/adapters/primary/react/ui/datePicker/DatePickerContext";
import { UiProviders } from "@/app/adapters/primary/react/ui/UiProviders";
import { watchConnection } from "@/app/adapters/primary/runtime/watchConnection";
import { watchForeground } from "@/app/adapters/primary/runtime/watchForeground";
import { startApp } from "@/app/core/account/usecases/startApp";
import { createStore } from "@/app/store/createStore";
import type { Gateways } from "@/app/store/gateways";

/** Returns the root component. This function owns the boot order. */
export function createApp(gateways: Gateways, DatePicker: ComponentType<DatePickerProps>) {
	void holdSplashScreen();
	const store = createStore(gateways);
	// Dispatched before the first render, so the database opens while the fonts load.
	void store.dispatch(startApp());

	return function App() {
		useEffect(() => watchConnection(store.dispatch), []);
		useEffect(() => watchForeground(store.dispatch), []);

		return (
			<Provider store={store}>
				<UiProviders DatePicker={DatePicker}>
					<StatusBar style="light" />
					<AppNavigation />
				</UiProviders>
			</Provider>
		);
	};
}
