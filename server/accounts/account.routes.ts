import {
	accountResponseSchema,
	deleteAccountRequestSchema,
	updateAccountRequestSchema,
} from "@/contract/api/accounts";
import type { RoutePlugin } from "@/server/dependencies";
import { noContentResponses } from "@/server/http/schemas";

import { deleteAccount } from "./deleteAccount";
import { getAccount } from "./getAccount";
import { setDisplayName } from "./profile";

export const accountRoutes: RoutePlugin = async (app, dependencies) => {
	app.get(
		"/account",
		{
			schema: {
				summary: "Get the account, its teams and its invitations",
				response: { 200: accountResponseSchema },
			},
		},
		({ caller }) => getAccount(dependencies, caller),
	);

	app.patch(
		"/account",
		{
			schema: {
				summary: "Set or clear the display name",
				body: updateAccountRequestSchema,
				response: noContentResponses,
			},
		},
		async ({ caller, body }, reply) => {
			await setDisplayName(dependencies.database, caller.userId, body.display_name);
			return reply.status(204).send();
		},
	);

	app.delete(
		"/account",
		{
			schema: {
				summary: "Delete the account",
				body: deleteAccountRequestSchema,
				response: noContentResponses,
			},
		},
		async ({ caller, body }, reply) => {
			await deleteAccount(dependencies, caller, body.password);
			return reply.status(204).send();
		},
	);
};
