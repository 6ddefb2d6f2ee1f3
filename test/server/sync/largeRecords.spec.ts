import type { KyselyPlugin } from "kysely";

import type { Dependencies } from "@/server/dependencies";
import { pullRecords } from "@/server/sync/pullRecords";
import { purgeTombstones } from "@/server/sync/purgeTombstones";
import { PAGE_BYTES } from "@/server/sync/rowBytes";
import { MAX_READ_BYTES } from "@/server/sync/writeTeam";
import type { TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import {
	buildBag,
	buildDelete,
	buildShot,
	pullAllRecords,
	pullPage,
	pushRecords,
	pushSequentially,
} from "@/test/support/server/syncClient";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

jest.mock(
	"@/contract/limits",
	() => jest.requireActual("@/test/support/sync/largeNoteLimits").LARGE_NOTE_LIMITS,
);

const bags = Array.from({ length: 8 }, () => buildBag({ notes: "a".repeat(390_000) }));
const BAG_BYTES = JSON.stringify(bags[0]).length;

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));
beforeEach(() => pushSequentially(owner, ...bags));

/** Resolves to the size of the largest result that PostgreSQL sent during `work`. */
async function measureLargestResult(work: (dependencies: Dependencies) => Promise<unknown>): Promise<number> {
	let largestByteCount = 0;
	const plugin: KyselyPlugin = {
		transformQuery: ({ node }) => node,
		async transformResult({ result }) {
			largestByteCount = Math.max(largestByteCount, JSON.stringify(result.rows).length);
			return result;
		},
	};
	await work({ ...server.dependencies, database: server.database.withPlugin(plugin) });
	return largestByteCount;
}

describe("a pull of large bags", () => {
	beforeEach(() =>
		pushRecords(
			owner,
			bags.map((bag) => buildShot(bag)),
		),
	);

	it("reads at most one record past the page's byte limit", async () => {
		const byteCount = await measureLargestResult((dependencies) =>
			pullRecords(dependencies, owner.teamId, {}),
		);

		expect(byteCount).toBeGreaterThan(PAGE_BYTES);
		expect(byteCount).toBeLessThan(PAGE_BYTES + BAG_BYTES);
	});

	it("returns each of them once over its pages", async () => {
		const pulledBags = (await pullAllRecords(owner)).filter(({ table }) => table === "bags");

		expect(pulledBags.map(({ id }) => id).sort()).toEqual(bags.map(({ id }) => id).sort());
	});

	it("previews only the shots whose bags fit", async () => {
		const [bag, ...shots] = (await pullPage(owner)).preview?.rows ?? [];

		expect(shots.map(({ fields }) => fields.bag_id)).toEqual([bag?.id]);
	});
});

it("a purge of large bags reads at most one record past the page's byte limit at a time", async () => {
	await pushSequentially(
		owner,
		...bags.map((bag) => ({ ...buildDelete(bag, 1), deleted_at: "2020-01-01T00:00:00.000Z" })),
	);

	const byteCount = await measureLargestResult(purgeTombstones);

	expect(byteCount).toBeGreaterThan(PAGE_BYTES);
	expect(byteCount).toBeLessThan(PAGE_BYTES + BAG_BYTES);
});

it("a small push that would read too much stored data is refused", async () => {
	const records = Array(Math.ceil(MAX_READ_BYTES / BAG_BYTES) + 1).fill({ ...bags[0], fields: {} });

	expect(formatOutcome(await owner.request("POST", "/sync/push", records))).toBe("413 too_large");
});
