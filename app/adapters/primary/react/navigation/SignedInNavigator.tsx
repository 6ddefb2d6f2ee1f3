import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { renderScreenBoundary } from "./renderScreenBoundary";
import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedInNavigator() {
	return (
		<Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
		</Stack.Navigator>
	);
}
