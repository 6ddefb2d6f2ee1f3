import type { GrinderShotFilter } from "@/app/core/grinders/grinders.gateway";
import type { PageRequest } from "@/app/core/journal/journal.model";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { addBag, addEquipment, addSetup, addShot, editRecord } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;
let grinderId: string;

function formatDay(day: number): string {
	return `2026-03-0${day}T08:00:00.000Z`;
}

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
	grinderId = await addEquipment(app);
	const basketId = await addEquipment(app, { kind: "basket" });
	const replacementId = await addEquipment(app);
	const setup_id = await addSetup(app, { grinder_id: replacementId });
	const shots = [
		{ grind: "22", equipment_ids: [grinderId] },
		{ grind: "21", equipment_ids: [grinderId, basketId], bag_id: await addBag(app) },
		{ grind: "1.8", equipment_ids: [replacementId] },
		{ grind: "7C", equipment_ids: [basketId] },
		{ grind: "7D", equipment_ids: [] },
	];
	for (const [index, shot] of shots.entries()) {
		await addShot(app, bagId, { ...shot, setup_id, dose_g: 18, pulled_at: formatDay(index + 1) });
	}
});

async function listSettings(filter: GrinderShotFilter, page: Partial<PageRequest> = {}) {
	const shots = await app.gateways.grinders.listGrinderShots(app.scope, filter, {
		cursor: null,
		limit: 9,
		...page,
	});
	return shots.map((shot) => shot.grind);
}

it("lists a grinder's shots with any other equipment, newest first", async () => {
	expect(await listSettings({ grinderId })).toEqual(["21", "22"]);
});

it("fills the page for a grinder that has been replaced in its setup", async () => {
	expect(await listSettings({ grinderId }, { limit: 1 })).toEqual(["21"]);
});

it("lists the shots without a grinder", async () => {
	expect(await listSettings({ grinderId: null })).toEqual(["7D", "7C"]);
});

it("filters by bag", async () => {
	expect(await listSettings({ grinderId, bagId })).toEqual(["22"]);
});

it("starts before the cursor", async () => {
	expect(await listSettings({ grinderId }, { cursor: { sortValue: formatDay(2), id: "" } })).toEqual(["22"]);
});

describe("the sum of a grinder's doses", () => {
	const sumDoses = () => app.gateways.grinders.sumDoses(app.scope, grinderId);
	const addGrinderShot = () => addShot(app, bagId, { dose_g: 18, equipment_ids: [grinderId] });

	it("covers its shots with any other equipment", async () => {
		expect(await sumDoses()).toBe(36);
	});

	it("follows an edit of a dose", async () => {
		await editRecord(app, "shots", await addGrinderShot(), { dose_g: 20.1 });
		expect(await sumDoses()).toBe(56.1);
	});

	it("omits a deleted shot", async () => {
		await app.store.dispatch(deleteRecord({ table: "shots", id: await addGrinderShot() }));
		expect(await sumDoses()).toBe(36);
	});

	it("reads no shot", async () => {
		expect((await explainQuery(app, sumDoses)).match(/(SEARCH|SCAN) \w+/g)).toEqual(["SEARCH shot_counts"]);
	});
});

it.each([
	["a grinder's shots", "shots_by_equipment", () => listSettings({ grinderId })],
	["a bag's shots on a grinder", "shots_by_bag", () => listSettings({ grinderId, bagId })],
])("reads %s through %s", async (_description, indexName, runQuery) => {
	expect(await explainQuery(app, runQuery)).toMatch(new RegExp(`SEARCH \\w+ USING .*INDEX ${indexName}`));
});
