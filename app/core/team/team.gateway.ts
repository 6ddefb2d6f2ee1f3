import type { JournalScope } from "@/app/core/journal/journal.model";
import type { TeamResponse } from "@/contract/api/team";

export interface TeamGateway {
	getTeam(scope: JournalScope): Promise<TeamResponse>;
	renameTeam(scope: JournalScope, name: string): Promise<void>;
	deleteTeam(scope: JournalScope): Promise<void>;
	createInvitation(scope: JournalScope, email: string): Promise<void>;
	acceptInvitation(scope: JournalScope, invitationId: string): Promise<void>;
	/** The invited user declines the invitation, or the owner withdraws it. */
	deleteInvitation(scope: JournalScope, invitationId: string): Promise<void>;
	/** With the caller's own `userId`, the caller leaves the team. */
	removeMember(scope: JournalScope, userId: string): Promise<void>;
}
