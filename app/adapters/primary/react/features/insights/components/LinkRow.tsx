import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";
import { useHasLargeText } from "@/app/adapters/primary/react/ui/useHasLargeText";

import { MeanRating } from "./MeanRating";

interface LinkRowProps {
	title: string;
	subtitle: string;
	value?: string;
	rating?: number | null;
	onPress: () => void;
}

export function LinkRow({ title, subtitle, value, rating, onPress }: LinkRowProps) {
	const hasLargeText = useHasLargeText();
	const trailing = (
		<>
			{value ? <Text variant="bodyStrong">{value}</Text> : null}
			{rating ? <MeanRating rating={rating} /> : null}
		</>
	);
	return (
		<Touchable onPress={onPress} style={styles.row}>
			<View style={styles.texts}>
				<Text variant="subheading">{title}</Text>
				<Text variant="detail" tone="faint">
					{subtitle}
				</Text>
				{hasLargeText && trailing}
			</View>
			{!hasLargeText && trailing}
			<Icon name="chevron-forward" size={17} tone="faint" />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	texts: { flex: 1, gap: 2 },
});
