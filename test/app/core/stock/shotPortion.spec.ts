import { readGrinderHistory } from "@/app/core/dialIn/readSuggestions";
import { convertToTimedShot, fitShots } from "@/app/core/dialIn/timedShots";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import type { ShotFormValues } from "@/app/core/shots/shotFormValues";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { computeLooseGrams, countPortionsLeft } from "@/contract/portionStock";
import { addBag, addPortionBatch, addShot, editRecord, findBag } from "@/test/support/app/journalActions";
import { editDraft, findShot, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;
let batchId: string;

async function addBagWithTenPortions(weight_g: number) {
	app = await startTestApp();
	bagId = await addBag(app, { weight_g });
	batchId = await addPortionBatch(app, bagId, {
		portion_count: 10,
		portion_g: 18,
		freeze_date: "2026-01-15",
	});
}

async function saveNewShot(changes: Partial<ShotFormValues> = {}) {
	const recipe = { dose_g: "18", yield_g: "36", time_s: "28", grind: "12" };
	const draft = editDraft(await openDraft(app, { bagId }), { ...recipe, ...changes });
	await app.store.dispatch(saveShot(draft));
	return draft.shotId;
}

async function saveShotEdit(shotId: string, changes: Partial<ShotFormValues>) {
	await app.store.dispatch(saveShot(editDraft(await openDraft(app, { shotId }), changes)));
}

async function readStock() {
	const bag = (await findBag(app, bagId))!;
	return { looseGrams: computeLooseGrams(bag), portionCount: countPortionsLeft(bag.portionBatches) };
}

describe("with 70 g in the bag and 10 × 18 g frozen,", () => {
	beforeEach(() => addBagWithTenPortions(250));

	it("a shot takes the coffee in the bag", async () => {
		await saveNewShot();
		expect(await readStock()).toEqual({ looseGrams: 52, portionCount: 10 });
	});

	it("a shot takes a portion when the user chooses one", async () => {
		await saveNewShot({ portionChoice: { bagId, batchId } });
		expect(await readStock()).toEqual({ looseGrams: 70, portionCount: 9 });
	});

	it("a shot takes a portion when the last one did", async () => {
		await addShot(app, bagId, { portion_batch_id: batchId });
		await saveNewShot();
		expect(await readStock()).toEqual({ looseGrams: 70, portionCount: 8 });
	});
});

describe("with 10 g in the bag and 10 × 18 g frozen,", () => {
	beforeEach(() => addBagWithTenPortions(190));

	it("a shot takes a portion", async () => {
		await saveNewShot();
		expect(await readStock()).toEqual({ looseGrams: 10, portionCount: 9 });
	});

	it("a shot takes the oldest portion", async () => {
		const olderBatchId = await addPortionBatch(app, bagId, { freeze_date: "2026-01-10" });
		expect((await findShot(app, await saveNewShot()))?.portion_batch_id).toBe(olderBatchId);
	});

	it("a shot dated before the freeze takes none", async () => {
		await saveNewShot({ pulled_at: "2026-01-12T08:00:00.000Z" });
		expect((await readStock()).portionCount).toBe(10);
	});

	it("a resumed draft from before the freeze takes none", async () => {
		await saveNewShot({ interruptedAt: "2026-01-12T08:00:00.000Z" });
		expect((await readStock()).portionCount).toBe(10);
	});

	it("a deleted shot gives its portion back", async () => {
		await app.store.dispatch(deleteRecord({ table: "shots", id: await saveNewShot() }));
		expect(await readStock()).toEqual({ looseGrams: 10, portionCount: 10 });
	});

	it("an edited shot keeps its portion", async () => {
		await saveShotEdit(await saveNewShot(), { notes: "Sweet" });
		expect((await readStock()).portionCount).toBe(9);
	});

	it("an edit of a shot from the bag takes no portion", async () => {
		await saveShotEdit(await addShot(app, bagId), { dose_g: "19" });
		expect((await readStock()).portionCount).toBe(10);
	});

	it("a shot that is moved to another bag loses its link", async () => {
		const shotId = await saveNewShot();
		await saveShotEdit(shotId, { bag_id: await addBag(app) });
		expect((await findShot(app, shotId))?.portion_batch_id).toBeNull();
	});

	it("a shot that an older app moves to another bag gives its portion back", async () => {
		await editRecord(app, "shots", await saveNewShot(), { bag_id: await addBag(app) });
		expect((await readStock()).portionCount).toBe(10);
	});

	it("a deleted batch returns its coffee to the bag, less its shots", async () => {
		await saveNewShot();
		await app.store.dispatch(deleteRecord({ table: "portion_batches", id: batchId }));
		expect(await readStock()).toEqual({ looseGrams: 172, portionCount: 0 });
	});

	it("advice is surer of a portion after 60 days than of coffee that aged", async () => {
		await addShot(app, bagId, { pulled_at: "2026-01-15T12:00:00.000Z" });
		const history = await readGrinderHistory(app.gateways, app.scope, []);
		function predictRangeSeconds(portion_batch_id: string | null) {
			const shot = { ...history.shots[0]!, pulled_at: "2026-03-16T12:00:00.000Z", portion_batch_id };
			const { low_s, high_s } = fitShots(history.shots, history).predictTime(
				convertToTimedShot(shot, history),
			);
			return high_s - low_s;
		}
		expect(predictRangeSeconds(batchId)).toBeLessThan(predictRangeSeconds(null));
	});
});
