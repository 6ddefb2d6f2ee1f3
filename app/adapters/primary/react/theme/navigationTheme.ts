import type { Theme } from "@react-navigation/native";

import { colors } from "./colors";
import { fontFamilies } from "./typography";

export const navigationTheme: Theme = {
	dark: true,
	colors: {
		primary: colors.crema,
		background: colors.ground,
		card: colors.card,
		text: colors.ink,
		border: colors.line,
		notification: colors.copper,
	},
	// Each weight is its own family; another fontWeight would make Android fall back to the system font.
	fonts: {
		regular: { fontFamily: fontFamilies.medium, fontWeight: "normal" },
		medium: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
		bold: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
		heavy: { fontFamily: fontFamilies.extraBold, fontWeight: "normal" },
	},
};
