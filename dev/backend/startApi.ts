import cors from "@fastify/cors";

import { createLogger } from "@/server/logger";
import { parseSettings } from "@/server/settings";
import { type ServerOptions, startServer } from "@/server/startServer";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface ApiAddresses {
	apiUrl: string;
	databaseUrl: string;
	smtpUrl: string;
}

/** Starts the real server with local settings, and with the CORS headers that only a browser needs. */
export function startApi({ apiUrl, databaseUrl, smtpUrl }: ApiAddresses, options: ServerOptions = {}) {
	const { hostname, port } = new URL(apiUrl);
	const settings = parseSettings({
		DATABASE_URL: databaseUrl,
		SMTP_URL: smtpUrl,
		MAIL_FROM: "Pucknote <mail@example.com>",
		PUBLIC_URL: apiUrl,
		AUTH_SECRET: "a secret for local development only",
		HOST: hostname,
		PORT: port,
	});
	return startServer(settings, {
		logger: createLogger("error"),
		configureApp: (app) =>
			app.register(cors, {
				origin: LOOPBACK_ORIGIN,
				methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
				exposedHeaders: "*",
				maxAge: PREFLIGHT_MAX_AGE_SECONDS,
			}),
		...options,
	});
}
