import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Button, type ButtonProps } from "./Button";
import { useHasLargeText } from "./useHasLargeText";

const TALL_BUTTON_HEIGHT = 72;

type ButtonPairProps = { secondary: ButtonProps; primary: ButtonProps; isTall?: boolean };

/** A footer's two actions, side by side. Large text takes the room of their icons. */
export function ButtonPair({ secondary, primary, isTall = false }: ButtonPairProps) {
	const iconOverride = useHasLargeText() && { icon: undefined };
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
