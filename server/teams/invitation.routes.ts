import type { RoutePlugin } from "@/server/dependencies";
import { idParamsSchema, noContentResponses } from "@/server/http/schemas";

import { acceptInvitation, deleteInvitation } from "./invitations";

/** The invited user is not yet a member, so these routes do not require membership of any team. */
export const invitationRoutes: RoutePlugin = async (app, dependencies) => {
	app.post(
		"/team/invitations/:id/accept",
		{ schema: { summary: "Accept an invitation", params: idParamsSchema, response: noContentResponses } },
		async ({ caller, params }, reply) => {
			await acceptInvitation(dependencies, caller, params.id);
			return reply.status(204).send();
		},
	);

	app.delete(
		"/team/invitations/:id",
		{
			schema: {
				summary: "Decline or withdraw an invitation",
				params: idParamsSchema,
				response: noContentResponses,
			},
		},
		async ({ caller, params }, reply) => {
			await deleteInvitation(dependencies, caller, params.id);
			return reply.status(204).send();
		},
	);
};
