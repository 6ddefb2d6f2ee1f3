import { getLatestAdvice, buildCalibrationShots, TASTES } from "@/test/support/dialInShots";

const PUCK_PREPARATION = { kind: "puckPreparation" };
const CALIBRATION_SHOTS = buildCalibrationShots();

describe("puck preparation", () => {
	it("is advised for a shot that is sour and bitter, whatever its compass reading", () => {
		const advice = getLatestAdvice({ ...TASTES.underAndWeak, descriptors: ["Bitter", "sour"] });
		expect(advice).toEqual({ change: PUCK_PREPARATION, reason: expect.stringContaining("don’t go finer") });
	});

	it("is advised when sour and bitter are typed as one descriptor", () => {
		expect(getLatestAdvice({ descriptors: ["Sour and a bit bitter"] }).change).toEqual(PUCK_PREPARATION);
	});

	it("is advised when a finer grind ran faster", () => {
		const advice = getLatestAdvice(
			...CALIBRATION_SHOTS,
			{ grind: "13" },
			{ ...TASTES.underAndWeak, time_s: 23 },
		);
		expect(advice).toEqual({
			change: PUCK_PREPARATION,
			reason: expect.stringContaining("finer grind ran faster"),
		});
	});

	it("is not advised for the same shots on a grinder whose lower numbers are coarser", () => {
		const reversedShots = buildCalibrationShots(["10", "11", "12", "13"]);
		const advice = getLatestAdvice(...reversedShots, { grind: "13" }, { ...TASTES.underAndWeak, time_s: 23 });
		expect(advice.change).toMatchObject({ direction: "finer", setting: "13" });
	});

	it("is not advised for a second's difference", () => {
		const advice = getLatestAdvice(
			...CALIBRATION_SHOTS,
			{ grind: "13" },
			{ ...TASTES.underAndWeak, time_s: 27 },
		);
		expect(advice.change).toMatchObject({ direction: "finer" });
	});

	it("is not advised when a smaller dose explains the faster flow", () => {
		const advice = getLatestAdvice(
			...CALIBRATION_SHOTS,
			{ grind: "13" },
			{ ...TASTES.underAndWeak, dose_g: 16, time_s: 23 },
		);
		expect(advice.change).toMatchObject({ direction: "finer" });
	});

	it("is not advised when the faster shot was balanced", () => {
		const advice = getLatestAdvice(...CALIBRATION_SHOTS, { grind: "13" }, { ...TASTES.balanced, time_s: 23 });
		expect(advice.change).toEqual({ kind: "repeat" });
	});

	it("questions the dial's direction when a shot that had to be finer ran faster on an unknown grinder", () => {
		const advice = getLatestAdvice(
			{ ...TASTES.underAndWeak, grind: "13" },
			{ ...TASTES.underAndWeak, time_s: 23 },
		);
		expect(advice).toEqual({
			change: PUCK_PREPARATION,
			reason: expect.stringContaining("turn the dial the other way"),
		});
	});
});
