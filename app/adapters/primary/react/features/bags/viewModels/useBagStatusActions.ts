import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import type { ActionTile } from "@/app/adapters/primary/react/ui/ActionTiles";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { changeBagStatus } from "@/app/core/bags/usecases/changeBagStatus";
import type { BagStatus } from "@/contract/bag";

type Transition = Pick<ActionTile, "label" | "icon"> & { status: BagStatus; successMessage: string };

const PRIMARY_TRANSITIONS: Record<BagStatus, Transition> = {
	unopened: { label: "Open", icon: "cut-outline", status: "open", successMessage: "Bag opened" },
	open: {
		label: "Mark completed",
		icon: "checkmark-done",
		status: "completed",
		successMessage: "Bag completed",
	},
	completed: { label: "Reopen", icon: "refresh", status: "open", successMessage: "Bag reopened" },
};

const UNDO_OPEN_TRANSITION: Transition = {
	label: "Mark unopened",
	icon: "arrow-undo-outline",
	status: "unopened",
	successMessage: "Bag moved to Unopened",
};

export function useBagStatusActions(bag: Bag) {
	const runWithToast = useToastAction();

	function buildAction({ label, icon, status, successMessage }: Transition) {
		return { label, icon, onPress: () => runWithToast(changeBagStatus(bag.id, status), successMessage) };
	}

	return {
		primaryAction: buildAction(PRIMARY_TRANSITIONS[bag.status]),
		reopenAction: buildAction(PRIMARY_TRANSITIONS.completed),
		undoOpenAction: bag.status === "open" && bag.shotCount === 0 ? buildAction(UNDO_OPEN_TRANSITION) : null,
	};
}
