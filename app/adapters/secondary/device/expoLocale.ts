import { getLocales } from "expo-localization";

import type { LocaleGateway } from "@/app/core/device/device.gateway";

export const expoLocale: LocaleGateway = {
	getCurrencyCode: () => getLocales()[0].currencyCode,
};
