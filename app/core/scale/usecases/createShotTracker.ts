import type { BrewSession } from "@/app/core/brew/brew.model";
import type { AppThunk } from "@/app/store/types";

import { ShotTracker } from "../ShotTracker";

export function createShotTracker(
	session: BrewSession | null,
	targetGrams: number | null,
): AppThunk<ShotTracker> {
	return (_dispatch, _getState, { clock }) =>
		new ShotTracker(clock, session?.startedAtMs ?? null, targetGrams);
}
