import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
	const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
	const candidates = EXECUTABLE_NAMES.flatMap((name) =>
		directories.map((directory) => path.join(directory, name)),
	);
	const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
	if (!executablePath)
		throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
	return executablePath;
}

/** Playwright launch options for the system's Chromium. */
export function getLaunchOptions() {
	return { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] };
}
