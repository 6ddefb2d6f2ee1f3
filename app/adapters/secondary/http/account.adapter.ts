import type { AccountGateway } from "@/app/core/account/account.gateway";
import { accountResponseSchema } from "@/contract/api/accounts";

import { createJsonReader, readNoContent } from "./HttpClient";
import type { SessionClient } from "./SessionClient";

export function createAccountAdapter(sessionClient: SessionClient): AccountGateway {
	return {
		getAccount: (accountId) =>
			sessionClient.sendRequest(accountId, {
				method: "GET",
				path: "/account",
				readResponse: createJsonReader(accountResponseSchema),
			}),
		setDisplayName: (accountId, displayName) =>
			sessionClient.sendRequest(accountId, {
				method: "PATCH",
				path: "/account",
				json: { display_name: displayName },
				readResponse: readNoContent,
			}),
		deleteAccount: (accountId, password) =>
			sessionClient.sendRequest(accountId, {
				method: "DELETE",
				path: "/account",
				json: { password },
				readResponse: readNoContent,
			}),
	};
}
