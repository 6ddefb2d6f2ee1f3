import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ProgressBar } from "@/app/adapters/primary/react/ui/ProgressBar";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Progress } from "@/app/core/transfer/ProgressTracker";

export function TaskProgress({ progress, onCancel }: { progress: Progress; onCancel: () => void }) {
	return (
		<View style={styles.row}>
			<View style={styles.status}>
				<Text variant="detailStrong" tone="soft">
					{progress.stepLabel}…
				</Text>
				<ProgressBar progress={progress.fraction} label={progress.stepLabel} />
			</View>
			<Button variant="secondary" size="pill" label="Cancel" onPress={onCancel} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: sizes.control, flexDirection: "row", alignItems: "center", gap: spacing.margin },
	status: { flex: 1, gap: spacing.sm },
});
