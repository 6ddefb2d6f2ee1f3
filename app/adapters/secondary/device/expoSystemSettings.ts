import { openSettings } from "expo-linking";

import type { SystemSettingsGateway } from "@/app/core/device/device.gateway";

export const expoSystemSettings: SystemSettingsGateway = {
	openAppSettings: () => openSettings(),
};
