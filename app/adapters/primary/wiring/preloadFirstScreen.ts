import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { BottomTabBar } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Screen } from "react-native-screens";

import { ShotList } from "@/app/adapters/primary/react/features/shots/components/list/ShotList";
import { ShotRow } from "@/app/adapters/primary/react/features/shots/components/ShotRow";
import { ShotsScreen } from "@/app/adapters/primary/react/features/shots/screens/ShotsScreen";
import { CompassDot } from "@/app/adapters/primary/react/features/taste/components/CompassDot";
import { SignedInNavigator } from "@/app/adapters/primary/react/navigation/SignedInNavigator";
import { TabBar } from "@/app/adapters/primary/react/navigation/TabBar";
import { TabNavigator } from "@/app/adapters/primary/react/navigation/TabNavigator";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { FloatingButton } from "@/app/adapters/primary/react/ui/FloatingButton";
import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { ClockGateway } from "@/app/core/device/device.gateway";

/** With inline requires, a reference to an import evaluates its module. */
const MODULE_GROUPS = [
	() => [GestureHandlerRootView],
	() => [KeyboardProvider, SafeAreaProvider],
	() => [NavigationContainer, SignedInNavigator, TabNavigator, Screen, BottomSheetModalProvider],
	() => [FlashList],
	() => [BottomTabBar, TabBar, TabScreen, Text],
	() => [Button, FloatingButton, Chip, FigureRow],
	() => [ShotsScreen, ShotList, ShotRow, CompassDot, format],
];

/** Evaluates the first screen's largest modules in groups, between which the database's calls can proceed. */
export async function preloadFirstScreen(clock: ClockGateway): Promise<void> {
	for (const evaluateGroup of MODULE_GROUPS) {
		await clock.waitForIdle();
		evaluateGroup();
	}
}
