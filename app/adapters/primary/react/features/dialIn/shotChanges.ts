import { NO_BREAK_SPACE } from "@/app/adapters/primary/react/format/spaces";
import { hasSameGrind, hasSameGrinder } from "@/app/core/dialIn/comparability";
import { getMeasuredTime } from "@/app/core/dialIn/timedShots";
import type { Equipment } from "@/app/core/equipment/equipment.gateway";
import { roundDecimal } from "@/contract/decimal";
import type { ShotFields } from "@/contract/shot";
import { convertFromCelsius, type TemperatureUnit } from "@/contract/temperature";

/** "+4 g" or "−2 s". Null when the values are equal or one is missing. */
function formatDifference(from: number | null, to: number | null, unit: string): string | null {
	if (from === null || to === null) return null;
	const difference = roundDecimal(to - from);
	if (difference === 0) return null;
	return `${difference > 0 ? "+" : "−"}${Math.abs(difference)}${NO_BREAK_SPACE}${unit}`;
}

export function formatRecipeDifferences(from: ShotFields, to: ShotFields, unit: TemperatureUnit) {
	const getDegrees = ({ temp_c }: ShotFields) => (temp_c === null ? null : convertFromCelsius(temp_c, unit));
	return {
		dose: formatDifference(from.dose_g, to.dose_g, "g"),
		yield: formatDifference(from.yield_g, to.yield_g, "g"),
		time: formatDifference(getMeasuredTime(from), getMeasuredTime(to), "s"),
		temperature: formatDifference(getDegrees(from), getDegrees(to), unit),
	};
}

/** "grind 13.5 → 12.5 · −2 g yield · +5 s" */
export function describeShotChanges(
	previousShot: ShotFields | undefined,
	shot: ShotFields,
	equipment: readonly Equipment[],
	unit: TemperatureUnit,
): string {
	if (!previousShot) return `grind ${shot.grind}`;
	if (!hasSameGrinder(previousShot, shot, equipment)) return `other grinder · grind ${shot.grind}`;
	const differences = formatRecipeDifferences(previousShot, shot, unit);
	const changes = [
		previousShot.setup_id !== shot.setup_id && "other setup",
		!hasSameGrind(previousShot, shot) && `grind ${previousShot.grind} → ${shot.grind}`,
		differences.dose && `${differences.dose} dose`,
		differences.yield && `${differences.yield} yield`,
		differences.temperature,
		differences.time,
	].filter(Boolean);
	return changes.length > 0 ? changes.join(" · ") : `no change · grind ${shot.grind}`;
}
