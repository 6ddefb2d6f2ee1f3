import { convertDeductedBrews } from "@/contract/deductedBrews";
import { buildBagFields } from "@/test/support/recordFields";
import {
	bagFormSchema,
	type BagFormValues,
	buildBagEditValues,
	computeRemainingText,
	NEW_BAG_VALUES,
} from "@/app/core/bags/bagForm";
import { saveBag } from "@/app/core/bags/usecases/saveBag";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { addBag, addShot, editRecord, findBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
});

describe("a new bag", () => {
	async function saveNewBag(overrides: Partial<BagFormValues>) {
		const bagId = app.gateways.ids.createId();
		const values = { ...NEW_BAG_VALUES, roaster: "North Kiln", name: "Huila", ...overrides };
		await app.store.dispatch(saveBag(bagId, null, bagFormSchema.parse(values)));
		return findBag(app, bagId);
	}

	it("is unopened and full", async () => {
		expect(await saveNewBag({ weight_g: "250" })).toMatchObject({
			status: "unopened",
			remainingGrams: 250,
			adjustment_g: 0,
		});
	});

	it("can start partly used", async () => {
		expect(await saveNewBag({ weight_g: "250", remaining_g: "90" })).toMatchObject({
			weight_g: 250,
			remainingGrams: 90,
		});
	});
});

describe("an edited bag", () => {
	/** Loads the bag as the form does, and returns a function that saves edits to it. */
	async function openForm(bagId: string) {
		const originalBag = (await findBag(app, bagId))!;
		return (edits: Partial<BagFormValues>) =>
			app.store.dispatch(
				saveBag(bagId, originalBag, bagFormSchema.parse({ ...buildBagEditValues(originalBag), ...edits })),
			);
	}

	it("has 102 g after Remaining is set to 120 g and an 18 g shot is pulled", async () => {
		const bagId = await addBag(app);
		const saveForm = await openForm(bagId);
		await saveForm({ remaining_g: "120" });
		await addShot(app, bagId, { dose_g: 18 });
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 102 });
	});

	it("has the typed Remaining even if a shot arrived while the form was open", async () => {
		const bagId = await addBag(app);
		const saveForm = await openForm(bagId);
		await addShot(app, bagId, { dose_g: 18 });
		await saveForm({ remaining_g: "120" });
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 120 });
	});

	it("has the typed Remaining even if its weight changed while the form was open", async () => {
		const bagId = await addBag(app);
		const saveForm = await openForm(bagId);
		await editRecord(app, "bags", bagId, { weight_g: 500 });
		await saveForm({ remaining_g: "120" });
		expect(await findBag(app, bagId)).toMatchObject({ weight_g: 500, remainingGrams: 120 });
	});

	it("keeps the dose of a shot that arrived while Remaining was untouched", async () => {
		const bagId = await addBag(app);
		const saveForm = await openForm(bagId);
		await addShot(app, bagId, { dose_g: 18 });
		await saveForm({ origin: "Ethiopia" });
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 232, adjustment_g: 0 });
	});

	describe.each(["230", "982"])(
		"whose Remaining was set to %s g after a shot from 1000 g",
		(remainingText) => {
			let bagId: string;

			beforeEach(async () => {
				bagId = await addBag(app, { weight_g: 1000 });
				await addShot(app, bagId, { dose_g: 18 });
				const saveForm = await openForm(bagId);
				await saveForm({ remaining_g: remainingText });
			});

			it("shows it while Weight is edited", async () => {
				expect(computeRemainingText("250", await findBag(app, bagId))).toBe(remainingText);
			});

			it("keeps it when Weight is saved as 250 g", async () => {
				const saveForm = await openForm(bagId);
				await saveForm({ weight_g: "250" });
				expect(await findBag(app, bagId)).toMatchObject({
					weight_g: 250,
					remainingGrams: Number(remainingText),
				});
			});
		},
	);

	it("keeps a Remaining that release 1.0 stored only as an adjustment when the weight is corrected", async () => {
		const releaseFields = { ...buildBagFields({ adjustment_g: -30 }), deducted_shot_ids: null };
		const bagId = await addBag(app, convertDeductedBrews(app.gateways.ids.createId(), releaseFields).fields);
		const saveForm = await openForm(bagId);
		await saveForm({ weight_g: "340" });
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 220 });
	});

	it("follows a corrected weight if Remaining was never set", async () => {
		const bagId = await addBag(app, { weight_g: 1000 });
		await addShot(app, bagId, { dose_g: 18 });
		const saveForm = await openForm(bagId);
		await saveForm({ weight_g: "250" });
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 232 });
	});

	it("can hold more than its weight", async () => {
		const bagId = await addBag(app, { weight_g: 250 });
		const saveForm = await openForm(bagId);
		await saveForm({ remaining_g: "262" });
		expect(await findBag(app, bagId)).toMatchObject({ weight_g: 250, remainingGrams: 262 });
	});

	it("follows a corrected weight, less what an import deducted", async () => {
		const bagId = await addBag(app, { adjustment_g: -30 });
		const saveForm = await openForm(bagId);
		await saveForm({ weight_g: "340" });
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 310, adjustment_g: -30 });
	});

	it("keeps its adjustment when 0 g is retyped after the doses exceeded the weight", async () => {
		const bagId = await addBag(app, { weight_g: 10 });
		await addShot(app, bagId, { dose_g: 18 });
		const saveForm = await openForm(bagId);
		await saveForm({ remaining_g: "0" });
		expect(await findBag(app, bagId)).toMatchObject({ adjustment_g: 0 });
	});

	it("keeps a field that changed elsewhere while the form was open", async () => {
		const bagId = await addBag(app);
		const saveForm = await openForm(bagId);
		await editRecord(app, "bags", bagId, { origin: "Ethiopia" });
		await saveForm({ process: "Natural" });
		expect(await findBag(app, bagId)).toMatchObject({ origin: "Ethiopia", process: "Natural" });
	});

	it("is created again if it was deleted while the form was open", async () => {
		const bagId = await addBag(app);
		const saveForm = await openForm(bagId);
		await app.store.dispatch(deleteRecord({ table: "bags", id: bagId }));
		await saveForm({ notes: "Peach" });
		expect(await findBag(app, bagId)).toMatchObject({ name: "Guji Hambela", notes: "Peach" });
	});
});
