import { useState } from "react";

import { DeleteRecordSheet } from "@/app/adapters/primary/react/features/records/components/DeleteRecordSheet";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { type ActionTile, ActionTiles } from "@/app/adapters/primary/react/ui/ActionTiles";
import type { Bag } from "@/app/core/bags/bags.gateway";

import { useBagStatusActions } from "../viewModels/useBagStatusActions";
import { useBagVerdict } from "../viewModels/useBagVerdict";
import { useFreezeAction } from "../viewModels/useFreezeAction";
import { VerdictSheet } from "./VerdictSheet";

export function BagActions({ bag, today }: { bag: Bag; today: string }) {
	const navigation = useStackNavigation();
	const { primaryAction, verdictSheetProps } = useBagStatusActions(bag);
	const { buyAgainAction } = useBagVerdict(bag.id);
	const freezeAction = useFreezeAction(bag, today);
	const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

	const actions: (ActionTile | null)[] = [
		primaryAction,
		freezeAction,
		// A completed bag has it on its verdict card.
		bag.status === "completed" ? null : buyAgainAction,
		bag.shotCount > 0
			? null
			: { label: "Delete", icon: "trash-outline", tone: "danger", onPress: () => setIsDeleteSheetOpen(true) },
	];

	return (
		<>
			<ActionTiles actions={actions.filter((action) => action !== null)} />
			{verdictSheetProps && <VerdictSheet {...verdictSheetProps} />}
			<DeleteRecordSheet
				isOpen={isDeleteSheetOpen}
				onClose={() => setIsDeleteSheetOpen(false)}
				recordKey={{ table: "bags", id: bag.id }}
				recordName={bag.name}
				onDeleted={navigation.goBack}
			/>
		</>
	);
}
