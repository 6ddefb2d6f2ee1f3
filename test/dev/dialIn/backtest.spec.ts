import { listGrindChanges, parseHistory, predictHistory, scoreGrindChanges } from "@/dev/dialIn/backtest";

const ROWS = ["0,a,14,18,36,19", "1,a,13,18,36,23", "2,b,12,18,36,30", "3,a,12,18,36,28"];

function parseRows(rows: string[]) {
	return parseHistory(["day,bag,grind,dose_g,yield_g,time_s", ...rows, ""].join("\r\n"));
}

it("gives null for the first row, and a time with its range for each later one", () => {
	const prediction = { time_s: expect.any(Number), low_s: expect.any(Number), high_s: expect.any(Number) };
	expect(predictHistory(parseRows(ROWS))).toEqual([null, prediction, prediction, prediction]);
});

it("predicts a row without its own time or later rows", () => {
	const alteredRows = [...ROWS.slice(0, 3), "3,a,12,18,36,90", "4,a,0.25,18,36,5"];
	expect(predictHistory(parseRows(alteredRows)).slice(0, 4)).toEqual(predictHistory(parseRows(ROWS)));
});

it("gives null for a row without a dose, and keeps the other rows' indexes", () => {
	const predictions = predictHistory(parseRows([ROWS[0]!, "1,a,13,,36,23", ROWS[3]!]));
	expect(predictions.map(Boolean)).toEqual([false, false, true]);
});

it("names the columns that a file lacks", () => {
	expect(() => parseHistory("day,bag,grind,dose_g\n0,a,1,18")).toThrow("lacks yield_g, time_s");
});

it("scores only the changes of setting within a bag", () => {
	const changes = listGrindChanges(parseRows([...ROWS, "4,a,12.,18,36,40"]));
	expect(scoreGrindChanges(changes)).toMatchObject({ changeCount: 2, baselineError_s: 4.5 });
});
