import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";
import { Platform } from "react-native";

import type { DocumentGateway, ExportFileType, PickedFile } from "@/app/core/transfer/documents.gateway";

import { deleteIfExists } from "./deleteIfExists";

// Android reads `mimeType`, and iOS reads `UTI`.
const SHARING_OPTIONS: Record<ExportFileType, SharingOptions> = {
	csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
	zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

const getImportDirectory = () => new Directory(Paths.cache, "imports");
const getExportDirectory = () => new Directory(Paths.cache, "exports");

function withFileHandle<Result>(
	file: File,
	mode: FileMode,
	operation: (handle: FileHandle) => Result,
): Result {
	const handle = file.open(mode);
	try {
		return operation(handle);
	} finally {
		handle.close();
	}
}

/** Stores the file in a directory of the app's own, which can be deleted even after a crash. */
async function storePickedAsset(asset: DocumentPickerAsset, index: number): Promise<PickedFile> {
	const source = new File(asset.uri);
	const file = new File(getImportDirectory(), String(index));
	// iOS returns a temporary copy. Android returns the user's original, which a move would delete.
	await (Platform.OS === "ios" ? source.move(file) : source.copy(file));
	return {
		name: asset.name,
		byteCount: file.size,
		readBytes: async (offset, byteCount) =>
			withFileHandle(file, FileMode.ReadOnly, (handle) => {
				handle.offset = offset;
				return handle.readBytes(byteCount);
			}),
	};
}

export const expoDocuments: DocumentGateway = {
	async pickFiles() {
		// No type filter: Android's document providers disagree on the MIME types of CSV and JSON.
		// The picker's own copy would run on the main thread, and block it for a large backup.
		const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
		if (!assets) return [];
		deleteIfExists(getImportDirectory());
		getImportDirectory().create();
		return Promise.all(assets.map(storePickedAsset));
	},

	deletePickedFiles: () => deleteIfExists(getImportDirectory()),

	createExportFile(baseName, fileType) {
		const file = new File(getExportDirectory(), `${baseName}.${fileType}`);
		file.create({ intermediates: true, overwrite: true });
		return {
			// On a full iPhone, `file.write` with `append` raises an Objective-C exception that Swift cannot catch.
			appendBytes: (bytes) => withFileHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
			openShareSheet: () => shareAsync(file.uri, SHARING_OPTIONS[fileType]),
			deleteFile: () => deleteIfExists(file),
		};
	},

	deleteExportFiles: () => deleteIfExists(getExportDirectory()),
};
