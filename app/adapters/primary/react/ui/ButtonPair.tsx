import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Button, type ButtonProps } from "./Button";

const TALL_BUTTON_HEIGHT = 72;
/** The narrowest window, at a font scale of 1, in which half the row fits an icon and a one-line label. */
const MIN_WIDTH_FOR_ICONS = 340;

type ButtonPairProps = { secondary: ButtonProps; primary: ButtonProps; isTall?: boolean };

/** A footer's two actions, side by side. Their icons are omitted in a narrow window or with large text. */
export function ButtonPair({ secondary, primary, isTall = false }: ButtonPairProps) {
	const { width, fontScale } = useWindowDimensions();
	const iconOverride = width / fontScale < MIN_WIDTH_FOR_ICONS && { icon: undefined };
	const heightStyle = isTall && styles.tall;
	return (
		<View style={styles.row}>
			<Button variant="secondary" {...secondary} {...iconOverride} style={[styles.secondary, heightStyle]} />
			<Button {...primary} {...iconOverride} style={[styles.primary, heightStyle]} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: spacing.sm },
	secondary: { minWidth: "25%", maxWidth: "50%" },
	primary: { flex: 1 },
	tall: { minHeight: TALL_BUTTON_HEIGHT },
});
