import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import sirv from "sirv";

import { DEV_DIRECTORY, runExpo } from "../expoCli";

/** Serves the web export in `exportDirectory` on a free port. */
export async function serveDirectory(exportDirectory: string) {
	const server = createServer(sirv(exportDirectory, { single: true, etag: true })).listen(0, "127.0.0.1");
	await once(server, "listening");
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		stop: () => server.close().closeAllConnections(),
	};
}

/** Makes an optimised web export of the dev entry and serves it on a free port. */
export async function serveWebExport() {
	const outputDirectory = await mkdtemp(path.join(tmpdir(), "pucknote-web-"));
	await runExpo(["export", "--platform", "web", "--output-dir", outputDirectory], {
		projectDirectory: DEV_DIRECTORY,
	});

	const server = await serveDirectory(outputDirectory);
	return {
		url: server.url,
		async stop() {
			server.stop();
			await rm(outputDirectory, { recursive: true });
		},
	};
}
