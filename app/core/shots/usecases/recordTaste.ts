import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { type CompassPoint, EMPTY_COMPASS, getCompassPoint } from "@/contract/compass";
import { FIELD_SCHEMAS } from "@/contract/records";

import { type TasteWord, toggleTasteWord } from "../tasteWords";

/** Reads the compass inside the transaction, so that quick taps on two words both take effect. */
export function toggleShotTaste(shotId: string, word: TasteWord) {
	return writeJournal(async (writer) => {
		const [stored] = await writer.transaction.findRecords([{ table: "shots", id: shotId }]);
		const shot = FIELD_SCHEMAS.shots.safeParse(stored?.fields).data;
		const point = toggleTasteWord(getCompassPoint(shot ?? EMPTY_COMPASS), word);
		await writer.updateRecord("shots", shotId, point ?? EMPTY_COMPASS);
	});
}

export function saveCompassPoint(shotId: string, point: CompassPoint | null) {
	return writeJournal((writer) => writer.updateRecord("shots", shotId, point ?? EMPTY_COMPASS));
}

export function saveRating(shotId: string, rating: number | null) {
	return writeJournal((writer) => writer.updateRecord("shots", shotId, { rating }));
}
