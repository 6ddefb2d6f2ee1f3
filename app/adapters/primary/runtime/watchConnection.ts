import NetInfo from "@react-native-community/netinfo";

import { connectionChanged, meteringChanged } from "@/app/core/device/device.reducer";
import type { AppDispatch } from "@/app/store/types";

/**
 * Returns a function that stops watching. The reports are only a hint: NetInfo sets `isConnected` to false
 * for an unknown state, and iOS delivers no change that happens in the background.
 */
export function watchConnection(dispatch: AppDispatch): () => void {
	// By default NetInfo tests reachability against a Google address on iOS.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	return NetInfo.addEventListener(({ isConnected, details }) => {
		dispatch(meteringChanged({ isMetered: details?.isConnectionExpensive !== false }));
		dispatch(connectionChanged({ isOnline: isConnected !== false }));
	});
}
