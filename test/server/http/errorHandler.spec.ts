import { formatOutcome } from "@/test/support/server/apiClient";
import { createLogRecorder } from "@/test/support/server/logRecorder";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const { logger, entries } = createLogRecorder();

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer({
		logger,
		configureApp(app) {
			app.get("/failing", () => Promise.reject(new Error("internal detail")));
		},
	});
});
afterAll(() => server.stop());

describe("an error response", () => {
	it.each([
		["malformed JSON", "application/json", "{", "400 invalid_request"],
		["a body that is not an object", "application/json", "[]", "400 invalid_request"],
		["a body over 16 KiB", "application/json", JSON.stringify("x".repeat(16 * 1024)), "413 too_large"],
		["an unsupported content type", "application/xml", "<email/>", "415 unsupported_media_type"],
	])("has a code for %s", async (_description, contentType, payload, expectedOutcome) => {
		const headers = { "content-type": contentType };

		const response = await server.app.inject({ method: "POST", url: "/auth/sign-in", headers, payload });

		expect(formatOutcome(response)).toBe(expectedOutcome);
	});

	it.each([
		["an unknown route", "/unknown", "404 not_found"],
		["a malformed URL", "/team/members/%zz", "400 invalid_request"],
	])("has a code for %s", async (_description, url, expectedOutcome) => {
		expect(formatOutcome(await server.request("DELETE", url))).toBe(expectedOutcome);
	});

	it("logs the cause of an unexpected failure instead of sending it", async () => {
		const response = await server.request("GET", "/failing");

		expect(formatOutcome(response)).toBe("500 internal_error");
		expect(response.body).not.toContain("internal detail");
		expect(JSON.stringify(entries)).toContain("internal detail");
	});
});
