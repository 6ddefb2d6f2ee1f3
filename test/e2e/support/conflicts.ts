import { addSeconds } from "date-fns";

import type { ShotFields } from "@/contract/shot";
import type { Account } from "@/dev/backend/account";
import type { SeedRecord } from "@/dev/sample/records";

/** Pushes `edits` of the same base version in order, so the server keeps the last and records a conflict. */
export async function pushConflict(
	account: Account,
	shot: SeedRecord<"shots">,
	...edits: Partial<ShotFields>[]
) {
	for (const [index, fields] of edits.entries()) {
		const record = {
			...shot,
			fields: { ...shot.fields, ...fields },
			base_updated_at: shot.updated_at,
			updated_at: addSeconds(shot.updated_at, index + 1).toISOString(),
		};
		await account.pushRecords([record]);
	}
}
