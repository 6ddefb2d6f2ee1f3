import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { BagsScreen } from "@/app/adapters/primary/react/features/bags/screens/BagsScreen";
import { EquipmentScreen } from "@/app/adapters/primary/react/features/equipment/screens/EquipmentScreen";
import { InsightsScreen } from "@/app/adapters/primary/react/features/insights/screens/InsightsScreen";
import { SettingsScreen } from "@/app/adapters/primary/react/features/settings/screens/SettingsScreen";
import { ShotsScreen } from "@/app/adapters/primary/react/features/shots/screens/ShotsScreen";
import { useTimeZoneReload } from "@/app/adapters/primary/react/hooks/useTimeZoneReload";

import { renderScreenBoundary } from "./renderScreenBoundary";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
	return <TabBar {...props} />;
}

export function TabNavigator() {
	// Every form, timer and import is a screen above the tabs.
	useTimeZoneReload();
	return (
		<Tabs.Navigator
			tabBar={renderTabBar}
			screenLayout={renderScreenBoundary}
			screenOptions={{ headerShown: false }}
		>
			<Tabs.Screen name="Shots" getComponent={() => ShotsScreen} />
			<Tabs.Screen name="Bags" getComponent={() => BagsScreen} />
			<Tabs.Screen name="Insights" getComponent={() => InsightsScreen} />
			<Tabs.Screen name="Equipment" getComponent={() => EquipmentScreen} />
			<Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
		</Tabs.Navigator>
	);
}
