import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { loadBagChanges, loadSetupChanges } from "@/app/core/shots/usecases/prefillShotForm";
import { addBag, addEquipment, addSetup, addShot, editRecord } from "@/test/support/app/journalActions";
import { editDraft, findShot, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;
let first: Awaited<ReturnType<typeof addShotOnNewGrinder>>;
let latest: typeof first;

async function addShotOnNewGrinder(grind: string, pulled_at: string) {
	const grinderId = await addEquipment(app);
	const setupId = await addSetup(app, { grinder_id: grinderId });
	const shotId = await addShot(app, bagId, {
		setup_id: setupId,
		equipment_ids: [grinderId],
		grind,
		pulled_at,
	});
	return { grinderId, setupId, shotId };
}

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
	first = await addShotOnNewGrinder("22", "2026-03-01T08:00:00.000Z");
	latest = await addShotOnNewGrinder("1.8", "2026-03-02T08:00:00.000Z");
});

async function selectSetup(draft: ShotDraft, setupId: string | null) {
	return editDraft(draft, await app.store.dispatch(loadSetupChanges(setupId, draft)));
}

async function openWithTypedGrind(grind: string) {
	return editDraft(await openDraft(app), { grind, isGrindTyped: true, touchedInputs: ["grind"] });
}

async function openDuplicate(shotId: string) {
	return openDraft(app, { bagId, recipe: (await findShot(app, shotId))! });
}

async function replaceLatestGrinder() {
	await editRecord(app, "setups", latest.setupId, { grinder_id: await addEquipment(app) });
}

describe("choosing a setup with another grinder", () => {
	it("takes the bag's latest setting on that grinder", async () => {
		expect((await selectSetup(await openDraft(app), first.setupId)).values.grind).toBe("22");
	});

	it("takes that setting when the bag is chosen afterwards", async () => {
		const draft = await selectSetup(await openDraft(app, { bagId: await addBag(app) }), first.setupId);
		expect((await app.store.dispatch(loadBagChanges(bagId, draft))).grind).toBe("22");
	});

	it("clears only the setting when the bag is new to that grinder", async () => {
		const setupId = await addSetup(app, { grinder_id: await addEquipment(app) });
		expect((await selectSetup(await openDraft(app), setupId)).values).toMatchObject({
			grind: "",
			dose_g: "18",
		});
	});

	it("replaces a setting that was stepped from the pre-filled one", async () => {
		const draft = editDraft(await openDraft(app), { grind: "1.7", touchedInputs: ["grind"] });
		expect((await selectSetup(draft, first.setupId)).values.grind).toBe("22");
	});

	it("replaces a duplicated setting", async () => {
		expect((await selectSetup(await openDuplicate(latest.shotId), first.setupId)).values.grind).toBe("22");
	});

	it("keeps a setting that was typed for the chosen grinder", async () => {
		expect((await selectSetup(await openWithTypedGrind("21"), first.setupId)).values.grind).toBe("21");
	});

	it("replaces a setting that was typed for the previous grinder", async () => {
		expect((await selectSetup(await openWithTypedGrind("1.7"), first.setupId)).values).toMatchObject({
			grind: "22",
			isGrindTyped: false,
		});
	});

	it.each([
		["1.7", ""],
		["7C", "7C"],
	])("turns the typed setting %j into %j for a grinder without shots", async (grind, expected) => {
		const setupId = await addSetup(app, { grinder_id: await addEquipment(app) });
		expect((await selectSetup(await openWithTypedGrind(grind), setupId)).values.grind).toBe(expected);
	});

	it("keeps the recorded setting of an edited shot", async () => {
		const draft = await openDraft(app, { shotId: latest.shotId });
		expect((await selectSetup(draft, first.setupId)).values.grind).toBe("1.8");
	});
});

describe("after a setup's grinder is replaced", () => {
	beforeEach(replaceLatestGrinder);

	it("a new shot has no setting", async () => {
		expect((await openDraft(app)).values).toMatchObject({ setup_id: latest.setupId, grind: "" });
	});

	it("a duplicate has no setting", async () => {
		expect((await openDuplicate(latest.shotId)).values).toMatchObject({
			setup_id: latest.setupId,
			grind: "",
		});
	});
});

it("keeps the setting when an accessory is added to the setup", async () => {
	const accessory_ids = [await addEquipment(app, { kind: "accessory" })];
	await editRecord(app, "setups", latest.setupId, { accessory_ids });
	expect((await openDraft(app)).values.grind).toBe("1.8");
});

it("follows the grinder from a retired setup to an active one", async () => {
	await editRecord(app, "setups", latest.setupId, { retired_at: "2026-03-03T08:00:00.000Z" });
	const setup_id = await addSetup(app, { grinder_id: latest.grinderId });
	expect((await openDraft(app)).values).toMatchObject({ setup_id, grind: "1.8" });
});
