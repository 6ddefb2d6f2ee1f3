import type { Database } from "@/server/db/database";
import type { Mailer } from "@/server/mail/mailer";

import { findSuccessor, listMembers } from "./membership";
import { renderOwnershipMail } from "./teamMails";

export interface OwnershipTransfer {
	teamName: string;
	successorEmail: string;
}

/** Passes a locked team to its longest-standing other member. Returns null, and changes nothing, if it has none. */
export async function transferOwnership(
	transaction: Database,
	team: { id: string; name: string },
	ownerId: string,
): Promise<OwnershipTransfer | null> {
	const successor = findSuccessor(await listMembers(transaction, team.id), ownerId);
	if (!successor) return null;
	await transaction.updateTable("teams").set({ owner_id: successor.id }).where("id", "=", team.id).execute();
	// The new owner did not send these invitations.
	await transaction.deleteFrom("invitations").where("team_id", "=", team.id).execute();
	return { teamName: team.name, successorEmail: successor.email };
}

/** Call after the transfer has been committed. */
export function notifySuccessor(mailer: Mailer, { teamName, successorEmail }: OwnershipTransfer): void {
	mailer.sendInBackground(successorEmail, renderOwnershipMail(teamName));
}
