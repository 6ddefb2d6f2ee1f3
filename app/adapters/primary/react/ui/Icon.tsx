import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";

import { colors, type Tone } from "@/app/adapters/primary/react/theme/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, tone = "ink" }: IconProps) {
	return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
});
