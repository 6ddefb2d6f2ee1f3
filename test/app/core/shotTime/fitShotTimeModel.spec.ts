import type { DialCorrections } from "@/app/core/grinders/dial.model";
import { inferDial } from "@/app/core/grinders/inferDial";
import { fitShotTimeModel } from "@/app/core/shotTime/fitShotTimeModel";
import type { TimedShot } from "@/app/core/shotTime/shotTime.model";

type Overrides = Partial<TimedShot>;

function buildShot(overrides: Overrides, index: number): TimedShot {
	const pulled_at = new Date(Date.UTC(2026, 2, 1 + index)).toISOString();
	const recipe = { grind: "12", dose_g: 18, yield_g: 36 };
	return { bag_id: "first", brewerKey: "", pulled_at, measuredTime_s: 28, ...recipe, ...overrides };
}

/** Takes one shot a day, oldest first. */
function fitShots(overrides: Overrides[], corrections?: DialCorrections) {
	const shots = overrides.map(buildShot).reverse();
	const settings = shots.map(({ grind }) => grind);
	const model = fitShotTimeModel(shots, inferDial(settings, corrections));
	return {
		...model,
		predictNext: (next: Overrides = {}) => model.predictTime(buildShot(next, shots.length)),
	};
}

function buildTimes(times: number[], overrides: Overrides = {}): Overrides[] {
	return times.map((measuredTime_s) => ({ measuredTime_s, ...overrides }));
}

/** Three passes over settings that take 19, 23, 28 and 34 s. */
function buildSweep(settings = ["14", "13", "12", "11"]): Overrides[] {
	const shots = [19, 23, 28, 34].map((measuredTime_s, index) => ({ grind: settings[index], measuredTime_s }));
	return [...shots, ...shots, ...shots];
}

function expectTimeNear({ time_s }: { time_s: number }, expected: number) {
	expect(time_s).toBeGreaterThan(expected * 0.92);
	expect(time_s).toBeLessThan(expected * 1.08);
}

describe("the setting's effect", () => {
	it.each([
		[["14", "13", "12", "11"]],
		[["1.6", "1.5", "1.4", "1.3"]],
		[["340", "320", "300", "280"]],
		[["5", "6", "7", "8"]],
		[["1.4.0", "1.3.2", "1.3.0", "1.2.2"]],
		[["4C", "4A", "3H", "3F"]],
		[["coarse", "medium", "fine", "very fine"]],
	])("is learnt from the settings %j", (settings) => {
		expectTimeNear(fitShots(buildSweep(settings)).predictNext({ grind: settings[0] }), 19);
	});

	it("carries over to a new bag", () => {
		const model = fitShots([...buildSweep(), { bag_id: "second", grind: "12", measuredTime_s: 19 }]);
		expectTimeNear(model.predictNext({ bag_id: "second", grind: "10" }), 28);
	});

	it("is assumed to be finer downwards until shots show it", () => {
		const { slope } = fitShots([{}]);
		expect([Math.sign(slope.mean), slope.isDirectionKnown]).toEqual([-1, false]);
	});

	it("has the direction that the user stated", () => {
		const { slope } = fitShots([{}], { dial_finer: "higher" });
		expect([Math.sign(slope.mean), slope.isDirectionKnown]).toEqual([1, true]);
	});

	it("is not reversed by one finer shot that ran slightly faster", () => {
		expect(fitShots([{}, { grind: "11", measuredTime_s: 25 }]).slope.mean).toBeLessThan(0);
	});
});

describe("a prediction", () => {
	it.each<[string, Overrides[]]>([
		["a setting without its decimal point", [{ grind: "120" }]],
		["a setting with a stray decimal point", [{ grind: "1.2" }]],
		["a setting with swapped digits", [{ grind: "21" }]],
		["a time without its last digit", [{ measuredTime_s: 3 }]],
		["a channelled shot", [{ measuredTime_s: 11 }]],
	])("tolerates %s", (_name, faultyShots) => {
		const model = fitShots([...buildSweep(), ...faultyShots, { measuredTime_s: 29 }]);
		expectTimeNear(model.predictNext({ grind: "14" }), 19);
	});

	it("recognises the same typo in three bags", () => {
		const typos = ["first", "second", "third"].map((bag_id) => ({ bag_id, grind: "125" }));
		expect(fitShots([...buildSweep(), ...typos]).findPosition("125")).toBeNull();
	});

	it("keeps the dial's direction when a fast bag starts at a much lower setting", () => {
		const earlierBags = ["a", "b", "c", "d"].flatMap((bag_id) => buildTimes([30, 32], { bag_id }));
		const newBag = [10, 14, 18].map((measuredTime_s, index) => ({
			grind: String(3 - index),
			measuredTime_s,
		}));
		expect(fitShots([...earlierBags, ...newBag]).slope.mean).toBeLessThan(-0.1);
	});

	it("tolerates an imported run of one carried-over time", () => {
		const carriedOver = buildSweep().map((shot) => ({ ...shot, bag_id: "second", measuredTime_s: 25 }));
		expectTimeNear(fitShots([...carriedOver, ...buildSweep()]).predictNext({ grind: "14" }), 19);
	});

	it("follows a recalibration within three shots", () => {
		expectTimeNear(fitShots([...buildSweep(), ...buildTimes([12, 13, 12])]).predictNext(), 13);
	});

	it("rises less than in proportion to the yield", () => {
		expectTimeNear(fitShots(buildSweep()).predictNext({ yield_g: 54 }), 33);
	});

	it("has a wider range for a barista whose shots vary more", () => {
		const getWidth = (times: number[]) => {
			const { low_s, high_s } = fitShots(buildTimes([...times, ...times, ...times])).predictNext();
			return high_s - low_s;
		};
		expect(getWidth([21, 35, 24, 33])).toBeGreaterThan(1.5 * getWidth([27, 29, 28, 30]));
	});
});

it("learns nothing from a time that was not measured", () => {
	const model = fitShots([...buildSweep(), { measuredTime_s: null }]);
	expect(model).toMatchObject({ shotCount: 12, slope: fitShots(buildSweep()).slope });
});
