import { shareLinkSchema } from "@/contract/api/sharing";
import type { RoutePlugin } from "@/server/dependencies";
import { idParamsSchema, noContentResponses } from "@/server/http/schemas";

import { getOrCreateShareLink, getShareLink, revokeShareLink } from "./shareLinks";

export const shareLinkRoutes: RoutePlugin = async (app, dependencies) => {
	app.post(
		"/shots/:id/share",
		{
			schema: {
				summary: "Create a shot's share link, or get the active one",
				params: idParamsSchema,
				response: { 200: shareLinkSchema },
			},
		},
		({ caller, params }) => getOrCreateShareLink(dependencies, caller, params.id),
	);

	app.get(
		"/shots/:id/share",
		{
			schema: {
				summary: "Get a shot's active share link",
				params: idParamsSchema,
				response: { 200: shareLinkSchema },
			},
		},
		({ caller, params }) => getShareLink(dependencies, caller.teamId, params.id),
	);

	app.delete(
		"/shots/:id/share",
		{
			schema: {
				summary: "Disable a shot's share link",
				params: idParamsSchema,
				response: noContentResponses,
			},
		},
		async ({ caller, params }, reply) => {
			await revokeShareLink(dependencies, caller.teamId, params.id);
			return reply.status(204).send();
		},
	);
};
