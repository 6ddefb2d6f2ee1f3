import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";

import type { DocumentGateway, ExportFileType, PickedFile } from "@/app/core/transfer/documents.gateway";

// Android reads `mimeType`, and iOS reads `UTI`.
const SHARING_OPTIONS: Record<ExportFileType, SharingOptions> = {
	csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
	zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

const getImportDirectory = () => new Directory(Paths.cache, "imports");
const getExportDirectory = () => new Directory(Paths.cache, "exports");

function deleteIfExists(entry: Directory | File) {
	if (entry.exists) entry.delete();
}

/** Moves the picker's copy into a directory of the app's own, which can be deleted even after a crash. */
async function movePickedAsset(asset: DocumentPickerAsset, index: number): Promise<PickedFile> {
	const file = new File(getImportDirectory(), String(index));
	await new File(asset.uri).move(file);
	return {
		name: asset.name,
		byteCount: file.size,
		async readBytes(offset, byteCount) {
			const handle = file.open(FileMode.ReadOnly);
			try {
				handle.offset = offset;
				return handle.readBytes(byteCount);
			} finally {
				handle.close();
			}
		},
	};
}

export const expoDocuments: DocumentGateway = {
	async pickFiles() {
		// No type filter: Android's document providers disagree on the MIME types of CSV and JSON.
		const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
		if (!assets) return [];
		deleteIfExists(getImportDirectory());
		getImportDirectory().create();
		return Promise.all(assets.map(movePickedAsset));
	},

	deletePickedFiles: () => deleteIfExists(getImportDirectory()),

	createExportFile(baseName, fileType) {
		const file = new File(getExportDirectory(), `${baseName}.${fileType}`);
		file.create({ intermediates: true, overwrite: true });
		return {
			appendBytes: (bytes) => file.write(bytes, { append: true }),
			openShareSheet: () => shareAsync(file.uri, SHARING_OPTIONS[fileType]),
			deleteFile: () => deleteIfExists(file),
		};
	},

	deleteExportFiles: () => deleteIfExists(getExportDirectory()),
};
