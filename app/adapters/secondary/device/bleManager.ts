import BleManager, { BleState } from "react-native-ble-manager";

// Evaluating the library creates its native module. Inline requires defer this file until Bluetooth is used.

/** On iOS, the first start on a phone shows the permission prompt. */
export async function startBleManager(): Promise<typeof BleManager> {
	// A second start would replace the central manager on iOS, and register Android's receivers twice.
	if (!(await BleManager.isStarted())) await BleManager.start({ showAlert: false });
	return BleManager;
}

/** iOS reports "unknown" after a start, and for as long as its permission prompt is open. */
export async function waitForKnownState(): Promise<BleState> {
	await startBleManager();
	return new Promise((resolve) => {
		function handleState(state: BleState) {
			if (state === BleState.Unknown) return;
			subscription.remove();
			resolve(state);
		}
		const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
		void BleManager.checkState().then(handleState);
	});
}
