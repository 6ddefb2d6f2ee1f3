import { createTestAccount, createTestMember, generateEmail, TEST_PASSWORD } from "./accounts";
import type { HttpMethod } from "./apiClient";
import { requestCode } from "./challenges";
import { createSharedShot } from "./sharedShots";
import { buildEdit } from "./syncClient";
import type { TestServer } from "./testServer";

const TEST_CURVE = { hz: 5, weights_dg: [0, 4, 8] };

export const CALLER_KINDS = ["anonymous", "nonMember", "removedMember", "member", "owner"] as const;

/** `anonymous` has no access token. `nonMember` is signed in to another team. */
export type CallerKind = (typeof CALLER_KINDS)[number];

type Outcomes = Record<CallerKind, string>;

export type TeamFixture = Awaited<ReturnType<typeof createTeamFixture>>;

export interface RouteRow {
	method: HttpMethod;
	pattern: string;
	/** Returns a valid value for the pattern's one parameter. */
	getParameter?(fixture: TeamFixture): string;
	/** Returns or resolves to a valid body. */
	getBody?(fixture: TeamFixture): unknown;
	/** The `formatOutcome` of that valid request, for each kind of caller. */
	outcomes: Outcomes;
}

/** A team with two members, an open invitation and a shared shot. */
export async function createTeamFixture(server: TestServer) {
	const owner = await createTestAccount(server);
	const member = await createTestMember(server, owner);
	const invitation = await owner.request("POST", "/team/invitations", { email: generateEmail() });
	const invitationId: string = invitation.json().id;
	const sharedShot = await createSharedShot(owner);
	await owner.request("PUT", `/shots/${sharedShot.shot.id}/curve`, TEST_CURVE);
	const photo = await owner.request("GET", `/photos/${sharedShot.shot.id}`);
	await owner.request("PUT", `/bags/${sharedShot.bag.id}/photo`, photo.rawPayload);
	return { server, owner, member, invitationId, ...sharedShot };
}

export function buildRouteUrl({ pattern }: RouteRow, parameter = ""): string {
	return pattern.replace(/:\w+|\*/, () => encodeURIComponent(parameter));
}

function allowAnyone(success: string): Outcomes {
	return { anonymous: success, nonMember: success, removedMember: success, member: success, owner: success };
}

function allowSignedIn(success: string): Outcomes {
	return { ...allowAnyone(success), anonymous: "401 unauthorized" };
}

/** The route acts on the caller's own team, so `nonMember` succeeds in theirs. */
function allowAnyMember(success: string): Outcomes {
	return { ...allowSignedIn(success), removedMember: "403 not_a_member" };
}

function allowAnyOwner(success: string): Outcomes {
	return { ...allowAnyMember(success), member: "403 owner_only" };
}

/** The route names an id that belongs to the fixture's team. */
function allowTeamMembers(success: string): Outcomes {
	return { ...allowAnyMember(success), nonMember: "404 not_found" };
}

function allowTeamOwner(success: string): Outcomes {
	return { ...allowTeamMembers(success), member: "403 owner_only" };
}

const getCredentials = ({ owner }: TeamFixture) => ({ email: owner.email, password: TEST_PASSWORD });
const getEmailBody = ({ owner }: TeamFixture) => ({ email: owner.email });
const getShotId = ({ shot }: TeamFixture) => shot.id;
const getInvitationId = ({ invitationId }: TeamFixture) => invitationId;
const getShareToken = ({ pagePath }: TeamFixture) => pagePath.replace("/s/", "");

export const ROUTE_TABLE: RouteRow[] = [
	{ method: "GET", pattern: "/health", outcomes: allowAnyone("200") },
	{ method: "GET", pattern: "/openapi.json", outcomes: allowAnyone("200") },
	{ method: "GET", pattern: "/assets/*", getParameter: () => "page.css", outcomes: allowAnyone("200") },
	{ method: "GET", pattern: "/s/:token", getParameter: getShareToken, outcomes: allowAnyone("200") },
	{ method: "GET", pattern: "/s/:token/photo", getParameter: getShareToken, outcomes: allowAnyone("200") },

	{ method: "POST", pattern: "/auth/sign-up", getBody: getCredentials, outcomes: allowAnyone("202") },
	{ method: "POST", pattern: "/auth/sign-in", getBody: getCredentials, outcomes: allowAnyone("200") },
	{ method: "POST", pattern: "/auth/code/request", getBody: getEmailBody, outcomes: allowAnyone("202") },
	{
		method: "POST",
		pattern: "/auth/code/verify",
		getBody: (fixture) => requestCode(fixture.server, "/auth/code/request", getEmailBody(fixture)),
		outcomes: allowAnyone("200"),
	},
	{ method: "POST", pattern: "/auth/reset", getBody: getEmailBody, outcomes: allowAnyone("202") },
	{
		method: "POST",
		pattern: "/auth/reset/confirm",
		getBody: async (fixture) => ({
			...(await requestCode(fixture.server, "/auth/reset", getEmailBody(fixture))),
			password: TEST_PASSWORD,
		}),
		outcomes: allowAnyone("200"),
	},
	{
		method: "POST",
		pattern: "/auth/refresh",
		getBody: ({ owner }) => ({ refresh_token: owner.session.refresh_token, team_id: owner.teamId }),
		outcomes: allowAnyone("200"),
	},
	{ method: "POST", pattern: "/auth/sign-out", outcomes: allowSignedIn("204") },
	{
		method: "GET",
		pattern: "/auth/accounts/:id",
		getParameter: ({ owner }) => owner.userId,
		outcomes: allowAnyone("200"),
	},
	{
		method: "PATCH",
		pattern: "/account",
		getBody: () => ({ display_name: "Barista" }),
		outcomes: allowSignedIn("204"),
	},
	{ method: "GET", pattern: "/account", outcomes: allowSignedIn("200") },
	{
		method: "DELETE",
		pattern: "/account",
		getBody: () => ({ password: TEST_PASSWORD }),
		outcomes: allowSignedIn("204"),
	},

	{ method: "GET", pattern: "/team", outcomes: allowAnyMember("200") },
	// Each of these owners is in their personal team.
	{ method: "DELETE", pattern: "/team", outcomes: allowAnyOwner("409 cannot_delete_team") },
	{ method: "PATCH", pattern: "/team", getBody: () => ({ name: "Kitchen" }), outcomes: allowAnyOwner("200") },
	{
		method: "POST",
		pattern: "/team/invitations",
		getBody: () => ({ email: generateEmail() }),
		outcomes: allowAnyOwner("200"),
	},
	// None of these callers is the invited address.
	{
		method: "POST",
		pattern: "/team/invitations/:id/accept",
		getParameter: getInvitationId,
		outcomes: allowSignedIn("404 not_found"),
	},
	{
		method: "DELETE",
		pattern: "/team/invitations/:id",
		getParameter: getInvitationId,
		outcomes: allowTeamOwner("204"),
	},
	{
		method: "DELETE",
		pattern: "/team/members/:id",
		getParameter: ({ member }) => member.userId,
		outcomes: allowTeamOwner("204"),
	},

	{
		method: "POST",
		pattern: "/sync/push",
		getBody: ({ shot }) => [buildEdit(shot, 1)],
		outcomes: allowAnyMember("200"),
	},
	{ method: "GET", pattern: "/sync/pull", outcomes: allowAnyMember("200") },
	{ method: "GET", pattern: "/shots/:id", getParameter: getShotId, outcomes: allowTeamMembers("200") },
	{
		method: "PUT",
		pattern: "/photos/:id",
		getParameter: getShotId,
		getBody: async ({ owner, shot }) => (await owner.request("GET", `/photos/${shot.id}`)).rawPayload,
		outcomes: allowTeamMembers("200"),
	},
	{ method: "GET", pattern: "/photos/:id", getParameter: getShotId, outcomes: allowTeamMembers("200") },
	{ method: "DELETE", pattern: "/photos/:id", getParameter: getShotId, outcomes: allowTeamMembers("204") },
	{
		method: "POST",
		pattern: "/thumbnails",
		getBody: ({ shot }) => [{ table: "shots", id: shot.id, slot: "photo", path: "" }],
		outcomes: allowAnyMember("200"),
	},
	{
		method: "PUT",
		pattern: "/bags/:id/photo",
		getParameter: ({ bag }) => bag.id,
		getBody: async ({ owner, bag }) => (await owner.request("GET", `/bags/${bag.id}/photo`)).rawPayload,
		outcomes: allowTeamMembers("200"),
	},
	{
		method: "GET",
		pattern: "/bags/:id/photo",
		getParameter: ({ bag }) => bag.id,
		outcomes: allowTeamMembers("200"),
	},
	{
		method: "DELETE",
		pattern: "/bags/:id/photo",
		getParameter: ({ bag }) => bag.id,
		outcomes: allowTeamMembers("204"),
	},
	{
		method: "PUT",
		pattern: "/shots/:id/curve",
		getParameter: getShotId,
		getBody: () => TEST_CURVE,
		outcomes: allowTeamMembers("200"),
	},
	{ method: "GET", pattern: "/shots/:id/curve", getParameter: getShotId, outcomes: allowTeamMembers("200") },
	{
		method: "DELETE",
		pattern: "/shots/:id/curve",
		getParameter: getShotId,
		outcomes: allowTeamMembers("204"),
	},
	{ method: "POST", pattern: "/shots/:id/share", getParameter: getShotId, outcomes: allowTeamMembers("200") },
	{ method: "GET", pattern: "/shots/:id/share", getParameter: getShotId, outcomes: allowTeamMembers("200") },
	{
		method: "DELETE",
		pattern: "/shots/:id/share",
		getParameter: getShotId,
		outcomes: allowTeamMembers("204"),
	},
];
