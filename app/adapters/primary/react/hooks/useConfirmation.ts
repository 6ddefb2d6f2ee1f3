import { useState } from "react";

import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";

/** The state of a ConfirmSheet that runs `action` on a target, and closes when that succeeds. */
export function useConfirmation<Target>(action: (target: Target) => Promise<void>) {
	const [target, setTarget] = useState<Target | null>(null);
	const { runAction, isRunning, errorMessage, clearError } = useAsyncAction(async () => {
		if (target !== null) await action(target);
		setTarget(null);
	});

	function requestConfirmation(newTarget: Target) {
		clearError();
		setTarget(newTarget);
	}

	return {
		target,
		requestConfirmation,
		sheetProps: {
			isOpen: target !== null,
			isBusy: isRunning,
			error: errorMessage,
			onConfirm: runAction,
			onClose: () => setTarget(null),
		},
	};
}
