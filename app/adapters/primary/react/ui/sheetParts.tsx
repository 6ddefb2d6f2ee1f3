import {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, opacities } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

export const SHEET_ANIMATION_MS = 220;
const EXIT_BLOCK_DURATION_MS = 3 * SHEET_ANIMATION_MS;
// A duration alone would replace the library's decelerating curve with one that starts slowly.
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.exp) };

/** The look and behaviour that every sheet shares. */
export function useSheetProps() {
	return {
		topInset: useSafeAreaInsets().top + spacing.lg,
		animationConfigs: ANIMATION_CONFIG,
		enableOverDrag: false,
		overDragResistanceFactor: 0,
		// The defaults merge the whole content into one adjustable element for screen readers.
		accessible: false,
		accessibilityRole: null,
		accessibilityLabel: null,
		backdropComponent: Backdrop,
		backgroundComponent: Background,
		handleComponent: Handle,
	};
}

type SheetContainerProps = {
	isOpen: boolean;
	/** For a sheet that is mounted before it opens. It keeps its layout, but draws nothing and takes no touch. */
	isInvisible?: boolean;
	children?: ReactNode;
};

const IsInvisibleContext = createContext(false);

export function SheetContainer({ isOpen, isInvisible = false, children }: SheetContainerProps) {
	return (
		<View
			aria-hidden={!isOpen}
			accessibilityViewIsModal={isOpen}
			collapsable={false}
			style={[styles.container, isInvisible && styles.invisible]}
		>
			<IsInvisibleContext value={isInvisible}>{children}</IsInvisibleContext>
			{!isOpen && !isInvisible && <ExitTouchBlocker />}
		</View>
	);
}

/**
 * Covers a sheet during its exit, when a tap would repeat its action and a drag would cancel the animation. It
 * expires, because a finger that was down already can still do the latter.
 */
function ExitTouchBlocker() {
	const [isExpired, setIsExpired] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setIsExpired(true), EXIT_BLOCK_DURATION_MS);
		return () => clearTimeout(timer);
	}, []);
	return isExpired ? null : <View style={styles.touchBlocker} />;
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
	const isInvisible = use(IsInvisibleContext);
	return (
		<BottomSheetBackdrop
			{...props}
			style={[style, isInvisible && styles.removed]}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			opacity={opacities.backdrop}
			accessibilityLabel="Dismiss"
			accessibilityHint="Closes the sheet"
		/>
	);
}

function Background({ style }: BottomSheetBackgroundProps) {
	return <View style={[style, styles.background]} />;
}

function Handle() {
	return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
	container: { position: "absolute", inset: 0, pointerEvents: "box-none" },
	invisible: { opacity: 0, pointerEvents: "none" },
	touchBlocker: { position: "absolute", inset: 0, backgroundColor: colors.touchBlocker },
	removed: { display: "none" },
	background: {
		borderTopLeftRadius: radii.sheet,
		borderTopRightRadius: radii.sheet,
		backgroundColor: colors.card,
		pointerEvents: "none",
	},
	handle: {
		width: 40,
		height: 4,
		alignSelf: "center",
		marginTop: 10,
		marginBottom: 20,
		borderRadius: radii.pill,
		backgroundColor: colors.fieldEdge,
	},
});
