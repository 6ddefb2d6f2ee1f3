import { createTestAccount, TEST_PASSWORD, type TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { buildBag, buildShot, pullRecord, pushRecords } from "@/test/support/server/syncClient";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let owner: TestAccount;
let stranger: TestAccount;

registerServerHooks(async (fixture) => {
	owner = fixture.owner;
	stranger = await createTestAccount(fixture.server);
});

const deleteStranger = () => stranger.request("DELETE", "/account", { password: TEST_PASSWORD });

async function resendShot(author_id: string | null) {
	const bag = buildBag();
	const shot = buildShot(bag, { author_id });
	await pushRecords(owner, [bag, { ...shot, base_updated_at: shot.updated_at }]);
	return pullRecord(owner, shot);
}

describe("a resent shot whose author was never a member", () => {
	it("reveals no name or address", async () => {
		await resendShot(stranger.userId);

		expect((await owner.request("GET", "/team")).json()).toMatchObject({
			members: [{ id: owner.userId }],
			former_members: [],
		});
	});

	it("does not block the deletion of that account", async () => {
		await resendShot(stranger.userId);

		expect(formatOutcome(await deleteStranger())).toBe("204");
	});

	it("is stored although that account is deleted", async () => {
		await deleteStranger();

		expect((await resendShot(stranger.userId)).fields.author_id).toBe(stranger.userId);
	});
});

test("a resent shot without an author gets its sender", async () => {
	expect((await resendShot(null)).fields.author_id).toBe(owner.userId);
});
