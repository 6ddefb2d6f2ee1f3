import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { listActiveEquipment } from "@/app/core/equipment/equipmentLists";
import { EQUIPMENT_KINDS } from "@/contract/equipment";

import { KIND_PRESENTATION } from "../equipmentKinds";
import type { Inventory } from "../viewModels/useInventory";
import { EquipmentRow, SetupRow } from "./InventoryRows";

export function InventoryList({ equipment, setups }: Inventory) {
	const navigation = useStackNavigation();
	const activeSetups = setups.filter((setup) => setup.retired_at === null);
	const retiredSetups = setups.filter((setup) => setup.retired_at !== null);
	const retiredItems = equipment.filter((item) => item.retired_at !== null);

	const renderSetup = (setup: Setup) => <SetupRow key={setup.id} setup={setup} equipment={equipment} />;
	const renderItem = (item: Equipment) => <EquipmentRow key={item.id} item={item} />;

	return (
		<>
			<Section
				title="Setups"
				trailing={
					<Button variant="link" label="New setup" onPress={() => navigation.navigate("SetupForm", {})} />
				}
			>
				{activeSetups.length === 0 && (
					<ListRow
						title="No setups yet"
						subtitle="Combine a grinder, basket and machine, then choose them for a shot in one tap."
					/>
				)}
				{activeSetups.map(renderSetup)}
			</Section>
			{EQUIPMENT_KINDS.map((kind) => {
				const items = listActiveEquipment(kind, equipment);
				if (items.length === 0) return null;
				return (
					<Section key={kind} title={KIND_PRESENTATION[kind].pluralLabel}>
						{items.map(renderItem)}
					</Section>
				);
			})}
			{retiredItems.length + retiredSetups.length > 0 && (
				<Section title="Retired">
					{retiredItems.map(renderItem)}
					{retiredSetups.map(renderSetup)}
				</Section>
			)}
		</>
	);
}

function Section({
	title,
	trailing,
	children,
}: {
	title: string;
	trailing?: ReactNode;
	children: ReactNode;
}) {
	return (
		<View role="group" aria-label={title} style={styles.section}>
			<SectionHeading
				title={title}
				trailing={trailing}
				style={trailing ? styles.headingWithButton : undefined}
			/>
			<ListGroup>{children}</ListGroup>
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: spacing.gap },
	// Keeps the button's touch target inside the scroll view, which clips it otherwise.
	headingWithButton: { marginTop: 0 },
});
