import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AdviceErrorBanner } from "@/app/adapters/primary/react/features/dialIn/components/AdviceErrorBanner";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";

import { describeBagChip } from "../upNextText";
import { useUpNext } from "../viewModels/useUpNext";
import { UpNextCard } from "./UpNextCard";

interface UpNextSectionProps {
	/** Null for the user's default bag. */
	chosenBagId: string | null;
	onChooseBag: (bagId: string) => void;
}

export const UpNextSection = memo(function UpNextSection({ chosenBagId, onChooseBag }: UpNextSectionProps) {
	const { upNext, isError, refetch } = useUpNext(chosenBagId);
	const today = useToday();
	if (isError) return <AdviceErrorBanner onRetry={refetch} />;
	if (!upNext) return null;
	return (
		<>
			<UpNextCard upNext={upNext} />
			{upNext.otherBags.length > 0 && (
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					style={styles.chipRow}
					contentContainerStyle={styles.chips}
				>
					{upNext.otherBags.map((bag) => (
						<Chip
							key={bag.id}
							variant="action"
							icon={bag.isFrozen || bag.portionCount > 0 ? "snow-outline" : undefined}
							label={describeBagChip(bag, upNext, today)}
							aria-label={`Switch to ${describeBagChip(bag, upNext, today)}${bag.isFrozen ? ", frozen" : ""}`}
							isRepeatable={false}
							onPress={() => onChooseBag(bag.id)}
						/>
					))}
				</ScrollView>
			)}
		</>
	);
});

const styles = StyleSheet.create({
	chipRow: { marginVertical: -spacing.xs },
	chips: { gap: spacing.sm },
});
