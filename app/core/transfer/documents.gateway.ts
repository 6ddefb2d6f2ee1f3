/** A file that the user picked. It is read by byte range, because a backup can be larger than memory. */
export interface PickedFile {
	name: string;
	byteCount: number;
	readBytes(offset: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>>;
}

export type ExportFileType = "csv" | "zip";

export interface ExportFile {
	appendBytes(bytes: Uint8Array<ArrayBuffer>): void;
	openShareSheet(): Promise<void>;
	deleteFile(): void;
}

export interface DocumentGateway {
	/** Resolves to an empty array when the user cancels. */
	pickFiles(): Promise<PickedFile[]>;
	/** Deletes the app's temporary copies of the picked files, never the user's originals. */
	deletePickedFiles(): void;
	/** Creates an empty temporary file named `baseName.fileType`. */
	createExportFile(baseName: string, fileType: ExportFileType): ExportFile;
	deleteExportFiles(): void;
}
