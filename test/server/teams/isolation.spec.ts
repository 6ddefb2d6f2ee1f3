import type { PushRecord } from "@/contract/api/sync";
import { createTestAccount, type TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { createSharedShot, shareShot } from "@/test/support/server/sharedShots";
import {
	buildDelete,
	buildEdit,
	pullAllRecords,
	pullRecord,
	pushRecords,
} from "@/test/support/server/syncClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let owner: TestAccount;
let nonMember: TestAccount;
let bag: PushRecord;
let shot: PushRecord;
let pagePath: string;
beforeEach(async () => {
	owner = await createTestAccount(server);
	nonMember = await createTestAccount(server);
	({ bag, shot, pagePath } = await createSharedShot(owner));
});

describe("acceptance 11: team isolation", () => {
	it("returns no row when a user queries another team's shot id", async () => {
		expect(formatOutcome(await owner.request("GET", `/shots/${shot.id}`))).toBe("200");
		expect(formatOutcome(await nonMember.request("GET", `/shots/${shot.id}`))).toBe("404 not_found");
	});

	it("pulls none of another team's records", async () => {
		expect(await pullAllRecords(nonMember)).toEqual([]);
	});

	it("refuses a pull that names another team", async () => {
		expect(formatOutcome(await nonMember.request("GET", `/sync/pull?team=${owner.teamId}`))).toBe(
			"409 wrong_team",
		);
	});
});

describe("a shot with the same id in another team", () => {
	beforeEach(() =>
		pushRecords(nonMember, [
			bag,
			buildEdit(shot, 1, { notes: "Another team’s copy", team_id: owner.teamId }),
		]),
	);

	it("does not overwrite the original", async () => {
		expect((await pullRecord(owner, shot)).fields.notes).toBeNull();
	});

	it("does not expose the original's thumbnail", async () => {
		const path = (await pullRecord(owner, shot)).fields.photo_path;
		const body = [{ table: "shots", id: shot.id, slot: "photo", path }];
		expect((await nonMember.request("POST", "/thumbnails", body)).rawPayload).toHaveLength(0);
	});

	it("does not expose the original's photo", async () => {
		expect(formatOutcome(await nonMember.request("GET", `/photos/${shot.id}`))).toBe("404 not_found");
		expect(formatOutcome(await server.request("GET", `${await shareShot(nonMember, shot)}/photo`))).toBe(
			"404",
		);
	});

	it("does not expose the original's link", async () => {
		expect(formatOutcome(await nonMember.request("GET", `/shots/${shot.id}/share`))).toBe("404 not_found");
	});

	it("cannot revoke the original's link", async () => {
		await nonMember.request("DELETE", `/shots/${shot.id}/share`);
		await pushRecords(nonMember, [buildDelete(shot, 2)]);

		expect(formatOutcome(await server.request("GET", pagePath))).toBe("200");
	});
});
