import { gunzipSync } from "node:zlib";

import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

const getPaths = async () => (await server.request("GET", "/openapi.json")).json().paths;

describe("the OpenAPI document", () => {
	it("describes a request body from its schema", async () => {
		const { requestBody } = (await getPaths())["/auth/sign-up"].post;

		expect(requestBody.content["application/json"].schema).toMatchObject({
			required: ["email", "password"],
			properties: { password: { minLength: 8, maxLength: 200 } },
		});
	});

	it("describes the error body", async () => {
		const { responses } = (await getPaths())["/team"].get;

		expect(responses.default.content["application/json"].schema.required).toEqual(["code", "message"]);
	});

	it("describes bodies that are not JSON", async () => {
		const { get, put } = (await getPaths())["/photos/{id}"];

		expect(Object.keys(put.requestBody.content)).toEqual(["image/jpeg"]);
		expect(Object.keys(get.responses[200].content)).toEqual(["image/jpeg"]);
	});

	it("marks only the routes that need an access token", async () => {
		const paths = await getPaths();

		expect(paths["/team"].get.security).toEqual([{ accessToken: [] }]);
		expect(paths["/auth/sign-in"].post.security).toBeUndefined();
	});

	it("is compressed for a client that accepts gzip", async () => {
		const response = await server.app.inject({
			url: "/openapi.json",
			headers: { "accept-encoding": "br, gzip" },
		});

		expect(JSON.parse(gunzipSync(response.rawPayload).toString()).info.title).toBe("Pucknote API");
	});
});
