import type { AccountResponse } from "@/contract/api/accounts";
import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { listReceivedInvitations } from "@/server/teams/invitations";
import { findSuccessor, listMembers } from "@/server/teams/membership";
import { isInheritedTeam, listTeams } from "@/server/teams/teams";

import type { Caller } from "./authentication";
import { getProfile } from "./profile";

async function listAccountTeams(database: Database, userId: string): Promise<AccountResponse["teams"]> {
	const accountTeams = [];
	const teams = await listTeams(database, userId);
	for (const team of teams) {
		const members = await listMembers(database, team.id);
		const successor = team.role === "owner" ? findSuccessor(members, userId) : undefined;
		accountTeams.push({
			...team,
			member_count: members.length,
			is_inherited: isInheritedTeam(teams, team.id),
			successor_email: successor?.email ?? null,
		});
	}
	return accountTeams;
}

function listRemovedTeams(database: Database, userId: string): Promise<AccountResponse["removed_teams"]> {
	return database
		.selectFrom("removals")
		.select(["team_id as id", "team_name as name"])
		.where("user_id", "=", userId)
		.orderBy("created_at")
		.execute();
}

/** Reads one snapshot, so a team is never in both `teams` and `removed_teams`. */
export function getAccount(
	{ database, clock }: Dependencies,
	{ userId, email }: Caller,
): Promise<AccountResponse> {
	return database
		.transaction()
		.setIsolationLevel("repeatable read")
		.execute(async (transaction) => ({
			user: await getProfile(transaction, userId),
			teams: await listAccountTeams(transaction, userId),
			invitations: await listReceivedInvitations(transaction, email, clock.now()),
			removed_teams: await listRemovedTeams(transaction, userId),
		}));
}
