import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Bag } from "@/app/core/bags/bags.gateway";

import { VerdictSheet } from "./VerdictSheet";

/** Renders nothing unless the bag is open with 0 g remaining. */
export function CompleteBagPrompt({ bag }: { bag: Bag }) {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	if (bag.status !== "open" || bag.remainingGrams > 0) return null;
	return (
		<Card variant="accent" aria-label="Empty bag" style={styles.card}>
			<View style={styles.texts}>
				<Text variant="subheading">Mark completed?</Text>
				<Text variant="detail" tone="soft">
					{bag.name} has 0 g left.
				</Text>
			</View>
			<Button size="compact" label="Mark completed" onPress={() => setIsSheetOpen(true)} />
			{isSheetOpen && <VerdictSheet bag={bag} onClose={() => setIsSheetOpen(false)} />}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.gap },
	texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
});
