import { randomUUID } from "node:crypto";

import type { TestServer } from "@/test/support/server/testServer";

export const PASSWORD = "eighteen grams in";
export const UUID = expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
export const TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

/** The response that release 1.0 documents for an error. */
export function buildError(status: number, code: string) {
	return { status, body: { code, message: expect.any(String) } };
}

/** A client of the HTTP API as release 1.0 documents it. It uses none of the app's types or adapters. */
export class ReleaseClient {
	readonly email = `${randomUUID()}@example.com`;
	session = { access_token: "", refresh_token: "", user: { id: "" }, team: { id: "" } };

	constructor(private readonly server: TestServer) {}

	/** `route` is a method and a path. A Buffer `body` is sent as a JPEG, and any other as JSON. */
	async sendRequest(route: string, body?: unknown) {
		const [method, path] = route.split(" ");
		const headers = new Headers();
		if (this.session.access_token) headers.set("Authorization", `Bearer ${this.session.access_token}`);
		if (body) headers.set("Content-Type", Buffer.isBuffer(body) ? "image/jpeg" : "application/json");
		const response = await fetch(this.server.url + path, {
			method,
			headers,
			body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
		});
		const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
		const bytes = Buffer.from(await response.arrayBuffer());
		return {
			status: response.status,
			headers: Object.fromEntries(response.headers),
			bytes,
			body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
		};
	}

	/** Sends a request that mails a code, and returns the body that answers its challenge. */
	async requestCode(route: string, fields: object = {}) {
		const { body } = await this.sendRequest(route, { email: this.email, ...fields });
		const mail = await this.server.mailCatcher.waitForMail(this.email);
		return { challenge_id: body.challenge_id, code: /\b\d{6}\b/.exec(mail.text)?.[0] };
	}

	async signUp(): Promise<this> {
		const answer = await this.requestCode("POST /auth/sign-up", { password: PASSWORD });
		this.session = (await this.sendRequest("POST /auth/code/verify", answer)).body;
		return this;
	}

	refreshSession(teamId?: string) {
		return this.sendRequest("POST /auth/refresh", {
			refresh_token: this.session.refresh_token,
			team_id: teamId,
		});
	}

	async joinTeam(owner: ReleaseClient): Promise<void> {
		const { body } = await owner.sendRequest("POST /team/invitations", { email: this.email });
		await this.sendRequest(`POST /team/invitations/${body.id}/accept`);
		this.session = (await this.refreshSession(owner.session.team.id)).body;
	}
}
