import type { z } from "zod";

import type { ClockGateway } from "@/app/core/device/device.gateway";
import { GatewayError } from "@/app/core/errors/GatewayError";
import { type ApiErrorCode, apiErrorSchema, ERROR_STATUSES } from "@/contract/api/errors";

const DEFAULT_TIMEOUT_MS = 15_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface HttpRequest<Result> {
	method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
	path: string;
	/** A null or undefined parameter is left out. */
	query?: Record<string, string | null | undefined>;
	json?: unknown;
	file?: { contentType: string; bytes: Uint8Array<ArrayBuffer> };
	accessToken?: string;
	/** Covers the whole exchange, the response body included. Each call of `onProgress` restarts it. */
	timeoutMs?: number;
	readResponse: (response: Response, onProgress: () => void) => Promise<Result>;
}

export function createUnexpectedResponseError(response: Response): GatewayError {
	const contentType = response.headers.get("content-type");
	return new GatewayError(
		"unexpected_response",
		`Unexpected response: status ${response.status}, type ${contentType}`,
	);
}

function isJson(response: Response): boolean {
	return response.headers.get("content-type")?.startsWith("application/json") ?? false;
}

export function createJsonReader<Result>(schema: z.ZodType<Result>) {
	return async (response: Response): Promise<Result> => {
		if (!isJson(response)) throw createUnexpectedResponseError(response);
		const result = schema.safeParse(await response.json());
		if (!result.success) throw createUnexpectedResponseError(response);
		return result.data;
	};
}

export async function readNoContent(response: Response): Promise<void> {
	if (response.status !== 204) throw createUnexpectedResponseError(response);
}

function isApiErrorCode(code: string): code is ApiErrorCode {
	return Object.hasOwn(ERROR_STATUSES, code);
}

async function readError(response: Response): Promise<GatewayError> {
	if (response.status === ERROR_STATUSES.too_large && !isJson(response)) {
		// A proxy in front of the API has a lower limit of its own.
		return new GatewayError("too_large", "This is too large for the server.");
	}
	const { code, message } = await createJsonReader(apiErrorSchema)(response);
	return isApiErrorCode(code) ? new GatewayError(code, message) : createUnexpectedResponseError(response);
}

function buildUrl(apiUrl: string, { path, query = {} }: HttpRequest<unknown>): string {
	const parameters = new URLSearchParams();
	for (const [name, value] of Object.entries(query)) if (value != null) parameters.set(name, value);
	const queryString = parameters.toString();
	return apiUrl.replace(/\/$/, "") + path + (queryString && `?${queryString}`);
}

function buildRequestInit({ method, json, file, accessToken }: HttpRequest<unknown>): RequestInit {
	const headers: Record<string, string> = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
	if (file) return { method, headers: { ...headers, "content-type": file.contentType }, body: file.bytes };
	if (json === undefined) return { method, headers };
	return { method, headers: { ...headers, "content-type": "application/json" }, body: JSON.stringify(json) };
}

/** Sends requests to the API. Every failure is a `GatewayError`. */
export class HttpClient {
	constructor(private readonly options: { apiUrl: string; fetch: Fetch; clock: ClockGateway }) {}

	async sendRequest<Result>(request: HttpRequest<Result>): Promise<Result> {
		const { apiUrl, fetch, clock } = this.options;
		const controller = new AbortController();
		const startTimeout = () =>
			clock.startTimer(() => controller.abort(), request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
		let cancelTimeout = startTimeout();
		function restartTimeout() {
			cancelTimeout();
			cancelTimeout = startTimeout();
		}
		try {
			const response = await fetch(buildUrl(apiUrl, request), {
				...buildRequestInit(request),
				signal: controller.signal,
			});
			if (!response.ok) throw await readError(response);
			return await request.readResponse(response, restartTimeout);
		} catch (error) {
			if (error instanceof GatewayError) throw error;
			const code = controller.signal.aborted ? "timeout" : "network";
			throw new GatewayError(code, `${request.method} ${request.path} failed: ${code}`, { cause: error });
		} finally {
			cancelTimeout();
		}
	}
}
