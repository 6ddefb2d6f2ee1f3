import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AccountScreen } from "@/app/adapters/primary/react/features/account/screens/AccountScreen";
import { ChangePasswordScreen } from "@/app/adapters/primary/react/features/account/screens/ChangePasswordScreen";
import { DeleteAccountScreen } from "@/app/adapters/primary/react/features/account/screens/DeleteAccountScreen";
import { DisplayNameScreen } from "@/app/adapters/primary/react/features/account/screens/DisplayNameScreen";
import { useIsSessionExpired } from "@/app/adapters/primary/react/features/account/viewModels/useIsSessionExpired";
import { BagDetailScreen } from "@/app/adapters/primary/react/features/bags/screens/BagDetailScreen";
import { BagFormScreen } from "@/app/adapters/primary/react/features/bags/screens/BagFormScreen";
import { CareTaskFormScreen } from "@/app/adapters/primary/react/features/care/screens/CareTaskFormScreen";
import { CompareShotsScreen } from "@/app/adapters/primary/react/features/dialIn/screens/CompareShotsScreen";
import { EquipmentDetailScreen } from "@/app/adapters/primary/react/features/equipment/screens/EquipmentDetailScreen";
import { EquipmentFormScreen } from "@/app/adapters/primary/react/features/equipment/screens/EquipmentFormScreen";
import { QuickSetupScreen } from "@/app/adapters/primary/react/features/equipment/screens/QuickSetupScreen";
import { SetupFormScreen } from "@/app/adapters/primary/react/features/equipment/screens/SetupFormScreen";
import { DialFormScreen } from "@/app/adapters/primary/react/features/grinders/screens/DialFormScreen";
import { GrinderScreen } from "@/app/adapters/primary/react/features/grinders/screens/GrinderScreen";
import { MembersScreen } from "@/app/adapters/primary/react/features/team/screens/MembersScreen";
import { TeamScreen } from "@/app/adapters/primary/react/features/team/screens/TeamScreen";
import { WorkspacesScreen } from "@/app/adapters/primary/react/features/team/screens/WorkspacesScreen";
import { InsightBagsScreen } from "@/app/adapters/primary/react/features/insights/screens/InsightBagsScreen";
import { InsightShotsScreen } from "@/app/adapters/primary/react/features/insights/screens/InsightShotsScreen";
import { ExportScreen } from "@/app/adapters/primary/react/features/transfer/screens/ExportScreen";
import { ImportScreen } from "@/app/adapters/primary/react/features/transfer/screens/ImportScreen";
import { ShotDetailScreen } from "@/app/adapters/primary/react/features/shots/screens/ShotDetailScreen";
import { ShotFormScreen } from "@/app/adapters/primary/react/features/shots/screens/ShotFormScreen";
import { CoffeeUseFormScreen } from "@/app/adapters/primary/react/features/stock/screens/CoffeeUseFormScreen";
import { PortionBatchFormScreen } from "@/app/adapters/primary/react/features/stock/screens/PortionBatchFormScreen";
import { ScaleScreen } from "@/app/adapters/primary/react/features/scale/screens/ScaleScreen";
import { ReviewScreen } from "@/app/adapters/primary/react/features/sync/screens/ReviewScreen";

import { renderScreenBoundary } from "./renderScreenBoundary";
import type { StackRoutes } from "./routes";
import { signInScreens } from "./SignedOutNavigator";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedInNavigator() {
	const isSessionExpired = useIsSessionExpired();
	return (
		<Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
			{/* A full-screen back swipe on iOS would take sideways drags from the compass. */}
			<Stack.Screen
				name="ShotForm"
				getComponent={() => ShotFormScreen}
				options={{ fullScreenGestureEnabled: false }}
			/>
			<Stack.Screen name="ShotDetail" getComponent={() => ShotDetailScreen} />
			<Stack.Screen name="CompareShots" getComponent={() => CompareShotsScreen} />
			<Stack.Screen name="BagDetail" getComponent={() => BagDetailScreen} />
			<Stack.Screen name="BagForm" getComponent={() => BagFormScreen} />
			<Stack.Screen name="CoffeeUseForm" getComponent={() => CoffeeUseFormScreen} />
			<Stack.Screen name="PortionBatchForm" getComponent={() => PortionBatchFormScreen} />
			<Stack.Screen name="EquipmentForm" getComponent={() => EquipmentFormScreen} />
			<Stack.Screen name="EquipmentDetail" getComponent={() => EquipmentDetailScreen} />
			<Stack.Screen name="CareTaskForm" getComponent={() => CareTaskFormScreen} />
			<Stack.Screen name="Grinder" getComponent={() => GrinderScreen} />
			<Stack.Screen name="DialForm" getComponent={() => DialFormScreen} />
			<Stack.Screen name="SetupForm" getComponent={() => SetupFormScreen} />
			<Stack.Screen name="QuickSetup" getComponent={() => QuickSetupScreen} />
			<Stack.Screen name="InsightBags" getComponent={() => InsightBagsScreen} />
			<Stack.Screen name="InsightShots" getComponent={() => InsightShotsScreen} />
			<Stack.Screen name="Import" getComponent={() => ImportScreen} />
			<Stack.Screen name="Export" getComponent={() => ExportScreen} />
			<Stack.Screen name="Account" getComponent={() => AccountScreen} />
			<Stack.Screen name="DisplayName" getComponent={() => DisplayNameScreen} />
			<Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
			<Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
			<Stack.Screen name="Team" getComponent={() => TeamScreen} />
			<Stack.Screen name="Members" getComponent={() => MembersScreen} />
			<Stack.Screen name="Workspaces" getComponent={() => WorkspacesScreen} />
			<Stack.Screen name="Scale" getComponent={() => ScaleScreen} />
			{/* A changed key removes these screens from the stack, which ends the sign-in flow. */}
			<Stack.Group navigationKey={isSessionExpired ? "expired" : "active"}>{signInScreens}</Stack.Group>
			<Stack.Screen name="Review" getComponent={() => ReviewScreen} />
		</Stack.Navigator>
	);
}
