import { once } from "node:events";
import { request as sendHttpRequest } from "node:http";

import { sql } from "kysely";

import {
	ACCOUNT_QUEUE_LIMITS,
	computeBacklogDelayMs,
	MAX_DOWNLOADS_PER_ACCOUNT,
	MAX_UPLOADS_PER_ACCOUNT,
} from "@/server/http/accountConcurrency";
import { lockTeam } from "@/server/teams/membership";
import { createTestAccount, type TestAccount } from "@/test/support/server/accounts";
import { type ApiResponse, formatOutcome } from "@/test/support/server/apiClient";
import { buildBag } from "@/test/support/server/syncClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
let account: TestAccount;
beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	account = await createTestAccount(server);
});
afterAll(() => server.stop());

const sendPush = () => account.request("POST", "/sync/push", [buildBag()]);

function sendConcurrently(requestCount: number, sendRequest: () => Promise<ApiResponse>) {
	return Array.from({ length: requestCount }, () => sendRequest().then(formatOutcome));
}

describe("an account whose requests wait for its team's lock", () => {
	let releaseLock: () => Promise<void>;
	beforeEach(async () => {
		const transaction = await server.dependencies.batchDatabase.startTransaction().execute();
		await lockTeam(transaction, account.teamId);
		releaseLock = () => transaction.rollback().execute();
	});

	it("is refused only the upload past the limit", async () => {
		const outcomes = sendConcurrently(MAX_UPLOADS_PER_ACCOUNT + 1, sendPush);
		await Promise.race(outcomes);
		await releaseLock();

		expect((await Promise.all(outcomes)).filter((outcome) => outcome !== "200")).toEqual([
			"429 rate_limited",
		]);
	});

	it("is refused only the request that overflows its queue", async () => {
		const { concurrency, maxWaitingCount } = ACCOUNT_QUEUE_LIMITS;
		const outcomes = sendConcurrently(concurrency + maxWaitingCount + 1, () =>
			account.request("PATCH", "/team", { name: "Kitchen" }),
		);
		await Promise.race(outcomes);
		await releaseLock();

		expect((await Promise.all(outcomes)).filter((outcome) => outcome !== "200")).toEqual([
			"429 rate_limited",
		]);
	});

	it("leaves database connections for another account", async () => {
		const otherAccount = await createTestAccount(server);
		const outcomes = sendConcurrently(MAX_UPLOADS_PER_ACCOUNT + 1, sendPush);
		await Promise.race(outcomes);

		const response = await otherAccount.request("GET", "/sync/pull");

		await Promise.all([releaseLock(), ...outcomes]);
		expect(formatOutcome(response)).toBe("200");
	});
});

it("refuses only the download past an account's limit", async () => {
	const transaction = await server.dependencies.batchDatabase.startTransaction().execute();
	await sql`lock table checkpoints`.execute(transaction);
	const outcomes = sendConcurrently(MAX_DOWNLOADS_PER_ACCOUNT + 1, () =>
		account.request("GET", "/sync/pull"),
	);
	await Promise.race(outcomes);
	await transaction.rollback().execute();

	expect((await Promise.all(outcomes)).filter((outcome) => outcome !== "200")).toEqual(["429 rate_limited"]);
});

it.each([
	{ durationMs: 16, waitingCount: 0, expectedMs: 0 },
	{ durationMs: 16, waitingCount: 1, expectedMs: 2 },
	{ durationMs: 16, waitingCount: 28, expectedMs: 56 },
	{ durationMs: 7000, waitingCount: 1, expectedMs: 100 },
])(
	"waits $expectedMs ms after a handler of $durationMs ms with a backlog of $waitingCount",
	({ durationMs, waitingCount, expectedMs }) => {
		expect(computeBacklogDelayMs(durationMs, waitingCount)).toBe(expectedMs);
	},
);

describe("stalled uploads", () => {
	async function startStalledUpload() {
		const upload = sendHttpRequest(`${server.url}/sync/push`, {
			method: "POST",
			headers: {
				authorization: `Bearer ${account.session.access_token}`,
				"content-type": "application/json",
				expect: "100-continue",
			},
		});
		await once(upload, "continue");
		return upload;
	}

	it("delay no other request of the account", async () => {
		const uploads = await Promise.all(
			Array.from({ length: ACCOUNT_QUEUE_LIMITS.concurrency }, startStalledUpload),
		);

		const response = await sendPush();

		await Promise.all(uploads.map((upload) => once(upload.destroy(), "error")));
		expect(formatOutcome(response)).toBe("200");
	});
});
