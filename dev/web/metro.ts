import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { isPortInUse } from "../backend/ports";
import { DEV_DIRECTORY, spawnExpo } from "../expoCli";

const POLL_INTERVAL_MS = 250;

/** Serves the dev entry at `appUrl` until this process exits. Resolves when Metro itself exits. */
export async function runMetro(appUrl: URL, apiUrl: string): Promise<void> {
	const metro = spawnExpo(["start", "--localhost", "--port", appUrl.port], {
		projectDirectory: DEV_DIRECTORY,
		environment: { EXPO_PUBLIC_API_URL: apiUrl },
	});
	process.on("exit", () => metro.kill());
	await once(metro, "exit");
}

/** Requests the bundle once, so that a browser does not wait on a blank page for the first build. */
export async function waitForBundle(appUrl: URL): Promise<void> {
	while (!(await isPortInUse(Number(appUrl.port)))) await sleep(POLL_INTERVAL_MS);
	const html = await (await fetch(appUrl)).text();
	const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
	if (!bundlePath) throw new Error(`The page at ${appUrl.origin} has no script element`);
	await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}
