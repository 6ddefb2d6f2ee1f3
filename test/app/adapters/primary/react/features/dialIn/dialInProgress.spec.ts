import { describeProgress } from "@/app/adapters/primary/react/features/dialIn/dialInProgress";
import { buildHistory, TASTES } from "@/test/support/dialInShots";

const { under, balanced } = TASTES;

describe("a bag's progress", () => {
	it.each([
		["Not tasted yet", [{}]],
		["Not dialled in yet", [under]],
		["Dialled in on shot 3", [under, {}, balanced, {}]],
		["Dialled in since shot 2", [under, balanced, balanced]],
		["Last good on shot 2", [balanced, balanced, under]],
		["Dialled in on shot 2", [{ rating: 3 }, { rating: 5 }]],
	])("reads %j", (expected, shots) => {
		expect(describeProgress(buildHistory(shots).reverse(), 1).text).toBe(expected);
	});

	it("counts the shots that are not charted", () => {
		expect(describeProgress(buildHistory([balanced]), 941).text).toBe("Dialled in on shot 941");
	});
});
