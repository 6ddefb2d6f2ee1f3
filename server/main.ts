import { createLogger } from "./logger";
import { parseSettings, SettingsError } from "./settings";
import { startServer } from "./startServer";

const SHUTDOWN_TIMEOUT_MS = 25_000;

const logger = createLogger();

/** The listeners stay installed, because npm forwards a signal that the process group has already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
	return new Promise((resolve) => {
		process.on("SIGINT", resolve);
		process.on("SIGTERM", resolve);
	});
}

async function runServer(): Promise<void> {
	const server = await startServer(parseSettings(process.env), { logger });
	const signal = await waitForStopSignal();
	logger.info({ signal }, "shutdown started");
	setTimeout(() => {
		logger.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "shutdown timed out");
		process.exit(1);
	}, SHUTDOWN_TIMEOUT_MS).unref();
	await server.stop();
	logger.info("shutdown complete");
}

runServer().catch((error: unknown) => {
	if (error instanceof SettingsError) console.error(error.message);
	else logger.fatal({ err: error }, "server failed");
	process.exitCode = 1;
});
