import { CURVE_LIMITS } from "@/contract/weightCurve";
import { buildSampleCurve } from "@/dev/sample/sampleCurves";
import { createTestAccount } from "@/test/support/server/accounts";
import { createSharedShot } from "@/test/support/server/sharedShots";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function uploadCurve(curve: object) {
	const account = await createTestAccount(server);
	const { shot, pagePath } = await createSharedShot(account);
	const { statusCode } = await account.request("PUT", `/shots/${shot.id}/curve`, curve);
	return { statusCode, pageHtml: (await server.request("GET", pagePath)).body };
}

it("draws a shot's curve on its public page", async () => {
	const { pageHtml } = await uploadCurve(buildSampleCurve({ yield_g: 36, time_s: 28, first_drip_s: 7 }));
	expect(pageHtml).toMatch(/<svg class="curve".*36 g at 31 s">/);
});

it.each([
	["text", [0, "<b>"], 400],
	["no weight", [0, 0], 400],
	["too many bytes", new Array(CURVE_LIMITS.byteCount).fill(1), 413],
])("refuses a curve with %s", async (_name, weights_dg, expectedStatus) => {
	const { statusCode, pageHtml } = await uploadCurve({ hz: 5, weights_dg });
	expect(statusCode).toBe(expectedStatus);
	expect(pageHtml).not.toContain('<svg class="curve"');
});
