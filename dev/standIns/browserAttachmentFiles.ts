import type { AttachmentFilesGateway } from "@/app/core/attachments/attachmentFiles.gateway";

/** One object URL per file, so that its URI is stable like a path on a phone. */
const objectUrlsByPath = new Map<string, string>();

const openCache = () => caches.open("pucknote-photos");
const getPath = (accountId: string, fileName: string) => `/${accountId}/${encodeURIComponent(fileName)}`;

async function findFile(accountId: string, fileName: string) {
	const cache = await openCache();
	return cache.match(getPath(accountId, fileName));
}

/** Keeps photos in the Cache API, which survives a reload. */
export const browserAttachmentFiles: AttachmentFilesGateway = {
	async importFile(accountId, fileName, sourceUri) {
		const source = await fetch(sourceUri);
		await browserAttachmentFiles.writeFile(accountId, fileName, new Uint8Array(await source.arrayBuffer()));
	},

	async writeFile(accountId, fileName, bytes) {
		const path = getPath(accountId, fileName);
		const cache = await openCache();
		await cache.put(path, new Response(bytes, { headers: { "content-type": "image/jpeg" } }));
		objectUrlsByPath.delete(path);
	},

	async readFile(accountId, fileName) {
		const file = await findFile(accountId, fileName);
		return file ? new Uint8Array(await file.arrayBuffer()) : null;
	},

	async resolveUri(accountId, fileName) {
		const file = await findFile(accountId, fileName);
		if (!file) return null;
		const path = getPath(accountId, fileName);
		const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await file.blob());
		objectUrlsByPath.set(path, objectUrl);
		return objectUrl;
	},

	async readFileSize(accountId, fileName) {
		return (await browserAttachmentFiles.readFile(accountId, fileName))?.length ?? null;
	},

	async readFreeBytes() {
		const { quota = 0, usage = 0 } = await navigator.storage.estimate();
		return quota - usage;
	},

	async listFileNames(accountId) {
		const directory = getPath(accountId, "");
		const cache = await openCache();
		return (await cache.keys())
			.map((request) => new URL(request.url).pathname)
			.filter((path) => path.startsWith(directory))
			.map((path) => decodeURIComponent(path.slice(directory.length)));
	},

	async deleteFile(accountId, fileName) {
		const cache = await openCache();
		await cache.delete(getPath(accountId, fileName));
	},

	async deleteDirectory(accountId) {
		for (const fileName of await browserAttachmentFiles.listFileNames(accountId)) {
			await browserAttachmentFiles.deleteFile(accountId, fileName);
		}
	},
};
