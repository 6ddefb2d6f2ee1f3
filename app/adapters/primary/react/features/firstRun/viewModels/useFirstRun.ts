import { useInventory } from "@/app/adapters/primary/react/features/equipment/viewModels/useInventory";
import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { describeEquipment } from "@/app/core/equipment/equipmentLists";
import { selectReceivedInvitations } from "@/app/core/team/team.selector";
import { listSetupEquipmentIds } from "@/contract/setup";

export function useFirstRun() {
	const invitations = useAppSelector(selectReceivedInvitations);
	const { data: bagPages, error, refetch } = bagQueries.useListBagsInfiniteQuery({});
	const bag = bagPages?.pages[0]?.items.find(({ status }) => status !== "completed") ?? null;
	const { equipment = [], setups = [] } = useInventory().data ?? {};
	const setup = setups.find(({ retired_at }) => retired_at === null);
	return {
		invitations,
		bagQuery: { data: bagPages && bag, error, refetch },
		setupId: setup?.id,
		setupText: setup && (describeEquipment(listSetupEquipmentIds(setup), equipment) || setup.name),
		hasEquipment: equipment.length > 0,
	};
}
