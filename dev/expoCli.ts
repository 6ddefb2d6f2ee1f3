import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");

export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

interface ExpoOptions {
	/** Selects the entry: `ROOT_DIRECTORY` for the production one, `DEV_DIRECTORY` for the browser one. */
	projectDirectory: string;
	environment?: Record<string, string>;
}

export function spawnExpo(args: string[], { projectDirectory, environment }: ExpoOptions): ChildProcess {
	return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
		cwd: projectDirectory,
		env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
		// Expo's log goes to stderr, which leaves stdout to the benchmark's report.
		stdio: ["ignore", process.stderr, process.stderr],
	});
}

export async function runExpo(args: string[], options: ExpoOptions): Promise<void> {
	const [exitCode] = await once(spawnExpo(args, options), "exit");
	if (exitCode !== 0) throw new Error(`"expo ${args.join(" ")}" exited with code ${exitCode}`);
}
