import { createHash } from "node:crypto";

import { buildAttachmentRoute } from "@/contract/api/attachments";
import type { AttachmentKey } from "@/contract/attachments";

const HASH_LENGTH = 32;

export function buildAttachmentPath(key: AttachmentKey, upload: Uint8Array): string {
	return formatPath(key, createHash("sha256").update(upload).digest("hex").slice(0, HASH_LENGTH));
}

/** True if `buildAttachmentPath` can return `path` for `key`. */
export function isAttachmentPath(key: AttachmentKey, path: string): boolean {
	const hash = path.slice(-HASH_LENGTH);
	return /^[0-9a-f]+$/.test(hash) && path === formatPath(key, hash);
}

function formatPath(key: AttachmentKey, hash: string): string {
	return `${buildAttachmentRoute(key)}?v=${hash}`;
}
