import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { colors, type Tone } from "@/app/adapters/primary/react/theme/colors";
import { typography, type TextVariant } from "@/app/adapters/primary/react/theme/typography";

export type TextProps = NativeTextProps & {
	variant?: TextVariant;
	tone?: Tone;
	align?: "left" | "center" | "right";
};

const LARGE_FONT_SIZE = 20;

export function Text({ variant = "body", tone = "ink", align, style, ...props }: TextProps) {
	const variantStyle = typography[variant];
	return (
		<NativeText
			maxFontSizeMultiplier={variantStyle.fontSize > LARGE_FONT_SIZE ? 1.5 : 2}
			style={[variantStyle, { color: colors[tone], textAlign: align }, style]}
			{...props}
		/>
	);
}
