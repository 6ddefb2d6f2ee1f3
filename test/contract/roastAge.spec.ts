import { type BagDates, computeRoastAge, isFrozen } from "@/contract/roastAge";

const NEVER_FROZEN: BagDates = {
	roast_date: "2026-01-01",
	freeze_date: null,
	thaw_date: null,
	past_freezes: [],
};
const STILL_FROZEN: BagDates = { ...NEVER_FROZEN, freeze_date: "2026-01-11" };
const THAWED: BagDates = { ...STILL_FROZEN, thaw_date: "2026-03-01" };

// Every date below has no offset, so it is in the local time zone.

it("counts 62 days since roast and 13 unfrozen for a bag that was frozen for 49 days", () => {
	expect(computeRoastAge(THAWED, new Date("2026-03-04T09:00"))).toEqual({
		daysSinceRoast: 62,
		unfrozenDays: 13,
	});
});

it("stops the unfrozen days while the bag is frozen", () => {
	expect(computeRoastAge(STILL_FROZEN, new Date("2026-03-04T09:00"))).toEqual({
		daysSinceRoast: 62,
		unfrozenDays: 10,
	});
});

it("ignores a freeze date that is after the given day", () => {
	expect(computeRoastAge(THAWED, new Date("2026-01-06T09:00"))).toEqual({
		daysSinceRoast: 5,
		unfrozenDays: 5,
	});
});

it("ignores a thaw date that is after the given day", () => {
	expect(computeRoastAge(THAWED, new Date("2026-02-01T09:00"))).toEqual({
		daysSinceRoast: 31,
		unfrozenDays: 10,
	});
});

it.each(["00:00", "23:59"])("counts calendar days at %s", (time) => {
	expect(computeRoastAge(NEVER_FROZEN, new Date(`2026-01-11T${time}`))?.daysSinceRoast).toBe(10);
});

it("has no age without a roast date", () => {
	expect(computeRoastAge({ ...THAWED, roast_date: null }, new Date("2026-03-04T09:00"))).toBeNull();
});

it("has no age before the roast date", () => {
	expect(computeRoastAge(NEVER_FROZEN, new Date("2025-12-31T23:59"))).toBeNull();
});

it("is frozen only with a freeze date and no thaw date", () => {
	expect([NEVER_FROZEN, STILL_FROZEN, THAWED].map(isFrozen)).toEqual([false, true, false]);
});

describe("a frozen portion", () => {
	const pulledAt = new Date("2026-04-01T09:00");

	it("is 14 days old on day 90 when it was frozen on day 14", () => {
		expect(computeRoastAge(NEVER_FROZEN, pulledAt, "2026-01-15")).toEqual({
			daysSinceRoast: 90,
			unfrozenDays: 14,
		});
	});

	it("also leaves out the days that its bag was frozen before", () => {
		expect(computeRoastAge(THAWED, pulledAt, "2026-03-04")?.unfrozenDays).toBe(13);
	});

	it("stays frozen when its bag is thawed", () => {
		expect(computeRoastAge(THAWED, pulledAt, "2026-02-01")?.unfrozenDays).toBe(10);
	});

	it("is 0 days old when its freeze date is before the roast date", () => {
		expect(computeRoastAge(NEVER_FROZEN, pulledAt, "2025-12-01")?.unfrozenDays).toBe(0);
	});
});

describe("a bag that was frozen twice", () => {
	const bag: BagDates = {
		roast_date: "2026-01-01",
		past_freezes: [{ freeze_date: "2026-01-06", thaw_date: "2026-01-16" }],
		freeze_date: "2026-01-21",
		thaw_date: "2026-01-26",
	};

	it.each([
		["2026-01-10", 5],
		["2026-01-18", 7],
		["2026-01-23", 10],
		["2026-01-31", 15],
	])("is on %s unfrozen for %i days", (date, expected) => {
		expect(computeRoastAge(bag, new Date(`${date}T09:00`))?.unfrozenDays).toBe(expected);
	});

	it("gives a portion from between the periods the age of that day", () => {
		expect(computeRoastAge(bag, new Date("2026-01-31T09:00"), "2026-01-18")?.unfrozenDays).toBe(7);
	});

	it("counts the days of overlapping periods once", () => {
		const overlappingBag = { ...bag, freeze_date: "2026-01-11" };
		expect(computeRoastAge(overlappingBag, new Date("2026-01-31T09:00"))?.unfrozenDays).toBe(10);
	});
});
