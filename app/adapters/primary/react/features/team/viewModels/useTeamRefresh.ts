import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { selectIsSessionExpired } from "@/app/core/account/account.selector";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { refreshTeams } from "@/app/core/team/usecases/refreshTeams";

/** Refreshes the cached account and team data when the screen gains focus, and then on foreground and reconnection. */
export function useTeamRefresh() {
	const dispatch = useAppDispatch();
	const isFocused = useIsFocused();
	const isOnline = useAppSelector(selectIsOnline);
	const isSessionExpired = useAppSelector(selectIsSessionExpired);
	const canSendRequests = isOnline && !isSessionExpired;
	const { runAction, isRunning, errorMessage } = useAsyncAction(() => dispatch(refreshTeams()));

	const startRefresh = useEffectEvent(runAction);
	useEffect(() => {
		if (!isFocused || !canSendRequests) return;
		void startRefresh();
		const subscription = AppState.addEventListener("change", (status) => {
			if (status === "active") void startRefresh();
		});
		return () => subscription.remove();
	}, [isFocused, canSendRequests]);

	return {
		isOnline,
		isSessionExpired,
		canSendRequests,
		isRefreshing: isRunning,
		errorMessage,
		retryRefresh: runAction,
	};
}

export type TeamRefresh = ReturnType<typeof useTeamRefresh>;
