import { z } from "zod";

import {
	pullQuerySchema,
	pullResponseSchema,
	pushResponseSchema,
	serverRecordSchema,
	syncQuerySchema,
} from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import type { RoutePlugin } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { idParamsSchema } from "@/server/http/schemas";

import { getLiveShot } from "./liveRecord";
import { pullRecords } from "./pullRecords";
import { pushRecords } from "./pushRecords";

const pushBodySchema = z
	.array(z.unknown())
	.describe("Records of the form {id, table, fields, updated_at, deleted_at}. Each is validated alone.");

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
		({ caller, body, query }) => {
			if (body.length > SYNC_LIMITS.pushRecordCount) {
				throw new ApiError("too_large", `A push can hold at most ${SYNC_LIMITS.pushRecordCount} records.`);
			}
			return pushRecords(dependencies, caller, body, query);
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
		({ caller, query }) => pullRecords(dependencies, caller.teamId, query),
	);

	app.get(
		"/shots/:id",
		{ schema: { summary: "Get a shot", params: idParamsSchema, response: { 200: serverRecordSchema } } },
		({ caller, params }) => getLiveShot(dependencies.database, caller.teamId, params.id),
	);
};
