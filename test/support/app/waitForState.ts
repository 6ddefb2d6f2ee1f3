import type { AppStore } from "@/app/store/createStore";
import type { AppState } from "@/app/store/types";

export function waitForState(store: AppStore, predicate: (state: AppState) => boolean): Promise<void> {
	return new Promise((resolve) => {
		if (predicate(store.getState())) return resolve();
		const unsubscribe = store.subscribe(() => {
			if (!predicate(store.getState())) return;
			unsubscribe();
			resolve();
		});
	});
}
