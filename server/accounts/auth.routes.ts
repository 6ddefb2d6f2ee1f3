import {
	accountStatusResponseSchema,
	challengeResponseSchema,
	confirmResetRequestSchema,
	emailRequestSchema,
	refreshRequestSchema,
	sessionResponseSchema,
	signInRequestSchema,
	signUpRequestSchema,
	verifyCodeRequestSchema,
} from "@/contract/api/accounts";
import type { RoutePlugin } from "@/server/dependencies";
import { createClientRateLimitHook, getClientKey } from "@/server/http/clientRateLimit";
import { BEARER_SECURITY } from "@/server/http/openApi";
import { idParamsSchema, noContentResponses } from "@/server/http/schemas";

import { readBearerToken } from "./authentication";
import { createChallenge } from "./challenges";
import { isAccountDeleted } from "./deletedAccounts";
import { endSession, refreshSession } from "./sessions";
import { resetPassword, signInWithCode, signInWithPassword } from "./signIn";

const challengeResponses = { 202: challengeResponseSchema };
const sessionResponses = { 200: sessionResponseSchema };

export const authRoutes: RoutePlugin = async (app, dependencies) => {
	const limitAuthRequests = createClientRateLimitHook(dependencies.rateLimiter, "authRequestsPerClient");

	app.post(
		"/auth/sign-up",
		{
			schema: {
				summary: "Mail a code that creates an account",
				body: signUpRequestSchema,
				response: challengeResponses,
			},
		},
		async (request, reply) => {
			const challengeId = await createChallenge(
				dependencies,
				{ purpose: "sign_up", ...request.body },
				getClientKey(request),
			);
			return reply.status(202).send({ challenge_id: challengeId });
		},
	);

	app.post(
		"/auth/code/request",
		{
			schema: { summary: "Mail a sign-in code", body: emailRequestSchema, response: challengeResponses },
		},
		async (request, reply) => {
			const challengeId = await createChallenge(
				dependencies,
				{ purpose: "sign_in", ...request.body },
				getClientKey(request),
			);
			return reply.status(202).send({ challenge_id: challengeId });
		},
	);

	app.post(
		"/auth/code/verify",
		{
			preHandler: limitAuthRequests,
			schema: {
				summary: "Sign in with a sign-up or sign-in code",
				body: verifyCodeRequestSchema,
				response: sessionResponses,
			},
		},
		(request) => signInWithCode(dependencies, request.body, getClientKey(request)),
	);

	app.post(
		"/auth/sign-in",
		{
			preHandler: limitAuthRequests,
			schema: { summary: "Sign in with a password", body: signInRequestSchema, response: sessionResponses },
		},
		(request) => signInWithPassword(dependencies, request.body, getClientKey(request)),
	);

	app.post(
		"/auth/reset",
		{
			schema: {
				summary: "Mail a password reset code",
				body: emailRequestSchema,
				response: challengeResponses,
			},
		},
		async (request, reply) => {
			const challengeId = await createChallenge(
				dependencies,
				{ purpose: "reset", ...request.body },
				getClientKey(request),
			);
			return reply.status(202).send({ challenge_id: challengeId });
		},
	);

	app.post(
		"/auth/reset/confirm",
		{
			preHandler: limitAuthRequests,
			schema: {
				summary: "Set a new password and end all other sessions",
				body: confirmResetRequestSchema,
				response: sessionResponses,
			},
		},
		(request) => resetPassword(dependencies, request.body, getClientKey(request)),
	);

	app.post(
		"/auth/refresh",
		{
			schema: {
				summary: "Rotate the tokens, and optionally switch team",
				body: refreshRequestSchema,
				response: sessionResponses,
			},
		},
		({ body }) =>
			refreshSession(dependencies, body.refresh_token, body.team_id, { isBackground: body.is_background }),
	);

	app.get(
		"/auth/accounts/:id",
		{
			schema: {
				summary: "Find out whether an account has been deleted",
				params: idParamsSchema,
				response: { 200: accountStatusResponseSchema },
			},
		},
		async ({ params }) => ({ is_deleted: await isAccountDeleted(dependencies.database, params.id) }),
	);

	app.post(
		"/auth/sign-out",
		{
			schema: {
				summary: "End the session of an access token, expired or not",
				security: BEARER_SECURITY,
				response: noContentResponses,
			},
		},
		async (request, reply) => {
			await endSession(dependencies, readBearerToken(request));
			return reply.status(204).send();
		},
	);
};
