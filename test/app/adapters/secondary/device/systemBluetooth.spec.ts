import { EventEmitter } from "node:events";

import { NativeModules, PermissionsAndroid, Platform } from "react-native";

import { systemBluetooth } from "@/app/adapters/secondary/device/systemBluetooth";

// The library's JavaScript runs unmocked, over `nativeModule`.
NativeModules.BleManager = {};

const LONG_UUID = "0000FFF4-0000-1000-8000-00805F9B34FB";
const events = new EventEmitter();

/** A native method takes its callback as the last argument. */
function mockMethod(...results: unknown[]) {
	return jest.fn((...methodArguments) => methodArguments.at(-1)(...results));
}

function mockEvent(name: string) {
	return (listener: () => void) => {
		events.on(name, listener);
		return { remove: () => events.off(name, listener) };
	};
}

function mockNativeModule(state = "on") {
	const nativeModule = {
		isStarted: mockMethod(null, false),
		start: mockMethod(),
		checkState: mockMethod(state),
		scan: mockMethod(),
		stopScan: mockMethod(),
		connect: mockMethod(),
		disconnect: mockMethod(),
		retrieveServices: mockMethod(null, { characteristics: [{ service: "FFF0", characteristic: LONG_UUID }] }),
		startNotification: mockMethod(),
		write: mockMethod(),
		onDidUpdateState: mockEvent("state"),
		onDiscoverPeripheral: mockEvent("discovery"),
		onDisconnectPeripheral: mockEvent("disconnection"),
		onDidUpdateValueForCharacteristic: mockEvent("value"),
	};
	Object.assign(NativeModules.BleManager, nativeModule);
	return nativeModule;
}

beforeEach(() => {
	events.removeAllListeners();
	jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
});

test.each([
	["on", "ready"],
	["off", "off"],
	["turning_on", "off"],
	["unauthorized", "denied"],
	["unsupported", "unsupported"],
])("maps the state %s to the status %s", async (state, expectedStatus) => {
	mockNativeModule(state);

	expect(await systemBluetooth.getStatus()).toBe(expectedStatus);
});

test("waits while the state is unknown", async () => {
	mockNativeModule("unknown");
	setTimeout(() => events.emit("state", { state: "unauthorized" }));

	expect(await systemBluetooth.getStatus()).toBe("denied");
});

test("a scan reports named peripherals until it is aborted", async () => {
	const { stopScan } = mockNativeModule();
	const controller = new AbortController();
	const onDiscovery = jest.fn();
	await systemBluetooth.startScan(onDiscovery, controller.signal);

	events.emit("discovery", { id: "a", advertising: {} });
	events.emit("discovery", { id: "b", advertising: { localName: "FELICITA" } });
	controller.abort();
	events.emit("discovery", { id: "c", name: "Decent Scale", advertising: {} });

	expect(onDiscovery.mock.calls).toEqual([[{ id: "b", name: "FELICITA" }]]);
	expect(stopScan).toHaveBeenCalled();
});

test("delivers its peripheral's notifications, whichever form their UUID has", async () => {
	mockNativeModule();
	const onNotification = jest.fn();
	const link = await systemBluetooth.connect("a", jest.fn(), new AbortController().signal);
	await link.subscribe("fff4", onNotification);

	events.emit("value", { peripheral: "a", characteristic: LONG_UUID, value: [1] });
	events.emit("value", { peripheral: "a", characteristic: "FFF4", value: [2] });
	events.emit("value", { peripheral: "b", characteristic: "FFF4", value: [3] });

	expect(onNotification.mock.calls).toEqual([[[1]], [[2]]]);
});

test("writes to the service that holds the characteristic", async () => {
	const { write } = mockNativeModule();
	const link = await systemBluetooth.connect("a", jest.fn(), new AbortController().signal);

	await link.write("fff4", [1, 2], "withResponse");

	expect(write).toHaveBeenCalledWith("a", "FFF0", LONG_UUID, [1, 2], 20, expect.any(Function));
});

test("aborting a link disconnects and removes its listeners", async () => {
	const { disconnect } = mockNativeModule();
	const controller = new AbortController();
	const link = await systemBluetooth.connect("a", jest.fn(), controller.signal);
	await link.subscribe("fff4", jest.fn());

	controller.abort();

	expect(disconnect).toHaveBeenCalledWith("a", true, expect.any(Function));
	expect(events.eventNames()).toEqual([]);
});

if (Platform.OS === "android") {
	test.each([
		[30, ["android.permission.ACCESS_FINE_LOCATION"]],
		[31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
	])("API level %i requests %j", async (apiLevel, expectedPermissions) => {
		mockNativeModule();
		jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
		const requestMultiple = jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation();

		await systemBluetooth.requestAccess();

		expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
	});

	test("does not start the manager without the permission", async () => {
		const { start } = mockNativeModule();
		jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);

		expect(await systemBluetooth.getStatus()).toBe("denied");
		expect(start).not.toHaveBeenCalled();
	});
}
