import type { JournalScope } from "@/app/core/journal/journal.model";
import type { TeamGateway } from "@/app/core/team/team.gateway";
import { invitationResponseSchema, teamResponseSchema } from "@/contract/api/team";

import { createJsonReader, readNoContent } from "./HttpClient";
import type { SessionClient } from "./SessionClient";

const readTeam = createJsonReader(teamResponseSchema);

export function createTeamAdapter(sessionClient: SessionClient): TeamGateway {
	function sendCommand(scope: JournalScope, method: "POST" | "DELETE", path: string) {
		return sessionClient.sendTeamRequest(scope, { method, path, readResponse: readNoContent });
	}

	return {
		getTeam: (scope) =>
			sessionClient.sendTeamRequest(scope, { method: "GET", path: "/team", readResponse: readTeam }),

		async renameTeam(scope, name) {
			await sessionClient.sendTeamRequest(scope, {
				method: "PATCH",
				path: "/team",
				json: { name },
				readResponse: readTeam,
			});
		},

		async createInvitation(scope, email) {
			await sessionClient.sendTeamRequest(scope, {
				method: "POST",
				path: "/team/invitations",
				json: { email },
				readResponse: createJsonReader(invitationResponseSchema),
			});
		},

		deleteTeam: (scope) => sendCommand(scope, "DELETE", "/team"),
		acceptInvitation: (scope, id) => sendCommand(scope, "POST", `/team/invitations/${id}/accept`),
		deleteInvitation: (scope, id) => sendCommand(scope, "DELETE", `/team/invitations/${id}`),
		removeMember: (scope, userId) => sendCommand(scope, "DELETE", `/team/members/${userId}`),
	};
}
