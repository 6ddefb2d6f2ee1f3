import {
	Pressable,
	StyleSheet,
	type GestureResponderEvent,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";

import { opacities } from "@/app/adapters/primary/react/theme/colors";
import { sizes } from "@/app/adapters/primary/react/theme/layout";

import { useBlockSecondTap } from "./DoubleTapGuard";

const SELECTION_ROLES = ["checkbox", "radio", "switch", "tab"];

type TouchableProps = Omit<PressableProps, "style"> & {
	style?: StyleProp<ViewStyle>;
	/** Lets a quick second tap through, as a stepper needs. True by default for `SELECTION_ROLES`. */
	isRepeatable?: boolean;
};

/** The base of every control: a button role, a minimum touch target, pressed feedback and a double-tap guard. */
export function Touchable({
	role = "button",
	isRepeatable = SELECTION_ROLES.includes(role),
	onPress,
	style,
	disabled,
	...props
}: TouchableProps) {
	const blockSecondTap = useBlockSecondTap();

	function handlePress(event: GestureResponderEvent) {
		if (!isRepeatable) blockSecondTap();
		onPress?.(event);
	}

	return (
		<Pressable
			role={role}
			onPress={handlePress}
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
