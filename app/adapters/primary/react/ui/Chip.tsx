import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROLES = { toggle: "checkbox", option: "radio", dropdown: "button", action: "button" } as const;
const MAX_SUFFIX_WIDTH_FRACTION = 0.6;

type ChipProps = {
	label: string;
	/** Follows `label`, and stays visible when `label` is truncated. */
	suffix?: string;
	/** Needed in a horizontal scroll view, which does not limit its children's width. */
	maxWidth?: number;
	onPress: () => void;
	onPressIn?: () => void;
	/** A "toggle" has the checkbox role and an "option" the radio role; "dropdown" and "action" are buttons. */
	variant?: "toggle" | "option" | "dropdown" | "action";
	isSelected?: boolean;
	isCompact?: boolean;
	icon?: IconName;
	disabled?: boolean;
	/** Pass false if a press moves another chip under the finger. */
	isRepeatable?: boolean;
	"aria-label"?: string;
};

export function Chip({
	label,
	suffix,
	maxWidth,
	onPress,
	variant = "toggle",
	isSelected = false,
	isCompact,
	icon,
	...props
}: ChipProps) {
	const tone = isSelected ? "crema" : "soft";
	const role = ROLES[variant];
	const hasMaxWidth = maxWidth !== undefined;
	return (
		<Touchable
			role={role}
			aria-label={suffix ? `${label} ${suffix}` : label}
			aria-checked={role === "button" ? undefined : isSelected}
			isRepeatable={variant !== "dropdown"}
			onPress={() => onPress()}
			style={[styles.target, hasMaxWidth && { maxWidth }]}
			{...props}
		>
			<View style={[styles.chip, isCompact && styles.compact, isSelected && styles.selected]}>
				{icon && <Icon name={icon} size={14} tone={tone} />}
				<Text variant="detailStrong" tone={tone} numberOfLines={1} style={styles.label}>
					{label}
				</Text>
				{suffix ? (
					<Text
						variant="detailStrong"
						tone={tone}
						numberOfLines={1}
						style={[styles.suffix, hasMaxWidth && { maxWidth: maxWidth * MAX_SUFFIX_WIDTH_FRACTION }]}
					>
						{suffix}
					</Text>
				) : null}
				{variant === "dropdown" && <Icon name="chevron-down" size={14} tone={tone} />}
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	target: { maxWidth: "100%", flexShrink: 1, paddingVertical: spacing.xs },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 5,
		paddingHorizontal: 13,
		paddingVertical: spacing.sm,
		borderRadius: radii.pill,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	compact: { paddingHorizontal: 9 },
	selected: { borderColor: colors.accentEdge, backgroundColor: colors.selected },
	label: { flexShrink: 1 },
	suffix: { flexShrink: 0 },
});
