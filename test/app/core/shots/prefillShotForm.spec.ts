import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { loadBagChanges, loadSetupChanges } from "@/app/core/shots/usecases/prefillShotForm";
import { addBag, addEquipment, addSetup, addShot } from "@/test/support/app/journalActions";
import { editDraft, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

const EARLIER = "2026-03-01T08:00:00.000Z";
const LATER = "2026-03-11T07:00:00.000Z";
const RECIPE = {
	setup_id: null,
	equipment_ids: [],
	dose_g: 20,
	yield_g: 50,
	time_s: 22,
	grind: "3E",
	temp_c: 90,
};

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
});

async function changeBag(draft: ShotDraft, nextBagId: string) {
	return editDraft(draft, await app.store.dispatch(loadBagChanges(nextBagId, draft))).values;
}

describe("the yield after a weighed shot", () => {
	it.each([35.2, 37.4])("is its target of 36 g if it ended at %d g", async (yield_g) => {
		await addShot(app, bagId, { yield_g, target_yield_g: 36 });
		expect((await openDraft(app)).values.yield_g).toBe("36");
	});

	it("is its yield if it ran far past its target", async () => {
		await addShot(app, bagId, { yield_g: 45, target_yield_g: 36 });
		expect((await openDraft(app)).values.yield_g).toBe("45");
	});
});

describe("the default bag", () => {
	it("is the last used one, not the newest", async () => {
		await addShot(app, await addBag(app, { created_at: LATER }), { pulled_at: EARLIER });
		await addShot(app, bagId, { pulled_at: LATER });
		expect((await openDraft(app)).values.bag_id).toBe(bagId);
	});

	it("is an open bag rather than a frozen one that was used last", async () => {
		const openBagId = await addBag(app, { status: "open" });
		await addShot(app, await addBag(app, { freeze_date: "2026-03-01" }), { pulled_at: LATER });
		expect((await openDraft(app)).values.bag_id).toBe(openBagId);
	});

	it("is a thawed bag that was used last", async () => {
		const thawedBagId = await addBag(app, { freeze_date: "2026-03-01", thaw_date: "2026-03-05" });
		await addShot(app, bagId, { pulled_at: EARLIER });
		await addShot(app, thawedBagId, { pulled_at: LATER });
		expect((await openDraft(app)).values.bag_id).toBe(thawedBagId);
	});

	it("skips a completed bag", async () => {
		await addShot(app, bagId, { pulled_at: EARLIER });
		await addShot(app, await addBag(app, { status: "completed" }), { pulled_at: LATER });
		expect((await openDraft(app)).values.bag_id).toBe(bagId);
	});

	it("is an open bag before a newer unopened one", async () => {
		const openBagId = await addBag(app, { status: "open", created_at: EARLIER });
		expect((await openDraft(app)).values.bag_id).toBe(openBagId);
	});

	it("is left for the user to choose when a shot of a completed bag is duplicated", async () => {
		const completedBagId = await addBag(app, { status: "completed" });
		expect((await openDraft(app, { bagId: completedBagId, recipe: RECIPE })).values.bag_id).toBeNull();
	});
});

describe("a new shot", () => {
	it("copies the recipe with the latest pulled_at, not the one logged last", async () => {
		await addShot(app, bagId, { ...RECIPE, pulled_at: LATER });
		await addShot(app, bagId, { pulled_at: EARLIER });
		expect((await openDraft(app)).values).toMatchObject({
			dose_g: "20",
			yield_g: "50",
			time_s: "22",
			grind: "3E",
			temperature: "90",
		});
	});

	it("copies no taste, rating or notes", async () => {
		await addShot(app, bagId, {
			extraction: -2,
			strength: 1,
			descriptors: ["sour"],
			rating: 2,
			notes: "too coarse",
		});
		expect((await openDraft(app)).values).toMatchObject({
			extraction: null,
			strength: null,
			descriptors: [],
			rating: null,
			notes: "",
		});
	});

	it("takes the equipment that the setup has now", async () => {
		const grinderId = await addEquipment(app);
		const setupId = await addSetup(app, { grinder_id: grinderId });
		await addShot(app, bagId, { setup_id: setupId, equipment_ids: [await addEquipment(app)] });
		expect((await openDraft(app)).values).toMatchObject({ setup_id: setupId, equipment_ids: [grinderId] });
	});

	it("takes the last used setup and the starter recipe for a bag without shots", async () => {
		const setupId = await addSetup(app);
		await addShot(app, await addBag(app), { setup_id: setupId });
		expect((await openDraft(app, { bagId })).values).toMatchObject({
			setup_id: setupId,
			dose_g: "18",
			yield_g: "36",
			grind: "",
		});
	});

	it("takes the only setup when it is the journal's first shot", async () => {
		const setupId = await addSetup(app);
		expect((await openDraft(app)).values.setup_id).toBe(setupId);
	});

	it("takes neither of two setups when it is the journal's first shot", async () => {
		await addSetup(app);
		await addSetup(app);
		expect((await openDraft(app)).values.setup_id).toBeNull();
	});

	it("does not take a retired setup", async () => {
		await addShot(app, bagId, { setup_id: await addSetup(app, { retired_at: LATER }) });
		expect((await openDraft(app)).values.setup_id).toBeNull();
	});

	it("does not take a deleted setup", async () => {
		const setupId = await addSetup(app);
		await app.store.dispatch(deleteRecord({ table: "setups", id: setupId }));
		expect(
			(await openDraft(app, { bagId, recipe: { ...RECIPE, setup_id: setupId } })).values.setup_id,
		).toBeNull();
	});
});

describe("changing the bag", () => {
	it("gives its recipe to the untouched inputs only", async () => {
		const otherBagId = await addBag(app);
		await addShot(app, otherBagId, RECIPE);
		const draft = editDraft(await openDraft(app, { bagId }), { dose_g: "17", touchedInputs: ["dose_g"] });
		expect(await changeBag(draft, otherBagId)).toMatchObject({
			bag_id: otherBagId,
			dose_g: "17",
			yield_g: "50",
			grind: "3E",
		});
	});

	it("keeps the source of a measured time", async () => {
		await addShot(app, bagId);
		const draft = editDraft(await openDraft(app), { time_source: "timer", touchedInputs: ["time_s"] });
		expect((await changeBag(draft, bagId)).time_source).toBe("timer");
	});

	it("keeps a duplicated recipe", async () => {
		await addShot(app, bagId);
		expect(await changeBag(await openDraft(app, { recipe: RECIPE }), bagId)).toMatchObject({
			dose_g: "20",
			grind: "3E",
		});
	});
});

it("keeps a past shot's equipment when its setup is changed and changed back", async () => {
	const setupId = await addSetup(app, { grinder_id: await addEquipment(app) });
	const equipment_ids = [await addEquipment(app)];
	const shotId = await addShot(app, bagId, { setup_id: setupId, equipment_ids });
	const draft = editDraft(await openDraft(app, { shotId }), { setup_id: null, equipment_ids: [] });
	expect(await app.store.dispatch(loadSetupChanges(setupId, draft))).toMatchObject({
		setup_id: setupId,
		equipment_ids,
	});
});
