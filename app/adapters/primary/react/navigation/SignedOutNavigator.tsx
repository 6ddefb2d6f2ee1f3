import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { CreateAccountScreen } from "@/app/adapters/primary/react/features/account/screens/CreateAccountScreen";
import { EnterCodeScreen } from "@/app/adapters/primary/react/features/account/screens/EnterCodeScreen";
import { ForgotPasswordScreen } from "@/app/adapters/primary/react/features/account/screens/ForgotPasswordScreen";
import { SignInScreen } from "@/app/adapters/primary/react/features/account/screens/SignInScreen";

import { renderScreenBoundary } from "./renderScreenBoundary";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

/** Also part of the signed-in stack, for an expired session. */
export const signInScreens = (
	<>
		<Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
		<Stack.Screen name="CreateAccount" getComponent={() => CreateAccountScreen} />
		<Stack.Screen name="ForgotPassword" getComponent={() => ForgotPasswordScreen} />
		<Stack.Screen name="EnterCode" getComponent={() => EnterCodeScreen} />
	</>
);

export function SignedOutNavigator() {
	return (
		<Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
			{signInScreens}
		</Stack.Navigator>
	);
}
