import { type EventSubscription, type Permission, PermissionsAndroid, Platform } from "react-native";
import { BleScanMode, BleState } from "react-native-ble-manager";

import type { BluetoothGateway, BluetoothStatus } from "@/app/core/scale/bluetooth.gateway";

import { startBleManager, waitForKnownState } from "./bleManager";

const ANDROID_12_API_LEVEL = 31;
const BASE_UUID_PATTERN = /^0000(.{4})-0000-1000-8000-00805f9b34fb$/;

function listRuntimePermissions(): Permission[] {
	if (Platform.OS !== "android") return [];
	return Platform.Version >= ANDROID_12_API_LEVEL
		? ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]
		: ["android.permission.ACCESS_FINE_LOCATION"];
}

function normalizeUuid(uuid: string): string {
	return uuid.toLowerCase().replace(BASE_UUID_PATTERN, "$1");
}

function throwIfAborted(signal: AbortSignal) {
	if (signal.aborted) throw new Error("The Bluetooth operation was aborted");
}

function removeOnAbort(signal: AbortSignal, subscription: EventSubscription) {
	signal.addEventListener("abort", () => subscription.remove());
}

/** Stopping a scan or closing a link fails only if it has already ended. */
function ignoreRejection() {}

async function getStatus(): Promise<BluetoothStatus> {
	for (const permission of listRuntimePermissions()) {
		if (!(await PermissionsAndroid.check(permission))) return "denied";
	}
	const state = await waitForKnownState();
	if (state === BleState.On) return "ready";
	if (state === BleState.Unauthorized) return "denied";
	return state === BleState.Unsupported ? "unsupported" : "off";
}

export const systemBluetooth: BluetoothGateway = {
	getStatus,

	async requestAccess() {
		if (Platform.OS === "android") await PermissionsAndroid.requestMultiple(listRuntimePermissions());
		return getStatus();
	},

	async startScan(onDiscovery, signal) {
		const manager = await startBleManager();
		if (signal.aborted) return;
		const subscription = manager.onDiscoverPeripheral(({ id, name, advertising }) => {
			const advertisedName = advertising.localName || name;
			if (advertisedName) onDiscovery({ id, name: advertisedName });
		});
		removeOnAbort(signal, subscription);
		signal.addEventListener("abort", () => void manager.stopScan().catch(ignoreRejection));
		// Unfiltered, because scales are recognized by name.
		await manager.scan({ scanMode: BleScanMode.LowLatency });
	},

	async connect(peripheralId, onDisconnect, signal) {
		const manager = await startBleManager();
		throwIfAborted(signal);
		signal.addEventListener("abort", () => void manager.disconnect(peripheralId).catch(ignoreRejection));
		await manager.connect(peripheralId);
		throwIfAborted(signal);
		// Subscribes after connecting, so that the previous link's disconnection is not attributed to this one.
		const disconnection = manager.onDisconnectPeripheral(({ peripheral }) => {
			if (peripheral === peripheralId) onDisconnect();
		});
		removeOnAbort(signal, disconnection);
		const { characteristics = [] } = await manager.retrieveServices(peripheralId);

		function getCharacteristic(uuid: string) {
			const match = characteristics.find(({ characteristic }) => normalizeUuid(characteristic) === uuid);
			if (!match) throw new Error(`The peripheral has no characteristic ${uuid}`);
			return match;
		}

		return {
			characteristicUuids: characteristics.map(({ characteristic }) => normalizeUuid(characteristic)),

			async subscribe(uuid, onNotification) {
				throwIfAborted(signal);
				const { service, characteristic } = getCharacteristic(uuid);
				const subscription = manager.onDidUpdateValueForCharacteristic((event) => {
					const isMatch = event.peripheral === peripheralId && normalizeUuid(event.characteristic) === uuid;
					if (isMatch) onNotification(event.value);
				});
				removeOnAbort(signal, subscription);
				await manager.startNotification(peripheralId, service, characteristic);
			},

			async write(uuid, bytes, writeType) {
				const { service, characteristic } = getCharacteristic(uuid);
				if (writeType === "withResponse") await manager.write(peripheralId, service, characteristic, bytes);
				else await manager.writeWithoutResponse(peripheralId, service, characteristic, bytes);
			},
		};
	},
};
