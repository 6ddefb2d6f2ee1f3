import { bagFormSchema, buildBagEditValues } from "@/app/core/bags/bagForm";
import { saveBag } from "@/app/core/bags/usecases/saveBag";
import {
	buildCoffeeUseValues,
	type CoffeeUseFormValues,
	createCoffeeUseFormSchema,
} from "@/app/core/stock/coffeeUseForm";
import {
	buildBatchEditValues,
	buildNewBatchValues,
	createPortionBatchFormSchema,
	type PortionBatchFormValues,
} from "@/app/core/stock/portionBatchForm";
import { saveStockRecord } from "@/app/core/stock/usecases/saveStockRecord";
import { addBag, addCoffeeUse, addPortionBatch, addShot, findBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

const TODAY = "2026-03-10";

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app, { weight_g: 180, roast_date: "2026-02-15" });
});

async function readBag() {
	return (await findBag(app, bagId))!;
}

async function parseNewUse(changes: Partial<CoffeeUseFormValues>) {
	const bag = await readBag();
	return createCoffeeUseFormSchema(bag, null).safeParse({
		...buildCoffeeUseValues(bag, null, TODAY),
		...changes,
	});
}

/** Validates an edit of the bag's batch, or a new batch if it has none. */
async function findBatchError(changes: Partial<PortionBatchFormValues>) {
	const bag = await readBag();
	const [batch = null] = bag.portionBatches;
	const values = batch ? buildBatchEditValues(batch) : buildNewBatchValues(bag, TODAY);
	return createPortionBatchFormSchema(bag, batch).safeParse({ ...values, ...changes }).error?.issues[0]
		?.message;
}

describe("a use", () => {
	it("reads an amount with a decimal comma and a unit", async () => {
		expect((await parseNewUse({ amount_g: "16,5 g" })).data?.amount_g).toBe(16.5);
	});

	it.each([
		["", "Amount is required"],
		["0", "Amount must be between 0.1 and 100000 g"],
		["-5", "Amount must be a plain number"],
	])("refuses the amount '%s'", async (amount_g, expectedMessage) => {
		expect((await parseNewUse({ amount_g })).error?.issues[0]?.message).toBe(expectedMessage);
	});

	it("takes whole portions when the bag has no other coffee", async () => {
		const batchId = await addPortionBatch(app, bagId);
		expect((await parseNewUse({ portion_count: "2" })).data).toMatchObject({
			amount_g: 36,
			portion_batch_id: batchId,
			portion_count: 2,
		});
	});

	it("cannot take more portions than are left", async () => {
		await addPortionBatch(app, bagId);
		expect((await parseNewUse({ portion_count: "11" })).error?.issues[0]?.message).toBe(
			"There aren’t that many portions left",
		);
	});

	it("cannot take loose grams that are in frozen portions", async () => {
		await addPortionBatch(app, bagId, { portion_count: 9 });
		expect((await parseNewUse({ amount_g: "160" })).error?.issues[0]?.message).toBe(
			"Only 18 g is in the bag. If it holds more, edit its Remaining.",
		);
	});

	it("can be saved unchanged after it emptied the bag", async () => {
		const useId = await addCoffeeUse(app, bagId, { amount_g: 180 });
		const use = await app.gateways.stock.findCoffeeUse(app.scope, useId);
		const bag = await readBag();
		const values = buildCoffeeUseValues(bag, use, TODAY);
		expect(createCoffeeUseFormSchema(bag, use).parse(values).amount_g).toBe(180);
	});

	it("opens an unopened bag", async () => {
		const id = app.gateways.ids.createId();
		await app.store.dispatch(
			saveStockRecord(await readBag(), {
				table: "coffee_uses",
				id,
				originalFields: null,
				fields: { amount_g: 16 },
			}),
		);
		expect(await readBag()).toMatchObject({ status: "open", remainingGrams: 164 });
	});

	it("is not deducted again from a Remaining that is set later", async () => {
		await addCoffeeUse(app, bagId);
		const bag = await readBag();
		await app.store.dispatch(
			saveBag(bagId, bag, bagFormSchema.parse({ ...buildBagEditValues(bag), remaining_g: "100" })),
		);
		expect((await readBag()).remainingGrams).toBe(100);
	});
});

describe("a new batch", () => {
	it("starts as all the doses that the bag holds", async () => {
		await addShot(app, bagId, { dose_g: 19 });
		expect(buildNewBatchValues(await readBag(), TODAY)).toMatchObject({
			portion_count: "8",
			portion_g: "19",
		});
	});

	it.each([
		[{ portion_count: "11" }, "The bag has enough for 10 portions"],
		[{ portion_count: "2.5" }, "Portions must be a whole number"],
		[{ portion_g: "" }, "A portion is required"],
		[{ freeze_date: "2026-02-14" }, "Freeze date can’t be before the roast date"],
	])("refuses %j", async (changes, expectedMessage) => {
		expect(await findBatchError(changes)).toBe(expectedMessage);
	});
});

describe("a batch of which two shots took a portion", () => {
	beforeEach(async () => {
		const portion_batch_id = await addPortionBatch(app, bagId);
		for (const dose_g of [18.2, 18.1]) await addShot(app, bagId, { dose_g, portion_batch_id });
	});

	it("can be saved unchanged, although the doses exceeded their portions", async () => {
		expect(await findBatchError({})).toBeUndefined();
	});

	it("cannot be corrected to one portion", async () => {
		expect(await findBatchError({ portion_count: "1" })).toBe("You have already used 2 portions");
	});
});
