import type { Profile } from "@/contract/api/accounts";
import type { Database } from "@/server/db/database";

import { createUnauthorizedError } from "./sessions";

export function getProfile(database: Database, userId: string): Promise<Profile> {
	return database
		.selectFrom("users")
		.select(["id", "email", "display_name"])
		.where("id", "=", userId)
		.executeTakeFirstOrThrow(createUnauthorizedError);
}

export async function setDisplayName(
	database: Database,
	userId: string,
	displayName: string | null,
): Promise<void> {
	await database.updateTable("users").set({ display_name: displayName }).where("id", "=", userId).execute();
}
