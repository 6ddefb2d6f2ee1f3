import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";

import { type PhotoInputOptions, usePhotoInput } from "../viewModels/usePhotoInput";
import { PhotoImage } from "./PhotoImage";

const SOURCE_BUTTONS = [
	{ source: "camera", label: "Camera", icon: "camera-outline" },
	{ source: "library", label: "Library", icon: "images-outline" },
] as const;

const ACCESS_DENIED_MESSAGES = {
	camera: "Camera access is denied. You can still save without a photo.",
	library: "Photo access is denied. You can still save without a photo.",
};

export function PhotoInput(options: PhotoInputOptions) {
	const input = usePhotoInput(options);
	return (
		<>
			{input.hasPhoto && (
				<View>
					<PhotoImage
						label={`${options.recordLabel} photo`}
						fileName={input.fileName}
						style={styles.preview}
					/>
					<View style={styles.removeButton}>
						<IconButton icon="trash-outline" tone="danger" label="Remove photo" onPress={input.removePhoto} />
					</View>
				</View>
			)}
			<FormError
				message={input.deniedSource && ACCESS_DENIED_MESSAGES[input.deniedSource]}
				action={{ label: "Open settings", onPress: input.openSettings }}
			/>
			<FormError message={input.errorMessage} />
			<View style={styles.sourceButtons}>
				{SOURCE_BUTTONS.map(({ source, label, icon }) => (
					<Button
						key={source}
						variant="secondary"
						icon={icon}
						label={label}
						disabled={input.isPicking}
						onPress={() => input.pickPhoto(source)}
						style={styles.sourceButton}
					/>
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	preview: { aspectRatio: 4 / 3, borderRadius: radii.card },
	removeButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
	sourceButtons: { flexDirection: "row", gap: 10 },
	sourceButton: { flex: 1 },
});
