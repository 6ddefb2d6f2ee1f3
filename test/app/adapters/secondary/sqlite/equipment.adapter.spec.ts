import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { REFERENCES_BY_CHILD } from "@/contract/references";
import { addBag, addEquipment, addSetup, addShot, editRecord } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let grinderId: string;
let setupShotId: string;

beforeEach(async () => {
	app = await startTestApp();
	grinderId = await addEquipment(app);
	const setupId = await addSetup(app, { grinder_id: grinderId });
	const bagId = await addBag(app);
	setupShotId = await addShot(app, bagId, { setup_id: setupId, equipment_ids: [grinderId] });
	await addShot(app, bagId, { equipment_ids: [grinderId] });
	await addShot(app, bagId);
});

const listEquipment = () => app.gateways.equipment.listEquipment(app.scope);
const listSetups = () => app.gateways.equipment.listSetups(app.scope);

it("counts the shots that used an item", async () => {
	expect(await listEquipment()).toMatchObject([{ shotCount: 2 }]);
});

it("counts the shots that used a setup", async () => {
	expect(await listSetups()).toMatchObject([{ shotCount: 1 }]);
});

it("stops counting a deleted shot", async () => {
	await app.store.dispatch(deleteRecord({ table: "shots", id: setupShotId }));
	expect(await listEquipment()).toMatchObject([{ shotCount: 1 }]);
});

it("stops counting a shot whose setup is cleared", async () => {
	await editRecord(app, "shots", setupShotId, { setup_id: null, equipment_ids: [] });
	expect(await listSetups()).toMatchObject([{ shotCount: 0 }]);
});

it("lists retired items too, oldest first", async () => {
	const timestamp = "2025-01-01T08:00:00.000Z";
	const retiredId = await addEquipment(app, { created_at: timestamp, retired_at: timestamp });
	expect(await listEquipment()).toMatchObject([{ id: retiredId }, { id: grinderId }]);
});

it("omits a deleted item", async () => {
	await app.store.dispatch(deleteRecord({ table: "equipment", id: await addEquipment(app) }));
	expect(await listEquipment()).toMatchObject([{ id: grinderId }]);
});

describe("listUsedEquipment", () => {
	const listUsedIds = async () =>
		(await app.gateways.equipment.listUsedEquipment(app.scope)).map(({ id }) => id);

	it("omits an item that nothing refers to", async () => {
		await addEquipment(app);
		expect(await listUsedIds()).toEqual([grinderId]);
	});

	it("includes an item that only a shot refers to", async () => {
		const itemId = await addEquipment(app);
		await editRecord(app, "shots", setupShotId, { equipment_ids: [itemId] });
		expect(await listUsedIds()).toContain(itemId);
	});

	it.each(REFERENCES_BY_CHILD.setups)(
		"includes the $fieldName of a setup with no shot",
		async ({ fieldName, isList }) => {
			const itemId = await addEquipment(app);
			await addSetup(app, { [fieldName]: isList ? [itemId] : itemId });
			expect(await listUsedIds()).toContain(itemId);
		},
	);
});

it("lists nothing for another team", async () => {
	expect(await app.gateways.equipment.listEquipment({ ...app.scope, teamId: "other-team" })).toEqual([]);
});

it("counts usage without reading the shots", async () => {
	const plan = await explainQuery(app, listEquipment);
	expect(plan).toContain("SEARCH counts USING PRIMARY KEY");
	expect(plan).not.toMatch(/shots_by|SCAN (?!item VIRTUAL TABLE)/);
});

it.each([
	["items", listEquipment],
	["setups", listSetups],
])("sums usage once for all %s, and joins it by index", async (_name, listRecords) => {
	const plan = await explainQuery(app, listRecords);
	expect(plan).toContain("SEARCH usage USING AUTOMATIC");
	expect(plan).not.toContain("CORRELATED");
});
