import { useEffect, useEffectEvent } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { shareText } from "@/app/core/device/usecases/shareText";
import { selectShareUrl } from "@/app/core/sharing/sharing.reducer";
import { copyShareLink, createShareLink, disableShareLink } from "@/app/core/sharing/usecases/shareLinks";

/** Creates the shot's link when the sheet opens, or when the connection returns while it is open. */
export function useShareSheet(shotId: string, isOpen: boolean, onClose: () => void) {
	const dispatch = useAppDispatch();
	const { showToast } = useToast();
	const isOnline = useAppSelector(selectIsOnline);
	const url = useAppSelector((state) => selectShareUrl(state, shotId));

	const copying = useAsyncAction(async (linkUrl: string) => {
		await dispatch(copyShareLink(linkUrl));
		showToast("Link copied");
	}, "The link couldn’t be copied.");
	const sending = useAsyncAction(
		(linkUrl: string) => dispatch(shareText(linkUrl)),
		"The link couldn’t be sent.",
	);
	const disabling = useAsyncAction(async () => {
		await dispatch(disableShareLink(shotId));
		onClose();
		showToast("Link disabled");
	});
	const creating = useAsyncAction(() => {
		for (const action of [copying, sending, disabling]) action.clearError();
		return dispatch(createShareLink(shotId));
	});

	const createLink = useEffectEvent(creating.runAction);
	useEffect(() => {
		if (isOpen && isOnline) void createLink();
	}, [isOpen, isOnline]);

	return {
		isOnline,
		url,
		isCreating: creating.isRunning,
		creationError: creating.errorMessage,
		retryCreation: creating.runAction,
		copyLink: copying.runAction,
		sendLink: sending.runAction,
		disableLink: disabling.runAction,
		isDisabling: disabling.isRunning,
		actionError: disabling.errorMessage ?? copying.errorMessage ?? sending.errorMessage,
	};
}
