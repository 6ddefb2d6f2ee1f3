import type { Fetch } from "@/app/adapters/secondary/http/HttpClient";
import { type ApiErrorCode, ERROR_STATUSES } from "@/contract/api/errors";

interface RecordedRequest {
	/** The method and path, such as "GET /account". */
	route: string;
	body: unknown;
}

type RouteHandler = (signal?: AbortSignal | null) => Promise<Response>;

function createResponse(status: number, body?: unknown): Response {
	if (body === undefined) return new Response(null, { status: 204 });
	return new Response(JSON.stringify(body), { status, headers: { "content-type": "application/json" } });
}

/** A `fetch` with one scripted response per route. Any other route fails like an unreachable server. */
export class ScriptedApi {
	readonly requests: RecordedRequest[] = [];
	private readonly handlers = new Map<string, RouteHandler>();

	readonly fetch: Fetch = async (url, { method, body, signal }) => {
		const route = `${method} ${new URL(url).pathname}`;
		this.requests.push({ route, body: typeof body === "string" ? JSON.parse(body) : undefined });
		const handler = this.handlers.get(route);
		if (!handler) throw new TypeError("Network request failed");
		return handler(signal);
	};

	/** Without `body`, the response is a 204. */
	setResponse(route: string, body?: unknown) {
		this.handlers.set(route, async () => createResponse(200, body));
	}

	setError(route: string, code: ApiErrorCode, message: string = code) {
		this.handlers.set(route, async () => createResponse(ERROR_STATUSES[code], { code, message }));
	}

	/** Keeps requests to `route` pending until they are aborted or the returned function supplies a body. */
	deferResponse(route: string): (body?: unknown) => void {
		let resolveBody: (body: unknown) => void;
		const pendingBody = new Promise((resolve) => (resolveBody = resolve));
		this.handlers.set(
			route,
			(signal) =>
				new Promise((resolve, reject) => {
					signal?.addEventListener("abort", () => reject(new Error("Aborted")));
					void pendingBody.then((body) => resolve(createResponse(200, body)));
				}),
		);
		return (body) => resolveBody(body);
	}

	listRequestBodies(route: string): unknown[] {
		return this.requests.filter((request) => request.route === route).map(({ body }) => body);
	}
}
