import NetInfo from "@react-native-community/netinfo";

import { connectionChanged } from "@/app/core/device/device.reducer";
import type { AppDispatch } from "@/app/store/types";

/** Returns a function that stops watching. */
export function watchConnection(dispatch: AppDispatch): () => void {
	// By default NetInfo tests reachability against a Google address on iOS.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	return NetInfo.addEventListener(({ isConnected }) => {
		// An unknown state (null) counts as online, so that a request is at least attempted.
		dispatch(connectionChanged({ isOnline: isConnected !== false }));
	});
}
