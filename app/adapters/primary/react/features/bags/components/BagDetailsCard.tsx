import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useHasLargeText } from "@/app/adapters/primary/react/ui/useHasLargeText";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { getBagPrice } from "@/contract/bagFigures";
import { formatMoney } from "@/contract/money";
import { listFrozenPeriods } from "@/contract/roastAge";

import { BAG_STATUS_LABELS, formatGrams, formatShortDate } from "../bagText";

export function BagDetailsCard({ bag, today }: { bag: Bag; today: string }) {
	const cellStyle = [styles.cell, useHasLargeText() && styles.wideCell];
	const formatOptionalDate = (isoDate: string | null) => isoDate && formatShortDate(isoDate, today);
	const price = getBagPrice(bag);
	const fields = [
		{ label: "Weight", value: formatGrams(bag.weight_g) },
		{ label: "Price", value: price && formatMoney(price) },
		{ label: "Roasted", value: formatOptionalDate(bag.roast_date) },
		...listFrozenPeriods(bag).flatMap(({ freeze_date, thaw_date }) => [
			{ label: "Frozen", value: formatOptionalDate(freeze_date) },
			{ label: "Thawed", value: formatOptionalDate(thaw_date) },
		]),
		{ label: "Opened", value: formatOptionalDate(bag.opened_at) },
		{ label: "Completed", value: formatOptionalDate(bag.completed_at) },
	].filter((field) => field.value !== null);

	return (
		<Card aria-label="Details">
			<View style={styles.header}>
				<Eyebrow role="heading">Details</Eyebrow>
				<Pill label={BAG_STATUS_LABELS[bag.status]} />
			</View>
			<View style={styles.grid}>
				{fields.map(({ label, value }, index) => (
					<View key={index} accessible style={cellStyle}>
						<Text variant="caption" tone="faint">
							{label}
						</Text>
						<Text variant="label">{value}</Text>
					</View>
				))}
			</View>
			{bag.notes ? (
				<Text selectable tone="soft">
					{bag.notes}
				</Text>
			) : null}
		</Card>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
	cell: { minWidth: "25%", maxWidth: "100%", gap: 2, paddingRight: spacing.gap },
	wideCell: { minWidth: "50%" },
});
