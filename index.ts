import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { NativeDatePicker } from "@/app/adapters/primary/react/ui/datePicker/NativeDatePicker";
import { createApp } from "@/app/adapters/primary/wiring/createApp";
import { createGateways } from "@/app/adapters/primary/wiring/createGateways";
import { createDeviceGateways } from "@/app/adapters/secondary/device/createDeviceGateways";
import { expoSqliteDriver } from "@/app/adapters/secondary/sqlite/expoSqliteDriver";

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== "string") throw new Error("extra.apiUrl is missing from the app config");

const gateways = createGateways({
	apiUrl,
	fetch,
	sqliteDriver: expoSqliteDriver,
	device: createDeviceGateways(),
});

registerRootComponent(createApp(gateways, NativeDatePicker));
