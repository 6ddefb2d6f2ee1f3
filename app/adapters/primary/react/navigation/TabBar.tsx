import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";

import { CareDueBadge } from "@/app/adapters/primary/react/features/care/components/CareDueBadge";
import { TeamNoticeBadge } from "@/app/adapters/primary/react/features/team/components/TeamNoticeBadge";
import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Icon, type IconName } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";

const TAB_ICONS: Record<string, IconName> = {
	Shots: "cafe",
	Bags: "bag",
	Insights: "stats-chart",
	Equipment: "construct",
	Settings: "settings",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	function selectTab(route: { key: string; name: string }) {
		const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
		if (!event.defaultPrevented) navigation.navigate(route.name);
	}

	return (
		<View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
			{state.routes.map((route, index) => {
				const isSelected = index === state.index;
				const tone = isSelected ? "crema" : "faint";
				const icon = TAB_ICONS[route.name];
				return (
					<Touchable
						key={route.key}
						role="tab"
						aria-selected={isSelected}
						onPress={() => selectTab(route)}
						style={styles.tab}
					>
						{icon && <Icon name={icon} size={24} tone={tone} />}
						<Text
							variant="captionStrong"
							tone={tone}
							numberOfLines={1}
							adjustsFontSizeToFit
							maxFontSizeMultiplier={1.2}
						>
							{route.name}
						</Text>
						{route.name === "Equipment" && <CareDueBadge />}
						{route.name === "Settings" && <TeamNoticeBadge />}
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
	tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 9, paddingBottom: spacing.xs },
});
