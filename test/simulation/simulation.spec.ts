import fc from "fast-check";

import { startTestServer, type TestServer } from "@/test/support/server/testServer";

import { historyArbitrary } from "./history";
import { runHistory } from "./runHistory";

const TIMEOUT_MS = 10 * 60 * 1000;

let server: TestServer;

beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

it(
	"converges without losing a write in random histories of faults",
	async () => {
		const property = fc.asyncProperty(historyArbitrary, (history) => runHistory(server, history));
		await fc.assert(property, { seed: 1, numRuns: 30, endOnFailure: true, includeErrorInReport: true });
	},
	TIMEOUT_MS,
);
