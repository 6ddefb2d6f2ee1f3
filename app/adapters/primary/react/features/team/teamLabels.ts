import { formatCount } from "@/app/adapters/primary/react/format/counts";
import type { UnsyncedWork } from "@/app/core/sync/syncStore.gateway";
import type { Role } from "@/contract/api/accounts";
import type { TeamResponse } from "@/contract/api/team";

export const ROLE_LABELS: Record<Role, string> = { owner: "Owner", member: "Member" };

/** "2 members · 1 invited" */
export function describeMembers({ members, invitations }: TeamResponse): string {
	const memberCount = formatCount(members.length, "member");
	return invitations.length > 0 ? `${memberCount} · ${invitations.length} invited` : memberCount;
}

/** "2 changes and 1 photo", or null when both counts are zero. */
export function describeUnsyncedWork({ recordCount, photoCount }: UnsyncedWork): string | null {
	const parts = [
		recordCount > 0 && formatCount(recordCount, "change"),
		photoCount > 0 && formatCount(photoCount, "photo"),
	];
	return parts.filter(Boolean).join(" and ") || null;
}
