import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AccountDeletedScreen } from "@/app/adapters/primary/react/features/account/screens/AccountDeletedScreen";
import { ExportScreen } from "@/app/adapters/primary/react/features/transfer/screens/ExportScreen";

import { renderScreenBoundary } from "./renderScreenBoundary";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

export function DeletedAccountNavigator() {
	return (
		<Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
			<Stack.Screen name="AccountDeleted" getComponent={() => AccountDeletedScreen} />
			<Stack.Screen name="Export" getComponent={() => ExportScreen} />
		</Stack.Navigator>
	);
}
