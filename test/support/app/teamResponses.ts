import { randomUUID } from "node:crypto";

import type { Member } from "@/app/core/team/team.model";
import type { AccountResponse, SessionResponse, TeamSummary } from "@/contract/api/accounts";
import type { TeamResponse } from "@/contract/api/team";
import { ScriptedApi } from "@/test/fakes/ScriptedApi";

export function buildWorkspace(team: Partial<AccountResponse["teams"][number]> = {}) {
	const summary: TeamSummary = { id: randomUUID(), name: "Own journal", role: "owner" };
	return { ...summary, member_count: 1, is_inherited: false, successor_email: null, ...team };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
	return { id: randomUUID(), email: "member@example.com", display_name: null, role: "member", ...overrides };
}

export function buildInvitation(overrides: Partial<AccountResponse["invitations"][number]> = {}) {
	return {
		id: randomUUID(),
		team_id: randomUUID(),
		team_name: "Office bar",
		owner_email: "office@example.com",
		owner_display_name: null,
		expires_at: "2026-03-18T08:00:00.000Z",
		...overrides,
	};
}

export function buildAccountResponse(
	{ user, team }: SessionResponse,
	overrides?: Partial<AccountResponse>,
): AccountResponse {
	return {
		user: { ...user, display_name: null },
		teams: [buildWorkspace(team)],
		invitations: [],
		removed_teams: [],
		...overrides,
	};
}

export function buildTeamResponse(
	{ user, team }: SessionResponse,
	otherMembers: TeamResponse["members"] = [],
): TeamResponse {
	const members = [{ ...user, display_name: null, role: team.role }, ...otherMembers];
	const owner = members.find(({ role }) => role === "owner");
	return {
		id: team.id,
		name: team.name,
		owner_id: owner?.id ?? randomUUID(),
		members,
		former_members: [],
		invitations: [],
	};
}

/** An API on which `session` has one team, with `otherMembers` in it. */
export function createTeamApi(session: SessionResponse, otherMembers?: TeamResponse["members"]): ScriptedApi {
	const api = new ScriptedApi();
	api.setResponse("GET /account", buildAccountResponse(session));
	api.setResponse("GET /team", buildTeamResponse(session, otherMembers));
	return api;
}
