import { memo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { AdviceErrorBanner } from "@/app/adapters/primary/react/features/dialIn/components/AdviceErrorBanner";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";

import { formatBagChipSuffix } from "../upNextText";
import { useUpNext } from "../viewModels/useUpNext";
import { UpNextCard } from "./UpNextCard";

/** A fraction of the window's width that leaves the start of the next chip visible. */
const MAX_CHIP_WIDTH_FRACTION = 0.75;

interface UpNextSectionProps {
	/** Null for the user's default bag. */
	chosenBagId: string | null;
	onChooseBag: (bagId: string) => void;
}

export const UpNextSection = memo(function UpNextSection({ chosenBagId, onChooseBag }: UpNextSectionProps) {
	const { upNext, isError, refetch } = useUpNext(chosenBagId);
	const today = useToday();
	const maxChipWidth = useWindowDimensions().width * MAX_CHIP_WIDTH_FRACTION;
	if (isError) {
		return (
			<View style={styles.section}>
				<AdviceErrorBanner onRetry={refetch} />
			</View>
		);
	}
	if (!upNext) return null;
	return (
		<View style={styles.section}>
			<UpNextCard upNext={upNext} />
			{upNext.otherBags.length > 0 && (
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					style={styles.chipRow}
					contentContainerStyle={styles.chips}
				>
					{upNext.otherBags.map((bag) => {
						const suffix = formatBagChipSuffix(bag, upNext, today);
						const description = suffix ? `${bag.name} ${suffix}` : bag.name;
						return (
							<Chip
								key={bag.id}
								variant="action"
								icon={bag.isFrozen || bag.portionCount > 0 ? "snow-outline" : undefined}
								label={bag.name}
								suffix={suffix}
								maxWidth={maxChipWidth}
								aria-label={`Switch to ${description}${bag.isFrozen ? ", frozen" : ""}`}
								isRepeatable={false}
								onPress={() => onChooseBag(bag.id)}
							/>
						);
					})}
				</ScrollView>
			)}
		</View>
	);
});

const styles = StyleSheet.create({
	section: { gap: spacing.gap, marginBottom: spacing.gap },
	chipRow: { marginVertical: -spacing.xs },
	chips: { gap: spacing.sm },
});
