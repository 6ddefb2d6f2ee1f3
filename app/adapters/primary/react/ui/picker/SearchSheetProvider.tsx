import {
	createContext,
	type Dispatch,
	type ReactNode,
	startTransition,
	use,
	useEffect,
	useLayoutEffect,
	useReducer,
} from "react";

import { useOpenSheet } from "../useOpenSheet";
import type { Picker } from "./picker.model";
import { SearchSheet } from "./SearchSheet";

interface SheetState {
	/** Each opening gets a new sheet, so that none inherits an interrupted animation or a scroll position. */
	key: number;
	status: "unmounted" | "preloadRequested" | "preloaded" | "open" | "exiting";
	picker: Picker | null;
}

type SheetAction =
	{ type: "show"; picker: Picker } | { type: "requestPreload" | "preload" | "hide" | "exit" };

function reduceSheetState(state: SheetState, action: SheetAction): SheetState {
	const { key, status } = state;
	switch (action.type) {
		case "requestPreload":
			return status === "unmounted" ? { ...state, status: "preloadRequested" } : state;
		case "preload":
			return status === "preloadRequested" ? { ...state, status: "preloaded" } : state;
		case "show":
			return { key: status === "exiting" ? key + 1 : key, status: "open", picker: action.picker };
		case "hide":
			return status === "open" ? { ...state, status: "exiting" } : state;
		case "exit":
			return { key: key + 1, status: "preloadRequested", picker: null };
	}
}

const DispatchContext = createContext<Dispatch<SheetAction>>(() => undefined);

/** Hosts the sheet of every picker with a search field. Mounting it takes longer than filling it, so it is preloaded. */
export function SearchSheetProvider({ children }: { children: ReactNode }) {
	const [{ key, status, picker }, dispatch] = useReducer(reduceSheetState, {
		key: 0,
		status: "unmounted",
		picker: null,
	});

	useEffect(() => {
		if (status !== "preloadRequested") return;
		const idleRequest = requestIdleCallback(() => startTransition(() => dispatch({ type: "preload" })));
		return () => cancelIdleCallback(idleRequest);
	}, [status]);

	return (
		<DispatchContext value={dispatch}>
			{children}
			{(picker !== null || status === "preloaded") && (
				<SearchSheet
					key={key}
					picker={picker}
					isOpen={status === "open"}
					onExit={() => dispatch({ type: "exit" })}
				/>
			)}
		</DispatchContext>
	);
}

/** Shows `picker` in the provider's sheet while it is mounted. */
export function SearchSheetPortal({ picker }: { picker: Picker }) {
	const dispatch = use(DispatchContext);
	useOpenSheet(picker.onClose);
	useLayoutEffect(() => dispatch({ type: "show", picker }), [dispatch, picker]);
	useLayoutEffect(() => () => dispatch({ type: "hide" }), [dispatch]);
	return null;
}

/** Mounts the closed sheet at the first idle time after `isEnabled` becomes true. */
export function usePreloadSearchSheet(isEnabled: boolean) {
	const dispatch = use(DispatchContext);
	useEffect(() => {
		if (isEnabled) dispatch({ type: "requestPreload" });
	}, [dispatch, isEnabled]);
}
