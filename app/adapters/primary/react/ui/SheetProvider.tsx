import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SearchSheetProvider } from "./picker/SearchSheetProvider";
import { createSheetRegistry, SheetRegistryContext, useHasOpenSheet } from "./SheetRegistryContext";

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
	const [registry] = useState(createSheetRegistry);
	return (
		<SheetRegistryContext value={registry}>
			<BottomSheetModalProvider>
				<SearchSheetProvider>
					<ScreenContainer>{children}</ScreenContainer>
				</SearchSheetProvider>
			</BottomSheetModalProvider>
		</SheetRegistryContext>
	);
}

function ScreenContainer({ children }: { children: ReactNode }) {
	const hasOpenSheet = useHasOpenSheet();
	return (
		<View aria-hidden={hasOpenSheet} collapsable={false} style={styles.screens}>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	screens: { flex: 1 },
});
