import type { FastifyRequest } from "fastify";
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

export type { Logger };

/** Logs the route pattern and never the URL, because the URL of a share page is its token. */
function serializeRequest(request: FastifyRequest) {
	return { method: request.method, route: request.routeOptions.url, client: request.ip };
}

/** An allowlist: the other properties of a PostgreSQL or SMTP error can hold row values and recipients. */
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException) {
	return { type: name, message, code, stack };
}

/** Writes one JSON object per line to `destination`, which defaults to standard output. */
export function createLogger(level: LevelWithSilent = "info", destination?: DestinationStream): Logger {
	return pino(
		{
			level,
			timestamp: pino.stdTimeFunctions.isoTime,
			serializers: { req: serializeRequest, err: serializeError },
		},
		destination,
	);
}
