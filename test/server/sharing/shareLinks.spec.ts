import { createTestAccount, createTestMember, type TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { createSharedShot, shareShot } from "@/test/support/server/sharedShots";
import {
	buildBag,
	buildDelete,
	buildEdit,
	buildShot,
	pushSequentially,
} from "@/test/support/server/syncClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let owner: TestAccount;
beforeEach(async () => {
	owner = await createTestAccount(server);
});

const getStatus = async (path: string) => (await server.request("GET", path)).statusCode;

describe("a share link", () => {
	it("is the public URL with 32 random bytes in base64url", async () => {
		const { shot } = await createSharedShot(owner);

		const { url, token } = (await owner.request("GET", `/shots/${shot.id}/share`)).json();

		expect(url).toBe(`https://pucknote.example.com/s/${token}`);
		expect(Buffer.from(token, "base64url")).toHaveLength(32);
	});

	it("is created once under concurrent calls from two members", async () => {
		const member = await createTestMember(server, owner);
		const bag = buildBag();
		const shot = buildShot(bag);
		await pushSequentially(owner, bag, shot);

		const pagePaths = await Promise.all(
			[owner, member, owner, member].map((account) => shareShot(account, shot)),
		);

		expect(new Set(pagePaths).size).toBe(1);
	});

	it("is no longer reported once disabled", async () => {
		const { shot } = await createSharedShot(owner);

		await owner.request("DELETE", `/shots/${shot.id}/share`);

		expect(formatOutcome(await owner.request("GET", `/shots/${shot.id}/share`))).toBe("404 not_found");
	});

	it("can be disabled twice", async () => {
		const { shot } = await createSharedShot(owner);
		await owner.request("DELETE", `/shots/${shot.id}/share`);

		expect(formatOutcome(await owner.request("DELETE", `/shots/${shot.id}/share`))).toBe("204");
	});

	it("stays disabled when the shot is shared again", async () => {
		const { shot, pagePath } = await createSharedShot(owner);
		await owner.request("DELETE", `/shots/${shot.id}/share`);

		const newPagePath = await shareShot(owner, shot);

		expect(await getStatus(newPagePath)).toBe(200);
		expect(await getStatus(pagePath)).toBe(404);
	});

	it("survives concurrent edits of its shot", async () => {
		const { shot, pagePath } = await createSharedShot(owner);

		await pushSequentially(
			owner,
			buildEdit(shot, 2, { notes: "Later" }),
			buildEdit(shot, 1, { notes: "Earlier" }),
		);

		expect((await server.request("GET", pagePath)).body).toContain("Later");
	});

	it("ends when the member who created it is removed, unlike the owner's", async () => {
		const member = await createTestMember(server, owner);
		const memberShare = await createSharedShot(member);
		const ownerShare = await createSharedShot(owner);

		await owner.request("DELETE", `/team/members/${member.userId}`);

		expect(await getStatus(memberShare.pagePath)).toBe(404);
		expect(await getStatus(ownerShare.pagePath)).toBe(200);
	});
});

describe("deleting a shot", () => {
	it("prevents sharing it", async () => {
		const { shot } = await createSharedShot(owner);

		await pushSequentially(owner, buildDelete(shot, 1));

		expect(formatOutcome(await owner.request("POST", `/shots/${shot.id}/share`))).toBe("404 not_found");
	});

	it.each(["before", "after"])(
		"revokes its link when it arrives %s a later edit that keeps the shot",
		async (order) => {
			const { shot, pagePath } = await createSharedShot(owner);
			const deletion = buildDelete(shot, 1);
			const edit = buildEdit(shot, 2, { notes: "Edited" });

			await pushSequentially(owner, ...(order === "before" ? [deletion, edit] : [edit, deletion]));

			expect(formatOutcome(await owner.request("GET", `/shots/${shot.id}`))).toBe("200");
			expect(await getStatus(pagePath)).toBe(404);
		},
	);

	it("does not revoke a link that is created after the shot came back", async () => {
		const { shot } = await createSharedShot(owner);
		const edit = buildEdit(shot, 2, { notes: "Edited" });
		await pushSequentially(owner, edit, buildDelete(shot, 1));
		const newPagePath = await shareShot(owner, shot);

		await pushSequentially(owner, buildEdit(edit, 3, { notes: "Edited again" }));

		expect(await getStatus(newPagePath)).toBe(200);
	});
});
