import {
	BottomSheetBackdrop,
	BottomSheetModal,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, opacities } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { SheetRegistryContext } from "./SheetProvider";

const ANIMATION_CONFIG = { duration: 220 };

type SheetModalProps = {
	children: ReactNode;
	onClose: () => void;
	/** Without snap points the sheet takes the height of its content. */
	snapPoints?: string[];
	/** Set to false when the content handles vertical drags itself. */
	isContentDraggable?: boolean;
};

/**
 * Presents on mount and dismisses on unmount. Each opening gets a new BottomSheetModal, because an
 * instance that is dismissed before it has opened cannot be presented again.
 */
export function SheetModal({ children, onClose, snapPoints, isContentDraggable = true }: SheetModalProps) {
	const { top } = useSafeAreaInsets();
	const modalRef = useRef<BottomSheetModal>(null);
	const registerOpenSheet = use(SheetRegistryContext)?.registerOpenSheet;

	useLayoutEffect(() => registerOpenSheet?.(), [registerOpenSheet]);

	useLayoutEffect(() => {
		const modal = modalRef.current;
		Keyboard.dismiss();
		modal?.present();
		return () => modal?.dismiss();
	}, []);

	const handleBackPress = useEffectEvent(() => {
		onClose();
		return true;
	});

	useEffect(() => {
		if (Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
		return () => subscription.remove();
	}, []);

	function handleDismiss() {
		// The exit animation outlives this component, and must not close a sheet opened since.
		const isMounted = modalRef.current !== null;
		if (isMounted) onClose();
	}

	return (
		<BottomSheetModal
			ref={modalRef}
			stackBehavior="push"
			snapPoints={snapPoints}
			enableDynamicSizing={!snapPoints}
			enableContentPanningGesture={isContentDraggable}
			enableOverDrag={false}
			overDragResistanceFactor={0}
			topInset={top + spacing.lg}
			animationConfigs={ANIMATION_CONFIG}
			// The defaults merge the whole content into one adjustable element for screen readers.
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
			containerComponent={Container}
			backdropComponent={Backdrop}
			backgroundComponent={Background}
			handleComponent={Handle}
			onDismiss={handleDismiss}
		>
			{children}
			<ExitTouchBlocker />
		</BottomSheetModal>
	);
}

function Container({ children }: { children?: ReactNode }) {
	const isExiting = use(SheetRegistryContext)?.areAllClosed;
	return (
		<View
			aria-hidden={isExiting}
			accessibilityViewIsModal={!isExiting}
			collapsable={false}
			style={styles.container}
		>
			{children}
		</View>
	);
}

/** Keeps a double tap from running a sheet's action twice during the exit animation. */
function ExitTouchBlocker() {
	const isExiting = use(SheetRegistryContext)?.areAllClosed;
	return isExiting ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

function Backdrop(props: BottomSheetBackdropProps) {
	return (
		<BottomSheetBackdrop
			{...props}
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
