import type { RunningServer } from "@/server/startServer";

import { type Credentials, signUp } from "../backend/account";
import type { MailCatcher } from "../mail/mailCatcher";
import { seedSampleJournal } from "./seedSampleJournal";

export const SAMPLE_CREDENTIALS: Credentials = { email: "barista@example.com", password: "espresso-18g" };

/** Leaves an existing sample account as it is, so that its changes survive a restart. */
export async function createSampleAccount(api: RunningServer, mail: MailCatcher): Promise<void> {
	const existingUser = await api.dependencies.database
		.selectFrom("users")
		.select("id")
		.where("email", "=", SAMPLE_CREDENTIALS.email)
		.executeTakeFirst();
	if (existingUser) return;
	await seedSampleJournal(await signUp(api.url, mail, SAMPLE_CREDENTIALS));
}
