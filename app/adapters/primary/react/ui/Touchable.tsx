import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacities } from "@/app/adapters/primary/react/theme/colors";
import { sizes } from "@/app/adapters/primary/react/theme/layout";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, a minimum touch target and pressed feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
	return (
		<Pressable
			role="button"
			disabled={disabled}
			style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
	pressed: { opacity: opacities.pressed },
	disabled: { opacity: opacities.disabled },
});
