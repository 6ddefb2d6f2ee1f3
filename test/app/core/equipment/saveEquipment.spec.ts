import type { EquipmentFormOutput } from "@/app/core/equipment/equipmentForms";
import { retireRecord } from "@/app/core/equipment/usecases/retireRecord";
import { saveEquipment } from "@/app/core/equipment/usecases/saveEquipment";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { addBag, addEquipment, addSetup, addShot } from "@/test/support/app/journalActions";
import { startTestApp } from "@/test/support/app/startTestApp";

const GRINDER_FIELDS: EquipmentFormOutput = { kind: "grinder", brand: "Niche", model: "Zero", notes: null };

async function openGrinderForm() {
	const app = await startTestApp();
	const grinderId = await addEquipment(app, GRINDER_FIELDS);
	const listEquipment = () => app.gateways.equipment.listEquipment(app.scope);
	const [originalItem] = await listEquipment();
	const saveForm = (edits: Partial<EquipmentFormOutput>) =>
		app.store.dispatch(saveEquipment(grinderId, originalItem!, { ...GRINDER_FIELDS, ...edits }));
	return { app, grinderId, saveForm, listEquipment };
}

it("changes the kind of an item that no setup contains", async () => {
	const { saveForm, listEquipment } = await openGrinderForm();
	await saveForm({ kind: "machine" });
	expect(await listEquipment()).toMatchObject([{ kind: "machine" }]);
});

it("refuses to change the kind of an item that a setup contains", async () => {
	const { app, grinderId, saveForm } = await openGrinderForm();
	await addSetup(app, { grinder_id: grinderId });
	await expect(saveForm({ kind: "machine" })).rejects.toThrow(
		"To change its kind, first take it out of “Morning bar”.",
	);
});

it("refuses to change the kind of a grinder that a shot has used", async () => {
	const { app, grinderId, saveForm } = await openGrinderForm();
	await addShot(app, await addBag(app), { equipment_ids: [grinderId] });
	await expect(saveForm({ kind: "basket" })).rejects.toThrow("Used in 1 shot, so its kind can’t change.");
});

it("renames an item that a setup contains", async () => {
	const { app, grinderId, saveForm, listEquipment } = await openGrinderForm();
	await addSetup(app, { grinder_id: grinderId });
	await saveForm({ model: "Duo" });
	expect(await listEquipment()).toMatchObject([{ model: "Duo" }]);
});

it("keeps an item retired that was retired while the form was open", async () => {
	const { app, grinderId, saveForm, listEquipment } = await openGrinderForm();
	await app.store.dispatch(retireRecord({ table: "equipment", id: grinderId }));
	await saveForm({ notes: "Sold" });
	expect(await listEquipment()).toMatchObject([{ notes: "Sold", retired_at: expect.any(String) }]);
});

it("creates an item again that was deleted while the form was open", async () => {
	const { app, grinderId, saveForm, listEquipment } = await openGrinderForm();
	await app.store.dispatch(deleteRecord({ table: "equipment", id: grinderId }));
	await saveForm({ notes: "New burrs" });
	expect(await listEquipment()).toMatchObject([{ id: grinderId, model: "Zero", notes: "New burrs" }]);
});
