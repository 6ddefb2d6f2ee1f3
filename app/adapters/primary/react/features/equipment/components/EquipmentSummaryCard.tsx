import { StyleSheet } from "react-native";

import { useNoShotsText } from "@/app/adapters/primary/react/features/sync/viewModels/useFirstSyncStatus";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Equipment } from "@/app/core/equipment/equipment.gateway";

/** `usageText` is shown for an item that has shots. */
export function EquipmentSummaryCard({ item, usageText }: { item: Equipment; usageText: string }) {
	const noShotsText = useNoShotsText();
	return (
		<Card style={styles.card}>
			{item.brand !== "" && <Eyebrow>{item.brand}</Eyebrow>}
			<Text variant="title">{item.model}</Text>
			<Text variant="detail" tone="soft">
				{item.shotCount === 0 ? noShotsText : usageText}
				{item.retired_at !== null && " · retired"}
			</Text>
			{item.notes ? (
				<Text selectable variant="detail" tone="faint">
					{item.notes}
				</Text>
			) : null}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 2 },
});
