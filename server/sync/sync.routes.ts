import { z } from "zod";

import {
	pullQuerySchema,
	pullResponseSchema,
	pushResponseSchema,
	type ServerRecord,
	serverRecordSchema,
	type SyncQuery,
	syncQuerySchema,
} from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import type { RoutePlugin } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { idParamsSchema } from "@/server/http/schemas";

import { restrictConflicts } from "./conflicts";
import { getLiveShot } from "./liveRecord";
import { pullRecords } from "./pullRecords";
import { pushRecords } from "./pushRecords";

const pushBodySchema = z
	.array(z.unknown())
	.describe("Records of the form {id, table, fields, updated_at, deleted_at}. Each is validated alone.");

function restrictPage<Page extends { rows: ServerRecord[] }>(
	page: Page,
	userId: string,
	query: SyncQuery,
): Page {
	return { ...page, rows: page.rows.map((record) => restrictConflicts(record, userId, query)) };
}

export const syncRoutes: RoutePlugin = async (app, dependencies) => {
	// Every record was validated when it was stored, so the response schemas serve the OpenAPI document only.
	app.setSerializerCompiler(() => JSON.stringify);

	app.post(
		"/sync/push",
		{
			bodyLimit: SYNC_LIMITS.pushBodyBytes,
			schema: {
				summary: "Push changed records",
				querystring: syncQuerySchema,
				body: pushBodySchema,
				response: { 200: pushResponseSchema },
			},
		},
		async ({ caller, body, query }) => {
			if (body.length > SYNC_LIMITS.pushRecordCount) {
				throw new ApiError("too_large", `A push can hold at most ${SYNC_LIMITS.pushRecordCount} records.`);
			}
			const { accepted, changes, ...response } = await pushRecords(dependencies, caller, body, query);
			return {
				...response,
				accepted: accepted.map(({ winner, ...key }) => ({
					...key,
					winner: winner && restrictConflicts(winner, caller.userId, query),
				})),
				changes: changes && restrictPage(changes, caller.userId, query),
			};
		},
	);

	app.get(
		"/sync/pull",
		{
			// No browser navigates to this route, and the headers for browsers would double the size of an idle sync.
			helmet: false,
			schema: {
				summary: "Pull one page of the records changed since a cursor",
				querystring: pullQuerySchema,
				response: { 200: pullResponseSchema },
			},
		},
		async ({ caller: { teamId, userId }, query }) => {
			const { preview, ...page } = await pullRecords(dependencies, teamId, query);
			return {
				...restrictPage(page, userId, query),
				preview: preview && restrictPage(preview, userId, query),
			};
		},
	);

	app.get(
		"/shots/:id",
		{ schema: { summary: "Get a shot", params: idParamsSchema, response: { 200: serverRecordSchema } } },
		async ({ caller: { teamId, userId }, params }) =>
			restrictConflicts(await getLiveShot(dependencies.database, teamId, params.id), userId),
	);
};
