import { SyncStatusPill } from "@/app/adapters/primary/react/features/sync/components/SyncStatusPill";
import { useNoShotsText } from "@/app/adapters/primary/react/features/sync/viewModels/useFirstSyncStatus";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { containsRetiredItem, describeEquipment } from "@/app/core/equipment/equipmentLists";
import { formatCount } from "@/contract/counts";
import { formatEquipmentName } from "@/contract/equipment";
import { listSetupEquipmentIds } from "@/contract/setup";

import { KIND_PRESENTATION } from "../equipmentKinds";
import { type RetirementTarget, useRetirement } from "../viewModels/useRetirement";

function RestoreButton(target: RetirementTarget) {
	const { restoreRecord } = useRetirement(target);
	return (
		<Button
			variant="secondary"
			size="pill"
			label="Restore"
			aria-label={`Restore ${target.recordName}`}
			onPress={restoreRecord}
		/>
	);
}

export function EquipmentRow({ item }: { item: Equipment }) {
	const navigation = useStackNavigation();
	const noShotsText = useNoShotsText();
	const name = formatEquipmentName(item);
	return (
		<ListRow
			testID="equipment-row"
			icon={KIND_PRESENTATION[item.kind].icon}
			title={name}
			subtitle={item.shotCount === 0 ? noShotsText : formatCount(item.shotCount, "shot")}
			trailing={item.syncStatus === "error" && <SyncStatusPill syncStatus={item.syncStatus} />}
			action={
				item.retired_at !== null && (
					<RestoreButton recordKey={{ table: "equipment", id: item.id }} recordName={name} />
				)
			}
			onPress={() =>
				item.kind === "grinder"
					? navigation.navigate("Grinder", { grinderId: item.id })
					: navigation.navigate("EquipmentDetail", { equipmentId: item.id })
			}
		/>
	);
}

export function SetupRow({ setup, equipment }: { setup: Setup; equipment: Equipment[] }) {
	const navigation = useStackNavigation();
	const isRetired = setup.retired_at !== null;
	const hasRetiredItem = containsRetiredItem(setup, equipment);
	return (
		<ListRow
			testID="setup-row"
			icon={isRetired ? "layers-outline" : undefined}
			title={setup.name}
			subtitle={
				<>
					{describeEquipment(listSetupEquipmentIds(setup), equipment) || "No equipment yet"}
					{hasRetiredItem && (
						<>
							{" · "}
							<Text variant="captionStrong" tone="crema">
								contains retired item
							</Text>
						</>
					)}
				</>
			}
			// Truncation would hide the notice at the end.
			maxSubtitleLineCount={hasRetiredItem ? undefined : 3}
			trailing={setup.syncStatus === "error" && <SyncStatusPill syncStatus={setup.syncStatus} />}
			action={
				isRetired && <RestoreButton recordKey={{ table: "setups", id: setup.id }} recordName={setup.name} />
			}
			onPress={() => navigation.navigate("SetupForm", { setupId: setup.id })}
		/>
	);
}
