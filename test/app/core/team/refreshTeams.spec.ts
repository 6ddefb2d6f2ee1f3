import { randomUUID } from "node:crypto";
import { setImmediate as flushTasks } from "node:timers/promises";

import { appForegrounded, connectionChanged } from "@/app/core/device/device.reducer";
import { selectAuthorLabel } from "@/app/core/team/author.selector";
import type { Member } from "@/app/core/team/team.model";
import { refreshStarted, refreshSucceeded } from "@/app/core/team/team.reducer";
import { lookUpAuthor, refreshTeams } from "@/app/core/team/usecases/refreshTeams";
import { buildSession, startTestApp } from "@/test/support/app/startTestApp";
import { buildMember, buildTeamResponse, createTeamApi } from "@/test/support/app/teamResponses";
import { waitForState } from "@/test/support/app/waitForState";

const MEMBER = buildMember();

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

test("a refresh applies its response although a later refresh has started", async () => {
	const { store, api, session } = await startTeamApp();
	api.setResponse("GET /team", buildTeamResponse(session, [MEMBER]));
	const refresh = store.dispatch(refreshTeams());
	store.dispatch(refreshStarted({ refreshId: "later" }));
	await refresh;
	expect(store.getState().team.details?.members).toContainEqual(MEMBER);
});

test("a refresh drops its response once a later refresh has succeeded", async () => {
	const { store, session } = await startTeamApp();
	const account = store.getState().team.account!;
	const details = buildTeamResponse(session, [MEMBER]);
	const refresh = store.dispatch(refreshTeams());
	store.dispatch(refreshStarted({ refreshId: "later" }));
	store.dispatch(refreshSucceeded({ refreshId: "later", account, details, timeMs: 0 }));
	await refresh;
	expect(store.getState().team.details).toEqual(details);
});

describe("the author label", () => {
	test("is null in a team of one", async () => {
		const { session, getAuthorLabel } = await startTeamApp();
		expect(getAuthorLabel(session.user.id)).toBeNull();
	});

	test("tells the user, a member and an unlisted author apart", async () => {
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

	test.each([
		["Early riser", "Early riser"],
		["Flatmate", "Flatmate (member@example.com)"],
		["You", "You (member@example.com)"],
	])("for the display name %j is %j", async (display_name, expectedLabel) => {
		const { getAuthorLabel } = await startTeamApp([
			{ ...MEMBER, display_name },
			buildMember({ email: "flatmate@example.com" }),
		]);
		expect(getAuthorLabel(MEMBER.id)).toBe(expectedLabel);
	});

	test.each([
		["Flatmate", "Flatmate (former member)"],
		[null, "a former member"],
	])("in a team of one, for a former member named %j, is %j", async (name, expectedLabel) => {
		const { store, api, session, getAuthorLabel } = await startTeamApp();
		api.setResponse("GET /team", {
			...buildTeamResponse(session),
			former_members: [{ id: MEMBER.id, name }],
		});
		await store.dispatch(refreshTeams());
		expect(getAuthorLabel(MEMBER.id)).toBe(expectedLabel);
	});

	test("names a member who joined after the last refresh", async () => {
		const { store, api, session, getAuthorLabel } = await startTeamApp();
		api.setResponse("GET /team", buildTeamResponse(session, [MEMBER]));
		await store.dispatch(lookUpAuthor(MEMBER.id));
		expect(getAuthorLabel(MEMBER.id)).toBe("member");
	});

	test("looks an unlisted author up only once", async () => {
		const { store, countRefreshes } = await startTeamApp();
		await store.dispatch(lookUpAuthor(MEMBER.id));
		await store.dispatch(lookUpAuthor(MEMBER.id));
		expect(countRefreshes()).toBe(2);
	});
});
