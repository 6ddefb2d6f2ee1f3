import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useErrorViewRef } from "./useScrollToFirstError";

export function FieldError({ message }: { message?: string | null }) {
	const ref = useErrorViewRef(Boolean(message));
	useAnnouncement(message);
	if (!message) return null;
	return (
		<View ref={ref} accessible role="alert" style={styles.row}>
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
