import { use, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { ScreenFooter } from "./ScreenFooter";
import { ScreenFrame } from "./ScreenFrame";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { ErrorViewsContext, useScrollToFirstError } from "./useScrollToFirstError";
import { WorkspaceNameContext } from "./WorkspaceNameContext";

type FormScreenProps = ScreenHeaderProps & {
	children: ReactNode;
	footer?: ReactNode;
	/** react-hook-form's `formState.submitCount`: each increment scrolls to the topmost error. */
	submitCount?: number;
};

/** Leaves room for the focused field's padding and its error line. */
const CARET_CLEARANCE = 56;

/** The header names the open workspace. A form that applies to the whole account passes a null `subtitle`. */
export function FormScreen({ children, footer, submitCount = 0, ...headerProps }: FormScreenProps) {
	const workspaceName = use(WorkspaceNameContext);
	const { bottom } = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(bottom);
	const { scrollRef, contentRef, errorViews } = useScrollToFirstError(submitCount);

	return (
		<ScreenFrame>
			<ScreenHeader subtitle={workspaceName} {...headerProps} />
			<KeyboardAwareScrollView
				ref={scrollRef}
				bottomOffset={CARET_CLEARANCE + (footer ? footerHeight - bottom : 0)}
				keyboardDismissMode="interactive"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.scrollContent}
			>
				<View
					ref={contentRef}
					collapsable={false}
					style={[styles.fields, { paddingBottom: spacing.margin + (footer ? 0 : bottom) }]}
				>
					<ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
				</View>
			</KeyboardAwareScrollView>
			{footer ? (
				<KeyboardStickyView offset={{ opened: bottom }}>
					<ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
						{footer}
					</ScreenFooter>
				</KeyboardStickyView>
			) : null}
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	scrollContent: { flexGrow: 1 },
	fields: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.margin },
});
