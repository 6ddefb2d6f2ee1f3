import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import type { BagFields } from "@/contract/bag";
import { addBag, addEquipment, addSetup, addShot, editRecord } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCalibrationShots, type ShotOverrides, TASTES } from "@/test/support/dialInShots";

const { findShotSuggestion, findFormSuggestion, getBagDialIn, findComparisonShotId } =
	dialInQueries.endpoints;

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
	it("learns the grinder from other bags and setups", async () => {
		await addCalibrationShots({ setup_id: await addSetup(app, { grinder_id: grinderId }) });
		const shotId = await addNextShot({ ...TASTES.underAndWeak, grind: "13" });
		expect(await readShotSuggestion(shotId)).toMatchObject({
			reason: expect.stringContaining("Try 12, about 4 s slower."),
			recipe: { grind: "12" },
		});
	});

	it("learns the grinder from shots without a setup", async () => {
		await addCalibrationShots({ setup_id: null });
		const shotId = await addNextShot(TASTES.underAndWeak);
		expect(await readShotSuggestion(shotId)).toMatchObject({ headline: "Grind finer: 12 → 11" });
	});

	it("ignores the setup's previous grinder", async () => {
		await addCalibrationShots({ equipment_ids: [await addEquipment(app)] });
		const shotId = await addNextShot(TASTES.underAndWeak);
		expect(await readShotSuggestion(shotId)).toMatchObject({ headline: "Grind finer" });
	});

	it("ignores later shots", async () => {
		const shotId = await addNextShot(TASTES.underAndWeak);
		await addCalibrationShots();
		expect(await readShotSuggestion(shotId)).toMatchObject({ headline: "Grind finer" });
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

describe("a new bag's starting recipe", () => {
	it("is the latest shot of the same coffee, ignoring case and accents", async () => {
		const bag_id = await addBag(app, { name: "TARRAZU" });
		await addNextShot({ bag_id, grind: "15" });
		await addNextShot({ bag_id, grind: "14" });
		await addShotOfNewBag({ name: "Tarrazú Decaf", roast_level: "light" });
		expect((await readBagDialIn()).suggestion).toMatchObject({
			headline: "Start with 18 → 36 g, grind 14",
			reason: "From your last shot of the same coffee on Morning bar.",
		});
	});

	it("falls back to the same roast level", async () => {
		const shotId = await addShotOfNewBag({ name: "Nyeri", roast_level: "light" });
		await addShotOfNewBag({ name: "House", roast_level: "dark" });
		expect(await readFormSuggestion()).toMatchObject({
			shotId,
			reason: "From Nyeri, your last light roast on Morning bar.",
		});
	});

	it("falls back to any coffee", async () => {
		const shotId = await addShotOfNewBag({ name: "House", roast_level: "dark" });
		expect(await readFormSuggestion()).toMatchObject({
			shotId,
			reason: "From House, the last coffee you pulled on Morning bar.",
		});
	});

	it("does not match two unknown roast levels", async () => {
		await editRecord(app, "bags", bagId, { roast_level: null });
		await addShotOfNewBag({ name: "Nyeri", roast_level: null });
		const shotId = await addShotOfNewBag({ name: "House", roast_level: "dark" });
		expect(await readFormSuggestion()).toMatchObject({ shotId });
	});

	it("never comes from another setup", async () => {
		await addShotOfNewBag({ name: "Tarrazú" }, { setup_id: await addSetup(app) });
		expect(await readFormSuggestion()).toBeNull();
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
	expect(await app.store.dispatch(findComparisonShotId.initiate(shotId)).unwrap()).toBe(previousId);
});

describe("query plans", () => {
	const TABLE_SCAN = /SCAN (records?|shot|bag)\b/;

	it("read a grinder's shots through the setup index", async () => {
		const page = { cursor: { sortValue: "2026", id: "" }, limit: 10 };
		const plan = await explainQuery(app, () =>
			app.gateways.dialIn.listGrinderShots(app.scope, grinderId, page),
		);
		expect(plan).toContain("shots_by_setup (setup_id=? AND team_id=? AND (sort_value,id)<(?,?))");
		expect(plan).not.toMatch(TABLE_SCAN);
	});

	it("read the candidates for a starting recipe through indexes", async () => {
		const coffee = { roaster: "Harbour Lane", name: "Nyeri", roast_level: null };
		const plan = await explainQuery(app, () =>
			app.gateways.dialIn.listRecipeCandidates(app.scope, coffee, null),
		);
		for (const indexName of ["shots_by_setup", "bags_by_text", "shots_by_bag"])
			expect(plan).toContain(indexName);
		expect(plan).not.toMatch(TABLE_SCAN);
	});
});
