import { FlatList, StyleSheet, View } from "react-native";

import { CareTaskRow } from "@/app/adapters/primary/react/features/care/components/CareTaskRow";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { RowBoundary } from "@/app/adapters/primary/react/ui/RowBoundary";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { CareStatus } from "@/app/core/care/careStatus";
import type { Equipment } from "@/app/core/equipment/equipment.gateway";
import { describeEquipment } from "@/app/core/equipment/equipmentLists";

import { buildInventoryEntries, type InventoryEntry, SETUPS_TITLE } from "../inventoryEntries";
import type { Inventory } from "../viewModels/useInventory";
import { EquipmentRow, SetupRow } from "./InventoryRows";

/** Fills a phone's screen. */
const INITIAL_ROW_COUNT = 12;
const WINDOW_SCREEN_COUNT = 5;

/** A FlatList, because most inventories fit one screen, which it renders in one pass and `RecyclingList` in several. */
export function InventoryList({
	inventory,
	careStatuses,
}: {
	inventory: Inventory;
	careStatuses: CareStatus[];
}) {
	function renderEntry(entry: InventoryEntry) {
		return (
			<View style={[styles.entry, entry.isLast && styles.lastEntry]}>
				{entry.isFirst && <InventoryHeading title={entry.sectionTitle} />}
				<View
					testID={`${entry.sectionTitle} entry`}
					style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}
				>
					<InventoryRow entry={entry} equipment={inventory.equipment} />
				</View>
			</View>
		);
	}

	return (
		<FlatList
			data={buildInventoryEntries(inventory, careStatuses)}
			keyExtractor={(entry) => entry.key}
			renderItem={({ item }) => <RowBoundary item={item} renderRow={() => renderEntry(item)} />}
			initialNumToRender={INITIAL_ROW_COUNT}
			windowSize={WINDOW_SCREEN_COUNT}
			showsVerticalScrollIndicator={false}
		/>
	);
}

function InventoryHeading({ title }: { title: string }) {
	const navigation = useStackNavigation();
	if (title !== SETUPS_TITLE) return <SectionHeading title={title} />;
	return (
		<SectionHeading
			title={title}
			trailing={
				<Button variant="link" label="New setup" onPress={() => navigation.navigate("SetupForm", {})} />
			}
			style={styles.headingWithButton}
		/>
	);
}

function InventoryRow({ entry, equipment }: { entry: InventoryEntry; equipment: Equipment[] }) {
	switch (entry.type) {
		case "care":
			return (
				<CareTaskRow
					status={entry.status}
					equipmentName={describeEquipment([entry.status.task.equipment_id], equipment)}
				/>
			);
		case "setup":
			return <SetupRow setup={entry.setup} equipment={equipment} />;
		case "item":
			return <EquipmentRow item={entry.item} />;
		case "noSetups":
			return (
				<ListRow
					title="No setups yet"
					subtitle="Combine a grinder, basket and machine, then choose them for a shot in one tap."
				/>
			);
	}
}

const styles = StyleSheet.create({
	entry: { gap: spacing.gap },
	lastEntry: { paddingBottom: spacing.gap },
	row: { backgroundColor: colors.card, borderColor: colors.line, borderWidth: 1, borderBottomWidth: 0 },
	firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
	lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
	// Keeps the button's touch target inside its cell, which clips it otherwise.
	headingWithButton: { marginTop: 0 },
});
