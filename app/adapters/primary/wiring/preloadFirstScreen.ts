import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { NavigationContainer } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { Screen } from "react-native-screens";

import { ShotRow } from "@/app/adapters/primary/react/features/shots/components/ShotRow";
import { ShotsScreen } from "@/app/adapters/primary/react/features/shots/screens/ShotsScreen";
import { SignedInNavigator } from "@/app/adapters/primary/react/navigation/SignedInNavigator";
import { TabNavigator } from "@/app/adapters/primary/react/navigation/TabNavigator";

/** Evaluates the largest modules of the first screen. With inline requires, a reference to an import does that. */
export function preloadFirstScreen(): unknown[] {
	return [
		NavigationContainer,
		SignedInNavigator,
		TabNavigator,
		Screen,
		BottomSheetModalProvider,
		FlashList,
		ShotsScreen,
		ShotRow,
		format,
	];
}
