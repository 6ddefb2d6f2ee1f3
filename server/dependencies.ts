import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import type { Clock } from "./clock";
import type { Database } from "./db/database";
import type { RateLimiter } from "./http/rateLimiter";
import type { Logger } from "./logger";
import type { Mailer } from "./mail/mailer";
import type { Settings } from "./settings";

export interface Dependencies {
	settings: Settings;
	database: Database;
	/** For statements that can outlast the timeout of `database`, such as the deletion of a whole journal. */
	batchDatabase: Database;
	mailer: Mailer;
	rateLimiter: RateLimiter;
	clock: Clock;
	logger: Logger;
}

/** A Fastify plugin that declares routes with zod schemas and takes the dependencies as its options. */
export type RoutePlugin = FastifyPluginAsyncZod<Dependencies>;
