import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Suggestion } from "@/app/core/dialIn/dialIn.model";

/** With less room than this for the text, the button wraps below it. */
const MIN_TEXT_WIDTH = 150;

interface SuggestionCardProps {
	suggestion: Pick<Suggestion, "kind" | "headline" | "reason"> & Partial<Pick<Suggestion, "expectation">>;
	title?: string;
	/** Drops the eyebrow and the expected time, so that the form's timer stays in view. */
	isCompact?: boolean;
	/** The card's button. */
	children?: ReactNode;
}

export function SuggestionCard({
	suggestion,
	title = suggestion.kind === "startingRecipe" ? "Starting recipe" : "Next shot",
	isCompact = false,
	children,
}: SuggestionCardProps) {
	const { fontScale } = useWindowDimensions();
	return (
		<Card variant="accent" aria-label={title} style={[styles.card, isCompact && styles.compact]}>
			<View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
				{!isCompact && <Eyebrow role="heading">{title}</Eyebrow>}
				<Text variant={isCompact ? "label" : "subheading"}>{suggestion.headline}</Text>
				<Text variant={isCompact ? "caption" : "detail"} tone="soft">
					{suggestion.reason}
				</Text>
				{!isCompact && suggestion.kind !== "recordTaste" && (
					<Text variant="detail" tone="soft">
						{suggestion.expectation}
					</Text>
				)}
			</View>
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.gap },
	compact: { paddingVertical: spacing.sm },
	texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
