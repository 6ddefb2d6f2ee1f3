import { useController } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import type { SuggestedBagField } from "@/app/core/bags/bags.gateway";

import type { BagFieldProps } from "../viewModels/bagFormApi";
import { useBagSuggestions } from "../viewModels/useBagSuggestions";

interface SuggestionChipsProps extends BagFieldProps {
	name: Exclude<SuggestedBagField, "currency">;
	onSelected?: () => void;
}

/** Offers the values of earlier bags that complete the text of the field `name`. */
export function SuggestionChips({ control, name, onSelected }: SuggestionChipsProps) {
	const { field } = useController({ control, name });
	const suggestions = useBagSuggestions(name, field.value);
	if (suggestions.length === 0) return null;

	function selectSuggestion(suggestion: string) {
		field.onChange(suggestion);
		onSelected?.();
	}

	return (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			style={styles.scrollView}
			contentContainerStyle={styles.chips}
		>
			{suggestions.map((suggestion) => (
				<Chip
					key={suggestion}
					variant="action"
					label={suggestion}
					aria-label={`Use ${suggestion}`}
					onPress={() => selectSuggestion(suggestion)}
				/>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scrollView: {
		flexGrow: 0,
		marginHorizontal: -spacing.margin,
		marginTop: -spacing.sm,
		marginBottom: -spacing.xs,
	},
	chips: { gap: spacing.sm, paddingHorizontal: spacing.margin },
});
