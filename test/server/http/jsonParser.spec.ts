import { JSON_BODY_LIMITS } from "@/server/http/jsonParser";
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

describe("a push is refused with the limit that it exceeds", () => {
	it.each([
		["JSON can be nested at most 32 levels deep.", "[".repeat(10_000) + "]".repeat(10_000)],
		[
			"JSON can hold at most 100,000 arrays and objects.",
			`[[${Array(JSON_BODY_LIMITS.containerCount).fill("{}")}]]`,
		],
	])("%s", async (message, payload) => {
		const { session } = await createTestAccount(server);
		const headers = { authorization: `Bearer ${session.access_token}`, "content-type": "application/json" };

		const response = await server.app.inject({ method: "POST", url: "/sync/push", headers, payload });

		expect(response.json()).toEqual({ code: "invalid_request", message });
	});
});
