import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { ShotFilter } from "@/app/core/shots/shots.gateway";
import type { FieldsByTable, TableName } from "@/contract/records";
import { DEFAULT_FIELDS } from "@/dev/sample/defaultFields";

import { buildBagFields, buildEquipmentFields, buildSetupFields, buildShotFields } from "../recordFields";
import type { TestApp } from "./startTestApp";

type Changes<Table extends TableName> = Partial<FieldsByTable[Table]>;

export async function addRecord<Table extends TableName>(app: TestApp, table: Table, fields: Changes<Table>) {
	const id = app.gateways.ids.createId();
	await app.store.dispatch(writeJournal((writer) => writer.createRecord(table, id, fields)));
	return id;
}

export function addBag(app: TestApp, overrides?: Changes<"bags">) {
	return addRecord(app, "bags", buildBagFields(overrides));
}

export function addShot(app: TestApp, bagId: string, overrides?: Changes<"shots">) {
	return addRecord(app, "shots", buildShotFields(bagId, overrides));
}

export function addPortionBatch(app: TestApp, bagId: string, overrides?: Changes<"portion_batches">) {
	return addRecord(app, "portion_batches", {
		...DEFAULT_FIELDS.portion_batches,
		bag_id: bagId,
		...overrides,
	});
}

export function addCoffeeUse(app: TestApp, bagId: string, overrides?: Changes<"coffee_uses">) {
	return addRecord(app, "coffee_uses", { ...DEFAULT_FIELDS.coffee_uses, bag_id: bagId, ...overrides });
}

export function addEquipment(app: TestApp, overrides?: Changes<"equipment">) {
	return addRecord(app, "equipment", buildEquipmentFields(overrides));
}

export function addCareTask(app: TestApp, equipmentId: string, overrides?: Changes<"care_tasks">) {
	return addRecord(app, "care_tasks", {
		...DEFAULT_FIELDS.care_tasks,
		equipment_id: equipmentId,
		...overrides,
	});
}

export function addSetup(app: TestApp, overrides?: Changes<"setups">) {
	return addRecord(app, "setups", buildSetupFields(overrides));
}

export function editRecord<Table extends TableName>(
	app: TestApp,
	table: Table,
	id: string,
	changes: Changes<Table>,
) {
	return app.store.dispatch(writeJournal((writer) => writer.updateRecord(table, id, changes)));
}

export function findBag(app: TestApp, id: string) {
	return app.gateways.bags.findBag(app.scope, id);
}

export async function listShots(app: TestApp, filter: ShotFilter = {}) {
	const page = await app.gateways.shots.listShots(app.scope, filter, { cursor: null, limit: 100_000 });
	return page.items;
}
