import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BagPickerSheet } from "@/app/adapters/primary/react/features/bags/components/BagPickerSheet";
import { SetupPickerSheet } from "@/app/adapters/primary/react/features/equipment/components/SetupPickerSheet";
import { PersonFilterChip } from "@/app/adapters/primary/react/features/team/components/PersonFilterChip";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import type { Shot, ShotFilter } from "@/app/core/shots/shots.gateway";

import { useBagFilterChip, useSetupFilterLabel } from "../../viewModels/useFilterChips";

interface ShotFilterChipsProps {
	filter: ShotFilter;
	/** The first match of `filter`. It names the bag, which saves a query. */
	firstShot: Shot | undefined;
	onChange: (changes: ShotFilter) => void;
}

export function ShotFilterChips({ filter, firstShot, onChange }: ShotFilterChipsProps) {
	return (
		<View style={styles.row}>
			<BagFilterChip filter={filter} firstShot={firstShot} onChange={onChange} />
			<SetupFilterChip setupId={filter.setupId} onChange={onChange} />
			<PersonFilterChip authorId={filter.authorId} onChange={(authorId) => onChange({ authorId })} />
		</View>
	);
}

function BagFilterChip({ filter, firstShot, onChange }: ShotFilterChipsProps) {
	const { label, prefetchBags, prefetchBagShots } = useBagFilterChip(filter, firstShot);
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	return (
		<>
			<Chip
				variant="dropdown"
				label={label}
				aria-label={`Filter by bag: ${label}`}
				isSelected={filter.bagId !== undefined}
				onPressIn={prefetchBags}
				onPress={() => setIsPickerOpen(true)}
			/>
			<BagPickerSheet
				purpose="filter"
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				selectedId={filter.bagId}
				onOptionTouch={prefetchBagShots}
				onSelect={(bagId) => onChange({ bagId: bagId ?? undefined })}
			/>
		</>
	);
}

type SetupFilterChipProps = Pick<ShotFilter, "setupId"> & Pick<ShotFilterChipsProps, "onChange">;

const SetupFilterChip = memo(function SetupFilterChip({ setupId, onChange }: SetupFilterChipProps) {
	const label = useSetupFilterLabel(setupId);
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	return (
		<>
			<Chip
				variant="dropdown"
				label={label}
				aria-label={`Filter by setup: ${label}`}
				isSelected={setupId !== undefined}
				onPress={() => setIsPickerOpen(true)}
			/>
			<SetupPickerSheet
				purpose="filter"
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				selectedId={setupId}
				onSelect={(nextSetupId) => onChange({ setupId: nextSetupId ?? undefined })}
			/>
		</>
	);
});

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		flexShrink: 1,
		columnGap: spacing.sm,
		marginVertical: -spacing.xs,
	},
});
