import type { Peripheral } from "@/app/core/scale/bluetooth.gateway";
import type { ScaleState, ScaleStatus } from "@/app/core/scale/ScaleConnection";

export const SCALE_BRANDS = "Acaia, Bookoo, Decent or Felicita";

export const STATUS_LABELS: Record<ScaleStatus, string> = {
	connected: "Connected",
	connecting: "Looking for your scale…",
	wrongUnit: "Switch the scale to grams",
	off: "Bluetooth is off",
	denied: "Bluetooth isn’t allowed",
	unsupported: "No Bluetooth",
};

export function formatScaleName({ name }: Peripheral): string {
	return name.replaceAll("_", " ").trim();
}

export function describeConnection(scale: Peripheral, { status, batteryPercent }: ScaleState): string {
	if (status !== "connected") return STATUS_LABELS[status];
	const name = formatScaleName(scale);
	return batteryPercent === null ? name : `${name} · ${batteryPercent}%`;
}

/** Rounds first, so that a value just below zero is not shown as "-0.0". */
export function formatScaleWeight(grams: number): string {
	return (Math.round(grams * 10) / 10).toFixed(1);
}
