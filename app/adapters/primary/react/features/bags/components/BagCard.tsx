import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SyncStatusPill } from "@/app/adapters/primary/react/features/sync/components/SyncStatusPill";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { ProgressRing } from "@/app/adapters/primary/react/ui/ProgressRing";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useIsNarrowWindow } from "@/app/adapters/primary/react/ui/useIsNarrowWindow";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { combineSyncStatuses } from "@/app/core/sync/combineSyncStatuses";
import { isFrozen } from "@/contract/roastAge";

import { formatBagRating, formatGrams } from "../bagText";
import { BagCover } from "./BagCover";

interface BagCardProps {
	bag: Bag;
	/** The lines below the name. */
	children: ReactNode;
	/** Spans the width of the card. */
	footer?: ReactNode;
	/** Makes the card a list row, which truncates long names. */
	onPress?: () => void;
}

export function BagCard({ bag, children, footer, onPress }: BagCardProps) {
	const isNarrow = useIsNarrowWindow();
	const maxLineCount = onPress ? 2 : undefined;
	return (
		<Card testID={onPress ? "bag-card" : "bag-summary"} onPress={onPress}>
			<View style={styles.row}>
				{!isNarrow && <BagCover bag={bag} />}
				<View style={styles.texts}>
					<Eyebrow numberOfLines={maxLineCount}>{bag.roaster}</Eyebrow>
					<Text variant="heading" numberOfLines={maxLineCount}>
						{bag.name}
					</Text>
					{children}
					<BagPills bag={bag} isListRow={onPress !== undefined} />
				</View>
				<View style={styles.aside}>
					{isNarrow && <BagCover bag={bag} />}
					<BagFigure bag={bag} />
				</View>
			</View>
			{footer}
		</Card>
	);
}

/** The remaining coffee or, for a completed bag, its rating. */
function BagFigure({ bag }: { bag: Bag }) {
	if (bag.status === "completed") {
		return (
			<Text variant="heading" tone="crema" maxFontSizeMultiplier={1.3}>
				{formatBagRating(bag)}
			</Text>
		);
	}
	return (
		<ProgressRing
			progress={Math.min(1, bag.remainingGrams / bag.weight_g)}
			label={formatGrams(bag.remainingGrams)}
		/>
	);
}

function BagPills({ bag, isListRow }: { bag: Bag; isListRow: boolean }) {
	const syncStatus = combineSyncStatuses(bag, bag.photo);
	const pills = [
		syncStatus === "error" && <SyncStatusPill key="sync" syncStatus={syncStatus} />,
		bag.status !== "completed" && isFrozen(bag) && (
			<Pill key="frozen" icon="snow" tone="crema" label="Frozen" />
		),
		isListRow && bag.would_buy_again && (
			<Pill key="verdict" icon="heart" tone="balanced" label="Would buy again" />
		),
		bag.is_decaf && !/decaf/i.test(bag.name) && <Pill key="decaf" label="Decaf" />,
	].filter(Boolean);
	if (pills.length === 0) return null;
	return (
		<View style={styles.pills}>
			<WrapRow>{pills}</WrapRow>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
	texts: { flex: 1, gap: 1 },
	aside: { alignItems: "center", gap: spacing.sm },
	pills: { marginTop: spacing.xs },
});
