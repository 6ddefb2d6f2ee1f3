import { createRemovedMember, createTestAccount, createTestMember } from "@/test/support/server/accounts";
import { formatOutcome, type SendRequest } from "@/test/support/server/apiClient";
import {
	buildRouteUrl,
	CALLER_KINDS,
	type CallerKind,
	createTeamFixture,
	ROUTE_TABLE,
	type TeamFixture,
} from "@/test/support/server/routeTable";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const registeredRoutes: string[] = [];

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer({
		configureApp(app) {
			app.addHook("onRoute", ({ method, url }) => {
				// Fastify derives each HEAD route from a GET route, hooks included.
				if (method !== "HEAD") registeredRoutes.push(`${method} ${url}`);
			});
		},
	});
});
afterAll(() => server.stop());

const CALLER_FACTORIES: Record<CallerKind, (fixture: TeamFixture) => Promise<{ request: SendRequest }>> = {
	anonymous: async () => server,
	nonMember: () => createTestAccount(server),
	removedMember: ({ owner }) => createRemovedMember(server, owner),
	member: ({ owner }) => createTestMember(server, owner),
	owner: async ({ owner }) => owner,
};

it("has a row in the route table for every route", () => {
	const tableRoutes = ROUTE_TABLE.map(({ method, pattern }) => `${method} ${pattern}`);

	expect(tableRoutes.sort()).toEqual(registeredRoutes.sort());
});

describe.each(ROUTE_TABLE)("$method $pattern", (row) => {
	it.each(CALLER_KINDS.map((kind) => [kind, row.outcomes[kind]] as const))(
		"answers the %s with %s",
		async (kind, expectedOutcome) => {
			const fixture = await createTeamFixture(server);
			const caller = await CALLER_FACTORIES[kind](fixture);
			const url = buildRouteUrl(row, row.getParameter?.(fixture));

			const response = await caller.request(row.method, url, await row.getBody?.(fixture));

			expect(formatOutcome(response)).toBe(expectedOutcome);
		},
	);
});
