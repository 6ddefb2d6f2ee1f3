import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { RatingStars } from "@/app/adapters/primary/react/features/taste/components/RatingStars";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import type { ShotEditor } from "../../viewModels/useShotEditor";

export function RatingInput({ editor: { form, updateValues } }: { editor: ShotEditor }) {
	const currentRating = useWatch({ control: form.control, name: "rating" });
	return (
		<Card style={styles.card}>
			<Text variant="label">Rating</Text>
			<RatingStars value={currentRating} onChange={(rating) => updateValues({ rating })} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 0,
		paddingVertical: spacing.xs,
		paddingRight: spacing.xs,
	},
});
