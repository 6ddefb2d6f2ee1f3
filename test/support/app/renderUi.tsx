import Ionicons from "@expo/vector-icons/Ionicons";
import { NavigationContainer } from "@react-navigation/native";
import { renderAsync } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";

import { SheetProvider } from "@/app/adapters/primary/react/ui/SheetProvider";
import { UiProviders } from "@/app/adapters/primary/react/ui/UiProviders";

function NullDatePicker() {
	return null;
}

function Providers({ children }: { children: ReactNode }) {
	return (
		<UiProviders DatePicker={NullDatePicker}>
			<NavigationContainer>
				<SheetProvider>{children}</SheetProvider>
			</NavigationContainer>
		</UiProviders>
	);
}

/** Renders a shared part with the UI providers and no store. */
export async function renderUi(element: ReactElement) {
	// An icon that mounts before its font has loaded sets state later, outside act().
	await Ionicons.loadFont();
	return renderAsync(element, { wrapper: Providers });
}
