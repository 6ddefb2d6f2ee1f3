import { format, parse, subDays, subHours } from "date-fns";

import type { ShotFields } from "@/contract/shot";

import { buildCareRecords } from "./careTasks";
import { type Coffee, COFFEES } from "./coffees";
import { PAST_BAGS } from "./pastBags";
import { buildPortionedBag } from "./portionedBag";
import { buildBag, buildEquipment, buildSetup, buildShot, type SeedRecord } from "./records";

/** The first shots of a bag: far too coarse, too coarse, closer, slightly too fine. */
const DIAL_IN_STEPS = [
	{ grindOffset: 3, time_s: 17, extraction: -5, strength: -3, rating: 1, descriptors: ["sour", "thin"] },
	{ grindOffset: 2, time_s: 20, extraction: -4, strength: -2, rating: 2, descriptors: ["sour", "thin"] },
	{ grindOffset: 1, time_s: 24, extraction: -2, strength: -1, rating: 3, descriptors: ["sour"] },
	{ grindOffset: -0.5, time_s: 33, extraction: 2, strength: 1, rating: 3, descriptors: ["bitter"] },
];

/** The day-to-day variation of a bag that is dialled in. */
const DIALLED_IN_STEPS = [
	{ grindOffset: 0, time_s: 29, extraction: 0, strength: 0, rating: 5 },
	{ grindOffset: 0, time_s: 28, extraction: 0, strength: 1, rating: 4 },
	{ grindOffset: 0, time_s: 27, extraction: -1, strength: 0, rating: 4 },
	{ grindOffset: 0, time_s: 31, extraction: 2, strength: 1, rating: 3, descriptors: ["dry"] },
	{ grindOffset: 0, time_s: 29, extraction: 0, strength: 0, rating: 4 },
];

/** Turn, number and click, on a dial with ten numbers of four clicks. */
function formatHandGrinderSetting(numberCount: number): string {
	return [Math.floor(numberCount / 10), Math.floor(numberCount % 10), (numberCount % 1) * 4].join(".");
}

interface ShotSeries {
	coffee: Coffee;
	setup: SeedRecord<"setups">;
	shotCount: number;
	lastShotDaysAgo: number;
	timeOfDay: string;
	/** The dialled-in position. */
	grind: number;
	formatGrind?: (position: number) => string;
	dose_g?: number;
	drink?: string;
	isCompleted?: boolean;
	/** The series starts with this many of the last `DIAL_IN_STEPS`. */
	dialInStepCount?: number;
}

/** Builds a year of one household's espresso, ending on the latest morning before `now`. */
export function buildSampleJournal(now = new Date()) {
	const lastDay = subHours(now, 8);
	const getDate = (daysAgo: number) => format(subDays(lastDay, daysAgo), "yyyy-MM-dd");
	const getTimestamp = (daysAgo: number, timeOfDay: string) =>
		parse(timeOfDay, "H:mm", subDays(lastDay, daysAgo)).toISOString();

	/** Builds a bag followed by its shots, one a day. */
	function buildSeries({
		coffee,
		setup,
		shotCount,
		lastShotDaysAgo,
		timeOfDay,
		grind,
		formatGrind = String,
		dose_g = 18,
		drink,
		isCompleted,
		dialInStepCount = 2,
	}: ShotSeries) {
		const dialInSteps = DIAL_IN_STEPS.slice(-dialInStepCount);
		const firstShotDaysAgo = lastShotDaysAgo + shotCount - 1;
		const bag = buildBag({
			...coffee.fields,
			status: isCompleted ? "completed" : "open",
			roast_date: getDate(firstShotDaysAgo + 8),
			created_at: getTimestamp(firstShotDaysAgo + 3, "18:00"),
			opened_at: getTimestamp(firstShotDaysAgo, timeOfDay),
			completed_at: isCompleted ? getTimestamp(lastShotDaysAgo, "21:00") : null,
		});
		const shots = Array.from({ length: shotCount }, (_, index) => {
			const { grindOffset, ...result } =
				dialInSteps[index] ?? DIALLED_IN_STEPS[(index - dialInStepCount) % DIALLED_IN_STEPS.length]!;
			const pulled_at = getTimestamp(firstShotDaysAgo - index, timeOfDay);
			const recipe = {
				dose_g,
				yield_g: dose_g * 2,
				grind: formatGrind(grind + grindOffset),
				temp_c: 92,
				drink,
			};
			return buildShot(
				bag,
				{ ...recipe, descriptors: coffee.descriptors, ...result, pulled_at, created_at: pulled_at },
				setup,
			);
		});
		return [bag, ...shots];
	}

	const grinder = buildEquipment({
		kind: "grinder",
		brand: "Niche",
		model: "Zero",
		dial_min: "0",
		dial_max: "50",
		dial_step: 0.5,
		dial_finer: "lower",
	});
	const basket = buildEquipment({ kind: "basket", brand: "VST", model: "18 g" });
	const machine = buildEquipment({ kind: "machine", brand: "Lelit", model: "Bianca" });
	const puckScreen = buildEquipment({ kind: "accessory", brand: "Normcore", model: "Puck screen" });
	const handGrinder = buildEquipment({
		kind: "grinder",
		brand: "1Zpresso",
		model: "JX-Pro",
		retired_at: getTimestamp(50, "18:00"),
	});

	const morningBar = buildSetup({
		name: "Morning bar",
		grinder_id: grinder.id,
		basket_id: basket.id,
		machine_id: machine.id,
		accessory_ids: [puckScreen.id],
	});
	const travelKit = buildSetup({ name: "Travel kit", grinder_id: handGrinder.id });

	const guji = buildBag({
		...COFFEES.guji.fields,
		status: "open",
		roast_date: getDate(12),
		opened_at: getTimestamp(1, "7:55"),
	});
	const gujiShotFields: Partial<ShotFields>[] = [
		{
			pulled_at: getTimestamp(1, "7:55"),
			grind: "15",
			yield_g: 36,
			time_s: 19,
			extraction: -4,
			strength: -3,
			rating: 1,
			descriptors: ["sour", "thin"],
			notes: "Gushed. Much too coarse.",
		},
		{
			pulled_at: getTimestamp(1, "8:04"),
			grind: "13.5",
			yield_g: 36,
			time_s: 23,
			extraction: -3,
			strength: -1,
			rating: 2,
			descriptors: ["sour", "berry"],
		},
		{
			pulled_at: getTimestamp(0, "7:31"),
			grind: "12.5",
			yield_g: 34,
			time_s: 28,
			extraction: -2,
			strength: 2,
			rating: 3,
			descriptors: ["sour", "berry", "syrupy"],
			notes: "Lovely fruit, sharp finish.",
		},
		{
			pulled_at: getTimestamp(0, "7:42"),
			grind: "12.5",
			yield_g: 38,
			time_s: 30,
			tds_percent: 9.6,
			extraction: 0,
			strength: 0,
			rating: 5,
			descriptors: COFFEES.guji.descriptors,
			notes: "Blueberry and jasmine. Keep this recipe.",
		},
	];
	const gujiShots = gujiShotFields.map((fields) =>
		buildShot(
			guji,
			{ temp_c: 93, time_source: "scale", first_drip_s: Math.round(fields.time_s! / 4), ...fields },
			morningBar,
		),
	);

	const series: ShotSeries[] = [
		{
			coffee: COFFEES.decaf,
			setup: morningBar,
			shotCount: 12,
			lastShotDaysAgo: 1,
			timeOfDay: "20:15",
			grind: 10,
			dose_g: 17,
			drink: "flat white",
		},
		{
			coffee: COFFEES.house,
			setup: morningBar,
			shotCount: 16,
			lastShotDaysAgo: 2,
			timeOfDay: "7:20",
			grind: 16,
		},
		{
			coffee: COFFEES.antigua,
			setup: morningBar,
			shotCount: 14,
			lastShotDaysAgo: 18,
			timeOfDay: "7:35",
			grind: 14,
			isCompleted: true,
		},
		{
			coffee: COFFEES.kayanza,
			setup: morningBar,
			shotCount: 14,
			lastShotDaysAgo: 34,
			timeOfDay: "8:10",
			grind: 11.5,
			isCompleted: true,
		},
		{
			coffee: COFFEES.tarrazu,
			setup: travelKit,
			shotCount: 14,
			lastShotDaysAgo: 52,
			timeOfDay: "9:05",
			grind: 13,
			formatGrind: formatHandGrinderSetting,
			isCompleted: true,
		},
		...PAST_BAGS.map((bag) => ({
			...bag,
			setup: morningBar,
			shotCount: 13,
			timeOfDay: "7:45",
			grind: 13,
			isCompleted: true,
		})),
	];

	const records: SeedRecord[] = [
		...[grinder, basket, machine, puckScreen, handGrinder, morningBar, travelKit, guji],
		...gujiShots,
		...buildCareRecords(grinder, machine, lastDay),
		...buildPortionedBag(morningBar, { getDate, getTimestamp }),
		...series.flatMap(buildSeries),
		buildBag({ ...COFFEES.nyeri.fields, roast_date: getDate(4) }),
		buildBag({ ...COFFEES.tarrazu.fields, roast_date: getDate(30), freeze_date: getDate(21) }),
	];
	return { records, photoShotIds: gujiShots.slice(1).map((shot) => shot.id) };
}
