import { hasErrorCode } from "@/app/core/errors/GatewayError";
import type { ShareLinkGateway } from "@/app/core/sharing/shareLinks.gateway";
import { shareLinkSchema } from "@/contract/api/sharing";

import { createJsonReader, readNoContent } from "./HttpClient";
import type { SessionClient } from "./SessionClient";

const readUrl = createJsonReader(shareLinkSchema.transform((link) => link.url));

function buildPath(shotId: string): string {
	return `/shots/${shotId}/share`;
}

export function createShareLinkAdapter(sessionClient: SessionClient): ShareLinkGateway {
	return {
		async findLink(scope, shotId) {
			try {
				return await sessionClient.sendTeamRequest(scope, {
					method: "GET",
					path: buildPath(shotId),
					readResponse: readUrl,
				});
			} catch (error) {
				if (hasErrorCode(error, "not_found")) return null;
				throw error;
			}
		},
		createLink: (scope, shotId) =>
			sessionClient.sendTeamRequest(scope, {
				method: "POST",
				path: buildPath(shotId),
				readResponse: readUrl,
			}),
		disableLink: (scope, shotId) =>
			sessionClient.sendTeamRequest(scope, {
				method: "DELETE",
				path: buildPath(shotId),
				readResponse: readNoContent,
			}),
	};
}
