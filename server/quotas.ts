import { formatByteCount } from "@/contract/byteCounts";

import type { Database } from "./db/database";
import type { QuotaName } from "./db/storageUsageTriggers";
import type { Settings } from "./settings";

const QUOTA_TEXTS: Record<QuotaName, string> = {
	records: "shots and bags. Deleting some frees space after 30 days.",
	attachments: "photos. Remove some to free space.",
};

/** Returns the message for the user once the team has reached the quota, and null until then. */
export async function findQuotaMessage(
	database: Database,
	{ quotaBytes }: Settings,
	teamId: string,
	quotaName: QuotaName,
): Promise<string | null> {
	const usage = await database
		.selectFrom("storage_usage")
		.select("byte_count")
		.where("team_id", "=", teamId)
		.where("quota_name", "=", quotaName)
		.executeTakeFirst();
	if (Number(usage?.byte_count ?? 0) < quotaBytes[quotaName]) return null;
	return `Your team has used its ${formatByteCount(quotaBytes[quotaName])} for ${QUOTA_TEXTS[quotaName]}`;
}
