import { getBagName } from "@/app/adapters/primary/react/features/shots/getBagName";
import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import { formatExcerpt } from "@/app/core/journal/searchExcerpt";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatRatio } from "@/contract/ratio";
import { formatShotTime } from "@/contract/shot";

import { formatTaste } from "../comparisonRows";
import { useShotPicker } from "../viewModels/useShotPicker";

const NO_MATCH_MESSAGE = "No shots match. Try a coffee, a roaster or a word from your notes.";

interface ShotPickerSheetProps {
	selectedShot: Shot | null;
	onSelect: (shotId: string) => void;
	onClose: () => void;
}

/** A search result has the matched text as its second line, unless that is the bag's name. */
function describeShot(shot: Shot): string {
	const { excerpt } = shot;
	const bagName = getBagName(shot);
	const excerptText = excerpt && formatExcerpt(excerpt);
	const recipeText = `${bagName} · ${formatRatio(shot)} · ${formatShotTime(shot)} · grind ${shot.grind}`;
	return excerptText && excerptText !== bagName ? `${recipeText}\n${excerptText}` : recipeText;
}

/** Mounted only while open, so that it queries nothing until then. */
export function ShotPickerSheet({ selectedShot, onSelect, onClose }: ShotPickerSheetProps) {
	const today = useToday();
	const picker = useShotPicker(selectedShot);
	return (
		<PickerSheet
			isOpen={!picker.isLoading}
			onClose={onClose}
			title="Choose a shot"
			options={picker.shots.map((shot) => ({
				value: shot.id,
				title: [formatDayAndTime(shot.pulled_at, today), formatTaste(shot)].filter(Boolean).join(" · "),
				subtitle: describeShot(shot),
				isSelected: shot.id === selectedShot?.id,
			}))}
			onSelect={onSelect}
			onEndReached={picker.loadNextPage}
			search={{ label: "Search by bag or notes", onChangeText: picker.setSearchQuery }}
			emptyMessage={picker.hasError ? "Your shots couldn’t be loaded." : NO_MATCH_MESSAGE}
		/>
	);
}
