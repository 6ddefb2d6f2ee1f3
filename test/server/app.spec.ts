import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const CADDY_KEEP_ALIVE_SECONDS = 120;

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

it("keeps an idle connection open for longer than the documented proxy does", async () => {
	const { headers } = await fetch(`${server.url}/health`);

	const timeoutSeconds = Number(headers.get("keep-alive")?.replace("timeout=", ""));
	expect(timeoutSeconds).toBeGreaterThan(CADDY_KEEP_ALIVE_SECONDS);
});
