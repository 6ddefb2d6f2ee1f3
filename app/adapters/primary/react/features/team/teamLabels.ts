import type { UnsyncedWork } from "@/app/core/sync/syncStore.gateway";
import type { MovableWork } from "@/app/core/team/team.queries";
import type { LocalWork } from "@/app/core/team/usecases/localWork";
import { listCountPhrases } from "@/app/core/transfer/counts";
import type { Role } from "@/contract/api/accounts";
import type { TeamResponse } from "@/contract/api/team";
import { formatCount } from "@/contract/counts";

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

/** "2 changes waiting to sync, and 1 unfinished shot", or null when all counts are zero. */
export function describeLocalWork(work: LocalWork): string | null {
	const unsyncedWork = describeUnsyncedWork(work);
	const parts = [
		unsyncedWork && `${unsyncedWork} waiting to sync`,
		work.draftCount > 0 && formatCount(work.draftCount, "unfinished shot"),
	];
	return parts.filter(Boolean).join(", and ") || null;
}

/** "2 shots, 1 photo and 1 unfinished shot", or "" when all counts are zero. */
export function describeMovableWork({ counts, draftCount }: MovableWork): string {
	const phrases = listCountPhrases(counts);
	if (draftCount > 0) phrases.push(formatCount(draftCount, "unfinished shot"));
	return [phrases.slice(0, -1).join(", "), phrases.at(-1)].filter(Boolean).join(" and ");
}
