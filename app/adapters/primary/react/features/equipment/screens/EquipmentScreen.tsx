import { useCareStatuses } from "@/app/adapters/primary/react/features/care/viewModels/useCareStatuses";
import { FirstSyncGate } from "@/app/adapters/primary/react/features/sync/components/FirstSyncGate";
import { SyncBanner } from "@/app/adapters/primary/react/features/sync/components/SyncBanner";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { type Action, Button } from "@/app/adapters/primary/react/ui/Button";
import { EmptyListView } from "@/app/adapters/primary/react/ui/EmptyListView";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";

import { InventoryList } from "../components/InventoryList";
import { useInventory } from "../viewModels/useInventory";

export function EquipmentScreen() {
	const navigation = useStackNavigation();
	const inventoryQuery = useInventory();
	const { data: careStatuses = [], isLoading: isCareLoading } = useCareStatuses();
	// Care is the first section, so rendering without it would move every row when it arrives.
	const query = isCareLoading ? { ...inventoryQuery, data: undefined } : inventoryQuery;
	const hasRecords = query.data !== undefined && query.data.equipment.length + query.data.setups.length > 0;
	const addAction: Action = {
		label: "Add item",
		icon: "add",
		onPress: () => navigation.navigate("EquipmentForm", {}),
	};

	return (
		<TabScreen
			title="Equipment"
			footer={<SyncBanner />}
			isScrollable={false}
			addAction={hasRecords ? addAction : undefined}
		>
			<QueryState query={query} errorTitle="Your equipment couldn’t be loaded">
				{(inventory) =>
					hasRecords ? (
						<InventoryList inventory={inventory} careStatuses={careStatuses} />
					) : (
						<EmptyListView>
							<FirstSyncGate action={addAction}>
								<EmptyState
									icon="construct-outline"
									title="No equipment yet"
									message="Name your machine and grinder, and Pucknote makes a setup for your shots."
									action={{
										label: "Add machine and grinder",
										onPress: () => navigation.navigate("QuickSetup"),
									}}
								>
									<Button variant="link" {...addAction} />
									<Button
										variant="link"
										label="New setup"
										onPress={() => navigation.navigate("SetupForm", {})}
									/>
								</EmptyState>
							</FirstSyncGate>
						</EmptyListView>
					)
				}
			</QueryState>
		</TabScreen>
	);
}
