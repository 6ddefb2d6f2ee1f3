import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

const PROJECT_ROOT = path.resolve(__dirname, "../../..");
const TYPESCRIPT_ARGUMENTS = ["--require", "tsx/cjs"];

export interface ProcessResult {
	exitCode: number | null;
	stdout: string;
	stderr: string;
}

export interface ServerProcess {
	url: string;
	processId: number;
	/** Sends `signal`, and resolves when the process has exited. */
	stop(signal?: NodeJS.Signals): Promise<ProcessResult>;
}

function spawnNode(nodeArguments: string[], environment: Record<string, string>) {
	return spawn(process.execPath, nodeArguments, {
		cwd: PROJECT_ROOT,
		env: { NODE_ENV: "production", ...environment },
	});
}

async function waitForExit(child: ChildProcessWithoutNullStreams): Promise<ProcessResult> {
	let stdout = "";
	let stderr = "";
	child.stdout.on("data", (chunk) => (stdout += chunk));
	child.stderr.on("data", (chunk) => (stderr += chunk));
	const [exitCode] = await once(child, "close");
	return { exitCode, stdout, stderr };
}

/** Runs the TypeScript file `entryPath`, relative to the project root, until it exits. */
export function runEntry(entryPath: string, environment: Record<string, string>): Promise<ProcessResult> {
	return waitForExit(spawnNode([...TYPESCRIPT_ARGUMENTS, entryPath], environment));
}

/** Starts the production entry in a process of its own. See `createServerEnvironment` for `environment`. */
export async function startServerProcess(
	environment: Record<string, string>,
	nodeArguments = [...TYPESCRIPT_ARGUMENTS, "server/main.ts"],
): Promise<ServerProcess> {
	const child = spawnNode(nodeArguments, environment);
	const exit = waitForExit(child);
	const url = await new Promise<string>((resolve, reject) => {
		createInterface({ input: child.stdout }).on("line", (line) => {
			const [, listeningUrl] = /Server listening at ([^"]+)/.exec(line) ?? [];
			if (listeningUrl) resolve(listeningUrl);
		});
		exit.then(
			({ stdout, stderr }) => reject(new Error(`The server exited before listening:\n${stdout}${stderr}`)),
			reject,
		);
	});
	return {
		url,
		processId: child.pid!,
		stop(signal = "SIGTERM") {
			child.kill(signal);
			return exit;
		},
	};
}
