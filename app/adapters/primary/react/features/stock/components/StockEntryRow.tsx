import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";

import type { StockEntry } from "../viewModels/useStockCard";

const CHEVRON_SIZE = 14;

export function StockEntryRow({ entry: { label, amountText, note, openForm } }: { entry: StockEntry }) {
	const content = (
		<>
			<View style={styles.texts}>
				<Text variant="detail" tone="soft">
					{label}
				</Text>
				{note ? (
					<Text variant="caption" tone="faint" numberOfLines={1}>
						{note}
					</Text>
				) : null}
			</View>
			<Text variant="label">{amountText}</Text>
			<View style={styles.chevron}>
				{openForm && <Icon name="chevron-forward" size={CHEVRON_SIZE} tone="faint" />}
			</View>
		</>
	);
	if (!openForm)
		return (
			<View accessible style={styles.row}>
				{content}
			</View>
		);
	return (
		<Touchable onPress={() => openForm()} style={styles.row}>
			{content}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.touchTarget },
	texts: { flex: 1 },
	chevron: { minWidth: CHEVRON_SIZE },
});
