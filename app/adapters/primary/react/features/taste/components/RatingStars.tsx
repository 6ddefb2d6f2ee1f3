import { StyleSheet, View } from "react-native";

import { formatRating } from "@/app/adapters/primary/react/features/shots/formatRating";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";
import { SHOT_RANGES } from "@/contract/shot";

const RATINGS = Array.from({ length: SHOT_RANGES.rating.max }, (_, index) => index + 1);

interface RatingStarsProps {
	value: number | null;
	onChange: (rating: number | null) => void;
	starSize?: number;
}

export function RatingStars({ value, onChange, starSize = 24 }: RatingStarsProps) {
	return (
		<View role="radiogroup" aria-label="Rating" style={styles.stars}>
			{RATINGS.map((rating) => {
				const isSelected = rating === value;
				const isFilled = rating <= (value ?? 0);
				return (
					<Touchable
						key={rating}
						role="radio"
						aria-label={formatRating(rating)}
						aria-checked={isSelected}
						accessibilityHint={isSelected ? "Clears the rating" : undefined}
						onPress={() => onChange(isSelected ? null : rating)}
						style={styles.star}
					>
						<Icon
							name={isFilled ? "star" : "star-outline"}
							size={starSize}
							tone={isFilled ? "crema" : "faint"}
						/>
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	stars: { flexDirection: "row" },
	star: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.sm },
});
