import { parseArgs } from "node:util";

import fc from "fast-check";
import { z } from "zod";

import { startTestServer } from "@/test/support/server/testServer";

import { historyArbitrary } from "./history";
import { runHistory } from "./runHistory";

const USAGE = "Usage: npm run simulate -- [--seed <integer>] [--count <positive integer>] [--no-shrink]";
const REPORT_INTERVAL = 100;

const optionsSchema = z.object({
	seed: z.coerce
		.number()
		.int()
		.default(Date.now() % 2 ** 31),
	count: z.coerce.number().int().positive().default(2000),
	"no-shrink": z.boolean().default(false),
});

async function runSimulation(): Promise<void> {
	const { values } = parseArgs({
		options: { seed: { type: "string" }, count: { type: "string" }, "no-shrink": { type: "boolean" } },
	});
	const options = optionsSchema.safeParse(values).data;
	if (!options) throw new Error(USAGE);
	const { seed, count } = options;

	console.log(`Running ${count} histories with seed ${seed}`);
	const server = await startTestServer();
	let runCount = 0;
	const property = fc.asyncProperty(historyArbitrary, async (history) => {
		await runHistory(server, history);
		if (++runCount % REPORT_INTERVAL === 0)
			console.log(`${runCount} runs in ${process.uptime().toFixed(0)} s`);
	});
	try {
		await fc.assert(property, { seed, numRuns: count, endOnFailure: options["no-shrink"] });
		console.log(`No failure in ${count} histories`);
	} finally {
		await server.stop();
	}
}

runSimulation().catch((error: unknown) => {
	console.error(error);
	process.exitCode = 1;
});
