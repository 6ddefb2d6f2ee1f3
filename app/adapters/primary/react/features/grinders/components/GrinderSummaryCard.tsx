import { StyleSheet } from "react-native";

import { useNoShotsText } from "@/app/adapters/primary/react/features/sync/viewModels/useFirstSyncStatus";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { GrinderDetail } from "@/app/core/grinders/grinders.queries";

import { describeUsage } from "../grinderText";

export function GrinderSummaryCard({ grinder, groundGrams }: GrinderDetail) {
	const noShotsText = useNoShotsText();
	return (
		<Card style={styles.card}>
			{grinder.brand !== "" && <Eyebrow>{grinder.brand}</Eyebrow>}
			<Text variant="title">{grinder.model}</Text>
			<Text variant="detail" tone="soft">
				{grinder.shotCount === 0 ? noShotsText : describeUsage(grinder.shotCount, groundGrams)}
				{grinder.retired_at !== null && " · retired"}
			</Text>
			{grinder.notes ? (
				<Text selectable variant="detail" tone="faint">
					{grinder.notes}
				</Text>
			) : null}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 2 },
});
