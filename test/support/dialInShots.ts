import { adviseNextShot } from "@/app/core/dialIn/adviseNextShot";
import type { ShotFields } from "@/contract/shot";

import { buildShotFields } from "./recordFields";

export const BAG_ID = "00000000-0000-4000-8000-0000000000b1";
export const OTHER_BAG_ID = "00000000-0000-4000-8000-0000000000b2";
export const GRINDER_ID = "00000000-0000-4000-8000-0000000000e1";
export const OTHER_GRINDER_ID = "00000000-0000-4000-8000-0000000000e2";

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

/** Takes shots oldest first and returns them newest first. Defaults: 18 g, 36 g, 28 s, grind "12". */
export function buildHistory(shots: ShotOverrides[]): ShotFields[] {
	return shots.map((shot) => ({ ...DEFAULT_SHOT, ...shot })).reverse();
}

/** Returns the advice for the last of `shots`. */
export function getLatestAdvice(...shots: ShotOverrides[]) {
	const [shot, ...earlierShots] = buildHistory(shots);
	return adviseNextShot({ shot: shot!, grinderId: shot!.equipment_ids[0] ?? null, earlierShots });
}

/** Shots of another bag, each about 15% slower than the one before. */
export function buildCalibrationShots(
	grindsFromCoarsest = ["16", "15", "14", "13"],
	overrides: ShotOverrides = {},
): ShotOverrides[] {
	return grindsFromCoarsest.map((grind, index) => ({
		bag_id: OTHER_BAG_ID,
		grind,
		time_s: Math.round(20 * 1.15 ** index),
		...overrides,
	}));
}
