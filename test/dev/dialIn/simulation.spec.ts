import { CONVENTIONAL_TARGET } from "@/app/core/dialIn/target";
import { simulateIdealDialIns } from "@/dev/dialIn/idealAdviser";
import { computeHitRate, SCENARIOS, simulateDialIns, TOLERATED_WINDOW } from "@/dev/dialIn/simulation";

const SEED = 1;
const RUN_COUNT = 280;

describe("on a known grinder", () => {
	const scenario = SCENARIOS["known grinder"];
	const runs = simulateDialIns(scenario, SEED, RUN_COUNT);

	it("reaches the target with its tolerance in 90% of runs", () => {
		expect(computeHitRate(runs, "time_s", TOLERATED_WINDOW)).toBeGreaterThanOrEqual(0.9);
	});

	it("reaches the target itself at least 85% as often as the ideal adviser", () => {
		const idealRuns = simulateIdealDialIns(scenario.shotCount, SEED, RUN_COUNT);
		const idealHitRate = computeHitRate(idealRuns, "time_s", CONVENTIONAL_TARGET);
		expect(computeHitRate(runs, "time_s", CONVENTIONAL_TARGET)).toBeGreaterThanOrEqual(0.85 * idealHitRate);
	});
});

it("reaches the target with its tolerance in 90% of runs on a new grinder", () => {
	const runs = simulateDialIns(SCENARIOS["new grinder"], SEED, RUN_COUNT);
	expect(computeHitRate(runs, "time_s", TOLERATED_WINDOW)).toBeGreaterThanOrEqual(0.9);
});

it("repeats its runs for one seed", () => {
	const simulate = () => simulateDialIns(SCENARIOS["new grinder"], SEED, 3);
	expect(simulate()).toEqual(simulate());
});
