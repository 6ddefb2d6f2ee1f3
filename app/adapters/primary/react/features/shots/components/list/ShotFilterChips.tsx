import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { BagPickerSheet } from "@/app/adapters/primary/react/features/bags/components/BagPickerSheet";
import { SetupPickerSheet } from "@/app/adapters/primary/react/features/equipment/components/SetupPickerSheet";
import { PersonFilterChip } from "@/app/adapters/primary/react/features/team/components/PersonFilterChip";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import type { Shot, ShotFilter } from "@/app/core/shots/shots.gateway";

import { useFilterChips } from "../../viewModels/useFilterChips";

interface ShotFilterChipsProps {
	filter: ShotFilter;
	/** The first match of `filter`. It names the bag, which saves a query. */
	firstShot: Shot | undefined;
	onChange: (changes: ShotFilter) => void;
}

export function ShotFilterChips({ filter, firstShot, onChange }: ShotFilterChipsProps) {
	const { bagLabel, setupLabel, prefetchBags, prefetchBagShots } = useFilterChips(filter, firstShot);
	const [openPicker, setOpenPicker] = useState<"bag" | "setup" | null>(null);
	const closePicker = () => setOpenPicker(null);
	return (
		<View style={styles.row}>
			<Chip
				variant="dropdown"
				label={bagLabel}
				aria-label={`Filter by bag: ${bagLabel}`}
				isSelected={filter.bagId !== undefined}
				onPressIn={prefetchBags}
				onPress={() => setOpenPicker("bag")}
			/>
			<Chip
				variant="dropdown"
				label={setupLabel}
				aria-label={`Filter by setup: ${setupLabel}`}
				isSelected={filter.setupId !== undefined}
				onPress={() => setOpenPicker("setup")}
			/>
			<PersonFilterChip authorId={filter.authorId} onChange={(authorId) => onChange({ authorId })} />
			<BagPickerSheet
				purpose="filter"
				isOpen={openPicker === "bag"}
				onClose={closePicker}
				selectedId={filter.bagId}
				onOptionTouch={prefetchBagShots}
				onSelect={(bagId) => onChange({ bagId: bagId ?? undefined })}
			/>
			<SetupPickerSheet
				purpose="filter"
				isOpen={openPicker === "setup"}
				onClose={closePicker}
				selectedId={filter.setupId}
				onSelect={(setupId) => onChange({ setupId: setupId ?? undefined })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		flexShrink: 1,
		columnGap: spacing.sm,
		marginVertical: -spacing.xs,
	},
});
