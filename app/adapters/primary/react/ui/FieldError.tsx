import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useErrorViewRef } from "./useScrollToFirstError";

type FieldErrorProps = { message?: string | null; style?: StyleProp<ViewStyle> };

export function FieldError({ message, style }: FieldErrorProps) {
	const ref = useErrorViewRef(Boolean(message));
	useAnnouncement(message);
	if (!message) return null;
	return (
		<View ref={ref} accessible role="alert" style={[styles.row, style]}>
			<Icon name="alert-circle" size={16} tone="danger" />
			<Text variant="detail" tone="danger" style={styles.message}>
				{message}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 6 },
	message: { flex: 1 },
});
