import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii } from "@/app/adapters/primary/react/theme/layout";

import { Text } from "./Text";

export function Avatar({ name, size = 52 }: { name: string; size?: number }) {
	const [initial] = name.trim().toUpperCase();
	return (
		<View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
			<Text variant={size > 44 ? "title" : "button"} tone="crema" allowFontScaling={false}>
				{initial}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	avatar: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.pill,
		backgroundColor: colors.selected,
	},
});
