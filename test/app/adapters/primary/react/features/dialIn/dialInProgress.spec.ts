import { describeProgress } from "@/app/adapters/primary/react/features/dialIn/dialInProgress";
import { buildHistory, TASTES } from "@/test/support/dialInShots";

const { under, balanced } = TASTES;

describe("a bag's progress", () => {
	it.each([
		["No compass marks yet", [{}]],
		["Not balanced yet", [under]],
		["Balanced on shot 3", [under, {}, balanced, {}]],
		["Balanced since shot 2", [under, balanced, balanced]],
		["Last balanced on shot 2", [balanced, balanced, under]],
	])("reads %j", (expected, shots) => {
		expect(describeProgress(buildHistory(shots).reverse(), 1).text).toBe(expected);
	});

	it("counts the shots that are not charted", () => {
		expect(describeProgress(buildHistory([balanced]), 941).text).toBe("Balanced on shot 941");
	});
});
