import type { FastifyInstance, LightMyRequestResponse } from "fastify";

export type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export type ApiResponse = LightMyRequestResponse;

/** A Buffer `body` is sent as `image/jpeg`, and any other as JSON. */
export type SendRequest = (method: HttpMethod, url: string, body?: unknown) => Promise<ApiResponse>;

/** Sends requests through the whole app without a socket, with `accessToken` if one is given. */
export function createRequestSender(app: FastifyInstance, accessToken?: string): SendRequest {
	return (method, url, body) => {
		const headers: Record<string, string> = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
		if (body === undefined) return app.inject({ method, url, headers });
		const isImage = Buffer.isBuffer(body);
		headers["content-type"] = isImage ? "image/jpeg" : "application/json";
		return app.inject({ method, url, headers, payload: isImage ? body : JSON.stringify(body) });
	};
}

/** Returns the status, followed by the error code if there is one: "204" or "403 owner_only". */
export function formatOutcome(response: ApiResponse): string {
	const isJsonError = response.statusCode >= 400 && String(response.headers["content-type"]).includes("json");
	return isJsonError ? `${response.statusCode} ${response.json().code}` : String(response.statusCode);
}
