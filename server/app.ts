import { randomUUID } from "node:crypto";

import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import { fastify, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { accountRoutes } from "./accounts/account.routes";
import { authRoutes } from "./accounts/auth.routes";
import { requireAccessToken } from "./accounts/authentication";
import { attachmentRoutes } from "./attachments/attachment.routes";
import type { Dependencies, RoutePlugin } from "./dependencies";
import { limitAccountConcurrency } from "./http/accountConcurrency";
import { createClientRateLimitHook } from "./http/clientRateLimit";
import { handleError, handleUnknownRoute } from "./http/errorHandler";
import { healthRoutes } from "./http/health.routes";
import { registerJsonParser } from "./http/jsonParser";
import { registerOpenApi } from "./http/openApi";
import { assetRoutes } from "./sharing/page/assets.routes";
import { publicPageRoutes } from "./sharing/publicPage.routes";
import { shareLinkRoutes } from "./sharing/shareLink.routes";
import { syncRoutes } from "./sync/sync.routes";
import { requireMembership } from "./teams/authorization";
import { invitationRoutes } from "./teams/invitation.routes";
import { teamRoutes } from "./teams/team.routes";

/** Routes that take larger bodies set their own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
/** A photo takes minutes on the slowest connections. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
const STALLED_REQUEST_TIMEOUT_MS = 120_000;
/** Above a proxy's own (2 minutes in Caddy), so that it never reuses a connection that the server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 620_000;
/** Above the default, so that a share link with text pasted after it still gets a page. */
const MAX_PARAMETER_LENGTH = 2048;

/** Only what the public page needs: no script, no inline style, and nothing from another origin. */
const CSP_DIRECTIVES = {
	defaultSrc: "'none'",
	styleSrc: "'self'",
	fontSrc: "'self'",
	imgSrc: "'self'",
	baseUri: "'none'",
	formAction: "'none'",
	frameAncestors: "'none'",
};

/** Routes for a current member of the access token's team. */
const memberRoutes: RoutePlugin = async (scope, dependencies) => {
	scope.addHook("onRequest", requireMembership);
	await scope.register(teamRoutes, dependencies);
	await scope.register(syncRoutes, dependencies);
	await scope.register(attachmentRoutes, dependencies);
	await scope.register(shareLinkRoutes, dependencies);
};

/** Routes for any valid access token, including one whose user was removed from its team. */
const signedInRoutes: RoutePlugin = async (scope, dependencies) => {
	requireAccessToken(scope, dependencies);
	limitAccountConcurrency(scope);
	await scope.register(accountRoutes, dependencies);
	await scope.register(invitationRoutes, dependencies);
	await scope.register(memberRoutes, dependencies);
};

/** Registers plugins or hooks that must run before all of the app's own. */
export type ConfigureApp = (app: FastifyInstance) => PromiseLike<unknown> | void;

export async function buildApp(
	dependencies: Dependencies,
	configureApp?: ConfigureApp,
): Promise<FastifyInstance> {
	const { settings, rateLimiter } = dependencies;
	const loggerInstance: FastifyBaseLogger = dependencies.logger;
	const app = fastify({
		loggerInstance,
		genReqId: () => randomUUID(),
		trustProxy: settings.trustedProxies,
		bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
		requestTimeout: REQUEST_TIMEOUT_MS,
		connectionTimeout: STALLED_REQUEST_TIMEOUT_MS,
		keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
		// During shutdown, requests on open connections are still served, with "Connection: close".
		return503OnClosing: false,
		routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
		frameworkErrors: handleError,
	});
	registerJsonParser(app);
	app.setValidatorCompiler(validatorCompiler);
	app.setSerializerCompiler(serializerCompiler);
	app.setErrorHandler(handleError);
	app.setNotFoundHandler(handleUnknownRoute);

	await configureApp?.(app);
	await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: CSP_DIRECTIVES } });
	await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
	app.addHook("onRequest", async (_request, reply) => {
		reply.header("cache-control", "no-store");
	});
	app.addHook("onRequest", createClientRateLimitHook(rateLimiter, "requestsPerClient"));

	await registerOpenApi(app, settings.publicUrl);
	await app.register(healthRoutes, dependencies);
	await app.register(authRoutes, dependencies);
	await app.register(assetRoutes, dependencies);
	await app.register(publicPageRoutes, { ...dependencies, prefix: "/s" });
	await app.register(signedInRoutes, dependencies);
	return app;
}
