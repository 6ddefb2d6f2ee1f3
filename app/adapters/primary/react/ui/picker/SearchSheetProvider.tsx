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
	status: "unmounted" | "preloaded" | "open" | "exiting";
	picker: Picker | null;
}

type SheetAction = { type: "show"; picker: Picker } | { type: "preload" | "hide" | "exit" };

function reduceSheetState(state: SheetState, action: SheetAction): SheetState {
	const { key, status } = state;
	switch (action.type) {
		case "preload":
			return status === "unmounted" ? { ...state, status: "preloaded" } : state;
		case "show":
			return { key: status === "exiting" ? key + 1 : key, status: "open", picker: action.picker };
		case "hide":
			return status === "open" ? { ...state, status: "exiting" } : state;
		case "exit":
			return { key: key + 1, status: "unmounted", picker: null };
	}
}

function preloadSheet(dispatch: Dispatch<SheetAction>) {
	startTransition(() => dispatch({ type: "preload" }));
}

const DispatchContext = createContext<Dispatch<SheetAction>>(() => undefined);

/** Hosts the sheet of every picker with a search field. Mounting it takes longer than filling it, so it is preloaded. */
export function SearchSheetProvider({ children }: { children: ReactNode }) {
	const [{ key, status, picker }, dispatch] = useReducer(reduceSheetState, {
		key: 0,
		status: "unmounted",
		picker: null,
	});

	function replaceSheet() {
		dispatch({ type: "exit" });
		preloadSheet(dispatch);
	}

	return (
		<DispatchContext value={dispatch}>
			{children}
			{(picker !== null || status === "preloaded") && (
				<SearchSheet key={key} picker={picker} isOpen={status === "open"} onExit={replaceSheet} />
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

/** Mounts the closed sheet in a background render, once `isEnabled` is true. */
export function usePreloadSearchSheet(isEnabled: boolean) {
	const dispatch = use(DispatchContext);
	useEffect(() => {
		if (isEnabled) preloadSheet(dispatch);
	}, [dispatch, isEnabled]);
}
