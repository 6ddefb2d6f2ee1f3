/** An edit is always later than the version it replaces, whatever the device's clock says. */
export function computeEditTimestamp(correctedTimeMs: number, previousTimestamp: string | null): string {
	const earliestMs = previousTimestamp === null ? 0 : Date.parse(previousTimestamp) + 1;
	return new Date(Math.max(correctedTimeMs, earliestMs)).toISOString();
}
