/** One directory of files per account. A `fileName` is relative to that directory. */
export interface AttachmentFilesGateway {
	importFile(accountId: string, fileName: string, sourceUri: string): Promise<void>;
	writeFile(accountId: string, fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
	/** Resolves to null when the file does not exist. */
	readFile(accountId: string, fileName: string): Promise<Uint8Array<ArrayBuffer> | null>;
	/** Resolves to a URI that an image view can load, or to null when the file does not exist. */
	resolveUri(accountId: string, fileName: string): Promise<string | null>;
	/** Resolves to the size in bytes, or to null when the file does not exist. */
	readFileSize(accountId: string, fileName: string): Promise<number | null>;
	/** The free space of the volume that holds the directories. */
	readFreeBytes(): Promise<number>;
	listFileNames(accountId: string): Promise<string[]>;
	/** Does nothing when the file does not exist. */
	deleteFile(accountId: string, fileName: string): Promise<void>;
	deleteDirectory(accountId: string): Promise<void>;
}
