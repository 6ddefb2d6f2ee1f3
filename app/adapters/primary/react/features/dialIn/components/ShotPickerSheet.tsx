import { getBagName } from "@/app/adapters/primary/react/features/shots/getBagName";
import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatRatio } from "@/contract/ratio";
import { formatShotTime } from "@/contract/shot";

import { formatTaste } from "../comparisonRows";
import { useShotPicker } from "../viewModels/useShotPicker";

interface ShotPickerSheetProps {
	selectedShot: Shot | null;
	onSelect: (shotId: string) => void;
	onClose: () => void;
}

/** A search result has the matched text as its second line. */
function describeShot(shot: Shot): string {
	const { excerpt } = shot;
	const recipeText = `${getBagName(shot)} · ${formatRatio(shot)} · ${formatShotTime(shot)} · grind ${shot.grind}`;
	return excerpt ? `${recipeText}\n${excerpt.before}${excerpt.match}${excerpt.after}` : recipeText;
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
			search={{ label: "Search all shots", onChangeText: picker.setSearchQuery }}
			emptyMessage={picker.hasError ? "Your shots couldn’t be loaded." : "No shots match."}
		/>
	);
}
