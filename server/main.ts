import { runCommand } from "./runCommand";
import { startServer } from "./startServer";

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The listeners stay installed, because npm forwards a signal that the process group has already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
	return new Promise((resolve) => {
		process.on("SIGINT", resolve);
		process.on("SIGTERM", resolve);
	});
}

void runCommand(async (settings, logger) => {
	const server = await startServer(settings, { logger });
	const signal = await waitForStopSignal();
	logger.info({ signal }, "shutdown started");
	setTimeout(() => {
		logger.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "shutdown timed out");
		process.exit(1);
	}, SHUTDOWN_TIMEOUT_MS).unref();
	await server.stop();
	logger.info("shutdown complete");
});
