import type { TextStyle } from "react-native";

export const fontFamilies = {
	medium: "Manrope_500Medium",
	bold: "Manrope_700Bold",
	extraBold: "Manrope_800ExtraBold",
} as const;

const { medium, bold, extraBold } = fontFamilies;

export const typography = {
	display: { fontFamily: extraBold, fontSize: 30, lineHeight: 40, letterSpacing: -0.6 },
	title: { fontFamily: extraBold, fontSize: 23, lineHeight: 30, letterSpacing: -0.3 },
	figure: { fontFamily: extraBold, fontSize: 26, lineHeight: 34, fontVariant: ["tabular-nums"] },
	heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
	subheading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
	button: { fontFamily: extraBold, fontSize: 16, lineHeight: 22 },
	body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
	bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
	label: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
	detail: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
	detailStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
	caption: { fontFamily: medium, fontSize: 12, lineHeight: 17 },
	captionStrong: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
	eyebrow: {
		fontFamily: extraBold,
		fontSize: 11,
		lineHeight: 15,
		letterSpacing: 0.9,
		textTransform: "uppercase",
	},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
