import { createLogger, type Logger } from "./logger";
import { parseSettings, type Settings, SettingsError } from "./settings";

/** Runs an entry point with the environment's settings. On failure, reports it and sets the exit code to 1. */
export async function runCommand(
	command: (settings: Settings, logger: Logger) => Promise<void>,
): Promise<void> {
	const logger = createLogger();
	try {
		await command(parseSettings(process.env), logger);
	} catch (error) {
		if (error instanceof SettingsError) console.error(error.message);
		else logger.fatal({ err: error }, "command failed");
		process.exitCode = 1;
	}
}
