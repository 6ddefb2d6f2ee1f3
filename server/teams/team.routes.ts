import { emailRequestSchema } from "@/contract/api/accounts";
import { invitationResponseSchema, renameTeamRequestSchema, teamResponseSchema } from "@/contract/api/team";
import type { RoutePlugin } from "@/server/dependencies";
import { getClientKey } from "@/server/http/clientRateLimit";
import { idParamsSchema, noContentResponses } from "@/server/http/schemas";

import { requireOwner } from "./authorization";
import { deleteTeam } from "./deleteTeam";
import { createInvitation } from "./invitations";
import { removeMember } from "./removeMember";
import { getTeam, renameTeam } from "./teams";

export const teamRoutes: RoutePlugin = async (app, dependencies) => {
	const { database, clock } = dependencies;

	app.get(
		"/team",
		{
			schema: {
				summary: "Get the team, its members and its invitations",
				response: { 200: teamResponseSchema },
			},
		},
		({ caller }) => getTeam(database, caller.teamId, clock.now()),
	);

	app.patch(
		"/team",
		{
			onRequest: requireOwner,
			schema: {
				summary: "Rename the team",
				body: renameTeamRequestSchema,
				response: { 200: teamResponseSchema },
			},
		},
		async ({ caller, body }) => {
			await renameTeam(database, caller.teamId, body.name);
			return getTeam(database, caller.teamId, clock.now());
		},
	);

	app.delete(
		"/team",
		{
			onRequest: requireOwner,
			schema: { summary: "Delete an inherited team that has no other member", response: noContentResponses },
		},
		async ({ caller }, reply) => {
			await deleteTeam(dependencies, caller);
			return reply.status(204).send();
		},
	);

	app.post(
		"/team/invitations",
		{
			onRequest: requireOwner,
			schema: {
				summary: "Invite an address to the team",
				body: emailRequestSchema,
				response: { 200: invitationResponseSchema },
			},
		},
		async (request) => ({
			id: await createInvitation(dependencies, request.caller, request.body.email, getClientKey(request)),
		}),
	);

	app.delete(
		"/team/members/:id",
		{
			schema: {
				summary: "Remove a member, or leave the team",
				params: idParamsSchema,
				response: noContentResponses,
			},
		},
		async ({ caller, params }, reply) => {
			await removeMember(dependencies, caller, params.id);
			return reply.status(204).send();
		},
	);
};
