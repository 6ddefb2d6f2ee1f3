import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { buildRouteUrl, createTeamFixture, ROUTE_TABLE } from "@/test/support/server/routeTable";
import {
	buildEdit,
	buildEquipment,
	buildSetup,
	pullAllRecords,
	pushRecords,
} from "@/test/support/server/syncClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const RUN_COUNT = Number(process.env.ARBITRARY_INPUT_RUNS ?? 100);
const QUERY_PARAMETER_NAMES = ["team", "since", "checkpoint", "at", "size", "path"];

// Values of the right type that PostgreSQL or Date still refuse. Random generation would rarely find them.
const EDGE_STRINGS = [
	"\0",
	"text\0@example.com",
	"half an emoji \ud83d",
	"x".repeat(3000),
	"constructor",
	"00000000-0000-0000-0000-000000000000",
	"0000-01-01",
	"2026-02-30",
	"0000-01-01T00:00:00Z",
	"1900-01-01T00:00:00+23:59",
	"1900-01-01T00:00:00.000Z",
	"2026-01-01T00:00:00+23:59",
	"2026-02-30T00:00:00.000000Z",
	`2026-01-01T00:00:00.${"9".repeat(200)}Z`,
	"9999-12-31T23:59:59.999999Z",
];
const EDGE_NUMBERS = [Number.MIN_VALUE, Number.MAX_VALUE, 2 ** 31, 1e-7, -0];

const textArbitrary = fc.oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: "binary" }));
const valueArbitrary = fc.oneof(
	fc.jsonValue({ stringUnit: "binary" }),
	textArbitrary,
	fc.array(textArbitrary, { maxLength: 3 }),
	fc.constantFrom(null, ...EDGE_NUMBERS),
);

/** Generates `valid` with one property replaced, so that the request gets past the first check. */
function createMutationArbitrary<Value extends object>(valid: Value) {
	return fc
		.tuple(fc.constantFrom(...Object.keys(valid)), valueArbitrary)
		.map(([key, value]) => ({ ...valid, [key]: value }));
}

function createBodyArbitrary(validBody: unknown): fc.Arbitrary<unknown> {
	if (typeof validBody !== "object" || validBody === null)
		return fc.option(valueArbitrary, { nil: undefined });
	if (Buffer.isBuffer(validBody))
		return fc.oneof(
			valueArbitrary,
			fc.constant(validBody),
			fc.nat(validBody.length).map((length) => validBody.subarray(0, length)),
		);
	return fc.oneof(
		valueArbitrary,
		Array.isArray(validBody) ? fc.array(valueArbitrary) : createMutationArbitrary(validBody),
	);
}

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

describe("arbitrary input", () => {
	it.each(ROUTE_TABLE)("gets no 5xx from $method $pattern", async (row) => {
		const fixture = await createTeamFixture(server);
		const requestArbitrary = fc.record({
			parameter: fc.oneof(fc.constant(row.getParameter?.(fixture)), fc.uuid(), fc.string({ unit: "binary" })),
			query: fc.dictionary(fc.constantFrom(...QUERY_PARAMETER_NAMES), textArbitrary, { maxKeys: 1 }),
			body: createBodyArbitrary(await row.getBody?.(fixture)),
		});

		const property = fc.asyncProperty(requestArbitrary, async ({ parameter, query, body }) => {
			const url = `${buildRouteUrl(row, parameter)}?${new URLSearchParams(query)}`;
			expect((await fixture.owner.request(row.method, url, body)).statusCode).toBeLessThan(500);
		});

		await fc.assert(property, { numRuns: RUN_COUNT });
	});

	it("in an attachment's path is refused", async () => {
		const { owner, shot } = await createTeamFixture(server);
		expect((await owner.request("GET", `/photos/${shot.id}?path=%00`)).statusCode).toBe(400);
	});

	it("in one property or field of a pushed record gets that record accepted or rejected", async () => {
		const { owner, bag, shot } = await createTeamFixture(server);
		const recordArbitrary = fc.constantFrom(buildEquipment(), buildSetup(), bag, shot).chain((base) => {
			const edit = { ...buildEdit(base, 1), resolved_edit_ids: [] };
			const withMutatedField = createMutationArbitrary(edit.fields).map((fields) => ({ ...edit, fields }));
			return fc.oneof(createMutationArbitrary(edit), withMutatedField);
		});

		const property = fc.asyncProperty(recordArbitrary, async (record) => {
			// The copy with a new id is always stored if valid, whereas the original can lose to an earlier run.
			const { accepted, rejected } = await pushRecords(owner, [record, { ...record, id: randomUUID() }]);
			expect([...accepted, ...rejected]).toHaveLength(2);
		});

		await fc.assert(property, { numRuns: 3 * RUN_COUNT });
		expect((await pullAllRecords(owner)).length).toBeGreaterThan(2);
	});
});
