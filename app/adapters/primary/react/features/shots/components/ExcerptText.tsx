import { StyleSheet, Text as NativeText } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { Text, type TextProps } from "@/app/adapters/primary/react/ui/Text";
import type { SearchExcerpt } from "@/app/core/journal/searchExcerpt";

export function ExcerptText({ excerpt, ...props }: TextProps & { excerpt: SearchExcerpt }) {
	return (
		<Text numberOfLines={2} {...props}>
			{excerpt.before}
			<NativeText style={styles.match}>{excerpt.match}</NativeText>
			{excerpt.after}
		</Text>
	);
}

const styles = StyleSheet.create({
	match: { color: colors.crema, textDecorationLine: "underline" },
});
