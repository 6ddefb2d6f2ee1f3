import { useState } from "react";
import { StyleSheet } from "react-native";

import { radii } from "@/app/adapters/primary/react/theme/layout";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";
import type { AttachmentView } from "@/app/core/attachments/attachment.model";

import { useOpenAttachment } from "../viewModels/useOpenAttachment";
import { PhotoImage } from "./PhotoImage";
import { PhotoViewer } from "./PhotoViewer";

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 9 / 16;

export function RecordPhoto({ photo, label }: { photo: AttachmentView; label: string }) {
	const { isOnline, hasFailed, retryDownload } = useOpenAttachment(photo);
	const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
	const [isViewerOpen, setIsViewerOpen] = useState(false);
	const fileName = photo.fileName ?? photo.thumbnailFileName;
	const isMissing = photo.fileName === null;
	return (
		<>
			<Touchable
				aria-label="View photo full-screen"
				disabled={fileName === null}
				onPress={() => setIsViewerOpen(true)}
			>
				<PhotoImage
					label={label}
					fileName={fileName}
					onAspectRatioChange={isMissing ? undefined : setAspectRatio}
					style={[styles.photo, { aspectRatio: Math.max(aspectRatio, MIN_ASPECT_RATIO) }]}
				/>
			</Touchable>
			{isViewerOpen && (
				<PhotoViewer
					label={label}
					fileName={fileName}
					aspectRatio={aspectRatio}
					onClose={() => setIsViewerOpen(false)}
				/>
			)}
			{isMissing && !isOnline && (
				<Banner icon="cloud-offline-outline" text="The full photo arrives when you’re back online." />
			)}
			{isMissing && isOnline && hasFailed && (
				<Banner
					icon="image-outline"
					text="The full photo couldn’t be downloaded."
					action={{ label: "Retry", onPress: retryDownload }}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	photo: { borderRadius: radii.card },
});
