import {
	photoReadQuerySchema,
	photoUploadResponseSchema,
	photoWriteQuerySchema,
} from "@/contract/api/photos";
import { PHOTO_LIMITS } from "@/contract/limits";
import type { RoutePlugin } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { idParamsSchema, noContentResponses } from "@/server/http/schemas";

import { readPhoto } from "./readPhoto";
import { removePhoto, storePhoto } from "./writePhoto";

export const photoRoutes: RoutePlugin = async (app, dependencies) => {
	app.addContentTypeParser("image/jpeg", { parseAs: "buffer" }, (_request, body, done) => done(null, body));

	app.put(
		"/photos/:id",
		{
			bodyLimit: PHOTO_LIMITS.uploadBytes,
			schema: {
				summary: "Set a shot's photo to the JPEG in the request body",
				consumes: ["image/jpeg"],
				params: idParamsSchema,
				querystring: photoWriteQuerySchema,
				response: { 200: photoUploadResponseSchema },
			},
		},
		({ caller, params, query, body }) => {
			if (!Buffer.isBuffer(body))
				throw new ApiError("unsupported_media_type", "The photo must be a JPEG image.");
			return storePhoto(dependencies, { caller, shotId: params.id, at: query.at }, body);
		},
	);

	app.get(
		"/photos/:id",
		{
			schema: {
				summary: "Get a shot's photo or its thumbnail",
				produces: ["image/jpeg"],
				params: idParamsSchema,
				querystring: photoReadQuerySchema,
			},
		},
		async ({ caller, params, query }, reply) => {
			const jpeg = await readPhoto(dependencies.database, caller.teamId, params.id, query);
			if (!jpeg) throw new ApiError("not_found", "This photo is not in the journal.");
			return reply.type("image/jpeg").send(jpeg);
		},
	);

	app.delete(
		"/photos/:id",
		{
			schema: {
				summary: "Remove a shot's photo",
				params: idParamsSchema,
				querystring: photoWriteQuerySchema,
				response: noContentResponses,
			},
		},
		async ({ caller, params, query }, reply) => {
			await removePhoto(dependencies, { caller, shotId: params.id, at: query.at });
			return reply.status(204).send();
		},
	);
};
