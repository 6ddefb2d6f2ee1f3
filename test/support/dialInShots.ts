import type { GrinderHistory, HistoryShot, Suggestion } from "@/app/core/dialIn/dialIn.model";
import { suggestNextShot } from "@/app/core/dialIn/suggestNextShot";
import type { DialCorrections } from "@/app/core/grinders/dial.model";
import { inferDial } from "@/app/core/grinders/inferDial";
import type { ShotFields } from "@/contract/shot";

import { buildShotFields } from "./recordFields";

export const BAG_ID = "00000000-0000-4000-8000-0000000000b1";
export const OTHER_BAG_ID = "00000000-0000-4000-8000-0000000000b2";
export const GRINDER_ID = "00000000-0000-4000-8000-0000000000e1";
export const BASKET_ID = "00000000-0000-4000-8000-0000000000e3";
export const ACCESSORY_ID = "00000000-0000-4000-8000-0000000000e4";

export const TASTES = {
	underAndStrong: { extraction: -2, strength: 2 },
	underAndWeak: { extraction: -2, strength: -2 },
	overAndWeak: { extraction: 2, strength: -2 },
	overAndStrong: { extraction: 2, strength: 2 },
	under: { extraction: -2, strength: 0 },
	over: { extraction: 2, strength: 0 },
	strong: { extraction: 0, strength: 2 },
	weak: { extraction: 0, strength: -2 },
	balanced: { extraction: 0, strength: 0 },
};

const DEFAULT_SHOT = buildShotFields(BAG_ID, { equipment_ids: [GRINDER_ID] });

export type ShotOverrides = Partial<ShotFields>;

/** Takes one shot a day, oldest first, and returns them newest first. Defaults: 18 g, 36 g, 28 s, grind "12". */
export function buildHistory(shots: ShotOverrides[]): HistoryShot[] {
	return shots
		.map((shot, index) => ({
			...DEFAULT_SHOT,
			id: `shot-${index}`,
			pulled_at: getDayTimestamp(index),
			...shot,
		}))
		.reverse();
}

export function getDayTimestamp(dayIndex: number): string {
	return new Date(Date.UTC(2026, 2, 1 + dayIndex, 8)).toISOString();
}

export function buildGrinderHistory(
	overrides: ShotOverrides[],
	corrections?: DialCorrections,
): GrinderHistory {
	const shots = buildHistory(overrides);
	const settings = shots.map(({ grind }) => grind);
	return { grinderId: GRINDER_ID, dial: inferDial(settings, corrections), shots, brewerIds: [BASKET_ID] };
}

/** Returns the suggestion after the last of `shots`. */
export function suggestAfter(shots: ShotOverrides[], corrections?: DialCorrections): Suggestion {
	const history = buildGrinderHistory(shots, corrections);
	return suggestNextShot(history.shots[0]!, { ...history, shots: history.shots.slice(1) });
}

/** Two passes of another bag over settings that each run about 15% slower than the one before. */
export function buildCalibrationShots(
	grindsFromCoarsest = ["16", "15", "14", "13"],
	overrides: ShotOverrides = {},
): ShotOverrides[] {
	const shots = grindsFromCoarsest.map((grind, index) => ({
		bag_id: OTHER_BAG_ID,
		grind,
		time_s: Math.round(20 * 1.15 ** index),
		...overrides,
	}));
	return [...shots, ...shots];
}
