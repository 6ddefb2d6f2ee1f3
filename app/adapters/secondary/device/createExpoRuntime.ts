import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import type { RuntimeGateway } from "@/app/core/device/device.gateway";

/** Hermes caches the time zone in which it started, and React Native never resets it (facebook/hermes#1751). */
export function createExpoRuntime(): RuntimeGateway {
	const initialTimeZone = getCalendars()[0].timeZone;
	return {
		isTimeZoneStale: () => getCalendars()[0].timeZone !== initialTimeZone,
		reloadApp: () => reloadAppAsync(),
	};
}
