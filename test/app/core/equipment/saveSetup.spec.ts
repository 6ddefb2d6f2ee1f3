import { buildSetupValues, type SetupFormValues } from "@/app/core/equipment/equipmentForms";
import { saveSetup } from "@/app/core/equipment/usecases/saveSetup";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import {
	addBag,
	addEquipment,
	addSetup,
	addShot,
	editRecord,
	listShots,
} from "@/test/support/app/journalActions";
import { startTestApp } from "@/test/support/app/startTestApp";

async function openSetupForm() {
	const app = await startTestApp();
	const grinderId = await addEquipment(app);
	const setupId = await addSetup(app, { grinder_id: grinderId });
	const listSetups = () => app.gateways.equipment.listSetups(app.scope);
	const [originalSetup] = await listSetups();
	const saveForm = (edits: Partial<SetupFormValues>) =>
		app.store.dispatch(saveSetup(setupId, originalSetup!, { ...buildSetupValues(originalSetup!), ...edits }));
	return { app, grinderId, setupId, saveForm, listSetups };
}

it("changes no past shot", async () => {
	const { app, grinderId, setupId, saveForm } = await openSetupForm();
	await addShot(app, await addBag(app), { setup_id: setupId, equipment_ids: [grinderId] });
	const shotsBeforeEdit = await listShots(app);
	await saveForm({ grinder_id: await addEquipment(app, { model: "Duo" }) });
	expect(await listShots(app)).toEqual(shotsBeforeEdit);
});

it("keeps a field that changed elsewhere while the form was open", async () => {
	const { app, setupId, saveForm, listSetups } = await openSetupForm();
	await editRecord(app, "setups", setupId, { name: "Weekend bar" });
	await saveForm({ grinder_id: null });
	expect(await listSetups()).toMatchObject([{ name: "Weekend bar", grinder_id: null }]);
});

it("creates a setup again that was deleted while the form was open", async () => {
	const { app, grinderId, setupId, saveForm, listSetups } = await openSetupForm();
	await app.store.dispatch(deleteRecord({ table: "setups", id: setupId }));
	await saveForm({ name: "Travel kit" });
	expect(await listSetups()).toMatchObject([{ id: setupId, name: "Travel kit", grinder_id: grinderId }]);
});
