import { buildBag, buildCoffeeUse, buildPortionBatch, buildShot, type SeedRecord } from "./records";

interface SampleCalendar {
	getDate(daysAgo: number): string;
	getTimestamp(daysAgo: number, timeOfDay: string): string;
}

const FREEZE_DAYS_AGO = 20;

const SHOTS = [
	{ daysAgo: 23, grind: "12.5", time_s: 23, extraction: -3, rating: 3 },
	{ daysAgo: 22, grind: "11.5", time_s: 28, extraction: 0, rating: 5 },
	{ daysAgo: 21, grind: "11.5", time_s: 29, extraction: 0, rating: 5 },
	{ daysAgo: 16, grind: "11.5", time_s: 30, extraction: 0, rating: 5 },
	{ daysAgo: 9, grind: "11.5", time_s: 29, extraction: 0, rating: 4 },
	{ daysAgo: 5, grind: "11.5", time_s: 29, extraction: 0, rating: 5 },
];

/** Builds a bag that was dialled in and then frozen as ten doses, of which seven are left. */
export function buildPortionedBag(setup: SeedRecord<"setups">, { getDate, getTimestamp }: SampleCalendar) {
	const bag = buildBag({
		roaster: "Fieldnote",
		name: "Kirinyaga AA",
		origin: "Kenya",
		process: "Washed",
		roast_level: "light",
		price: 20,
		currency: "EUR",
		status: "open",
		roast_date: getDate(FREEZE_DAYS_AGO + 14),
		created_at: getTimestamp(28, "18:00"),
		opened_at: getTimestamp(24, "10:30"),
	});
	const filterBrew = buildCoffeeUse(bag, { purpose: "filter", amount_g: 16, use_date: getDate(24) });
	const batch = buildPortionBatch(bag, {
		portion_count: 10,
		portion_g: 18,
		freeze_date: getDate(FREEZE_DAYS_AGO),
	});
	const shots = SHOTS.map(({ daysAgo, ...fields }) => {
		const pulled_at = getTimestamp(daysAgo, "10:30");
		const portion_batch_id = daysAgo < FREEZE_DAYS_AGO ? batch.id : null;
		return buildShot(
			bag,
			{ ...fields, yield_g: 40, strength: 0, portion_batch_id, pulled_at, created_at: pulled_at },
			setup,
		);
	});
	return [bag, filterBrew, batch, ...shots];
}
