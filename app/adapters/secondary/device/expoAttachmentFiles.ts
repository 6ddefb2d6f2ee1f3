import { Directory, File, Paths } from "expo-file-system";

import type { AttachmentFilesGateway } from "@/app/core/attachments/attachmentFiles.gateway";

import { deleteIfExists } from "./deleteIfExists";
import { randomIds } from "./randomIds";

function getDirectory(accountId: string) {
	return new Directory(Paths.document, "photos", accountId);
}

function createDirectory(accountId: string) {
	getDirectory(accountId).create({ intermediates: true, idempotent: true });
}

function getFile(accountId: string, fileName: string) {
	return new File(getDirectory(accountId), fileName);
}

export const expoAttachmentFiles: AttachmentFilesGateway = {
	async importFile(accountId, fileName, sourceUri) {
		createDirectory(accountId);
		await new File(sourceUri).copy(getFile(accountId, fileName), { overwrite: true });
	},

	async writeFile(accountId, fileName, bytes) {
		createDirectory(accountId);
		// Write and then move, so that an interrupted write leaves no truncated JPEG under `fileName`.
		const temporaryFile = new File(Paths.cache, randomIds.createId());
		try {
			temporaryFile.write(bytes);
			await temporaryFile.move(getFile(accountId, fileName), { overwrite: true });
		} catch (error) {
			deleteIfExists(temporaryFile);
			throw error;
		}
	},

	async readFile(accountId, fileName) {
		const file = getFile(accountId, fileName);
		return file.exists ? file.bytes() : null;
	},

	async resolveUri(accountId, fileName) {
		const file = getFile(accountId, fileName);
		return file.exists ? file.uri : null;
	},

	async readFileSize(accountId, fileName) {
		const file = getFile(accountId, fileName);
		return file.exists ? file.size : null;
	},

	readFreeBytes: async () => Paths.availableDiskSpace,

	async listFileNames(accountId) {
		const directory = getDirectory(accountId);
		return directory.exists ? directory.list().map((entry) => entry.name) : [];
	},

	async deleteFile(accountId, fileName) {
		deleteIfExists(getFile(accountId, fileName));
	},

	async deleteDirectory(accountId) {
		deleteIfExists(getDirectory(accountId));
	},
};
