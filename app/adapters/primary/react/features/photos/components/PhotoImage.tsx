import { Image } from "expo-image";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";

import { usePhotoUri } from "../viewModels/usePhotoUri";

interface PhotoImageProps {
	/** Null shows a placeholder, for a photo that is not on this device yet. */
	fileName: string | null;
	/** Empty for a decorative image. */
	label: string;
	style: StyleProp<ViewStyle>;
	onAspectRatioChange?: (aspectRatio: number) => void;
}

export function PhotoImage({ fileName, label, style, onAspectRatioChange }: PhotoImageProps) {
	const uri = usePhotoUri(fileName);
	return (
		<View style={[styles.frame, style]}>
			{fileName === null && <Icon name="image-outline" tone="faint" />}
			{uri !== null && (
				<Image
					testID="photo"
					source={uri}
					accessible={label !== ""}
					accessibilityLabel={label}
					// The file is already on disk, and a disk cache would keep a copy after sign-out.
					cachePolicy="memory"
					onLoad={({ source }) => onAspectRatioChange?.(source.width / source.height)}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		backgroundColor: colors.raised,
	},
});
