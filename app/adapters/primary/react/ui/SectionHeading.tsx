import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { sizes, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Eyebrow } from "./Eyebrow";

type SectionHeadingProps = { title: string; trailing?: ReactNode; style?: StyleProp<ViewStyle> };

export function SectionHeading({ title, trailing, style }: SectionHeadingProps) {
	return (
		<View style={[styles.row, trailing ? styles.withTrailing : null, style]}>
			<Eyebrow role="heading" tone="faint" style={[styles.title, trailing ? styles.titleWithTrailing : null]}>
				{title}
			</Eyebrow>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.gap,
		marginTop: spacing.xs,
		marginBottom: -2,
	},
	// The trailing control's touch target extends into the surrounding gaps, so section spacing stays even.
	withTrailing: { minHeight: sizes.touchTarget, marginTop: -10, marginBottom: -spacing.gap },
	title: { flex: 1, paddingLeft: 2 },
	titleWithTrailing: { paddingVertical: 10 },
});
