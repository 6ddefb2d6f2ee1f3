import { StyleSheet, View } from "react-native";

import { SyncStatusPill } from "@/app/adapters/primary/react/features/sync/components/SyncStatusPill";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { ProgressRing } from "@/app/adapters/primary/react/ui/ProgressRing";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { isFrozen } from "@/contract/roastAge";

import { formatGrams, ROAST_LEVEL_LABELS } from "../bagText";

interface BagCardProps {
	bag: Bag;
	caption: string;
	/** Makes the card a list row, which truncates long names. */
	onPress?: () => void;
}

export function BagCard({ bag, caption, onPress }: BagCardProps) {
	const maxLineCount = onPress ? 2 : undefined;
	return (
		<Card testID={onPress ? "bag-card" : "bag-summary"} onPress={onPress} style={styles.card}>
			<View style={styles.texts}>
				<Eyebrow numberOfLines={maxLineCount}>{bag.roaster}</Eyebrow>
				<Text variant="heading" numberOfLines={maxLineCount}>
					{bag.name}
				</Text>
				<Text variant="detail" tone="soft">
					{caption}
				</Text>
				<BagPills bag={bag} />
			</View>
			<ProgressRing
				progress={Math.min(1, bag.remainingGrams / bag.weight_g)}
				label={formatGrams(bag.remainingGrams)}
			/>
		</Card>
	);
}

function BagPills({ bag }: { bag: Bag }) {
	const pills = [
		bag.syncStatus === "error" && <SyncStatusPill key="sync" syncStatus={bag.syncStatus} />,
		bag.status !== "completed" && isFrozen(bag) && (
			<Pill key="frozen" icon="snow" tone="crema" label="Frozen" />
		),
		bag.origin && <Pill key="origin" label={bag.origin} />,
		bag.process && <Pill key="process" label={bag.process} />,
		bag.roast_level && <Pill key="roastLevel" label={ROAST_LEVEL_LABELS[bag.roast_level]} />,
	].filter(Boolean);
	if (pills.length === 0) return null;
	return (
		<View style={styles.pills}>
			<WrapRow>{pills}</WrapRow>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
	texts: { flex: 1, gap: 2 },
	pills: { marginTop: spacing.xs },
});
