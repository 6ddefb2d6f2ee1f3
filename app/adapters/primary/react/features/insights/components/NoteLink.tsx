import { StyleSheet } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Icon, type IconName } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";

interface NoteLinkProps {
	text: string;
	icon?: IconName;
	onPress: () => void;
}

export function NoteLink({ text, icon = "chevron-forward", onPress }: NoteLinkProps) {
	return (
		<Touchable aria-label={text} onPress={onPress} style={styles.row}>
			<Text variant="detail" tone="soft" style={styles.text}>
				{text}
			</Text>
			<Icon name={icon} size={14} tone="soft" />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	// The touch target is taller than the text, so it takes up the gap below it.
	row: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginBottom: -spacing.sm },
	text: { flexShrink: 1 },
});
