import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SearchSheetProvider } from "./picker/SearchSheetProvider";
import { SheetRegistryContext } from "./SheetRegistryContext";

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
				<SearchSheetProvider>
					<View aria-hidden={!areAllClosed} collapsable={false} style={styles.screens}>
						{children}
					</View>
				</SearchSheetProvider>
			</BottomSheetModalProvider>
		</SheetRegistryContext>
	);
}

const styles = StyleSheet.create({
	screens: { flex: 1 },
});
