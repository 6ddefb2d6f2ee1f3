import { signIn } from "@/test/support/server/accounts";
import { createRequestSender, type SendRequest } from "@/test/support/server/apiClient";
import type { TestServer } from "@/test/support/server/testServer";
import { readImageWidth } from "@/test/support/upgrade/readJournal";
import {
	PHOTO_WIDTHS,
	readJsonFixture,
	SHOT_IDS,
	startUpgradedServer,
} from "@/test/support/upgrade/releaseFixtures";

const SESSION = readJsonFixture("device/session.json");
const SHARE_TOKEN = "-XxzVlcwj-v2X99Ik5f7WwbOIqGuprx2a88fZmKO314";

let server: TestServer;
let requestAsOwner: SendRequest;

beforeAll(async () => {
	server = await startUpgradedServer();
	const { access_token } = (await signIn(server, "owner@example.com")).json();
	requestAsOwner = createRequestSender(server.app, access_token);
});
afterAll(() => server.stop());

describe("a server updated from release 1.0", () => {
	it("returns every record, tombstone and conflict as that release did", async () => {
		const { rows } = (await requestAsOwner("GET", "/sync/pull")).json();
		expect(rows).toMatchObject(readJsonFixture("expectedPull.json"));
	});

	it("keeps the team's members and invitation", async () => {
		expect((await requestAsOwner("GET", "/team")).json()).toMatchObject({
			name: "Kitchen counter",
			members: [
				{ email: "owner@example.com", role: "owner" },
				{ email: "member@example.com", role: "member" },
			],
			invitations: [{ email: "guest@example.com" }],
		});
	});

	it("refreshes a session that the release issued", async () => {
		const response = await server.request("POST", "/auth/refresh", { refresh_token: SESSION.refresh_token });
		expect(response.json()).toMatchObject({ user: SESSION.user, team: { id: SESSION.team.id } });
	});

	it("signs the member in to the team last used", async () => {
		expect((await signIn(server, "member@example.com")).json().team.id).toBe(SESSION.team.id);
	});

	describe.each([SHOT_IDS.shared, SHOT_IDS.byMember])("for the shot %s", (shotId) => {
		it.each([
			{ size: "photo", query: "" },
			{ size: "thumbnail", query: "?size=thumb" },
		])("serves the $size", async ({ query }) => {
			const { rawPayload } = await requestAsOwner("GET", `/photos/${shotId}${query}`);
			expect(await readImageWidth(rawPayload)).toBe(PHOTO_WIDTHS[shotId]);
		});
	});

	it("serves the shared shot's page", async () => {
		expect((await server.request("GET", `/s/${SHARE_TOKEN}`)).body).toContain("Sweet (bergamot), 甘い香り");
	});

	it("serves the shared shot's photo", async () => {
		const { rawPayload } = await server.request("GET", `/s/${SHARE_TOKEN}/photo`);
		expect(await readImageWidth(rawPayload)).toBe(PHOTO_WIDTHS[SHOT_IDS.shared]);
	});

	it("returns the existing link when the shot is shared again", async () => {
		expect((await requestAsOwner("POST", `/shots/${SHOT_IDS.shared}/share`)).json().token).toBe(SHARE_TOKEN);
	});
});
