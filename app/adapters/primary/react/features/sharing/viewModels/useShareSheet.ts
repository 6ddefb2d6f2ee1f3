import { useEffect, useEffectEvent, useState } from "react";

import { useIsSessionExpired } from "@/app/adapters/primary/react/features/account/viewModels/useIsSessionExpired";
import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { shareText } from "@/app/core/device/usecases/shareText";
import { selectShareUrl } from "@/app/core/sharing/sharing.reducer";
import {
	copyShareLink,
	createShareLink,
	disableShareLink,
	loadShareLink,
} from "@/app/core/sharing/usecases/shareLinks";

/** Looks up the shot's link while the sheet is open. Only `createLink` makes the shot public. */
export function useShareSheet(shotId: string, isOpen: boolean, onClose: () => void) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { showToast } = useToast();
	const isOnline = useAppSelector(selectIsOnline);
	const isSessionExpired = useIsSessionExpired();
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
	const creating = useAsyncAction(() => dispatch(createShareLink(shotId)));
	const actions = [creating, disabling, copying, sending];
	const loading = useAsyncAction(() => {
		for (const action of actions) action.clearError();
		return dispatch(loadShareLink(shotId));
	});

	// `loading.isRunning` is still false in the render before the effect starts the lookup.
	const [isLookupSettled, setIsLookupSettled] = useState(false);
	const loadLink = useEffectEvent(loading.runAction);
	useEffect(() => {
		if (!isOpen || !isOnline || isSessionExpired) return;
		let isCurrent = true;
		void loadLink().then(() => {
			if (isCurrent) setIsLookupSettled(true);
		});
		return () => {
			isCurrent = false;
			setIsLookupSettled(false);
		};
	}, [isOpen, isOnline, isSessionExpired]);

	function openSignIn() {
		onClose();
		navigation.navigate("SignIn");
	}

	return {
		isOnline,
		isSessionExpired,
		openSignIn,
		url,
		isLoading: !isLookupSettled || loading.isRunning,
		loadError: loading.errorMessage,
		loadLink: loading.runAction,
		isCreating: creating.isRunning,
		createLink: creating.runAction,
		copyLink: copying.runAction,
		sendLink: sending.runAction,
		disableLink: disabling.runAction,
		isDisabling: disabling.isRunning,
		actionError: actions.find(({ errorMessage }) => errorMessage)?.errorMessage,
	};
}
