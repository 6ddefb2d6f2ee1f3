import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Text } from "./Text";

/** Local reads usually finish sooner, and a spinner shown for a few frames looks like flicker. */
const SPINNER_DELAY_MS = 300;

export function LoadingState({ message }: { message?: string }) {
	const [isVisible, setIsVisible] = useState(false);

	useEffect(() => {
		const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);

	return (
		<View style={styles.container}>
			{isVisible && <ActivityIndicator aria-label="Loading" size="large" color={colors.copper} />}
			{isVisible && message ? (
				<Text tone="soft" align="center">
					{message}
				</Text>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		minHeight: 120,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.gap,
	},
});
