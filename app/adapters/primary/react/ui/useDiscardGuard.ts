import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

/** Blocks navigation away from a dirty form until the user answers a DiscardSheet. */
export function useDiscardGuard(isDirty: boolean, { onDiscard }: { onDiscard?: () => void } = {}) {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
	const isLeaveAllowed = useRef(false);

	usePreventRemove(isDirty, ({ data }) => {
		if (isLeaveAllowed.current) navigation.dispatch(data.action);
		else setBlockedAction(data.action);
	});

	const allowLeave = useCallback(() => {
		isLeaveAllowed.current = true;
	}, []);

	function discardChanges() {
		if (!blockedAction) return;
		setBlockedAction(null);
		onDiscard?.();
		navigation.dispatch(blockedAction);
	}

	return {
		/** Call after a successful save, before navigating. */
		allowLeave,
		sheetProps: {
			isOpen: blockedAction !== null,
			onClose: () => setBlockedAction(null),
			onConfirm: discardChanges,
		},
	};
}
