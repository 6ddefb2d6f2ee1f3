import { once } from "node:events";
import { request } from "node:http";

import { createTestAccount } from "@/test/support/server/accounts";
import { runEntry, startServerProcess } from "@/test/support/server/serverProcess";
import { createServerEnvironment, startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
let environment: Record<string, string>;
beforeAll(async () => {
	server = await startTestServer();
	environment = createServerEnvironment(server.settings.databaseUrl, server.settings.smtpUrl);
});
afterAll(() => server.stop());

describe("the server process", () => {
	it("exits with one line for each bad setting", async () => {
		const result = await runEntry("server/main.ts", { ...environment, SMTP_URL: "", AUTH_SECRET: "short" });

		expect(result).toEqual({
			exitCode: 1,
			stdout: "",
			stderr: "SMTP_URL is required\nAUTH_SECRET must be at least 32 characters\n",
		});
	});

	it("exits with the cause when its database does not exist", async () => {
		const result = await runEntry("server/main.ts", {
			...environment,
			DATABASE_URL: `${server.settings.databaseUrl}_missing`,
		});

		expect(result).toMatchObject({ exitCode: 1, stdout: expect.stringContaining("does not exist") });
	});

	it("exits with the cause when its port is taken", async () => {
		const result = await runEntry("server/main.ts", { ...environment, PORT: new URL(server.url).port });

		expect(result).toMatchObject({ exitCode: 1, stdout: expect.stringContaining("EADDRINUSE") });
	});

	it("accepts an access token that another process issued", async () => {
		const { session } = await createTestAccount(server);
		const serverProcess = await startServerProcess(environment);

		const response = await fetch(`${serverProcess.url}/team`, {
			headers: { authorization: `Bearer ${session.access_token}` },
		});
		await serverProcess.stop();

		expect(response.status).toBe(200);
	});

	it("finishes a request in progress and its mail after SIGTERM", async () => {
		const { email } = await createTestAccount(server);
		const serverProcess = await startServerProcess(environment);
		const headers = { "content-type": "application/json", expect: "100-continue" };
		const pendingRequest = request(`${serverProcess.url}/auth/reset`, { method: "POST", headers });
		await once(pendingRequest, "continue");

		const exit = serverProcess.stop("SIGTERM");
		pendingRequest.end(JSON.stringify({ email }));
		const [response] = await once(pendingRequest, "response");

		expect(response.statusCode).toBe(202);
		expect(await exit).toMatchObject({ exitCode: 0, stderr: "" });
		expect(server.mailCatcher.mails).toMatchObject([{ to: email }]);
	});
});
