import { registerRootComponent } from "expo";

import { createApp } from "@/app/adapters/primary/wiring/createApp";
import { createGateways } from "@/app/adapters/primary/wiring/createGateways";
import { expoSqliteDriver } from "@/app/adapters/secondary/sqlite/expoSqliteDriver";

import { DEFAULT_API_URL } from "./backend/defaultApiUrl";
import { BrowserDatePicker } from "./standIns/BrowserDatePicker";
import { createBrowserGateways } from "./standIns/createBrowserGateways";
import { STORAGE_KEYS } from "./standIns/storageKeys";
import { runInSingleTab } from "./web/runInSingleTab";

// Browser tests share one export between several servers, so they store the address per device.
const apiUrl =
	localStorage.getItem(STORAGE_KEYS.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;

runInSingleTab(() => {
	const device = createBrowserGateways();
	const gateways = createGateways({ apiUrl, fetch, sqliteDriver: expoSqliteDriver, device });
	registerRootComponent(createApp(gateways, BrowserDatePicker));
});
