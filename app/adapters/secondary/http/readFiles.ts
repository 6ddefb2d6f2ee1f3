import { GatewayError } from "@/app/core/errors/GatewayError";
import { BYTE_COUNTS_HEADER } from "@/contract/api/attachments";

import { createUnexpectedResponseError } from "./HttpClient";

/**
 * Reads the files whose lengths `BYTE_COUNTS_HEADER` lists. The body's length is checked because on Android,
 * expo/fetch reports a body that was cut off before streaming began as complete (`NativeResponse.kt`).
 */
export async function readFiles(response: Response, onProgress: () => void) {
	const byteCounts = response.headers.get(BYTE_COUNTS_HEADER)?.split(",").map(Number);
	if (!byteCounts || !response.body) throw createUnexpectedResponseError(response);
	const body = new Uint8Array(byteCounts.reduce((sum, byteCount) => sum + byteCount));

	const reader = response.body.getReader();
	let receivedBytes = 0;
	for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
		body.set(chunk.value, receivedBytes);
		receivedBytes += chunk.value.length;
		onProgress();
	}
	if (receivedBytes !== body.length) {
		throw new GatewayError(
			"network",
			`The response body ended after ${receivedBytes} of ${body.length} bytes`,
		);
	}
	return { body, byteCounts };
}
