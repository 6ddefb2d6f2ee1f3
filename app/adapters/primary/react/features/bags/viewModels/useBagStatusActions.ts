import { useState } from "react";

import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import type { ActionTile } from "@/app/adapters/primary/react/ui/ActionTiles";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { changeBagStatus } from "@/app/core/bags/usecases/changeBagStatus";
import type { BagStatus } from "@/contract/bag";

type Transition = Pick<ActionTile, "label" | "icon"> & { status: BagStatus; successMessage: string };

const OPEN_TRANSITION: Transition = {
	label: "Open",
	icon: "cut-outline",
	status: "open",
	successMessage: "Bag opened",
};

const REOPEN_TRANSITION: Transition = {
	label: "Reopen",
	icon: "refresh",
	status: "open",
	successMessage: "Bag reopened",
};

const UNDO_OPEN_TRANSITION: Transition = {
	label: "Mark unopened",
	icon: "arrow-undo-outline",
	status: "unopened",
	successMessage: "Bag moved to Unopened",
};

export function useBagStatusActions(bag: Bag) {
	const runWithToast = useToastAction();
	const [isVerdictSheetOpen, setIsVerdictSheetOpen] = useState(false);

	function buildAction({ label, icon, status, successMessage }: Transition) {
		return { label, icon, onPress: () => runWithToast(changeBagStatus(bag.id, status), successMessage) };
	}

	const primaryActions = {
		unopened: buildAction(OPEN_TRANSITION),
		open: { label: "Mark completed", icon: "checkmark-done", onPress: () => setIsVerdictSheetOpen(true) },
		completed: buildAction(REOPEN_TRANSITION),
	} satisfies Record<BagStatus, ActionTile>;

	return {
		primaryAction: primaryActions[bag.status],
		reopenAction: primaryActions.completed,
		verdictSheetProps: isVerdictSheetOpen ? { bag, onClose: () => setIsVerdictSheetOpen(false) } : null,
		undoOpenAction: bag.status === "open" && bag.shotCount === 0 ? buildAction(UNDO_OPEN_TRANSITION) : null,
	};
}
