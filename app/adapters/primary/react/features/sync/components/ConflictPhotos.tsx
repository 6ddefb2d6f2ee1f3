import { StyleSheet, View } from "react-native";

import { PhotoImage } from "@/app/adapters/primary/react/features/photos/components/PhotoImage";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { ConflictItem } from "@/app/core/sync/review/review.model";
import type { AttachmentVersion } from "@/contract/api/attachments";

import { useLosingFile } from "../viewModels/useLosingFile";

export function ConflictPhotos({ item, file }: { item: ConflictItem; file: AttachmentVersion }) {
	const { fileName, errorMessage, retryDownload } = useLosingFile(file, item.loser.edit_id);
	const { keptFile } = item;
	return (
		<>
			<View style={styles.columns}>
				{keptFile ? (
					<PhotoImage
						label="Current photo"
						fileName={keptFile.fileName ?? keptFile.thumbnailFileName}
						style={[styles.cell, styles.photo]}
					/>
				) : (
					<Text variant="label" style={styles.cell}>
						{item.record.deleted_at ? "Deleted" : "No photo"}
					</Text>
				)}
				<PhotoImage label="Photo to restore" fileName={fileName} style={[styles.cell, styles.photo]} />
			</View>
			{errorMessage !== null && (
				<Banner
					icon="image-outline"
					text={errorMessage}
					action={{ label: "Retry", onPress: retryDownload }}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	columns: { flexDirection: "row", gap: spacing.gap },
	cell: { flex: 1, minWidth: 0 },
	photo: { aspectRatio: 1, borderRadius: radii.control },
});
