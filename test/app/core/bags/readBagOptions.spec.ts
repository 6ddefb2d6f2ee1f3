import { readBagOptions } from "@/app/core/bags/readBagOptions";
import type { PageCursor } from "@/app/core/journal/journal.model";
import type { BagStatus } from "@/contract/bag";
import { addBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
});

/** Returns the ids, newest first. */
async function addBags(status: BagStatus, bagCount: number, name = "Huila") {
	const ids: string[] = [];
	for (let index = 0; index < bagCount; index++) {
		const created_at = new Date(Date.UTC(2026, 0, 1, index)).toISOString();
		ids.unshift(await addBag(app, { status, name, created_at }));
	}
	return ids;
}

async function readAllPages(searchQuery = "") {
	const ids: string[] = [];
	let cursor: PageCursor | null = null;
	do {
		const page = await readBagOptions(
			app.gateways,
			app.scope,
			{ statuses: ["open", "completed"], searchQuery },
			cursor,
		);
		ids.push(...page.items.map(({ id }) => id));
		cursor = page.nextCursor;
	} while (cursor);
	return ids;
}

it.each([
	[0, 2],
	[2, 32],
	[15, 15],
	[17, 17],
])(
	"lists each of %i open bags once, and then each of %i completed ones",
	async (openCount, completedCount) => {
		const openIds = await addBags("open", openCount);
		const completedIds = await addBags("completed", completedCount);
		await addBags("unopened", 1);
		expect(await readAllPages()).toEqual([...openIds, ...completedIds]);
	},
);

it("searches the bags of each status", async () => {
	const matchingIds = [...(await addBags("open", 1, "Nyeri")), ...(await addBags("completed", 1, "Nyeri"))];
	await addBags("completed", 1);
	expect(await readAllPages("nyeri")).toEqual(matchingIds);
});
