import { z } from "zod";

import type { KeyValueGateway } from "@/app/core/journal/journal.gateway";
import { TEMPERATURE_UNITS, type TemperatureUnit } from "@/contract/temperature";

export const TEMPERATURE_UNIT_KEY = "temperatureUnit";
export const DEFAULT_TEMPERATURE_UNIT: TemperatureUnit = "°C";

const temperatureUnitSchema = z.enum(TEMPERATURE_UNITS);

export async function readTemperatureUnit(keyValues: KeyValueGateway, accountId: string) {
	const unit = await keyValues.readValue({ accountId }, TEMPERATURE_UNIT_KEY, temperatureUnitSchema);
	return unit ?? DEFAULT_TEMPERATURE_UNIT;
}
