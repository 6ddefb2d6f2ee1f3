import { createTestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

describe("a request with the JSON content type and an empty body", () => {
	it.each([
		["succeeds on a route that takes no body", "/auth/sign-out", "204"],
		["is rejected by a route that requires a body", "/sync/push", "400 invalid_request"],
	])("%s", async (_description, url, expectedOutcome) => {
		const { session } = await createTestAccount(server);
		const headers = { authorization: `Bearer ${session.access_token}`, "content-type": "application/json" };

		const response = await server.app.inject({ method: "POST", url, headers });

		expect(formatOutcome(response)).toBe(expectedOutcome);
	});
});
