import { StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import type { FormSuggestion } from "../viewModels/useFormSuggestion";
import { SuggestionCard } from "./SuggestionCard";

/** Fits the button and its replacement, so that applying the suggestion does not reflow the card. */
const BUTTON_WIDTH = 76;

export function FormSuggestionCard({ suggestion, isApplied, canApply, applySuggestion }: FormSuggestion) {
	const { fontScale } = useWindowDimensions();
	if (!suggestion || suggestion.kind === "recordTaste") return null;
	return (
		<SuggestionCard isCompact suggestion={suggestion}>
			<View style={{ minWidth: BUTTON_WIDTH * fontScale }}>
				{!canApply && (
					<View style={styles.applied}>
						<Icon name="checkmark-circle" size={18} tone="crema" />
						<Text variant="captionStrong" tone="crema">
							{isApplied ? "Trying it" : "Already set"}
						</Text>
					</View>
				)}
				{canApply && <Button variant="accent" size="compact" label="Try it" onPress={applySuggestion} />}
			</View>
		</SuggestionCard>
	);
}

const styles = StyleSheet.create({
	applied: { minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
