import { StyleSheet, View } from "react-native";

import { RatingStars } from "@/app/adapters/primary/react/features/taste/components/RatingStars";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import type { BagVerdict } from "@/app/core/bags/bags.gateway";

const ANSWERS = [
	{ value: "yes", label: "Would buy again" },
	{ value: "no", label: "Not again" },
] as const;

interface VerdictInputProps {
	verdict: BagVerdict;
	onChange: (changes: Partial<BagVerdict>) => void;
}

/** Pressing the selected star or answer clears it. */
export function VerdictInput({ verdict, onChange }: VerdictInputProps) {
	const answer = verdict.would_buy_again ? "yes" : "no";
	const selectedAnswer = verdict.would_buy_again === null ? null : answer;
	return (
		<>
			<View style={styles.stars}>
				<RatingStars starSize={34} value={verdict.rating} onChange={(rating) => onChange({ rating })} />
			</View>
			<SegmentedControl
				label="Would you buy it again?"
				optionRole="radio"
				options={ANSWERS}
				value={selectedAnswer}
				onChange={(value) => onChange({ would_buy_again: value === selectedAnswer ? null : value === "yes" })}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	stars: { alignItems: "center" },
});
