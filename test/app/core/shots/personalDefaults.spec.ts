import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { loadBagChanges } from "@/app/core/shots/usecases/prefillShotForm";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { addOwnShot, addTeammateShot, TEAMMATE_ID } from "@/test/support/app/householdActions";
import { addBag, addSetup, listShots } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { editDraft, findShot, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;
let decafId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
	decafId = await addBag(app, { name: "Huila Decaf" });
});

describe("a new shot", () => {
	it("opens on the user's own coffee after a teammate's shot", async () => {
		await addOwnShot(app, bagId);
		await addTeammateShot(app, decafId);
		expect((await openDraft(app)).values.bag_id).toBe(bagId);
	});

	it("takes the user's own recipe and setup for a shared bag", async () => {
		const setup_id = await addSetup(app);
		await addOwnShot(app, bagId, { setup_id, yield_g: 40 });
		await addTeammateShot(app, bagId, { setup_id: await addSetup(app), yield_g: 30 });
		expect((await openDraft(app)).values).toMatchObject({
			setup_id,
			yield_g: "40",
			recipeSource: "from your last shot",
		});
	});

	it("does not call a teammate's recipe the user's", async () => {
		await addTeammateShot(app, bagId, { yield_g: 30 });
		expect((await openDraft(app)).values).toMatchObject({
			yield_g: "30",
			recipeSource: "from the bag’s last shot",
		});
	});

	it("opens on the preferred bag", async () => {
		await addOwnShot(app, bagId);
		expect((await openDraft(app, { preferredBagId: decafId })).values.bag_id).toBe(decafId);
	});

	it("opens on the default bag if the preferred one is completed", async () => {
		await addOwnShot(app, bagId);
		const preferredBagId = await addBag(app, { status: "completed" });
		expect((await openDraft(app, { preferredBagId })).values.bag_id).toBe(bagId);
	});
});

describe("the drink", () => {
	beforeEach(async () => {
		await addOwnShot(app, decafId, { drink: "flat white" });
		await addOwnShot(app, bagId, { drink: "oat cortado" });
		await addTeammateShot(app, bagId, { drink: "latte" });
	});

	it("repeats what the user last made of the coffee", async () => {
		const draft = await openDraft(app);
		await app.store.dispatch(saveShot(draft));
		expect((await findShot(app, draft.shotId))?.drink).toBe("oat cortado");
	});

	it("follows a change of bag", async () => {
		const changes = await app.store.dispatch(loadBagChanges(decafId, await openDraft(app)));
		expect(changes.drink).toBe("flat white");
	});

	it("survives a change of bag once the user has chosen it", async () => {
		const draft = editDraft(await openDraft(app), { drink: "espresso", isDrinkChosen: true });
		expect(await app.store.dispatch(loadBagChanges(decafId, draft))).not.toHaveProperty("drink");
	});
});

describe("the best shot", () => {
	it("is the user's own, although a teammate rated theirs higher", async () => {
		const ownShotId = await addOwnShot(app, bagId, { rating: 4 });
		await addTeammateShot(app, bagId, { rating: 5 });
		const { data } = await app.store.dispatch(dialInQueries.endpoints.findBestShot.initiate(bagId));
		expect(data?.id).toBe(ownShotId);
	});

	it.each([
		{ author: "the user", addBestShot: addOwnShot, isAdvised: true },
		{ author: "a teammate", addBestShot: addTeammateShot, isAdvised: false },
	])("by $author is advised after a miss: $isAdvised", async ({ addBestShot, isAdvised }) => {
		await addBestShot(app, bagId, { rating: 5, yield_g: 40 });
		const shotId = await addOwnShot(app, bagId, { rating: 2, yield_g: 36 });
		const { data } = await app.store.dispatch(dialInQueries.endpoints.findShotSuggestion.initiate(shotId));
		expect(data?.reason.includes("your best shot")).toBe(isAdvised);
	});
});

describe("the author filter", () => {
	it("lists one person's shots", async () => {
		await addOwnShot(app, bagId);
		const shotId = await addTeammateShot(app, bagId);
		expect(await listShots(app, { authorId: TEAMMATE_ID })).toMatchObject([{ id: shotId }]);
	});

	it("reads the author index in order", async () => {
		const plan = await explainQuery(app, () => listShots(app, { authorId: TEAMMATE_ID }));
		expect(plan).toContain("shots_by_author");
		expect(plan).not.toContain("TEMP B-TREE");
	});
});

it("finds the available bags through the author and status indexes", async () => {
	const plan = await explainQuery(app, () => app.gateways.shots.listAvailableBags(app.scope, 1));
	expect(plan).toContain("shots_by_author");
	expect(plan).toContain("bags_by_status");
	expect(plan).not.toMatch(/SCAN records|shots_by_time/);
});
