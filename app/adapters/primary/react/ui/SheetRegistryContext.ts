import { createContext, use, useSyncExternalStore } from "react";

/** Counts the open sheets. As context state, each change would make React search every mounted screen. */
export function createSheetRegistry() {
	let openSheetCount = 0;
	const listeners = new Set<() => void>();

	function changeCount(difference: number) {
		openSheetCount += difference;
		for (const listener of listeners) listener();
	}

	return {
		hasOpenSheet: () => openSheetCount > 0,

		/** Counts a sheet as open until the returned function is called. */
		registerOpenSheet() {
			changeCount(1);
			return () => changeCount(-1);
		},

		subscribe(listener: () => void) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}

export const SheetRegistryContext = createContext(createSheetRegistry());

/** False from the moment the last sheet closes, while its exit animation is still running. */
export function useHasOpenSheet(): boolean {
	const { subscribe, hasOpenSheet } = use(SheetRegistryContext);
	return useSyncExternalStore(subscribe, hasOpenSheet);
}
