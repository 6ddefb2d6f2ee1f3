import { SYNC_LIMITS } from "@/contract/limits";
import type { TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import {
	buildBag,
	buildReturnedBag,
	buildShot,
	buildTimestamp,
	pullAllRecords,
	pullPage,
	pushRecords,
} from "@/test/support/server/syncClient";
import { backUpTeams } from "@/test/support/server/teamBackup";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

const bag = buildBag({ status: "open", opened_at: buildTimestamp(0) });

async function pushShots(shotCount: number, notes: string | null = null) {
	const shots = Array.from({ length: shotCount }, (_, index) =>
		buildShot(bag, { notes, pulled_at: buildTimestamp(index) }),
	);
	await pushRecords(owner, [bag]);
	for (let offset = 0; offset < shotCount; offset += 200)
		await pushRecords(owner, shots.slice(offset, offset + 200));
	return shots;
}

describe("the cursor", () => {
	it("returns a later change even if its updated_at is years old", async () => {
		await pushRecords(owner, [bag]);
		const { cursor } = await pullPage(owner);
		const oldBag = { ...buildBag(), updated_at: "2000-01-01T00:00:00.000Z" };
		await pushRecords(owner, [oldBag]);
		expect((await pullPage(owner, { since: cursor })).rows).toEqual([buildReturnedBag(oldBag)]);
	});

	it("misses no change when the server's clock goes back", async () => {
		server.clock.advanceTime({ minutes: 10 });
		const { checkpoint } = await pushRecords(owner, [buildBag()]);
		server.clock.resetOffset();
		await pushRecords(owner, [bag]);
		expect((await pullPage(owner, { since: checkpoint })).rows).toEqual([buildReturnedBag(bag)]);
	});

	it("returns each row of a large journal once", async () => {
		const shots = await pushShots(SYNC_LIMITS.pullRowCount + 200);
		expect((await pullAllRecords(owner)).map(({ id }) => id)).toEqual([bag, ...shots].map(({ id }) => id));
	});

	it("is refused when it is not a timestamp", async () => {
		expect(formatOutcome(await owner.request("GET", "/sync/pull?since=yesterday"))).toBe(
			"400 invalid_request",
		);
	});
});

describe("a page", () => {
	it("stays within the byte limit when notes are long", async () => {
		await pushShots(600, "☕".repeat(2000));
		const response = await owner.request("GET", `/sync/pull?since=${buildTimestamp(0)}`);
		expect(response.rawPayload.length).toBeLessThan(SYNC_LIMITS.pushBodyBytes);
	});

	it("previews the newest shots with their bag when it is the first of several", async () => {
		const shots = await pushShots(SYNC_LIMITS.pullRowCount);
		const { preview } = await pullPage(owner);
		expect(preview?.total_count).toBe(shots.length + 1);
		expect(preview?.rows.slice(0, 2)).toMatchObject([{ id: bag.id }, { id: shots.at(-1)?.id }]);
	});
});

describe("the checkpoint", () => {
	it("is accepted when it names an earlier commit", async () => {
		const { checkpoint } = await pushRecords(owner, [bag]);
		await pushRecords(owner, [buildBag()]);
		expect((await pullPage(owner, { checkpoint })).rows).toHaveLength(2);
	});

	it.each([
		["GET", "/sync/pull", undefined],
		["POST", "/sync/push", []],
	] as const)(
		"makes %s %s fail after a restore, even once newer commits exist",
		async (method, path, body) => {
			const restoreBackup = await backUpTeams(server.database, owner.teamId);
			const { checkpoint } = await pushRecords(owner, [bag]);
			await restoreBackup();
			await pushRecords(owner, [buildBag()]);
			expect(formatOutcome(await owner.request(method, `${path}?checkpoint=${checkpoint}`, body))).toBe(
				"409 history_changed",
			);
		},
	);
});
