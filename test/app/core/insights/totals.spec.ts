import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { TEAMMATE_ID } from "@/test/support/app/householdActions";
import { addBag, addCoffeeUse, addShot } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";
import { getInsights } from "@/test/support/insights/insightsActions";
import { buildShotFields } from "@/test/support/recordFields";
import { setTimeZone } from "@/test/support/setTimeZone";

const SHOT = { dose_g: 18, pulled_at: "2026-03-05T12:00:00.000Z" };
const FILTER_BREW = { amount_g: 25, use_date: "2026-03-06" };

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app, { weight_g: 250, price: 20, currency: "EUR" });
});

function matchMoney(amount: number, currency = "EUR") {
	return { amount: expect.closeTo(amount, 6), currency };
}

async function listUsedBarDates(request?: Parameters<typeof getInsights>[1]) {
	const { timeline } = await getInsights(app, request);
	return timeline.bars.filter((bar) => bar.shotCount > 0).map((bar) => bar.date);
}

describe("two 18 g shots from 250 g for €20", () => {
	beforeEach(async () => {
		await addShot(app, bagId, SHOT);
		await addShot(app, bagId, { ...SHOT, author_id: TEAMMATE_ID });
	});

	it("are 36 g and €2.88, at €1.44 a shot", async () => {
		expect((await getInsights(app)).totals).toEqual({
			shotCount: 2,
			grams: 36,
			spending: [{ total: matchMoney(2.88), perShot: matchMoney(1.44) }],
		});
	});

	it("are 61 g and €4.88 with a 25 g filter brew, and still €1.44 a shot", async () => {
		await addCoffeeUse(app, bagId, FILTER_BREW);
		expect((await getInsights(app)).totals).toEqual({
			shotCount: 2,
			grams: 61,
			spending: [{ total: matchMoney(4.88), perShot: matchMoney(1.44) }],
		});
	});

	it("are one shot of 18 g for the teammate, who is not charged the filter brew", async () => {
		await addCoffeeUse(app, bagId, FILTER_BREW);
		expect((await getInsights(app, { personId: TEAMMATE_ID })).totals).toMatchObject({
			shotCount: 1,
			grams: 18,
		});
	});

	it("are not added to a shot that was paid in yen", async () => {
		await addShot(app, await addBag(app, { weight_g: 200, price: 2000, currency: "JPY" }), SHOT);
		expect((await getInsights(app)).totals.spending).toEqual([
			{ total: matchMoney(2.88), perShot: matchMoney(1.44) },
			{ total: matchMoney(180, "JPY"), perShot: matchMoney(180, "JPY") },
		]);
	});

	it("are not made cheaper by a shot from a bag without a price, which is counted as left out", async () => {
		await addShot(app, await addBag(app), SHOT);
		expect(await getInsights(app)).toMatchObject({
			totals: { shotCount: 3, spending: [{ perShot: matchMoney(1.44) }] },
			bagCounts: { unpriced: 1 },
		});
	});
});

it("counts a left-out brew once after it is imported as a shot of another bag", async () => {
	const shotId = app.gateways.ids.createId();
	await addCoffeeUse(app, bagId, { ...FILTER_BREW, shot_id: shotId });
	const fields = buildShotFields(await addBag(app), SHOT);
	await getInsights(app);
	await app.store.dispatch(writeJournal((writer) => writer.createRecord("shots", shotId, fields)));
	expect((await getInsights(app)).totals.grams).toBe(18);
});

it("counts a shot whose bag another phone deleted", async () => {
	const server = new InMemorySyncServer();
	const [phone, otherPhone] = [await startSyncedApp(server), await startSyncedApp(server)];
	const id = await addBag(phone);
	await syncInOrder(phone, otherPhone);
	await otherPhone.store.dispatch(deleteRecord({ table: "bags", id }));
	await addShot(phone, id, SHOT);
	await syncInOrder(otherPhone, phone);
	expect((await getInsights(phone)).totals).toEqual({ shotCount: 1, grams: 18, spending: [] });
});

describe("the timeline", () => {
	it("starts 30 days at local midnight, 29 days before today", async () => {
		setTimeZone("Asia/Kathmandu");
		await addShot(app, bagId, { pulled_at: "2026-02-09T18:14:59.000Z" });
		await addShot(app, bagId, { pulled_at: "2026-02-09T18:15:00.000Z" });
		const { timeline, totals } = await getInsights(app, { period: "30days" });
		expect(totals.shotCount).toBe(1);
		expect(timeline.bars[0]).toMatchObject({ date: "2026-02-10", shotCount: 1 });
	});

	it("moves a shot from February to January when the phone flies from Berlin to Los Angeles", async () => {
		await addShot(app, bagId, { pulled_at: "2026-02-01T06:00:00.000Z" });
		setTimeZone("Europe/Berlin");
		expect(await listUsedBarDates()).toEqual(["2026-02-01"]);
		setTimeZone("America/Los_Angeles");
		expect(await listUsedBarDates()).toEqual(["2026-01-01"]);
	});

	it("shows all time by year once the journal is older than 12 months", async () => {
		await addShot(app, bagId, { pulled_at: "2024-07-01T12:00:00.000Z" });
		const { timeline } = await getInsights(app, { period: "all" });
		expect(timeline.bars.map((bar) => bar.date)).toEqual(["2024-01-01", "2025-01-01", "2026-01-01"]);
	});

	it("puts shots of the years 1900 and 9999 in the first and the last of 12 bars", async () => {
		setTimeZone("Pacific/Kiritimati");
		await addShot(app, bagId, { pulled_at: "1900-01-02T00:00:00.000Z" });
		await addShot(app, bagId, { pulled_at: "9999-12-31T23:59:59.000Z" });
		expect(await listUsedBarDates({ period: "all" })).toEqual(["2015-01-01", "2026-01-01"]);
	});
});
