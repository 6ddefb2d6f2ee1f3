import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppStore } from "@/app/store/createStore";
import type { AppThunk } from "@/app/store/types";
import { type CompassPoint, EMPTY_COMPASS, getCompassPoint } from "@/contract/compass";
import { FIELD_SCHEMAS } from "@/contract/records";
import type { ShotFields } from "@/contract/shot";

import { shotQueries } from "../shots.queries";
import { type TasteWord, toggleTasteWord } from "../tasteWords";

type TasteChanges = Partial<Pick<ShotFields, "extraction" | "strength" | "rating">>;

/**
 * Updates the cached shot optimistically, because a user who sees no response taps again and undoes the change.
 * Reads the stored compass inside the transaction, so that quick taps on two words both take effect.
 */
function updateTaste(
	shotId: string,
	getChanges: (point: CompassPoint | null) => TasteChanges,
): AppThunk<Promise<void>> {
	const updateCachedShot = shotQueries.util.updateQueryData("findShot", shotId, (shot) => {
		if (shot) Object.assign(shot, getChanges(getCompassPoint(shot)));
	});
	const storeChanges = writeJournal(async (writer) => {
		const [stored] = await writer.transaction.findRecords([{ table: "shots", id: shotId }]);
		const shot = FIELD_SCHEMAS.shots.safeParse(stored?.fields).data;
		await writer.updateRecord("shots", shotId, getChanges(getCompassPoint(shot ?? EMPTY_COMPASS)));
	});
	return async (dispatch) => {
		// `AppThunk`'s state type omits the query cache.
		(dispatch as AppStore["dispatch"])(updateCachedShot);
		try {
			await dispatch(storeChanges);
		} catch (error) {
			dispatch(shotQueries.util.invalidateTags(["shots"]));
			throw error;
		}
	};
}

export function toggleShotTaste(shotId: string, word: TasteWord) {
	return updateTaste(shotId, (point) => toggleTasteWord(point, word) ?? EMPTY_COMPASS);
}

export function saveCompassPoint(shotId: string, point: CompassPoint | null) {
	return updateTaste(shotId, () => point ?? EMPTY_COMPASS);
}

export function saveRating(shotId: string, rating: number | null) {
	return updateTaste(shotId, () => ({ rating }));
}
