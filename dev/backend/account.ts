import {
	challengeResponseSchema,
	type SessionResponse,
	sessionResponseSchema,
} from "@/contract/api/accounts";
import { pullResponseSchema, pushResponseSchema, type ServerRecord } from "@/contract/api/sync";
import { TABLE_NAMES } from "@/contract/records";
import { SYNC_LIMITS } from "@/contract/limits";

import { extractCode, type MailCatcher } from "../mail/mailCatcher";
import type { SeedRecord } from "../sample/records";

export interface Credentials {
	email: string;
	password: string;
}

type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export class ResponseError extends Error {
	readonly status: number;

	constructor(status: number, message: string) {
		super(message);
		this.status = status;
	}
}

function encodeBody(body: object) {
	return Buffer.isBuffer(body)
		? { contentType: "image/jpeg", content: new Uint8Array(body) }
		: { contentType: "application/json", content: JSON.stringify(body) };
}

/** Resolves to the response's JSON, or to null for a 204. Rejects on any status other than 2xx. */
async function sendRequest(
	method: HttpMethod,
	url: string,
	body?: object,
	headers?: Record<string, string>,
): Promise<unknown> {
	const encodedBody = body && encodeBody(body);
	const response = await fetch(url, {
		method,
		headers: { ...headers, ...(encodedBody && { "content-type": encodedBody.contentType }) },
		body: encodedBody?.content,
	});
	const { ok, status } = response;
	if (!ok) throw new ResponseError(status, `${method} ${url} returned ${status}: ${await response.text()}`);
	return status === 204 ? null : response.json();
}

/** An API client that is signed in to one account. */
export class Account {
	readonly email: string;
	readonly password: string;
	session: SessionResponse;
	readonly apiUrl: string;

	constructor(apiUrl: string, credentials: Credentials, session: SessionResponse) {
		this.apiUrl = apiUrl;
		this.email = credentials.email;
		this.password = credentials.password;
		this.session = session;
	}

	sendRequest(method: HttpMethod, path: string, body?: object) {
		const headers = { authorization: `Bearer ${this.session.access_token}` };
		return sendRequest(method, this.apiUrl + path, body, headers);
	}

	/** Creates another session in the current team. Refresh tokens rotate, so devices cannot share one. */
	async createSession(): Promise<SessionResponse> {
		const credentials = { email: this.email, password: this.password };
		const session = await requestSession(this.apiUrl, "/auth/sign-in", credentials);
		return this.refreshSession(session, this.session.team.id);
	}

	/** Joins the current team of `owner` by invitation, and makes it this client's current team. */
	async joinTeam(owner: Account): Promise<void> {
		const invitation = (await owner.sendRequest("POST", "/team/invitations", { email: this.email })) as {
			id: string;
		};
		await this.sendRequest("POST", `/team/invitations/${invitation.id}/accept`);
		this.session = await this.refreshSession(this.session, owner.session.team.id);
	}

	/** Rejects if the server rejects any record. Parents must precede their children in `records`. */
	async pushRecords(records: SeedRecord[]): Promise<void> {
		for (let offset = 0; offset < records.length; offset += SYNC_LIMITS.pushRecordCount) {
			const batch = records.slice(offset, offset + SYNC_LIMITS.pushRecordCount);
			const { rejected } = pushResponseSchema.parse(await this.sendRequest("POST", "/sync/push", batch));
			if (rejected.length > 0) throw new Error(`The server rejected records: ${JSON.stringify(rejected)}`);
		}
	}

	/** Resolves to every record of the current team, tombstones included. */
	async pullRecords(cursor?: string): Promise<ServerRecord[]> {
		const query = new URLSearchParams({ tables: TABLE_NAMES.join(), ...(cursor && { since: cursor }) });
		const page = pullResponseSchema.parse(await this.sendRequest("GET", `/sync/pull?${query}`));
		return page.has_more ? page.rows.concat(await this.pullRecords(page.cursor)) : page.rows;
	}

	async uploadPhoto(shotId: string, jpeg: Buffer): Promise<void> {
		await this.sendRequest("PUT", `/photos/${shotId}`, jpeg);
	}

	private refreshSession({ refresh_token }: SessionResponse, teamId: string) {
		return requestSession(this.apiUrl, "/auth/refresh", { refresh_token, team_id: teamId });
	}
}

async function requestSession(apiUrl: string, path: string, body: object) {
	return sessionResponseSchema.parse(await sendRequest("POST", apiUrl + path, body));
}

/** Creates an account as a user does: by signing up and entering the mailed code. */
export async function signUp(apiUrl: string, mail: MailCatcher, credentials: Credentials): Promise<Account> {
	const challenge = challengeResponseSchema.parse(
		await sendRequest("POST", `${apiUrl}/auth/sign-up`, credentials),
	);
	const code = extractCode(await mail.waitForMail(credentials.email));
	const session = await requestSession(apiUrl, "/auth/code/verify", { ...challenge, code });
	return new Account(apiUrl, credentials, session);
}
