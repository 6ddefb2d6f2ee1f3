import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { CareDueBadge } from "@/app/adapters/primary/react/features/care/components/CareDueBadge";
import { useTabPrefetch } from "@/app/adapters/primary/react/features/startup/viewModels/useTabPrefetch";
import { TeamNoticeBadge } from "@/app/adapters/primary/react/features/team/components/TeamNoticeBadge";
import { useIsPainted } from "@/app/adapters/primary/react/hooks/useIsPainted";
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

interface TabButtonProps extends Pick<BottomTabBarProps, "navigation"> {
	route: { key: string; name: string };
	isSelected: boolean;
	isBadgeEnabled: boolean;
}

const TabButton = memo(function TabButton({ route, navigation, isSelected, isBadgeEnabled }: TabButtonProps) {
	const tone = isSelected ? "crema" : "faint";
	const icon = TAB_ICONS[route.name];
	const prefetchTab = useTabPrefetch(route.name);

	function selectTab() {
		const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
		if (!event.defaultPrevented) navigation.navigate(route.name);
	}

	return (
		<Touchable
			role="tab"
			aria-selected={isSelected}
			onPressIn={prefetchTab}
			onPress={selectTab}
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
			{isBadgeEnabled && route.name === "Equipment" && <CareDueBadge />}
			{isBadgeEnabled && route.name === "Settings" && <TeamNoticeBadge />}
		</Touchable>
	);
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	// The badges and their queries must not delay the first screen.
	const isPainted = useIsPainted(true);
	return (
		<View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
			{state.routes.map((route, index) => (
				<TabButton
					key={route.key}
					route={route}
					navigation={navigation}
					isSelected={index === state.index}
					isBadgeEnabled={isPainted}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
	tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 9, paddingBottom: spacing.xs },
});
