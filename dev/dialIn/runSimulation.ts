import { parseArgs } from "node:util";

import { z } from "zod";

import { formatTimeRange } from "@/app/core/dialIn/suggestionText";
import { CONVENTIONAL_TARGET } from "@/app/core/dialIn/target";

import { simulateIdealDialIns } from "./idealAdviser";
import {
	computeHitRate,
	SCENARIOS,
	simulateDialIns,
	type SimulatedShot,
	TOLERATED_WINDOW,
} from "./simulation";

const optionsSchema = z.object({
	seed: z.coerce.number().int().default(1),
	count: z.coerce.number().int().positive().default(1400),
});

const { values } = parseArgs({ options: { seed: { type: "string" }, count: { type: "string" } } });
const { seed, count } = optionsSchema.parse(values);

function printHitRates(title: string, runs: readonly SimulatedShot[][]): void {
	console.log(`${title}, in ${count} runs with seed ${seed}:`);
	for (const [label, measure, window] of [
		["a shot timed at", "time_s", TOLERATED_WINDOW],
		["a shot timed at", "time_s", CONVENTIONAL_TARGET],
		["a setting that, without noise, gives", "trueTime_s", CONVENTIONAL_TARGET],
	] as const) {
		console.log(
			`  ${label} ${formatTimeRange(window)}: ${(100 * computeHitRate(runs, measure, window)).toFixed(1)}%`,
		);
	}
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
	printHitRates(`A ${name}, by shot ${scenario.shotCount}`, simulateDialIns(scenario, seed, count));
}
const { shotCount } = SCENARIOS["known grinder"];
printHitRates(`An ideal adviser, by shot ${shotCount}`, simulateIdealDialIns(shotCount, seed, count));
