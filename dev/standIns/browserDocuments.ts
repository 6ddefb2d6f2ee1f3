import { getDocumentAsync } from "expo-document-picker";

import type { DocumentGateway, PickedFile } from "@/app/core/transfer/documents.gateway";

function wrapFile(file: File): PickedFile {
	return {
		name: file.name,
		byteCount: file.size,
		readBytes: async (offset, byteCount) =>
			new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
	};
}

/** A browser keeps no temporary copies, so there is nothing to delete. */
function skipDeletion() {}

/** Reads the browser's own files, and downloads an export in place of the share sheet. */
export const browserDocuments: DocumentGateway = {
	async pickFiles() {
		const { assets } = await getDocumentAsync({ multiple: true, base64: false });
		return (assets ?? []).flatMap((asset) => (asset.file ? wrapFile(asset.file) : []));
	},

	createExportFile(baseName, fileType) {
		const parts: Blob[] = [];
		return {
			appendBytes: (bytes) => void parts.push(new Blob([bytes])),
			async openShareSheet() {
				const link = document.createElement("a");
				link.href = URL.createObjectURL(new Blob(parts));
				link.download = `${baseName}.${fileType}`;
				link.click();
			},
			deleteFile: skipDeletion,
		};
	},

	deletePickedFiles: skipDeletion,
	deleteExportFiles: skipDeletion,
};
