import { StyleSheet, View } from "react-native";

import { FieldRow } from "@/app/adapters/primary/react/features/bags/components/FieldRow";
import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { canFreezePortions } from "@/app/core/stock/portionBatchForm";

import { useStockCard } from "../viewModels/useStockCard";
import { StockEntryRow } from "./StockEntryRow";

export function StockCard({ bag }: { bag: Bag }) {
	const model = useStockCard(bag);
	const { figures, entries, usesQuery } = model;
	if (figures.length === 0 && entries.length === 0) return null;
	return (
		<Card aria-label="Stock">
			<Eyebrow>Stock</Eyebrow>
			{figures.length > 0 && <FigureRow figures={figures} />}
			{model.isInStock && (
				<FieldRow>
					{canFreezePortions(bag) && (
						<Button
							variant="secondary"
							size="compact"
							label="Freeze portions"
							onPress={model.openBatchForm}
						/>
					)}
					<Button variant="secondary" size="compact" label="Used elsewhere" onPress={model.openUseForm} />
				</FieldRow>
			)}
			{entries.length > 0 && (
				<View style={styles.entries}>
					{entries.map((entry) => (
						<StockEntryRow key={entry.id} entry={entry} />
					))}
					{usesQuery.hasNextPage && (
						<Button variant="link" label="Show earlier uses" onPress={model.loadNextPage} />
					)}
				</View>
			)}
			{usesQuery.isError && (
				<FormError
					message="This bag’s other uses couldn’t be loaded."
					action={{ label: "Retry", onPress: usesQuery.refetch }}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	entries: {
		borderTopWidth: 1,
		borderTopColor: colors.line,
		marginTop: spacing.xs,
		marginBottom: -spacing.sm,
	},
});
