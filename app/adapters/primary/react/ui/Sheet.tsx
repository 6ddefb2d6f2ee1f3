import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { SheetModal } from "./SheetModal";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useSheetBottomPadding } from "./useSheetBottomPadding";

export type SheetProps = {
	isOpen: boolean;
	onClose: () => void;
	title: string;
	message?: string;
	children?: ReactNode;
	isContentDraggable?: boolean;
};

export function Sheet({ isOpen, isContentDraggable, ...props }: SheetProps) {
	if (!isOpen) return null;
	return (
		<SheetModal onClose={props.onClose} isContentDraggable={isContentDraggable}>
			<SheetContent {...props} />
		</SheetModal>
	);
}

function SheetContent({ onClose, title, message, children }: Omit<SheetProps, "isOpen">) {
	const paddingBottom = useSheetBottomPadding();
	useAnnouncement(title);
	return (
		<BottomSheetScrollView keyboardShouldPersistTaps="handled">
			<View
				role="dialog"
				aria-label={title}
				onAccessibilityEscape={onClose}
				style={[styles.content, { paddingBottom }]}
			>
				<Text role="heading" variant="title">
					{title}
				</Text>
				{message ? <Text tone="soft">{message}</Text> : null}
				{children}
			</View>
		</BottomSheetScrollView>
	);
}

const styles = StyleSheet.create({
	content: { gap: spacing.gap, paddingHorizontal: spacing.margin },
});
