import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";

import { PhotoImage } from "./PhotoImage";

const MAX_SCALE = 3;

interface PhotoViewerProps {
	fileName: string | null;
	label: string;
	aspectRatio: number;
	onClose: () => void;
}

/** Shows a photo full-screen. A pinch or a double tap zooms. */
export function PhotoViewer({ fileName, label, aspectRatio, onClose }: PhotoViewerProps) {
	const { width, height } = useWindowDimensions();
	const { top } = useSafeAreaInsets();
	return (
		<Modal
			aria-label={label}
			animationType="fade"
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={onClose}
		>
			{/* On Android, a modal is outside the app's own gesture root. */}
			<GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
				<ResumableZoom extendGestures maxScale={MAX_SCALE}>
					<PhotoImage
						label={label}
						fileName={fileName}
						style={fitContainer(aspectRatio, { width, height })}
					/>
				</ResumableZoom>
				<View style={[styles.closeButton, { top: Math.max(top, spacing.margin) }]}>
					<IconButton icon="close" label="Close photo" onPress={onClose} />
				</View>
			</GestureHandlerRootView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	viewer: { flex: 1, backgroundColor: colors.ground },
	closeButton: { position: "absolute", left: spacing.margin },
});
