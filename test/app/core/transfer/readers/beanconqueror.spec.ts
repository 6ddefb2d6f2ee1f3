import { strToU8, zipSync } from "fflate";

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

function previewBrew(fields: object, collections: object = {}) {
	return previewFiles(app, buildBeanconquerorFile({ BREWS: [buildBrew("brew", fields)], ...collections }));
}

function previewBean(fields: object) {
	return previewFiles(app, buildBeanconquerorFile({ BEANS: [buildBean(fields)], BREWS: [] }));
}

describe("a Beanconqueror backup", () => {
	it("includes the brews and beans of its part files", async () => {
		const content = zipSync({
			"Beanconqueror.json": strToU8(buildBeanconquerorFile().content),
			"Beanconqueror_Brews_1.json": strToU8(JSON.stringify([buildBrew("second", { bean: "huila" })])),
			"Beanconqueror_Beans_1.json": strToU8(JSON.stringify([buildItem("huila", { name: "Huila" })])),
		});

		const { plan } = await previewFiles(app, { name: "backup.zip", content });

		expect(plan.newCounts).toMatchObject({ shots: 2, bags: 2 });
	});

	it("warns when a full main file comes without its part files", async () => {
		const brews = Array.from({ length: 500 }, (_, index) => buildBrew(`brew-${index}`));

		const { plan } = await previewFiles(app, buildBeanconquerorFile({ BREWS: brews }));

		expect(plan.notices).toContainEqual(expect.stringContaining("only the first 500"));
	});

	it("can lack every collection but its brews", async () => {
		const { shots } = await previewFiles(app, {
			name: "old.json",
			content: JSON.stringify({ BREWS: [buildBrew("brew")] }),
		});

		expect(shots).toHaveLength(1);
	});

	it("keeps two brews that share a uuid", async () => {
		await importFiles(
			app,
			buildBeanconquerorFile({ BREWS: [buildBrew("brew"), buildBrew("brew", { brew_time: 30 })] }),
		);

		expect(await listShots(app)).toHaveLength(2);
	});

	it("keeps no API key and no coordinates", async () => {
		const { batch } = await previewBrew(
			{ coordinates: { latitude: 48.137154 } },
			{ SETTINGS: [{ visualizer_token: "secret-token" }] },
		);

		expect(JSON.stringify(batch.records)).not.toMatch(/48\.137154|secret-token/);
	});

	it("says how many photos stay behind", async () => {
		const { plan } = await previewBrew({ attachments: ["first.jpg", "second.jpg"] });

		expect(plan.notices).toContainEqual(expect.stringContaining("2 photos stay behind"));
	});
});

describe("a Beanconqueror brew", () => {
	it.each([
		[{ brew_beverage_quantity: 0, brew_quantity: 40 }, { yield_g: 40 }],
		[{ brew_time_milliseconds: 450 }, { time_s: 28.45 }],
		[{ grind_weight: "17.5" }, { dose_g: 17.5 }],
		[{ grind_size: "0.0" }, { grind: "0.0" }],
		[{ grind_size: 7 }, { grind: "7" }],
		[{ grind_size: "2,5" }, { grind: "2,5" }],
		[{ brew_temperature: 201 }, { temp_c: 93.89 }],
		[
			{ brew_temperature: 0, rating: -1 },
			{ temp_c: null, rating: null },
		],
		[
			{ cupped_flavor: { custom_flavors: ["plum", "nutty, sweet"] } },
			{ descriptors: ["plum", "nutty, sweet"] },
		],
		[{ note: "sour" }, { notes: "sour", pulled_at: "2026-03-01T07:30:00.000Z" }],
	])("with %j becomes a shot with %j", async (fields, expected) => {
		expect((await previewBrew(fields)).shots).toMatchObject([expected]);
	});

	it("is rated on the scale in the settings", async () => {
		const { shots } = await previewBrew({ rating: 4 }, { SETTINGS: [{ brew_rating: 10 }] });

		expect(shots[0]?.rating).toBe(2);
	});

	it("has its rating scale proposed when the settings do not state it", async () => {
		expect((await previewBrew({ rating: 8 }, { SETTINGS: [{}] })).batch.assumedRatingScale).toBe(10);
	});

	it("is left out when its method is not espresso", async () => {
		const { plan } = await previewBrew({ method_of_preparation: "dripper" });

		expect(plan.rejectedRows).toMatchObject([{ reason: "Not espresso: V60" }]);
	});

	it("is left out when the user unticks its unclassified method", async () => {
		const file = buildBeanconquerorFile({ PREPARATION: [buildItem("lever", { name: "Double" })] });
		const [methodId] = (await previewFiles(app, file)).batch.methodsById.keys();

		const { plan } = await previewFiles(app, file, { isEspressoByMethodId: { [methodId!]: false } });

		expect(plan.rejectedRows).toMatchObject([{ reason: "Not espresso: Double" }]);
	});
});

describe("a Beanconqueror bean", () => {
	it.each([
		[{}, { status: "unopened" }],
		[{ openDate: "2026-02-20T08:00:00+01:00" }, { status: "open", opened_at: "2026-02-20T07:00:00.000Z" }],
		[{ finished: true }, { status: "completed" }],
		[{ roastingDate: "2026-02-01T00:10:00+13:00" }, { roast_date: "2026-02-01" }],
		[
			{ frozenDate: "2026-02-05T12:00:00+01:00", unfrozenDate: "2026-02-25T12:00:00+01:00" },
			{ freeze_date: "2026-02-05", thaw_date: "2026-02-25" },
		],
		[
			{ bean_information: [{ country: "Brazil", processing: "Natural" }, { country: "Peru" }] },
			{ origin: "Brazil, Peru", process: "Natural" },
		],
		[{ country: "Kenya" }, { origin: "Kenya" }],
	])("with %j becomes a bag with %j", async (fields, expected) => {
		expect((await previewBean(fields)).bags).toMatchObject([expected]);
	});

	it("without a weight or a roaster is counted for the preview", async () => {
		expect((await previewBean({ weight: 0, roaster: "" })).batch.missingCounts).toEqual({
			bagWeight: 1,
			roaster: 1,
		});
	});

	it("has its remaining coffee reduced by every brew, imported or not", async () => {
		const brews = [
			buildBrew("espresso", { grind_weight: 18, bean_weight_in: 18.5 }),
			buildBrew("filter", { grind_weight: 15, method_of_preparation: "dripper" }),
			buildBrew("invalid", { grind_weight: 20, brew_time: 0 }),
		];

		await importFiles(app, buildBeanconquerorFile({ BREWS: brews }));

		const [shot] = await listShots(app);
		expect((await findBag(app, shot!.bag_id))?.remainingGrams).toBe(196.5);
	});
});

describe("Beanconqueror equipment", () => {
	const tools = [
		buildItem("basket", { name: "VST 18 g" }),
		buildItem("wdt", { name: "WDT", archived: true }),
	];
	const PREPARATION = [buildItem("lever", { name: "Lever", style_type: "ESPRESSO", tools })];

	it("gets its kind and its retirement", async () => {
		const { equipment } = await previewFiles(app, buildBeanconquerorFile({ PREPARATION }));

		expect(equipment).toMatchObject([
			{ kind: "grinder", model: "Niche Zero", retired_at: null },
			{ kind: "machine", model: "Lever", retired_at: null },
			{ kind: "basket", model: "VST 18 g", retired_at: null },
			{ kind: "accessory", model: "WDT", retired_at: expect.any(String) },
		]);
	});

	it("does not include a filter brewer", async () => {
		const { equipment } = await previewFiles(app, buildBeanconquerorFile());

		expect(equipment.map((item) => item.model)).toEqual(["Niche Zero", "Lever"]);
	});

	it("makes one setup for each combination used", async () => {
		const toolLists = [["basket", "wdt"], ["wdt", "basket"], []];
		const brews = toolLists.map((toolUuids, index) =>
			buildBrew(`brew-${index}`, { method_of_preparation_tools: toolUuids }),
		);

		const { plan } = await previewFiles(app, buildBeanconquerorFile({ PREPARATION, BREWS: brews }));

		expect(plan.newCounts.setups).toBe(2);
	});
});
