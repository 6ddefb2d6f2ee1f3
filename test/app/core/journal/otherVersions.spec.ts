import { strToU8, unzipSync, zipSync } from "fflate";

import { listDifferences } from "@/app/adapters/primary/react/features/sync/conflictTexts";
import { saveSetup } from "@/app/core/equipment/usecases/saveSetup";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { restoreConflict } from "@/app/core/sync/usecases/resolveConflict";
import type { RecordFields } from "@/contract/records";
import { addBag, addSetup, addShot } from "@/test/support/app/journalActions";
import { editDraft, findShot, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { findStoredRecord } from "@/test/support/app/syncActions";
import { buildSetupFields } from "@/test/support/recordFields";
import { importFiles, previewFiles, shareBackup } from "@/test/support/transfer/transferActions";

const UNKNOWN_FIELDS = { water_recipe: { minerals: [["calcium", 40]] } };
const FORM_FIELDS = {
	name: "Renamed",
	grinder_id: null,
	basket_id: null,
	machine_id: null,
	accessory_ids: [],
};
const DISPLAY_CONTEXT = { names: {}, today: "2026-03-11", temperatureUnit: "°C" } as const;

let app: TestApp;
let setupId: string;

async function overwriteSetup(changes: Partial<StoredRecord>) {
	const record = { ...(await findStoredRecord(app, "setups", setupId))!, ...changes };
	await app.gateways.journal.runTransaction(app.scope, (transaction) => transaction.putRecords([record]));
	return record;
}

async function addConflict(fields: RecordFields) {
	const loser = { fields, updated_at: "2026-01-01T00:00:00.000Z", deleted_at: null, edit_id: "loser" };
	return { record: await overwriteSetup({ conflicts: [loser] }), loser, consumedGrams: 0 };
}

async function readSetupFields(source = app) {
	return (await findStoredRecord(source, "setups", setupId))?.fields;
}

beforeEach(async () => {
	app = await startTestApp();
	setupId = await addSetup(app);
	await overwriteSetup({ fields: { ...buildSetupFields(), ...UNKNOWN_FIELDS } });
});

describe("a field of a newer version", () => {
	it("survives an edit", async () => {
		const [original] = await app.gateways.equipment.listSetups(app.scope);
		await app.store.dispatch(saveSetup(setupId, original!, FORM_FIELDS));
		expect(await readSetupFields()).toMatchObject({ name: "Renamed", ...UNKNOWN_FIELDS });
	});

	it("survives an edit during which the record was deleted", async () => {
		const [original] = await app.gateways.equipment.listSetups(app.scope);
		await app.store.dispatch(deleteRecord({ table: "setups", id: setupId }));
		await app.store.dispatch(saveSetup(setupId, original!, FORM_FIELDS));
		expect(await app.gateways.equipment.listSetups(app.scope)).toMatchObject([UNKNOWN_FIELDS]);
	});

	it("is named in Review when it differs", async () => {
		const conflict = await addConflict({ ...buildSetupFields(), water_recipe: null });
		expect(listDifferences(conflict, DISPLAY_CONTEXT)).toMatchObject([
			{ label: "Details from a newer Pucknote" },
		]);
	});

	it("is restored with a losing version", async () => {
		const { record } = await addConflict({ ...buildSetupFields(), water_recipe: "tap" });
		await app.store.dispatch(restoreConflict(record, "loser"));
		expect(await readSetupFields()).toMatchObject({ water_recipe: "tap" });
	});

	it("survives a backup and its restore", async () => {
		const otherApp = await startTestApp();
		await importFiles(otherApp, await shareBackup(app));
		expect(await readSetupFields(otherApp)).toMatchObject(UNKNOWN_FIELDS);
	});

	it.each([
		["long", "x".repeat(100_000)],
		["deep", JSON.parse("[".repeat(9) + "]".repeat(9))],
	])("stops a restore when it is too %s to sync", async (_name, value) => {
		await overwriteSetup({ fields: { ...buildSetupFields(), water_recipe: value } });
		await expect(previewFiles(app, await shareBackup(app))).rejects.toThrow("newer version of Pucknote");
	});
});

it("keeps an unknown enum value through an edit", async () => {
	const shotId = await addShot(app, await addBag(app), { time_source: "flow_meter" });
	await app.store.dispatch(saveShot(editDraft(await openDraft(app, { shotId }), { yield_g: "40" })));
	expect(await findShot(app, shotId)).toMatchObject({ yield_g: 40, time_source: "flow_meter" });
});

it("refuses a backup that holds an unknown kind", async () => {
	const entries = unzipSync((await shareBackup(app)).content);
	entries["records-1.json"] = strToU8(JSON.stringify([{ table: "waters", id: setupId, fields: {} }]));
	await expect(previewFiles(app, { name: "backup.zip", content: zipSync(entries) })).rejects.toThrow(
		"newer version of Pucknote",
	);
});

describe("a record of an older version", () => {
	const olderFields = { name: "Old", created_at: "2026-01-01T00:00:00.000Z" };

	it("reads with the defaults of the fields that it lacks", async () => {
		await overwriteSetup({ fields: olderFields });
		expect(await app.gateways.equipment.listSetups(app.scope)).toMatchObject([
			{ accessory_ids: [], retired_at: null },
		]);
	});

	it("differs in Review only in the fields that it has", async () => {
		await overwriteSetup({ fields: buildSetupFields({ retired_at: olderFields.created_at }) });
		expect(listDifferences(await addConflict(olderFields), DISPLAY_CONTEXT)).toMatchObject([
			{ label: "Name" },
		]);
	});
});
