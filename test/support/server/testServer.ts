import { createTemporaryDatabase } from "@/dev/database/databases";
import { type MailCatcher, startMailCatcher } from "@/dev/mail/mailCatcher";
import type { Database } from "@/server/db/database";
import { DEFAULT_RATE_LIMITS } from "@/server/http/rateLimiter";
import { createLogger } from "@/server/logger";
import { parseSettings, type Settings } from "@/server/settings";
import { type RunningServer, type ServerOptions, startServer } from "@/server/startServer";

import { AdjustableClock } from "./adjustableClock";
import { createRequestSender, type SendRequest } from "./apiClient";

const UNREACHABLE_RATE_LIMITS = Object.fromEntries(
	Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, 1_000_000_000]),
);

export interface TestServer extends RunningServer {
	settings: Settings;
	database: Database;
	clock: AdjustableClock;
	mailCatcher: MailCatcher;
	/** Sends a request with no access token. */
	request: SendRequest;
}

interface TestServerOptions extends Omit<ServerOptions, "clock"> {
	settings?: Partial<Settings>;
	clock?: AdjustableClock;
	/** Fills the empty database before the server migrates it. */
	prepareDatabase?: (databaseUrl: string) => Promise<void>;
}

/** The environment variables of a server on a free loopback port. */
export function createServerEnvironment(databaseUrl: string, smtpUrl: string) {
	return {
		DATABASE_URL: databaseUrl,
		SMTP_URL: smtpUrl,
		MAIL_FROM: "Pucknote <mail@example.com>",
		PUBLIC_URL: "https://pucknote.example.com",
		AUTH_SECRET: "a-secret-that-is-only-used-in-tests",
		HOST: "127.0.0.1",
		PORT: "0",
	};
}

/**
 * Starts the real server with a database and an SMTP server of its own, which `stop` removes.
 * Only the rate limits named in `options.rateLimits` apply.
 */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
	const temporaryDatabase = await createTemporaryDatabase();
	await options.prepareDatabase?.(temporaryDatabase.url);
	const mailCatcher = await startMailCatcher();
	const clock = options.clock ?? new AdjustableClock();
	const environment = createServerEnvironment(temporaryDatabase.url, mailCatcher.url);
	const settings = { ...parseSettings(environment), ...options.settings };
	const releaseResources = () => Promise.all([mailCatcher.close(), temporaryDatabase.drop()]);

	const server = await startServer(settings, {
		logger: createLogger("error"),
		...options,
		clock,
		rateLimits: { ...UNREACHABLE_RATE_LIMITS, ...options.rateLimits },
	}).catch(async (error: unknown) => {
		await releaseResources();
		throw error;
	});
	return {
		...server,
		settings,
		database: server.dependencies.database,
		clock,
		mailCatcher,
		request: createRequestSender(server.app),
		async stop() {
			await server.stop();
			await releaseResources();
		},
	};
}
