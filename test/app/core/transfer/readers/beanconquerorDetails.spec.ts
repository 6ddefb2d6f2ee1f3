import { countPortionsLeft } from "@/contract/portionStock";
import { findBag, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import {
	buildBean,
	buildBeanconquerorFile,
	buildBrew,
	buildItem,
} from "@/test/support/transfer/beanconquerorFixture";
import { importFiles, previewFiles } from "@/test/support/transfer/transferActions";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

describe("Beanconqueror's details", () => {
	it.each([
		[{ cost: 11.666666 }, { price: 11.67, currency: "CHF" }],
		[{ roast: "CITY_PLUS_ROAST" }, { roast_level: "medium" }],
		[{ roast: "UNKNOWN" }, { roast_level: null, notes: null }],
		[{ roast: "CUSTOM_ROAST", roast_custom: "Omni" }, { notes: "Roast level: Omni" }],
		[{ aromatics: "peach, tea" }, { tasting_notes: "peach, tea" }],
		[{ rating: 8 }, { rating: 4 }],
		[{ favourite: true }, { would_buy_again: true }],
		[{ decaffeinated: true }, { is_decaf: true }],
		[
			{ bean_information: [{ variety: "Caturra", farm: "El Roble" }] },
			{ variety: "Caturra", notes: "Farm: El Roble" },
		],
	])("turn a bean with %j into a bag with %j", async (fields, expected) => {
		const SETTINGS = [{ currency: "CHF", bean_rating: 10 }];

		const { bags } = await previewFiles(
			app,
			buildBeanconquerorFile({ BEANS: [buildBean(fields)], SETTINGS }),
		);

		expect(bags).toMatchObject([expected]);
	});

	it("keep a price without a currency in the notes", async () => {
		const { bags } = await previewFiles(app, buildBeanconquerorFile({ BEANS: [buildBean({ cost: 14 })] }));

		expect(bags).toMatchObject([{ price: null, notes: "Price: 14" }]);
	});

	it.each([
		[{ tds: 9.1 }, { tds_percent: 9.1 }],
		[{ coffee_first_drip_time: 6, coffee_first_drip_time_milliseconds: 500 }, { first_drip_s: 6.5 }],
		[{ coffee_type: "Cortado" }, { drink: "Cortado" }],
		[{ note: "sour", mill_speed: 900 }, { notes: "sour\nGrinder speed: 900" }],
		[{ rating: 44 }, { rating: null, notes: "Rating: 44" }],
	])("turn a brew with %j into a shot with %j", async (fields, expected) => {
		const { shots } = await previewFiles(app, buildBeanconquerorFile({ BREWS: [buildBrew("brew", fields)] }));

		expect(shots).toMatchObject([expected]);
	});
});

describe("Beanconqueror's frozen portions", () => {
	function buildFrozenFile(weight: number, frozenGroupId = "group") {
		const portion = { name: "Guji", weight, frozenGroupId, frozenDate: "2026-02-20T12:00:00+01:00" };
		const portions = [
			...["pulled", "poured", "frozen", "also frozen"].map((uuid) => buildItem(uuid, portion)),
			buildItem("archived", { ...portion, finished: true }),
		];
		return buildBeanconquerorFile({
			BEANS: [buildBean({ weight: 160, frozenGroupId }), ...portions],
			BREWS: [
				buildBrew("espresso", { bean: "pulled" }),
				buildBrew("filter", { bean: "poured", method_of_preparation: "dripper" }),
			],
		});
	}

	it("become a batch of the bag that they were taken from", async () => {
		await importFiles(app, buildFrozenFile(18));

		const [shot] = await listShots(app);
		const bag = (await findBag(app, shot!.bag_id))!;
		expect(bag).toMatchObject({ weight_g: 250, remainingGrams: 196 });
		expect(countPortionsLeft(bag.portionBatches)).toBe(2);
	});

	it("stay bags when they hold more than a dose", async () => {
		const { plan } = await previewFiles(app, buildFrozenFile(100));

		expect(plan.newCounts).toMatchObject({ bags: 6, portion_batches: 0 });
	});

	it("add nothing when an earlier import stored them as bags", async () => {
		await importFiles(app, buildFrozenFile(18, ""));

		expect((await previewFiles(app, buildFrozenFile(18))).plan.newRecords).toEqual([]);
	});
});

describe("a newer Beanconqueror backup", () => {
	it("deducts what each brew took beyond its dose exactly once", async () => {
		const BREWS = ["first", "second"].map((uuid) => buildBrew(uuid, { bean_weight_in: 18.5 }));
		await importFiles(app, buildBeanconquerorFile({ BREWS: BREWS.slice(0, 1) }));

		await importFiles(app, buildBeanconquerorFile({ BREWS }));

		const [shot] = await listShots(app);
		expect((await findBag(app, shot!.bag_id))?.remainingGrams).toBe(213);
	});
});
