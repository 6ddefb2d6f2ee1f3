import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import { peopleMigration } from "@/server/db/migrations/008_people";
import { createTestAccount, createTestMember, type TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { createSharedShot } from "@/test/support/server/sharedShots";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const DELETED_USER_ID = randomUUID();

let server: TestServer;
let owner: TestAccount;
let formerMember: TestAccount;
let pagePaths: string[];

beforeAll(async () => {
	server = await startTestServer();
	owner = await createTestAccount(server);
	formerMember = await createTestMember(server, owner, "flatmate@example.com");
	await createSharedShot(formerMember);
	await owner.request("DELETE", `/team/members/${formerMember.userId}`);
	const { shot, pagePath } = await createSharedShot(owner);
	await sql`update shots set author_id = ${DELETED_USER_ID} where id = ${shot.id}`.execute(server.database);
	pagePaths = [pagePath, (await createSharedShot(owner)).pagePath];

	await sql`drop table former_members, deleted_accounts; alter table users drop display_name`.execute(
		server.database,
	);
	await peopleMigration.up(server.database);
});
afterAll(() => server.stop());

it("lists the authors who left before the migration as former members", async () => {
	expect(new Set((await owner.request("GET", "/team")).json().former_members)).toEqual(
		new Set([
			{ id: formerMember.userId, name: "flatmate" },
			{ id: DELETED_USER_ID, name: null },
		]),
	);
});

it("ends only the links to shots of deleted accounts", async () => {
	const responses = await Promise.all(pagePaths.map((path) => server.request("GET", path)));

	expect(responses.map(formatOutcome)).toEqual(["404", "200"]);
});
