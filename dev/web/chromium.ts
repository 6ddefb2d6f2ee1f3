import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const LAUNCH_ARGUMENTS = ["--disable-gpu", "--disable-quic"];

function findChromium(executableNames: string[]): string {
	const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
	const candidates = executableNames.flatMap((name) =>
		directories.map((directory) => path.join(directory, name)),
	);
	const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
	if (!executablePath)
		throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
	return executablePath;
}

/** Playwright launch options for the system's Chromium. */
export function getLaunchOptions() {
	return { executablePath: findChromium(EXECUTABLE_NAMES), args: LAUNCH_ARGUMENTS };
}

/** Launch options that minimize the CPU time of short-lived pages. They would distort a benchmark. */
export function getTestLaunchOptions() {
	return {
		// The headless shell builds no browser window for each context.
		executablePath: findChromium(["chromium-headless-shell", ...EXECUTABLE_NAMES]),
		args: [
			...LAUNCH_ARGUMENTS,
			// Without it, the headless shell fires no `navigator.connection` change event, on which NetInfo relies.
			"--enable-network-information-downlink-max",
			// A page closes before optimized code has repaid its compilation.
			"--js-flags=--liftoff-only --no-turbofan --no-maglev --single-threaded-gc --min-semi-space-size=32",
		],
	};
}
