import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { MODEL_SHOT_COUNT } from "@/app/core/shotTime/fitShotTimeModel";
import type { BagFields } from "@/contract/bag";
import { addBag, addEquipment, addSetup, addShot, editRecord } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCalibrationShots, type ShotOverrides, TASTES } from "@/test/support/dialInShots";

const { findShotSuggestion, findFormSuggestion, getBagDialIn, findComparisonShot } = dialInQueries.endpoints;

let app: TestApp;
let bagId: string;
let grinderId: string;
let setupId: string;
let shotCount: number;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app, { name: "Tarrazú", roast_level: "light" });
	grinderId = await addEquipment(app);
	setupId = await addSetup(app, { grinder_id: grinderId });
	shotCount = 0;
});

/** Each shot is a minute later than the one before. */
function addNextShot(overrides: ShotOverrides = {}) {
	const pulled_at = new Date(Date.UTC(2026, 2, 1, 8, shotCount++)).toISOString();
	return addShot(app, bagId, { setup_id: setupId, equipment_ids: [grinderId], pulled_at, ...overrides });
}

async function addShotOfNewBag(bag: Partial<BagFields>, overrides: ShotOverrides = {}) {
	return addNextShot({ bag_id: await addBag(app, bag), ...overrides });
}

async function addCalibrationShots(overrides: ShotOverrides = {}) {
	const bag_id = await addBag(app);
	for (const shot of buildCalibrationShots(undefined, { bag_id, ...overrides })) await addNextShot(shot);
}

function readShotSuggestion(shotId: string) {
	return app.store.dispatch(findShotSuggestion.initiate(shotId)).unwrap();
}

function readBagDialIn() {
	return app.store.dispatch(getBagDialIn.initiate(bagId)).unwrap();
}

function readFormSuggestion(shotId: string | null = null) {
	return app.store.dispatch(findFormSuggestion.initiate({ bagId, setupId, shotId })).unwrap();
}

describe("a shot's advice", () => {
	async function readExpectation(shotId: string) {
		return (await readShotSuggestion(shotId))?.expectation;
	}

	it("learns the grinder from other bags and setups", async () => {
		await addCalibrationShots({ setup_id: await addSetup(app, { grinder_id: grinderId }) });
		expect(await readExpectation(await addNextShot())).toContain("from 9 shots on this grinder");
	});

	it("learns the grinder from shots without a setup", async () => {
		await addCalibrationShots({ setup_id: null });
		expect(await readExpectation(await addNextShot())).toContain("from 9 shots on this grinder");
	});

	it("ignores the setup's previous grinder", async () => {
		await addCalibrationShots({ equipment_ids: [await addEquipment(app)] });
		expect(await readExpectation(await addNextShot())).toContain("from 1 shot on this grinder");
	});

	it("ignores later shots", async () => {
		const shotId = await addNextShot();
		await addCalibrationShots();
		expect(await readExpectation(shotId)).toContain("from 1 shot on this grinder");
	});

	it("remembers the bag's best shot after an accessory is added", async () => {
		await addNextShot({ rating: 5 });
		const equipment_ids = [grinderId, await addEquipment(app, { kind: "accessory" })];
		const shotId = await addNextShot({ equipment_ids, yield_g: 44, rating: 2 });
		expect(await readShotSuggestion(shotId)).toMatchObject({ changes: { yield_g: 36 } });
	});

	it("ignores a deleted shot", async () => {
		const deletedId = await addNextShot(TASTES.underAndStrong);
		const shotId = await addNextShot({ ...TASTES.overAndWeak, yield_g: 40 });
		await app.store.dispatch(deleteRecord({ table: "shots", id: deletedId }));
		expect(await readShotSuggestion(shotId)).toMatchObject({ headline: "Pull shorter: 40 → 36 g" });
	});

	it("uses the bag's history when the shots have no equipment", async () => {
		const noEquipment = { setup_id: null, equipment_ids: [] };
		await addNextShot({ ...TASTES.underAndStrong, ...noEquipment });
		const shotId = await addNextShot({ ...TASTES.overAndWeak, ...noEquipment, yield_g: 40 });
		expect(await readShotSuggestion(shotId)).toMatchObject({ headline: "Pull shorter: 40 → 38 g" });
	});
});

describe("the form's advice", () => {
	it("follows the bag's latest shot on the chosen setup", async () => {
		const shotId = await addNextShot(TASTES.under);
		await addNextShot({ ...TASTES.over, setup_id: await addSetup(app), equipment_ids: [] });
		expect(await readFormSuggestion()).toMatchObject({ shotId });
	});

	it("follows the older shot whose advice opened the form", async () => {
		const shotId = await addNextShot(TASTES.under);
		await addNextShot(TASTES.over);
		expect(await readFormSuggestion(shotId)).toMatchObject({ shotId });
	});
});

describe("after the setup's grinder is replaced", () => {
	let oldShotId: string;

	beforeEach(async () => {
		oldShotId = await addNextShot({ rating: 5 });
		await editRecord(app, "setups", setupId, { grinder_id: await addEquipment(app) });
	});

	it("the form suggests nothing from the old grinder", async () => {
		expect(await readFormSuggestion()).toBeNull();
	});

	it("Try it on an old shot brings none of its advice into the form", async () => {
		expect(await readFormSuggestion(oldShotId)).toBeNull();
	});

	it("Bag detail suggests nothing from the old grinder", async () => {
		expect((await readBagDialIn()).suggestion).toBeNull();
	});
});

it("keeps a bag's advice when its setup is retired and another has the grinder", async () => {
	const shotId = await addNextShot({ time_s: 15 });
	await editRecord(app, "setups", setupId, { retired_at: "2026-03-02T08:00:00.000Z" });
	await addSetup(app, { grinder_id: grinderId });
	expect((await readBagDialIn()).suggestion).toMatchObject({ shotId, grindDirection: "finer" });
});

describe("a new bag's starting recipe", () => {
	it("comes from the same coffee, however many shots ago", async () => {
		const shotId = await addShotOfNewBag({ name: "TARRAZU" }, { rating: 5 });
		const bag_id = await addBag(app, { name: "Tarrazú Decaf", roast_level: "light" });
		for (let index = 0; index < MODEL_SHOT_COUNT; index++) await addNextShot({ bag_id, rating: 5 });
		expect((await readBagDialIn()).suggestion).toMatchObject({ kind: "startingRecipe", shotId });
	});

	it("comes from another setup with the same grinder, and keeps the chosen setup", async () => {
		const shotId = await addShotOfNewBag({}, { setup_id: await addSetup(app, { grinder_id: grinderId }) });
		expect(await readFormSuggestion()).toMatchObject({ shotId, recipe: { setup_id: setupId } });
	});

	it("never comes from another grinder", async () => {
		await addShotOfNewBag({ name: "Tarrazú" }, { equipment_ids: [await addEquipment(app)] });
		expect(await readFormSuggestion()).toBeNull();
	});
});

describe("a bag's best shot", () => {
	const readBestShot = () =>
		app.store.dispatch(dialInQueries.endpoints.findBestShot.initiate(bagId)).unwrap();

	it("is a balanced shot, not the one-star gusher beside it", async () => {
		const id = await addNextShot(TASTES.balanced);
		await addNextShot({ rating: 1, time_s: 12 });
		expect(await readBestShot()).toMatchObject({ id });
	});

	it("may be older than the charted shots", async () => {
		const id = await addNextShot({ rating: 5 });
		for (let index = 0; index < 60; index++) await addNextShot({ rating: 4 });
		expect(await readBestShot()).toMatchObject({ id });
	});
});

describe("a grinder's curve", () => {
	const readCurve = () =>
		app.store.dispatch(dialInQueries.endpoints.getGrinderCurve.initiate(grinderId)).unwrap();

	it("is null until two settings have been timed", async () => {
		await addNextShot();
		expect(await readCurve()).toBeNull();
	});

	it("gives an unused grinder none of the shots that name no grinder", async () => {
		await addNextShot({ setup_id: null, equipment_ids: [], grind: "14", time_s: 22 });
		await addNextShot({ setup_id: null, equipment_ids: [], grind: "12", time_s: 30 });
		grinderId = await addEquipment(app);
		expect(await readCurve()).toBeNull();
	});

	it("moves the shots of other bags to the latest bag's level", async () => {
		await addCalibrationShots();
		await addNextShot({ grind: "16", time_s: 30 });
		const times = (await readCurve())?.points
			.filter(({ position }) => position === 16)
			.map(({ time_s }) => time_s);
		expect(times).toEqual([expect.closeTo(30, -1), expect.closeTo(30, -1), expect.closeTo(30, -1)]);
	});

	it("keeps the median recipe after an aborted shot", async () => {
		await addCalibrationShots({ dose_g: 18, yield_g: 36 });
		await addNextShot({ dose_g: 17, yield_g: 6, time_s: 11 });
		expect(await readCurve()).toMatchObject({ dose_g: 18, yield_g: 36 });
	});
});

it("charts only the latest 60 shots of a bag, oldest first", async () => {
	const shotIds = [];
	for (let index = 0; index < 62; index++) shotIds.push(await addNextShot());
	expect((await readBagDialIn()).chartedShots.map(({ id }) => id)).toEqual(shotIds.slice(2));
});

it("compares a shot with the one before it in its bag", async () => {
	const previousId = await addNextShot();
	await addShotOfNewBag({});
	const shotId = await addNextShot();
	await addNextShot();
	expect(await app.store.dispatch(findComparisonShot.initiate(shotId)).unwrap()).toMatchObject({
		id: previousId,
	});
});

it("reads the bags for a starting recipe through indexes", async () => {
	const coffee = { id: bagId, roaster: "Harbour Lane", name: "Nyeri", roast_level: null };
	const plan = await explainQuery(app, () => app.gateways.dialIn.listBagCoffees(app.scope, coffee, [bagId]));
	expect(plan).toContain("bags_by_text");
	expect(plan).not.toMatch(/SCAN (records|bag)\b/);
});
