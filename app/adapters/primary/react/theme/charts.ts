import { colors } from "./colors";
import { fontFamilies } from "./typography";

export const CHART_FONT_SIZE = 11;

export const AXIS_LABEL_PROPS = {
	fontFamily: fontFamilies.medium,
	fontSize: CHART_FONT_SIZE,
	fill: colors.faint,
};
