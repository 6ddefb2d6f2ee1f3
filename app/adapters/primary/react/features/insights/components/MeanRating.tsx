import { StyleSheet, View } from "react-native";

import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import { formatMeanRating } from "@/app/adapters/primary/react/features/shots/formatRating";

export function MeanRating({ rating }: { rating: number }) {
	return (
		<View role="img" aria-label={`${formatMeanRating(rating)} stars`} style={styles.row}>
			<Icon name="star" size={12} tone="crema" />
			<Text variant="label" tone="crema" style={styles.value}>
				{formatMeanRating(rating)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 3 },
	value: { fontVariant: ["tabular-nums"] },
});
