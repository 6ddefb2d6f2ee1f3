import type { JournalScope } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";

import { parseSetting } from "./notations";
import { readUsedSettings } from "./readDial";

/** The next setting on one grinder lies within this factor of one that it has used. */
const MAX_SIMILARITY_FACTOR = 1.5;

function areSettingsSimilar(first: string, second: string): boolean {
	const firstSetting = parseSetting(first);
	const secondSetting = parseSetting(second);
	if (!firstSetting || !secondSetting) return first.trim() === second.trim();
	const numbers = [firstSetting, secondSetting].map(({ parts: [number = 0] }) => Math.abs(number));
	return (
		firstSetting.notation === secondSetting.notation &&
		Math.max(...numbers) <= MAX_SIMILARITY_FACTOR * Math.max(1, Math.min(...numbers))
	);
}

/**
 * Whether a typed `setting` resembles the settings of the form's previous grinder and none of the next one's.
 * Otherwise the user typed it for the next grinder, before correcting the setup.
 */
export async function isSettingOfPreviousGrinder(
	gateways: Gateways,
	scope: JournalScope,
	setting: string,
	grinderIds: { previous: string | null; next: string | null },
): Promise<boolean> {
	if (grinderIds.previous === null) return false;
	async function hasSimilarSetting(grinderId: string | null) {
		const usedSettings = await readUsedSettings(gateways, scope, grinderId);
		return usedSettings.some((usedSetting) => areSettingsSimilar(setting, usedSetting));
	}
	return (await hasSimilarSetting(grinderIds.previous)) && !(await hasSimilarSetting(grinderIds.next));
}
