import type { SyncGateway } from "@/app/core/sync/sync.gateway";
import { photoUploadResponseSchema } from "@/contract/api/photos";
import { INITIAL_CURSOR, pullResponseSchema, pushResponseSchema } from "@/contract/api/sync";

import { createJsonReader, readJpeg, readNoContent } from "./HttpClient";
import type { SessionClient } from "./SessionClient";

// Each allows the largest usual body at about 100 kbit/s.
const PULL_TIMEOUT_MS = 30_000;
const PUSH_TIMEOUT_MS = 60_000;
const PHOTO_TIMEOUT_MS = 120_000;

export function createSyncAdapter(sessionClient: SessionClient): SyncGateway {
	return {
		pushRecords: (scope, records, { cursor, checkpoint }) =>
			sessionClient.sendTeamRequest(scope, {
				method: "POST",
				path: "/sync/push",
				query: { since: cursor ?? INITIAL_CURSOR, checkpoint },
				json: records,
				timeoutMs: PUSH_TIMEOUT_MS,
				readResponse: createJsonReader(pushResponseSchema),
			}),

		pullRecords: (scope, { cursor, checkpoint }, rowLimit) =>
			sessionClient.sendTeamRequest(scope, {
				method: "GET",
				path: "/sync/pull",
				query: { since: cursor, checkpoint, limit: rowLimit?.toString() },
				timeoutMs: PULL_TIMEOUT_MS,
				readResponse: createJsonReader(pullResponseSchema),
			}),

		async uploadPhoto(scope, shotId, updatedAt, jpeg) {
			const response = await sessionClient.sendTeamRequest(scope, {
				method: "PUT",
				path: `/photos/${shotId}`,
				query: { at: updatedAt },
				jpeg,
				timeoutMs: PHOTO_TIMEOUT_MS,
				readResponse: createJsonReader(photoUploadResponseSchema),
			});
			return response.upload_path;
		},

		deletePhoto: (scope, shotId, updatedAt) =>
			sessionClient.sendTeamRequest(scope, {
				method: "DELETE",
				path: `/photos/${shotId}`,
				query: { at: updatedAt },
				readResponse: readNoContent,
			}),

		downloadPhoto: (scope, shotId, query) =>
			sessionClient.sendTeamRequest(scope, {
				method: "GET",
				path: `/photos/${shotId}`,
				query,
				timeoutMs: PHOTO_TIMEOUT_MS,
				readResponse: readJpeg,
			}),
	};
}
