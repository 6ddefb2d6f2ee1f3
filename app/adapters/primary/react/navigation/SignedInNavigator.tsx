import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { BagDetailScreen } from "@/app/adapters/primary/react/features/bags/screens/BagDetailScreen";
import { BagFormScreen } from "@/app/adapters/primary/react/features/bags/screens/BagFormScreen";
import { EquipmentFormScreen } from "@/app/adapters/primary/react/features/equipment/screens/EquipmentFormScreen";
import { SetupFormScreen } from "@/app/adapters/primary/react/features/equipment/screens/SetupFormScreen";
import { ExportScreen } from "@/app/adapters/primary/react/features/transfer/screens/ExportScreen";
import { ImportScreen } from "@/app/adapters/primary/react/features/transfer/screens/ImportScreen";
import { ShotDetailScreen } from "@/app/adapters/primary/react/features/shots/screens/ShotDetailScreen";
import { ShotFormScreen } from "@/app/adapters/primary/react/features/shots/screens/ShotFormScreen";

import { renderScreenBoundary } from "./renderScreenBoundary";
import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedInNavigator() {
	return (
		<Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
			<Stack.Screen name="ShotForm" getComponent={() => ShotFormScreen} />
			<Stack.Screen name="ShotDetail" getComponent={() => ShotDetailScreen} />
			<Stack.Screen name="BagDetail" getComponent={() => BagDetailScreen} />
			<Stack.Screen name="BagForm" getComponent={() => BagFormScreen} />
			<Stack.Screen name="EquipmentForm" getComponent={() => EquipmentFormScreen} />
			<Stack.Screen name="SetupForm" getComponent={() => SetupFormScreen} />
			<Stack.Screen name="Import" getComponent={() => ImportScreen} />
			<Stack.Screen name="Export" getComponent={() => ExportScreen} />
		</Stack.Navigator>
	);
}
