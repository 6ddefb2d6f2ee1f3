import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/app/adapters/primary/react/theme/layout";

import type { Action } from "./Button";
import { FloatingButton } from "./FloatingButton";
import { ScreenBody } from "./ScreenBody";
import { ScreenFrame } from "./ScreenFrame";
import { Text } from "./Text";

type TabScreenProps = {
	title: string;
	children: ReactNode;
	trailing?: ReactNode;
	floatingAction?: Action;
	isScrollable?: boolean;
};

export function TabScreen({
	title,
	children,
	trailing,
	floatingAction,
	isScrollable = true,
}: TabScreenProps) {
	return (
		<ScreenFrame>
			<View style={styles.header}>
				<Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
					{title}
				</Text>
				{trailing}
			</View>
			<ScreenBody
				isScrollable={isScrollable}
				paddingBottom={floatingAction ? sizes.floatingButtonClearance : spacing.margin}
			>
				{children}
			</ScreenBody>
			{floatingAction && <FloatingButton {...floatingAction} />}
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	header: {
		minHeight: sizes.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		marginHorizontal: spacing.margin,
		marginBottom: 9,
	},
	title: { flex: 1 },
});
