import { readFileSync } from "node:fs";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";

import { roundDecimal } from "@/contract/decimal";

import {
	type GrindChange,
	listGrindChanges,
	parseHistory,
	predictHistory,
	scoreGrindChanges,
} from "./backtest";

const USAGE = "Usage: npm run -s backtest -- FILE... or npm run -s backtest -- FILE --json";

/** npm runs scripts in the package's directory, and sets INIT_CWD to the caller's. */
function readHistory(path: string) {
	return parseHistory(readFileSync(resolve(process.env.INIT_CWD ?? "", path), "utf8"));
}

function formatScore(name: string, changes: readonly GrindChange[]): string {
	const { changeCount, predictedCount, error_s, baselineError_s, coverage } = scoreGrindChanges(changes);
	const counts = `${name}: ${predictedCount} of ${changeCount} grind changes predicted`;
	if (predictedCount === 0) return counts;
	const comparison = baselineError_s > 0 ? `${(error_s / baselineError_s).toFixed(2)} of` : "against";
	return [
		counts,
		`mean error ${error_s.toFixed(1)} s`,
		`${comparison} "same time as the bag's last shot" (${baselineError_s.toFixed(1)} s)`,
		`${Math.round(coverage * 100)}% inside the 80% range`,
	].join(", ");
}

function runBacktest(): string {
	const { values, positionals: paths } = parseArgs({
		options: { json: { type: "boolean" } },
		allowPositionals: true,
	});
	const [firstPath] = paths;
	if (firstPath === undefined || (values.json && paths.length > 1)) throw new Error(USAGE);
	if (values.json) {
		return JSON.stringify(predictHistory(readHistory(firstPath)), (_key, value: unknown) =>
			typeof value === "number" ? roundDecimal(value) : value,
		);
	}
	const results = paths.map((path) => ({
		name: basename(path),
		changes: listGrindChanges(readHistory(path)),
	}));
	if (results.length > 1) results.push({ name: "All", changes: results.flatMap(({ changes }) => changes) });
	return results.map(({ name, changes }) => formatScore(name, changes)).join("\n");
}

try {
	console.log(runBacktest());
} catch (error) {
	console.error(error instanceof Error ? error.message : error);
	process.exitCode = 1;
}
