import type { AccountResponse } from "@/contract/api/accounts";
import type { TeamResponse } from "@/contract/api/team";

export type Workspace = AccountResponse["teams"][number];
export type ReceivedInvitation = AccountResponse["invitations"][number];
export type RemovedTeam = AccountResponse["removed_teams"][number];
export type Member = TeamResponse["members"][number];
export type SentInvitation = TeamResponse["invitations"][number];
