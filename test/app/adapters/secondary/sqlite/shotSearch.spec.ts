import type { PageCursor } from "@/app/core/journal/journal.model";
import { addBag, addSetup, addShot, editRecord, listShots } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
});

it.each([
	["tea", "Like black tea", "tea"],
	["tea", "Steamed milk, then TEA", "TEA"],
	["berg", "Sweet (bergamot)", "berg"],
	["tea", "Green-tea finish", "tea"],
	["tea", "Sweet\ntea", "tea"],
	["tea", "“Tea”", "Tea"],
	["orange", "Goût d’orange", "orange"],
	["brulee", "Süße crème brûlée!", "brûlée"],
	["cafe", "Cafe\u0301 crema", "Cafe\u0301"],
	["чай", "Чёрный чай", "чай"],
	["香り", "甘い香りがする", "香り"],
	["tea", "紅茶teaの香り", "tea"],
	["หวาน", "รสชาติหวานมาก", "หวาน"],
	["초콜릿", "다크초콜릿 맛", "초콜릿"],
	["قهوة", "والقهوة", "قهوة"],
	["tea", 'A \\ "tea" note', "tea"],
	["🍑", "peach🍑", "🍑"],
	["a[1]*?", "Lot a[1]*?", "a[1]*?"],
])("finds %j in %j as %j", async (searchQuery, notes, expectedMatch) => {
	await addShot(app, bagId, { notes });
	expect(await listShots(app, { searchQuery })).toMatchObject([{ excerpt: { match: expectedMatch } }]);
});

it.each([
	["tea", "With steamed milk"],
	["tea", "Château"],
	["чай", "Случайно"],
	["t*a", "Tea, sweet*acid"],
])("does not find %j inside a word of %j", async (searchQuery, notes) => {
	await addShot(app, await addBag(app, { notes }), { notes });
	expect(await listShots(app, { searchQuery })).toEqual([]);
});

it("shortens a long note to the words around the match", async () => {
	await addShot(app, bagId, { notes: `${"earlier ".repeat(50)}melon${" later".repeat(50)}` });
	expect(await listShots(app, { searchQuery: "melon" })).toMatchObject([
		{ excerpt: { before: "…earlier earlier ", match: "melon", after: `${" later".repeat(13)}…` } },
	]);
});

it("searches in the order of the time index, without sorting", async () => {
	const plan = await explainQuery(app, () => listShots(app, { searchQuery: "peach" }));
	expect(plan).toContain("shots_by_time (team_id=? AND sort_value>?)");
	expect(plan).not.toContain("TEMP B-TREE");
});

it("reads a shot's own text only within the period of the matching words", async () => {
	for (const notes of ["Peach", "Peachy"]) await addShot(app, bagId, { notes });
	const page = { cursor: null, limit: 1 };
	const plan = await explainQuery(app, () =>
		app.gateways.shots.listShots(app.scope, { searchQuery: "peach" }, page),
	);
	expect(plan).toContain("shots_by_time (team_id=? AND sort_value>? AND sort_value<?)");
});

it.each([
	{ notes: "Ripe peach" },
	{ pulled_at: "2020-01-01T08:00:00.000Z" },
	{ pulled_at: "2030-01-01T08:00:00.000Z" },
])("still finds a shot after the edit %j", async (changes) => {
	await editRecord(app, "shots", await addShot(app, bagId, { notes: "Peach" }), changes);
	expect(await listShots(app, { searchQuery: "peach" })).toHaveLength(1);
});

it("still finds a word that another shot has lost", async () => {
	await addShot(app, bagId, { notes: "Peach" });
	await editRecord(app, "shots", await addShot(app, bagId, { notes: "Peach peach" }), { notes: null });
	expect(await listShots(app, { searchQuery: "peach" })).toHaveLength(1);
});

it("still finds a word after one batch has written another shot with it twice", async () => {
	const id = await addShot(app, bagId, { notes: "Peach", pulled_at: "2020-01-01T08:00:00.000Z" });
	await app.gateways.journal.runTransaction(app.scope, async (transaction) => {
		const [shot] = await transaction.findRecords([{ table: "shots", id }]);
		const fields = { ...shot!.fields, pulled_at: "2026-01-01T08:00:00.000Z" };
		const laterShot = { ...shot!, id: app.gateways.ids.createId(), fields };
		await transaction.putRecords([laterShot, laterShot]);
	});
	expect(await listShots(app, { searchQuery: "peach" })).toHaveLength(2);
});

it("finds a shot by a pasted note of 600 words", async () => {
	const notes = Array.from({ length: 600 }, (_, index) => index.toString(36)).join(" ");
	await addShot(app, bagId, { notes });
	expect(await listShots(app, { searchQuery: notes })).toHaveLength(1);
});

it("keeps no word of an erased journal", async () => {
	await editRecord(app, "shots", await addShot(app, bagId, { notes: "Peach peach" }), { notes: "Melon" });
	await app.gateways.syncStore.runTransaction(app.scope, (transaction) => transaction.eraseTeam());
	const database = app.sqliteDriver.files.get(`${app.scope.accountId}.db`)!;
	expect(database.all("SELECT * FROM shot_words")).toEqual([]);
});

describe("a word that is also in the bag's notes", () => {
	const filter = { searchQuery: "peach" };
	let expectedIds: string[];

	beforeEach(async () => {
		bagId = await addBag(app, { notes: "Jasmine, peach" });
		const shotIds: string[] = [];
		for (const [index, notes] of ["Peach", null, "Peachy", null, null].entries()) {
			shotIds.push(await addShot(app, bagId, { notes, pulled_at: `2026-03-0${index + 1}T08:00:00.000Z` }));
		}
		expectedIds = [2, 0, 4, 3, 1].map((index) => shotIds[index]!);
	});

	it.each([1, 2, 3, 5, 40])("lists the shots' own matches first, in pages of %d", async (limit) => {
		const pages: string[][] = [];
		let cursor: PageCursor | null = null;
		do {
			const page = await app.gateways.shots.listShots(app.scope, filter, { cursor, limit });
			pages.push(page.items.map(({ id }) => id));
			cursor = page.nextCursor;
		} while (cursor);
		expect(pages.flat()).toEqual(expectedIds);
		expect(pages).toHaveLength(Math.ceil(expectedIds.length / limit));
	});

	it("quotes the bag only for a shot without a match of its own", async () => {
		const bagExcerpt = { table: "bags", before: "Jasmine, ", match: "peach", after: "" };
		expect((await listShots(app, filter)).map(({ excerpt }) => excerpt)).toEqual([
			{ table: "shots", before: "", match: "Peach", after: "y" },
			{ table: "shots", before: "", match: "Peach", after: "" },
			bagExcerpt,
			bagExcerpt,
			bagExcerpt,
		]);
	});

	it("is narrowed by the setup filter in both groups", async () => {
		expect(await listShots(app, { ...filter, setupId: await addSetup(app) })).toEqual([]);
	});
});
