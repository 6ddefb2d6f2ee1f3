import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { matchesTasteWord, type TasteWord } from "@/app/core/shots/tasteWords";
import { saveCompassPoint, saveRating, toggleShotTaste } from "@/app/core/shots/usecases/recordTaste";
import { type CompassPoint, getCompassPoint } from "@/contract/compass";

export function useTasteQuestion(shot: Shot) {
	const runWithToast = useToastAction();
	const point = getCompassPoint(shot);
	return {
		point,
		getWordProps: (word: TasteWord) => ({
			isSelected: matchesTasteWord(point, word),
			onPress: () => runWithToast(toggleShotTaste(shot.id, word)),
		}),
		savePoint: (nextPoint: CompassPoint | null) => runWithToast(saveCompassPoint(shot.id, nextPoint)),
		saveRating: (rating: number | null) => runWithToast(saveRating(shot.id, rating)),
	};
}
