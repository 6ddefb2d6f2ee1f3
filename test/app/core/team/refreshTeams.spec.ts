import { randomUUID } from "node:crypto";
import { setImmediate as flushTasks } from "node:timers/promises";

import { appForegrounded, connectionChanged } from "@/app/core/device/device.reducer";
import type { Member } from "@/app/core/team/team.model";
import { selectAuthorLabel } from "@/app/core/team/team.selector";
import { lookUpAuthor } from "@/app/core/team/usecases/refreshTeams";
import { buildSession, startTestApp } from "@/test/support/app/startTestApp";
import { buildTeamResponse, createTeamApi } from "@/test/support/app/teamResponses";
import { waitForState } from "@/test/support/app/waitForState";

const MEMBER: Member = { id: randomUUID(), email: "member@example.com", role: "member" };

async function startTeamApp(otherMembers: Member[] = []) {
	const session = buildSession();
	const api = createTeamApi(session, otherMembers);
	const { store, device } = await startTestApp({ session, fetch: api.fetch });
	await waitForState(store, ({ team }) => team.details !== null);
	return {
		store,
		api,
		session,
		clock: device.clock,
		countRefreshes: () => api.listRequestBodies("GET /account").length,
		getAuthorLabel: (authorId: string) => selectAuthorLabel(store.getState(), authorId),
	};
}

test.each([
	{ minutes: 4, expectedCount: 1 },
	{ minutes: 5, expectedCount: 2 },
])(
	"a foreground $minutes minutes after the start makes $expectedCount refreshes in all",
	async ({ minutes, expectedCount }) => {
		const { store, clock, countRefreshes } = await startTeamApp();
		clock.advanceTime(minutes * 60_000);
		store.dispatch(appForegrounded());
		await flushTasks();
		expect(countRefreshes()).toBe(expectedCount);
	},
);

test.each([
	{ connectionStates: [true], expectedCount: 1 },
	{ connectionStates: [false, true], expectedCount: 2 },
])(
	"the connection events $connectionStates make $expectedCount refreshes in all",
	async ({ connectionStates, expectedCount }) => {
		const { store, clock, countRefreshes } = await startTeamApp();
		clock.advanceTime(5 * 60_000);
		for (const isOnline of connectionStates) store.dispatch(connectionChanged({ isOnline }));
		await flushTasks();
		expect(countRefreshes()).toBe(expectedCount);
	},
);

describe("the author label", () => {
	test("is null in a team of one", async () => {
		const { session, getAuthorLabel } = await startTeamApp();
		expect(getAuthorLabel(session.user.id)).toBeNull();
	});

	test("tells the user, a member and a former member apart", async () => {
		const { session, getAuthorLabel } = await startTeamApp([MEMBER]);
		expect([session.user.id, MEMBER.id, randomUUID()].map(getAuthorLabel)).toEqual([
			"you",
			"member",
			"a teammate",
		]);
	});

	test("is the whole address when two members share a local part", async () => {
		const { getAuthorLabel } = await startTeamApp([
			MEMBER,
			{ ...MEMBER, id: randomUUID(), email: "member@office.example.com" },
		]);
		expect(getAuthorLabel(MEMBER.id)).toBe("member@example.com");
	});

	test("names a member who joined after the last refresh", async () => {
		const { store, api, session, getAuthorLabel } = await startTeamApp();
		api.setResponse("GET /team", buildTeamResponse(session, [MEMBER]));
		await store.dispatch(lookUpAuthor(MEMBER.id));
		expect(getAuthorLabel(MEMBER.id)).toBe("member");
	});

	test("looks a former member up only once", async () => {
		const { store, countRefreshes } = await startTeamApp();
		await store.dispatch(lookUpAuthor(MEMBER.id));
		await store.dispatch(lookUpAuthor(MEMBER.id));
		expect(countRefreshes()).toBe(2);
	});
});
