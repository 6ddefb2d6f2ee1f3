import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { z } from "zod";

import { recordingSchema, replayRecording } from "./replayRecording";

function runReplay(): void {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: { json: { type: "boolean" } },
	});
	const [path] = positionals;
	if (!path) throw new Error("Usage: npm run -s replay -- FILE [--json]");
	// npm runs a script in the package's directory, and INIT_CWD is the caller's.
	const text = readFileSync(resolve(process.env.INIT_CWD ?? "", path), "utf8");
	const results = z.array(recordingSchema).parse(JSON.parse(text)).map(replayRecording);
	if (values.json) console.log(JSON.stringify(results));
	else console.table(results);
}

try {
	runReplay();
} catch (error) {
	console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
	process.exitCode = 1;
}
