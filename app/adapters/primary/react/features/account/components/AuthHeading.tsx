import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";

export function AuthHeading({ title, message }: { title: string; message: string }) {
	return (
		<View style={styles.heading}>
			<Text role="heading" variant="display">
				{title}
			</Text>
			<Text tone="soft">{message}</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { gap: spacing.sm, paddingVertical: spacing.sm },
});
