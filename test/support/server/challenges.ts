import { extractCode } from "@/dev/mail/mailCatcher";
import type { CodeAttempt } from "@/server/accounts/challenges";

import type { TestServer } from "./testServer";

/** Requests a code from `url`, and returns it with its challenge id once its mail has arrived. */
export async function requestCode(
	server: TestServer,
	url: "/auth/sign-up" | "/auth/code/request" | "/auth/reset",
	body: { email: string; password?: string },
): Promise<CodeAttempt> {
	const response = await server.request("POST", url, body);
	if (response.statusCode !== 202)
		throw new Error(`POST ${url} returned ${response.statusCode}: ${response.body}`);
	const mail = await server.mailCatcher.waitForMail(body.email.trim());
	return { challenge_id: response.json().challenge_id, code: extractCode(mail) };
}

export function buildWrongAttempt(attempt: CodeAttempt): CodeAttempt {
	return { ...attempt, code: attempt.code === "000000" ? "000001" : "000000" };
}
