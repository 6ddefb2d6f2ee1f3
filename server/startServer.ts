import type { FastifyInstance } from "fastify";

import { buildApp, type ConfigureApp } from "./app";
import { type Clock, systemClock } from "./clock";
import { createDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import { BATCH_POOL_LIMITS, createPool } from "./db/pool";
import type { Dependencies } from "./dependencies";
import { createRateLimiter, DEFAULT_RATE_LIMITS, type RateLimits } from "./http/rateLimiter";
import { createLogger, type Logger } from "./logger";
import { createSmtpMailer } from "./mail/mailer";
import { startMaintenance } from "./maintenance";
import type { Settings } from "./settings";

const IDLE_CHECK_INTERVAL_MS = 100;

export interface ServerOptions {
	clock?: Clock;
	logger?: Logger;
	rateLimits?: Partial<RateLimits>;
	configureApp?: ConfigureApp;
}

export interface RunningServer {
	/** The address that the server listens on, such as `http://127.0.0.1:3000`. */
	url: string;
	app: FastifyInstance;
	dependencies: Dependencies;
	/** Finishes the requests and mails in progress, then closes the database connections. */
	stop(): Promise<void>;
}

/** `app.close()` alone would wait for the keep-alive timeout of each connection that had a request in progress. */
async function closeApp(app: FastifyInstance): Promise<void> {
	const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
	await app.close().finally(() => clearInterval(timer));
}

/** Migrates the database, then listens. */
export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
	const { clock = systemClock, logger = createLogger(), rateLimits, configureApp } = options;
	const pool = createPool(settings.databaseUrl, logger);
	const batchPool = createPool(settings.databaseUrl, logger, BATCH_POOL_LIMITS);
	const closePools = () => Promise.all([pool.end(), batchPool.end()]);
	const dependencies: Dependencies = {
		settings,
		clock,
		logger,
		database: createDatabase(pool),
		batchDatabase: createDatabase(batchPool),
		mailer: createSmtpMailer(settings, logger),
		rateLimiter: createRateLimiter(pool, settings.authSecret, { ...DEFAULT_RATE_LIMITS, ...rateLimits }),
	};

	try {
		const migrations = await migrateDatabase(dependencies.batchDatabase);
		logger.info({ migrations }, "database schema is up to date");
		const app = await buildApp(dependencies, configureApp);
		const url = await app.listen({ host: settings.host, port: settings.port });
		const stopMaintenance = startMaintenance(dependencies);
		const stop = async () => {
			await closeApp(app);
			await Promise.all([stopMaintenance(), dependencies.mailer.flush()]);
			await closePools();
		};
		return { url, app, dependencies, stop };
	} catch (error) {
		await closePools();
		throw error;
	}
}
