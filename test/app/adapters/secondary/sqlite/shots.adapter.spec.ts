import { randomUUID } from "node:crypto";

import { addBag, addShot, listShots } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app, { name: "Nariño" });
});

it("pages through shots with equal times without repeating or skipping one", async () => {
	const shotIds = await Promise.all(Array.from({ length: 5 }, () => addShot(app, bagId)));
	const firstPage = await app.gateways.shots.listShots(app.scope, {}, { cursor: null, limit: 3 });
	const secondPage = await app.gateways.shots.listShots(
		app.scope,
		{},
		{ cursor: firstPage.nextCursor, limit: 3 },
	);
	expect([...firstPage.items, ...secondPage.items].map((shot) => shot.id).sort()).toEqual(shotIds.sort());
	expect(secondPage.nextCursor).toBeNull();
});

it("finds no shot under another team's scope", async () => {
	const shotId = await addShot(app, bagId);
	expect(await app.gateways.shots.findShot({ ...app.scope, teamId: randomUUID() }, shotId)).toBeNull();
});

it.each(["NARINO", "creme", "BRÛLÉE", "jasmine narino", "100%"])(
	"finds a shot by the query %j",
	async (searchQuery) => {
		const shotId = await addShot(app, bagId, { notes: "100% Crème brûlée", descriptors: ["Jasmine"] });
		await addShot(app, await addBag(app), { notes: "1000 times better" });
		expect((await listShots(app, { searchQuery })).map((shot) => shot.id)).toEqual([shotId]);
	},
);

describe("listAuthorIds", () => {
	it("lists each author once", async () => {
		const authorIds = [randomUUID(), randomUUID()].sort();
		for (const author_id of [...authorIds, ...authorIds, null]) await addShot(app, bagId, { author_id });
		expect(await app.gateways.shots.listAuthorIds(app.scope)).toEqual(authorIds);
	});

	it("omits the authors of another team", async () => {
		await addShot(app, bagId, { author_id: randomUUID() });
		expect(await app.gateways.shots.listAuthorIds({ ...app.scope, teamId: randomUUID() })).toEqual([]);
	});

	it("reads shots only by searching the author index", async () => {
		const plan = await explainQuery(app, () => app.gateways.shots.listAuthorIds(app.scope));
		const indexSearch = expect.stringMatching(/^SEARCH .*shots_by_author/);
		expect(plan.split("\n").filter((step) => step.includes("records"))).toEqual([indexSearch, indexSearch]);
	});
});
