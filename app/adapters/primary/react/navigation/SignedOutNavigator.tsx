import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { SignInScreen } from "@/app/adapters/primary/react/features/account/screens/SignInScreen";

import { renderScreenBoundary } from "./renderScreenBoundary";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedOutNavigator() {
	return (
		<Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
			<Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
		</Stack.Navigator>
	);
}
