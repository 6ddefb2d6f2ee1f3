import type { AttachmentFilesGateway } from "@/app/core/attachments/attachmentFiles.gateway";

export class InMemoryAttachmentFiles implements AttachmentFilesGateway {
	/** File contents by URI. A test adds the picker's temporary files here too. */
	readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
	capacityBytes = Infinity;

	async importFile(accountId: string, fileName: string, sourceUri: string) {
		const bytes = this.files.get(sourceUri);
		if (!bytes) throw new Error(`sourceUri ${sourceUri} does not exist`);
		await this.writeFile(accountId, fileName, bytes);
	}

	async writeFile(accountId: string, fileName: string, bytes: Uint8Array<ArrayBuffer>) {
		this.files.set(buildUri(accountId, fileName), bytes);
	}

	async readFile(accountId: string, fileName: string) {
		return this.files.get(buildUri(accountId, fileName)) ?? null;
	}

	async resolveUri(accountId: string, fileName: string) {
		const uri = buildUri(accountId, fileName);
		return this.files.has(uri) ? uri : null;
	}

	async readFileSize(accountId: string, fileName: string) {
		return this.files.get(buildUri(accountId, fileName))?.length ?? null;
	}

	async readFreeBytes() {
		return [...this.files.values()].reduce((freeBytes, file) => freeBytes - file.length, this.capacityBytes);
	}

	async listFileNames(accountId: string) {
		const directoryUri = buildUri(accountId, "");
		const uris = [...this.files.keys()].filter((uri) => uri.startsWith(directoryUri));
		return uris.map((uri) => uri.slice(directoryUri.length));
	}

	async deleteFile(accountId: string, fileName: string) {
		this.files.delete(buildUri(accountId, fileName));
	}

	async deleteDirectory(accountId: string) {
		for (const fileName of await this.listFileNames(accountId)) await this.deleteFile(accountId, fileName);
	}
}

function buildUri(accountId: string, fileName: string) {
	return `file:///photos/${accountId}/${fileName}`;
}
