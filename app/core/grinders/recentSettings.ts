import type { Dial } from "./dial.model";
import { isPositionInRange, parsePosition } from "./dialPositions";

const RECENT_SETTING_COUNT = 3;

/** The latest distinct settings within the dial's range. "9." and "9" are one setting. */
export function listRecentSettings(dial: Dial, settingsFromNewest: readonly string[]): string[] {
	const settingsByPosition = new Map<number | string, string>();
	for (const setting of settingsFromNewest) {
		const position = parsePosition(dial, setting);
		if (position !== null && !isPositionInRange(dial, position)) continue;
		const key = position ?? setting;
		if (!settingsByPosition.has(key)) settingsByPosition.set(key, setting);
	}
	return [...settingsByPosition.values()].slice(0, RECENT_SETTING_COUNT);
}
