import { startTestServer, type TestServer } from "@/test/support/server/testServer";
import { buildError, PASSWORD, ReleaseClient, UUID } from "@/test/support/upgrade/ReleaseClient";

let server: TestServer;
let client: ReleaseClient;

beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
	client = await new ReleaseClient(server).signUp();
});

function buildSessionResponse({ email }: ReleaseClient) {
	return {
		status: 200,
		body: {
			access_token: expect.any(String),
			refresh_token: expect.any(String),
			expires_in: expect.any(Number),
			user: { id: UUID, email },
			team: { id: UUID, name: expect.any(String), role: "owner" },
		},
	};
}

describe.each([
	{ route: "POST /auth/sign-up", fields: { password: PASSWORD } },
	{ route: "POST /auth/code/request", fields: {} },
	{ route: "POST /auth/reset", fields: {} },
])("$route", ({ route, fields }) => {
	it.each(["known", "unknown"])("answers 202 with a challenge for an address that is %s", async (state) => {
		const email = state === "known" ? client.email : "unknown@example.com";
		const { status, body } = await client.sendRequest(route, { email, ...fields });
		expect({ status, body }).toEqual({ status: 202, body: { challenge_id: UUID } });
	});
});

describe("POST /auth/code/verify", () => {
	it("returns a session after a sign-up", () => {
		expect(client.session).toMatchObject(buildSessionResponse(client).body);
	});

	it("returns a session for a sign-in code", async () => {
		const answer = await client.requestCode("POST /auth/code/request");
		expect(await client.sendRequest("POST /auth/code/verify", answer)).toMatchObject(
			buildSessionResponse(client),
		);
	});

	it("refuses a used code", async () => {
		const answer = await client.requestCode("POST /auth/code/request");
		await client.sendRequest("POST /auth/code/verify", answer);
		expect(await client.sendRequest("POST /auth/code/verify", answer)).toMatchObject(
			buildError(401, "invalid_code"),
		);
	});
});

describe("POST /auth/sign-in", () => {
	it("returns a session", async () => {
		const response = await client.sendRequest("POST /auth/sign-in", {
			email: client.email,
			password: PASSWORD,
		});
		expect(response).toMatchObject(buildSessionResponse(client));
	});

	it("refuses a wrong password", async () => {
		const response = await client.sendRequest("POST /auth/sign-in", {
			email: client.email,
			password: "wrong",
		});
		expect(response).toMatchObject(buildError(401, "wrong_credentials"));
	});

	it("refuses malformed input", async () => {
		const response = await client.sendRequest("POST /auth/sign-in", { email: client.email });
		expect(response).toMatchObject(buildError(400, "invalid_request"));
	});
});

describe("POST /auth/reset/confirm", () => {
	async function resetPassword() {
		const answer = await client.requestCode("POST /auth/reset");
		return client.sendRequest("POST /auth/reset/confirm", { ...answer, password: "thirty-six grams out" });
	}

	it("returns a session", async () => {
		expect(await resetPassword()).toMatchObject(buildSessionResponse(client));
	});

	it("ends the other sessions", async () => {
		await resetPassword();
		expect(await client.sendRequest("GET /account")).toMatchObject(buildError(401, "unauthorized"));
	});
});

describe("POST /auth/refresh", () => {
	it("returns a session, also when repeated", async () => {
		await client.refreshSession();
		expect(await client.refreshSession()).toMatchObject(buildSessionResponse(client));
	});

	it("refuses a token whose successor has been used", async () => {
		const { refresh_token } = client.session;
		client.session = (await client.refreshSession()).body;
		await client.refreshSession();
		const response = await client.sendRequest("POST /auth/refresh", { refresh_token });
		expect(response).toMatchObject(buildError(401, "unauthorized"));
	});
});

describe("POST /auth/sign-out", () => {
	beforeEach(() => client.sendRequest("POST /auth/sign-out"));

	it("answers 204 when repeated", async () => {
		expect((await client.sendRequest("POST /auth/sign-out")).status).toBe(204);
	});

	it("ends the session", async () => {
		expect(await client.sendRequest("GET /account")).toMatchObject(buildError(401, "unauthorized"));
	});
});

test("GET /account returns the user, teams, invitations and removed teams", async () => {
	const { user, team } = client.session;
	expect(await client.sendRequest("GET /account")).toMatchObject({
		status: 200,
		body: { user, teams: [{ ...team, successor_email: null }], invitations: [], removed_teams: [] },
	});
});

describe("DELETE /account", () => {
	it("answers 204", async () => {
		expect((await client.sendRequest("DELETE /account", { password: PASSWORD })).status).toBe(204);
	});

	it("leaves the account's tokens unauthorized", async () => {
		await client.sendRequest("DELETE /account", { password: PASSWORD });
		expect(await client.sendRequest("GET /account")).toMatchObject(buildError(401, "unauthorized"));
		expect(await client.refreshSession()).toMatchObject(buildError(401, "unauthorized"));
	});
});
