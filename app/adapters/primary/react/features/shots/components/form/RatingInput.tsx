import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";
import { SHOT_RANGES } from "@/contract/shot";

import { formatRating } from "../../formatRating";
import type { ShotEditor } from "../../viewModels/useShotEditor";

const RATINGS = Array.from({ length: SHOT_RANGES.rating.max }, (_, index) => index + 1);

export function RatingInput({ editor: { form, updateValues } }: { editor: ShotEditor }) {
	const currentRating = useWatch({ control: form.control, name: "rating" }) ?? 0;
	return (
		<Card style={styles.card}>
			<Text variant="label">Rating</Text>
			<View role="radiogroup" aria-label="Rating" style={styles.stars}>
				{RATINGS.map((rating) => {
					const isSelected = rating === currentRating;
					const isFilled = rating <= currentRating;
					return (
						<Touchable
							key={rating}
							role="radio"
							aria-label={formatRating(rating)}
							aria-checked={isSelected}
							accessibilityHint={isSelected ? "Clears the rating" : undefined}
							onPress={() => updateValues({ rating: isSelected ? null : rating })}
							style={styles.star}
						>
							<Icon name={isFilled ? "star" : "star-outline"} size={24} tone={isFilled ? "crema" : "faint"} />
						</Touchable>
					);
				})}
			</View>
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
	stars: { flexDirection: "row" },
	star: { alignItems: "center", justifyContent: "center" },
});
