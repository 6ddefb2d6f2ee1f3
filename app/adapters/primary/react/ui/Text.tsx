import { memo } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { colors, type Tone, TONES } from "@/app/adapters/primary/react/theme/colors";
import { typography, type TextVariant } from "@/app/adapters/primary/react/theme/typography";

export type TextProps = NativeTextProps & {
	variant?: TextVariant;
	tone?: Tone;
	align?: "left" | "center" | "right";
};

const LARGE_FONT_SIZE = 20;

export const Text = memo(function Text({
	variant = "body",
	tone = "ink",
	align,
	style,
	...props
}: TextProps) {
	const variantStyle = variantStyles[variant];
	return (
		<NativeText
			maxFontSizeMultiplier={variantStyle.fontSize > LARGE_FONT_SIZE ? 1.5 : 2}
			style={[variantStyle, toneStyles[tone], align && alignStyles[align], style]}
			{...props}
		/>
	);
});

const variantStyles = StyleSheet.create(typography);

const toneStyles = StyleSheet.create(
	Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
);

const alignStyles = StyleSheet.create({
	left: { textAlign: "left" },
	center: { textAlign: "center" },
	right: { textAlign: "right" },
});
