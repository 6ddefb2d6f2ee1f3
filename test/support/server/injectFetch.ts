import type { FastifyInstance } from "fastify";

import type { Fetch } from "@/app/adapters/secondary/http/HttpClient";

import type { HttpMethod } from "./apiClient";

/** A `fetch` that reaches `app` without a socket. */
export function createInjectFetch(app: FastifyInstance): Fetch {
	return async (url, { method, headers, body }) => {
		const response = await app.inject({
			url,
			method: method as HttpMethod,
			headers: headers as Record<string, string>,
			payload: body instanceof Uint8Array ? Buffer.from(body) : (body as string | undefined),
		});
		return new Response(response.statusCode === 204 ? null : new Uint8Array(response.rawPayload), {
			status: response.statusCode,
			headers: Object.entries(response.headers).map(([name, value]): [string, string] => [
				name,
				String(value),
			]),
		});
	};
}
