import { StyleSheet } from "react-native";

import { colors, type Tone } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes } from "@/app/adapters/primary/react/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
	icon: IconName;
	label: string;
	onPress: () => void;
	variant?: "raised" | "plain";
	tone?: Tone;
	isRepeatable?: boolean;
};

export function IconButton({
	icon,
	label,
	onPress,
	variant = "raised",
	tone,
	isRepeatable,
}: IconButtonProps) {
	return (
		<Touchable
			aria-label={label}
			isRepeatable={isRepeatable}
			onPress={() => onPress()}
			style={[styles.button, variant !== "plain" && styles[variant]]}
		>
			<Icon name={icon} size={21} tone={tone} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: sizes.touchTarget,
		height: sizes.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.pill,
	},
	raised: { backgroundColor: colors.raised },
});
