import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useHasLargeText } from "@/app/adapters/primary/react/ui/useHasLargeText";
import type { Shot } from "@/app/core/shots/shots.gateway";

import { useTasteQuestion } from "../viewModels/useTasteQuestion";
import { CompassSheet } from "./CompassSheet";
import { RatingStars } from "./RatingStars";
import { TasteButton } from "./TasteButton";

/** Every control saves to `shot` at once. */
export function TasteQuestionCard({ shot }: { shot: Shot }) {
	const { point, getWordProps, savePoint, saveRating } = useTasteQuestion(shot);
	const hasLargeText = useHasLargeText();
	const [isCompassOpen, setIsCompassOpen] = useState(false);
	return (
		<Card aria-label="How did it taste?" style={styles.card}>
			<Text role="heading" variant="subheading">
				How did it taste?
			</Text>
			<View style={[styles.words, hasLargeText && styles.stacked]}>
				<TasteButton label="Sour" {...getWordProps("sour")} />
				<TasteButton label="Just right" {...getWordProps("balanced")} />
				<TasteButton label="Bitter" {...getWordProps("bitter")} />
			</View>
			<View>
				<View style={styles.row}>
					<View style={styles.words}>
						<Chip label="Weak" isRepeatable={false} {...getWordProps("weak")} />
						<Chip label="Strong" isRepeatable={false} {...getWordProps("strong")} />
					</View>
					<Button variant="link" label="Compass" onPress={() => setIsCompassOpen(true)} />
				</View>
				<View style={styles.row}>
					<Text variant="label" tone="soft">
						Rating
					</Text>
					<RatingStars value={shot.rating} onChange={saveRating} />
				</View>
			</View>
			{isCompassOpen && (
				<CompassSheet point={point} onSave={savePoint} onClose={() => setIsCompassOpen(false)} />
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingBottom: spacing.xs },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
	words: { flexDirection: "row", gap: spacing.sm },
	stacked: { flexDirection: "column" },
});
