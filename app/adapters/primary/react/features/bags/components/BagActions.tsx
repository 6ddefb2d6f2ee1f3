import { useState } from "react";

import { DeleteRecordSheet } from "@/app/adapters/primary/react/features/records/components/DeleteRecordSheet";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { type ActionTile, ActionTiles } from "@/app/adapters/primary/react/ui/ActionTiles";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Sheet } from "@/app/adapters/primary/react/ui/Sheet";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { formatCount } from "@/contract/counts";

import { useBagStatusActions } from "../viewModels/useBagStatusActions";
import { useFreezeAction } from "../viewModels/useFreezeAction";

function describeDeleteRestriction(bag: Bag): string {
	const reason = `It has ${formatCount(bag.shotCount, "shot")} in your journal.`;
	if (bag.status === "completed") return `${reason} Only a bag without shots can be deleted.`;
	return `${reason} Mark it completed to put it away and keep its history.`;
}

export function BagActions({ bag, today }: { bag: Bag; today: string }) {
	const navigation = useStackNavigation();
	const { primaryAction } = useBagStatusActions(bag);
	const freezeAction = useFreezeAction(bag, today);
	const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
	const sheetProps = { isOpen: isDeleteSheetOpen, onClose: () => setIsDeleteSheetOpen(false) };

	const actions: (ActionTile | null)[] = [
		primaryAction,
		freezeAction,
		{
			label: "Buy again",
			icon: "bag-add-outline",
			onPress: () => navigation.navigate("BagForm", { copyFromBagId: bag.id }),
		},
		{ label: "Delete", icon: "trash-outline", tone: "danger", onPress: () => setIsDeleteSheetOpen(true) },
	];

	return (
		<>
			<ActionTiles actions={actions.filter((action) => action !== null)} />
			{bag.shotCount > 0 ? (
				<Sheet {...sheetProps} title="This bag can’t be deleted" message={describeDeleteRestriction(bag)}>
					<Button variant="secondary" label="OK" onPress={sheetProps.onClose} />
				</Sheet>
			) : (
				<DeleteRecordSheet
					{...sheetProps}
					recordKey={{ table: "bags", id: bag.id }}
					recordName={bag.name}
					onDeleted={navigation.goBack}
				/>
			)}
		</>
	);
}
