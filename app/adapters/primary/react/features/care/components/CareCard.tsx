import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { Equipment } from "@/app/core/equipment/equipment.gateway";

import { useCareCard } from "../viewModels/useCareCard";
import { CareTaskRow } from "./CareTaskRow";

export function CareCard({ item }: { item: Equipment }) {
	const { query, presets, addPreset, openNewTaskForm } = useCareCard(item);
	const isRetired = item.retired_at !== null;
	if (isRetired && !query.data?.length) return null;
	return (
		<Card aria-label="Care">
			<Eyebrow role="heading">Care</Eyebrow>
			<QueryState query={query} errorTitle="The tasks couldn’t be loaded">
				{(statuses) =>
					statuses.length === 0 ? (
						<Text variant="detail" tone="soft">
							Add a task, and the Equipment tab shows when it’s due.
						</Text>
					) : (
						<View style={styles.rows}>
							{statuses.map((status, index) => (
								<View key={status.task.id} style={index > 0 && styles.divided}>
									<CareTaskRow status={status} isRetired={isRetired} />
								</View>
							))}
						</View>
					)
				}
			</QueryState>
			{query.data && !isRetired && (
				<WrapRow variant="chips">
					{presets.map((preset) => (
						<Chip
							key={preset.name}
							variant="action"
							icon="add"
							label={preset.name}
							aria-label={`Add task: ${preset.name}`}
							isRepeatable={false}
							onPress={() => addPreset(preset)}
						/>
					))}
					<Chip
						variant="action"
						icon="create-outline"
						label="Your own task"
						isRepeatable={false}
						onPress={openNewTaskForm}
					/>
				</WrapRow>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	// A row has its own padding.
	rows: { marginHorizontal: -spacing.card, marginVertical: -spacing.sm },
	divided: { borderTopWidth: 1, borderTopColor: colors.line },
});
