import { act } from "@testing-library/react-native";

/** Returns a function that runs the idle callbacks requested since its last call. */
export function recordIdleCallbacks() {
	const { mock } = jest.spyOn(globalThis, "requestIdleCallback");
	return function runIdleCallbacks() {
		return act(async () => {
			for (const [callback] of mock.calls.splice(0)) callback({ didTimeout: false, timeRemaining: () => 50 });
		});
	};
}
