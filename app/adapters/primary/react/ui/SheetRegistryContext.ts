import { createContext } from "react";

type SheetRegistry = {
	/** True from the moment the last sheet closes, while its exit animation is still running. */
	areAllClosed: boolean;
	/** Counts a sheet as open until the returned function is called. */
	registerOpenSheet: () => () => void;
};

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);
