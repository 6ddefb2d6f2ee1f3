import type { CompassPoint } from "@/contract/compass";

export function formatAxisValue(value: number): string {
	if (value === 0) return "0";
	return value > 0 ? `+${value}` : `−${-value}`;
}

export function formatCompassValues({ extraction, strength }: CompassPoint): string {
	return `Extraction ${formatAxisValue(extraction)} · strength\u00a0${formatAxisValue(strength)}`;
}
