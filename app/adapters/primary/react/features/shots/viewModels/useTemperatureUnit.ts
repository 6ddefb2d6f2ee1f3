import { preferenceQueries } from "@/app/core/preferences/preferences.queries";
import { DEFAULT_TEMPERATURE_UNIT } from "@/app/core/preferences/temperatureUnit";
import type { TemperatureUnit } from "@/contract/temperature";

export function useTemperatureUnit(): TemperatureUnit {
	return preferenceQueries.useReadTemperatureUnitQuery().data ?? DEFAULT_TEMPERATURE_UNIT;
}
