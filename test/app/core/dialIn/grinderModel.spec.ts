import { fitGrinderModel } from "@/app/core/dialIn/grinderModel";
import {
	getLatestAdvice,
	BAG_ID,
	buildCalibrationShots,
	buildHistory,
	OTHER_GRINDER_ID,
	type ShotOverrides,
	TASTES,
} from "@/test/support/dialInShots";

const CALIBRATION_SHOTS = buildCalibrationShots();

function fitModel(...shots: ShotOverrides[]) {
	return fitGrinderModel(buildHistory(shots));
}

describe("the grinder model", () => {
	it("is fitted from three agreeing pairs", () => {
		expect(fitModel(...CALIBRATION_SHOTS)?.logFlowSlope).toBeCloseTo(Math.log(1.15));
	});

	it("is not fitted from two pairs", () => {
		expect(fitModel(...CALIBRATION_SHOTS.slice(1))).toBeNull();
	});

	it("is not fitted when three pairs agree and two disagree", () => {
		expect(
			fitModel(...CALIBRATION_SHOTS, ...buildCalibrationShots(["10", "11", "12"], { bag_id: BAG_ID })),
		).toBeNull();
	});

	it("is not moved by one choked shot", () => {
		const model = fitModel(...CALIBRATION_SHOTS, { grind: "13" }, { grind: "12", time_s: 110 });
		expect(model?.logFlowSlope).toBeCloseTo(Math.log(1.15));
	});

	it("measures flow, so a longer yield is not mistaken for a finer grind", () => {
		expect(fitModel(...CALIBRATION_SHOTS.map((shot) => ({ ...shot, yield_g: shot.time_s })))).toBeNull();
	});

	it("pairs a bag's shots across those of another bag", () => {
		expect(fitModel(...CALIBRATION_SHOTS.flatMap((shot) => [shot, { bag_id: BAG_ID }]))).toEqual(
			fitModel(...CALIBRATION_SHOTS),
		);
	});

	it("does not pair shots of different doses", () => {
		expect(fitModel(...CALIBRATION_SHOTS.map((shot, index) => ({ ...shot, dose_g: 17 + index })))).toBeNull();
	});

	it("does not read settings such as 3E1 as numbers", () => {
		expect(fitModel(...buildCalibrationShots(["3E4", "3E3", "3E2", "3E1"]))).toBeNull();
	});
});

describe("a quoted setting", () => {
	it("comes with the predicted change in time", () => {
		const advice = getLatestAdvice(...CALIBRATION_SHOTS, { ...TASTES.underAndWeak, grind: "13" });
		expect(advice.change).toMatchObject({ direction: "finer", setting: "12", timeChangeSeconds: 4 });
	});

	it("predicts a faster shot for a coarser grind", () => {
		const advice = getLatestAdvice(...CALIBRATION_SHOTS, { ...TASTES.over, time_s: 42 });
		expect(advice.change).toMatchObject({ direction: "coarser", setting: "14", timeChangeSeconds: -10 });
	});

	it("moves further after a shot that ran fast", () => {
		const advice = getLatestAdvice(...CALIBRATION_SHOTS, { ...TASTES.underAndWeak, time_s: 18 });
		expect(advice.change).toMatchObject({ setting: "9", timeChangeSeconds: 9 });
	});

	it.each([
		[["3", "4", "5", "6"], "7"],
		[["6", "5,5", "5", "4,5", "4"], "3,5"],
		[["2.4", "2.3", "2.2", "2.1"], "2"],
		[["1.30", "1.20", "1.10", "1.00"], "0.90"],
		[["250", "240", "230", "220"], "210"],
	])("follows the direction, step and spelling of %j with %j", (grinds, setting) => {
		const advice = getLatestAdvice(...buildCalibrationShots(grinds), {
			...TASTES.underAndWeak,
			grind: grinds.at(-1),
		});
		expect(advice.change).toMatchObject({ direction: "finer", setting });
	});

	it("stops at zero", () => {
		const advice = getLatestAdvice(...buildCalibrationShots(["4", "3", "2", "1"]), {
			...TASTES.underAndWeak,
			grind: "1",
			time_s: 15,
		});
		expect(advice.change).toMatchObject({ setting: "0" });
	});

	it("stays within three usual adjustments on a grinder that barely responds", () => {
		const shots = CALIBRATION_SHOTS.map((shot, index) => ({ ...shot, time_s: 28 + index / 10 }));
		expect(getLatestAdvice(...shots, TASTES.underAndWeak).change).toMatchObject({ setting: "9" });
	});

	it.each([
		["the evidence is from another grinder", { equipment_ids: [OTHER_GRINDER_ID] }, {}],
		["the evidence is from another bag and names no grinder", { equipment_ids: [] }, { equipment_ids: [] }],
		["one step would exceed 120 s", {}, { time_s: 110 }],
		["the current setting is not a number", {}, { grind: "3E" }],
		["the current setting is far from all others", {}, { grind: "125" }],
	])("is withheld when %s", (_name, evidenceOverrides, shotOverrides) => {
		const advice = getLatestAdvice(...buildCalibrationShots(undefined, evidenceOverrides), {
			...TASTES.underAndWeak,
			...shotOverrides,
		});
		expect(advice.change).toMatchObject({ direction: "finer", setting: null, timeChangeSeconds: null });
	});

	it("is learnt within one bag when the shots name no grinder", () => {
		const shots = buildCalibrationShots(undefined, { ...TASTES.underAndWeak, equipment_ids: [] });
		expect(getLatestAdvice(...shots).change).toMatchObject({ setting: "12" });
	});
});
