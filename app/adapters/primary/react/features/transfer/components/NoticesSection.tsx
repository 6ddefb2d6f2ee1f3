import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { Text } from "@/app/adapters/primary/react/ui/Text";

export function NoticesSection({ notices }: { notices: string[] }) {
	if (notices.length === 0) return null;
	return (
		<>
			<SectionHeading title="Good to know" />
			<Card>
				{notices.map((notice) => (
					<View key={notice} style={styles.notice}>
						<Icon name="information-circle-outline" size={18} tone="crema" />
						<Text variant="detail" tone="soft" style={styles.text}>
							{notice}
						</Text>
					</View>
				))}
			</Card>
		</>
	);
}

const styles = StyleSheet.create({
	notice: { flexDirection: "row", gap: spacing.sm },
	text: { flex: 1 },
});
