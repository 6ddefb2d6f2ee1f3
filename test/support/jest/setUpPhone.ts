import { configure } from "@testing-library/react-native";

import type { AppStore } from "@/app/store/createStore";

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack trace for each element, and Jest raises the limit from this default to 100 frames.
Error.stackTraceLimit = 10;

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: jest.fn(() => null),
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock("@react-native-community/netinfo", () =>
	jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("react-native-keyboard-controller", () =>
	jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
	"react-native-safe-area-context",
	() => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// React Native provides these. No idle callback runs unless a spec calls it.
Object.assign(globalThis, { requestIdleCallback: () => 0, cancelIdleCallback: () => undefined });

// FlashList renders no row until it has measured itself, and Jest has no layout engine.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The test renderer creates no native views, and a sheet warns about a scroll view without a node handle.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

const mockStores: AppStore[] = [];

jest.mock("@/app/store/createStore", () => ({
	createStore(...storeArguments: unknown[]) {
		const store = jest.requireActual("@/app/store/createStore").createStore(...storeArguments);
		mockStores.push(store);
		return store;
	},
}));

// RTK Query starts a 60 s timer for each query that loses its last subscriber, which would keep Jest running.
afterAll(() => {
	for (const store of mockStores) {
		store.dispatch(jest.requireActual("@/app/store/queryApi").queryApi.util.resetApiState());
	}
});
