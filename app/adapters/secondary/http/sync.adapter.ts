import type { SyncGateway } from "@/app/core/sync/sync.gateway";
import { buildAttachmentRoute, uploadResponseSchema } from "@/contract/api/attachments";
import { INITIAL_CURSOR, pullResponseSchema, pushResponseSchema } from "@/contract/api/sync";
import { TABLE_NAMES } from "@/contract/records";
import { ATTACHMENT_SLOTS } from "@/contract/attachments";

import { createJsonReader, readNoContent } from "./HttpClient";
import { readFiles } from "./readFiles";
import type { SessionClient } from "./SessionClient";

// Each allows the largest usual body at about 100 kbit/s.
const PULL_TIMEOUT_MS = 30_000;
const PUSH_TIMEOUT_MS = 60_000;

// A download times out only after this long without a byte.
const IDLE_TIMEOUT_MS = 30_000;
// An upload gets the time that it needs at 4 kbit/s, because its progress cannot be observed: fetch reports none,
// and the native upload APIs count the bytes given to the socket, whose buffer can hold a whole photo.
const UPLOAD_MS_PER_BYTE = 2;

export function createSyncAdapter(sessionClient: SessionClient): SyncGateway {
	return {
		pushRecords: (scope, records, { cursor, checkpoint }) =>
			sessionClient.sendTeamRequest(scope, {
				method: "POST",
				path: "/sync/push",
				query: { tables: TABLE_NAMES.join(), conflicts: "all", since: cursor ?? INITIAL_CURSOR, checkpoint },
				json: records,
				timeoutMs: PUSH_TIMEOUT_MS,
				readResponse: createJsonReader(pushResponseSchema),
			}),

		pullRecords: (scope, { cursor, checkpoint }, { tables = TABLE_NAMES, rowLimit } = {}) =>
			sessionClient.sendTeamRequest(scope, {
				method: "GET",
				path: "/sync/pull",
				query: {
					tables: tables.join(),
					conflicts: "all",
					since: cursor,
					checkpoint,
					limit: rowLimit?.toString(),
				},
				timeoutMs: PULL_TIMEOUT_MS,
				readResponse: createJsonReader(pullResponseSchema),
			}),

		async uploadAttachment(scope, write, bytes) {
			const response = await sessionClient.sendTeamRequest(scope, {
				method: "PUT",
				path: buildAttachmentRoute(write),
				query: { at: write.updatedAt, base_path: write.basePath, path: write.path },
				file: { contentType: ATTACHMENT_SLOTS[write.slot].contentType, bytes },
				timeoutMs: IDLE_TIMEOUT_MS + bytes.length * UPLOAD_MS_PER_BYTE,
				readResponse: createJsonReader(uploadResponseSchema),
			});
			return response.upload_path;
		},

		deleteAttachment: (scope, write) =>
			sessionClient.sendTeamRequest(scope, {
				method: "DELETE",
				path: buildAttachmentRoute(write),
				query: { at: write.updatedAt, base_path: write.basePath },
				readResponse: readNoContent,
			}),

		async downloadAttachment(scope, version) {
			const { body } = await sessionClient.sendTeamRequest(scope, {
				method: "GET",
				path: buildAttachmentRoute(version),
				query: { path: version.path },
				timeoutMs: IDLE_TIMEOUT_MS,
				readResponse: readFiles,
			});
			return body;
		},

		async downloadThumbnails(scope, versions) {
			const { body, byteCounts } = await sessionClient.sendTeamRequest(scope, {
				method: "POST",
				path: "/thumbnails",
				json: versions.map(({ table, id, slot, path }) => ({ table, id, slot, path })),
				timeoutMs: IDLE_TIMEOUT_MS,
				readResponse: readFiles,
			});
			let endOffset = 0;
			return byteCounts.map((byteCount) => {
				endOffset += byteCount;
				return byteCount === 0 ? null : body.slice(endOffset - byteCount, endOffset);
			});
		},
	};
}
