import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";

import { type Action, Button } from "./Button";
import { Chip } from "./Chip";
import { FloatingButton } from "./FloatingButton";
import { ScreenBody } from "./ScreenBody";
import { ScreenFrame } from "./ScreenFrame";
import { Text } from "./Text";
import { WorkspaceNameContext } from "./WorkspaceNameContext";

type TabScreenProps = {
	title: string;
	children: ReactNode;
	trailing?: ReactNode;
	/** Shown below the content, so that a list stays in position when it appears or disappears. */
	footer?: ReactNode;
	/** A labelled button below the content, for a list whose rows a floating button would obscure. */
	addAction?: Action;
	floatingAction?: Action;
	isScrollable?: boolean;
	/** False for a screen whose content names the open workspace. */
	hasWorkspaceChip?: boolean;
};

function WorkspaceChip({ name }: { name: string }) {
	const navigation = useStackNavigation();
	return (
		<Chip
			variant="dropdown"
			label={name}
			aria-label={`Workspace: ${name}`}
			onPress={() => navigation.navigate("Workspaces")}
		/>
	);
}

export function TabScreen({
	title,
	children,
	trailing,
	footer,
	addAction,
	floatingAction,
	isScrollable = true,
	hasWorkspaceChip = true,
}: TabScreenProps) {
	const workspaceName = hasWorkspaceChip ? use(WorkspaceNameContext) : null;
	return (
		<ScreenFrame>
			<View style={styles.header}>
				<Text
					role="heading"
					variant="display"
					numberOfLines={1}
					style={[styles.title, workspaceName !== null && styles.titleBesideChip]}
				>
					{title}
				</Text>
				{workspaceName !== null && <WorkspaceChip name={workspaceName} />}
				{trailing}
			</View>
			<ScreenBody
				isScrollable={isScrollable}
				paddingBottom={floatingAction ? sizes.floatingButtonClearance : spacing.margin}
			>
				{children}
			</ScreenBody>
			{footer && <View style={[styles.footer, floatingAction && styles.footerBesideButton]}>{footer}</View>}
			{addAction && <Button {...addAction} style={styles.addButton} />}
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
	footer: { marginHorizontal: spacing.margin },
	footerBesideButton: { marginRight: spacing.margin + sizes.control + spacing.sm },
	addButton: {
		alignSelf: "center",
		minHeight: sizes.touchTarget + spacing.xs,
		marginVertical: spacing.sm,
		paddingHorizontal: 2 * spacing.card,
		borderRadius: radii.pill,
	},
	title: { flexGrow: 1, flexShrink: 1 },
	// The chip truncates first, but large text must not push it off the screen.
	titleBesideChip: { flexShrink: 0, maxWidth: "60%" },
});
