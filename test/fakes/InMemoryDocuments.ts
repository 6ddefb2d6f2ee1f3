import type { DocumentGateway, ExportFileType } from "@/app/core/transfer/documents.gateway";

export interface TestFile {
	name: string;
	content: string | Uint8Array;
}

export class InMemoryDocuments implements DocumentGateway {
	/** What the user picks next. */
	filesToPick: TestFile[] = [];
	readonly sharedFiles: { name: string; content: Buffer }[] = [];
	readonly exportFileNames = new Set<string>();
	/** The size of each read from a picked file. */
	readonly readByteCounts: number[] = [];

	async pickFiles() {
		return this.filesToPick.map(({ name, content }) => {
			const bytes = Buffer.from(content);
			const readBytes = async (offset: number, byteCount: number) => {
				this.readByteCounts.push(byteCount);
				return new Uint8Array(bytes.subarray(offset, offset + byteCount));
			};
			return { name, byteCount: bytes.length, readBytes };
		});
	}

	deletePickedFiles() {
		this.filesToPick = [];
	}

	createExportFile(baseName: string, fileType: ExportFileType) {
		const name = `${baseName}.${fileType}`;
		const chunks: Buffer[] = [];
		this.exportFileNames.add(name);
		return {
			appendBytes: (bytes: Uint8Array) => void chunks.push(Buffer.from(bytes)),
			openShareSheet: async () => void this.sharedFiles.push({ name, content: Buffer.concat(chunks) }),
			deleteFile: () => void this.exportFileNames.delete(name),
		};
	}

	deleteExportFiles() {
		this.exportFileNames.clear();
	}
}
