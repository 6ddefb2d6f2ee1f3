import { computeHitRate, SCENARIOS, simulateDialIns, TOLERATED_WINDOW } from "@/dev/dialIn/simulation";

const SEED = 1;

it.each(Object.entries(SCENARIOS))("reaches the target in 90%% of runs on a %s", (_name, scenario) => {
	const runs = simulateDialIns(scenario, SEED, 280);
	expect(computeHitRate(runs, "time_s", TOLERATED_WINDOW)).toBeGreaterThanOrEqual(0.9);
});

it("repeats its runs for one seed", () => {
	const simulate = () => simulateDialIns(SCENARIOS["new grinder"], SEED, 3);
	expect(simulate()).toEqual(simulate());
});
