import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type SheetRegistry = {
	/** True from the moment the last sheet closes, while its exit animation is still running. */
	areAllClosed: boolean;
	/** Counts a sheet as open until the returned function is called. */
	registerOpenSheet: () => () => void;
};

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
	const [openSheetCount, setOpenSheetCount] = useState(0);
	const areAllClosed = openSheetCount === 0;
	const registerOpenSheet = useCallback(() => {
		setOpenSheetCount((count) => count + 1);
		return () => setOpenSheetCount((count) => count - 1);
	}, []);
	const registry = useMemo(() => ({ areAllClosed, registerOpenSheet }), [areAllClosed, registerOpenSheet]);

	return (
		<SheetRegistryContext value={registry}>
			<BottomSheetModalProvider>
				<View aria-hidden={!areAllClosed} collapsable={false} style={styles.screens}>
					{children}
				</View>
			</BottomSheetModalProvider>
		</SheetRegistryContext>
	);
}

const styles = StyleSheet.create({
	screens: { flex: 1 },
});
